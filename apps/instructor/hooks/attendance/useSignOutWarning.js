import { useTranslation } from "react-i18next";
import { useEditQueueStore } from "../../stores/editQueueStore";

/** Returns the sign-out warning while attendance edits are unsent, otherwise `undefined`. */
export function useSignOutWarning() {
  const { t } = useTranslation("attendance");
  const count = useEditQueueStore((state) => state.edits.length);
  return count > 0 ? t("queue.signOutWarning", { count }) : undefined;
}
