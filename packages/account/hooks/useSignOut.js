import { signOut } from "@rostrum/api/resources/auth";
import { confirmAction } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { clearCredentials } from "../stores/authStore";
import { useServices } from "./useServices";
import { useSignedInAccount } from "./useSignedInAccount";

/** Returns a function that confirms and signs out. `warning` replaces the dialog's message. */
export function useSignOut(warning) {
  const { t } = useTranslation("account");
  const { secureStorage } = useServices();
  const account = useSignedInAccount();

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t("signOut.title"),
      message: warning ?? t("signOut.message"),
      confirmLabel: t("signOut.action"),
      isDestructive: Boolean(warning),
    });
    if (!isConfirmed) return;
    // Signing out of the device must also work offline, so the request is not awaited.
    signOut().catch((error) =>
      console.warn("Revoking the token failed", error.code),
    );
    await clearCredentials(secureStorage, account.id);
  };
}
