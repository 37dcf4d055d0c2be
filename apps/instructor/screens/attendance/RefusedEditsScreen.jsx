import {
  EmptyState,
  hideToast,
  Screen,
  ScrollContent,
  StackHeader,
} from "@rostrum/ui";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import RefusedEditCard from "../../components/attendance/RefusedEditCard";
import { useEditQueueStore } from "../../stores/editQueueStore";

export default function RefusedEditsScreen({ navigation }) {
  const { t } = useTranslation("attendance");
  const refusedEdits = useEditQueueStore((state) => state.edits).filter(
    (edit) => edit.refusal,
  );

  // The toast that announces a refusal would cover the first card.
  useEffect(() => {
    if (refusedEdits.length > 0) hideToast();
  }, [refusedEdits.length]);

  return (
    <Screen
      header={<StackHeader title={t("review.title")} />}
      offlineMessage={t("offlineBanner")}
    >
      <ScrollContent>
        {refusedEdits.map((edit) => (
          <RefusedEditCard key={edit.id} edit={edit} />
        ))}
        {refusedEdits.length === 0 && (
          <EmptyState
            icon={CheckCheck}
            title={t("review.emptyTitle")}
            message={t("review.emptyMessage")}
            action={{ label: t("common:done"), onPress: navigation.goBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
