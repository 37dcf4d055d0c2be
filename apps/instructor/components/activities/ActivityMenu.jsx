import { useNavigation } from "@react-navigation/native";
import {
  confirmAction,
  IconButton,
  showErrorToast,
  showToast,
} from "@rostrum/ui";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  useDeleteActivity,
  useDuplicateActivity,
} from "../../hooks/library/useActivities";
import MoreActionsMenu from "../MoreActionsMenu";
import ClassChoiceSheet from "./ClassChoiceSheet";

/** The owner's header actions on the Activity screen. */
export default function ActivityMenu({ activity }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const classSheetRef = useRef(null);
  const duplicateMutation = useDuplicateActivity(activity.id);
  const deleteMutation = useDeleteActivity();

  function handleDuplicated(copy) {
    navigation.push("Activity", { activityId: copy.id });
    showToast(t("duplication.done"));
  }

  function handleDeleted() {
    navigation.goBack();
    showToast(t("deletion.done"));
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("deletion.title"),
      message: activity.postId
        ? t("deletion.messageWithPost")
        : t("deletion.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(activity.id, {
        onSuccess: handleDeleted,
        onError: showErrorToast,
      });
    }
  }

  return (
    <>
      {!activity.classArchived && (
        <IconButton
          icon={Pencil}
          label={t("editor.title")}
          onPress={() =>
            navigation.navigate("ActivityEditor", { activityId: activity.id })
          }
        />
      )}
      <MoreActionsMenu
        title={activity.title}
        items={[
          {
            icon: Copy,
            label: t("duplication.action"),
            onPress: () => classSheetRef.current.open(),
          },
          {
            icon: Trash,
            label: t("deletion.action"),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <ClassChoiceSheet
        ref={classSheetRef}
        title={t("duplication.action")}
        message={t("duplication.message")}
        onSelect={(classId) =>
          duplicateMutation.mutate(
            { classId },
            { onSuccess: handleDuplicated, onError: showErrorToast },
          )
        }
      />
    </>
  );
}
