import { useNavigation } from "@react-navigation/native";
import { Button, ButtonRow, showErrorToast, showToast } from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  useCreateActivityFromPost,
  useImportPost,
} from "../../hooks/community/usePosts";
import ClassChoiceSheet from "../activities/ClassChoiceSheet";

export default function PostImportActions({ post, selectedIds }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const classSheetRef = useRef(null);
  const importMutation = useImportPost(post.id);
  const createDraftMutation = useCreateActivityFromPost(post.id);
  const isImported = post.questions.every((question) => question.isImported);

  function importSelection() {
    importMutation.mutate(selectedIds, {
      onSuccess: ({ items }) =>
        showToast(t("post.imported", { count: items.length })),
      onError: showErrorToast,
    });
  }

  function createDraft(classId) {
    createDraftMutation.mutate(classId, {
      onSuccess(activity) {
        navigation.navigate("Activity", { activityId: activity.id });
        showToast(t("activities:editor.draftSaved"));
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon={isImported ? Check : undefined}
          label={isImported ? t("post.inBank") : t("post.import")}
          isDisabled={selectedIds.length === 0}
          isLoading={importMutation.isPending}
          onPress={importSelection}
        />
        <Button
          variant="secondary"
          label={t("post.use")}
          isLoading={createDraftMutation.isPending}
          onPress={() => classSheetRef.current.open()}
        />
      </ButtonRow>
      <ClassChoiceSheet
        ref={classSheetRef}
        title={t("post.use")}
        message={t("post.useMessage")}
        onSelect={createDraft}
      />
    </>
  );
}
