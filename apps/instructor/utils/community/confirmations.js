import { confirmAction } from "@rostrum/ui";
import { t } from "i18next";

export function confirmPublicKeys() {
  return confirmAction({
    title: t("community:publishing.title"),
    message: t("community:publishing.warning"),
    confirmLabel: t("community:publishing.confirm"),
  });
}

export function confirmWithdrawal() {
  return confirmAction({
    title: t("community:withdrawal.title"),
    message: t("community:withdrawal.message"),
    confirmLabel: t("community:withdrawal.confirm"),
    isDestructive: true,
  });
}
