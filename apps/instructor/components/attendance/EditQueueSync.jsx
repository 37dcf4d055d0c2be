import { useNavigation } from "@react-navigation/native";
import { useSignedInAccount } from "@rostrum/account";
import { showErrorToast, showToast } from "@rostrum/ui";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useEditReplay } from "../../hooks/attendance/useEditReplay";
import {
  countRefusedEdits,
  loadEditQueue,
  unloadEditQueue,
  useEditQueueStore,
} from "../../stores/editQueueStore";

/** Loads and replays the signed-in account's edit queue, and reports refused edits on any screen. */
export default function EditQueueSync() {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const accountId = useSignedInAccount().id;
  useEditReplay(accountId);

  useEffect(() => {
    loadEditQueue(accountId).catch(showErrorToast);
    return () => {
      unloadEditQueue();
    };
  }, [accountId]);

  useEffect(
    () =>
      useEditQueueStore.subscribe((state, previousState) => {
        const count = countRefusedEdits(state);
        if (count <= countRefusedEdits(previousState)) return;
        showToast(t("queue.refused", { count }), {
          tone: "danger",
          action: {
            label: t("queue.review"),
            onPress: () => navigation.navigate("RefusedEdits"),
          },
        });
      }),
    [navigation, t],
  );

  return null;
}
