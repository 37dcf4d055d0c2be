import { Button, confirmAction, showErrorToast } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useEndSession } from "../../hooks/sessions/useSessions";

export default function EndSessionButton({ sessionId }) {
  const { t } = useTranslation("sessions");
  const endMutation = useEndSession(sessionId);

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t("end.title"),
      message: t("end.message"),
      confirmLabel: t("end.action"),
      cancelLabel: t("end.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) endMutation.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Button
      variant="danger"
      label={t("end.action")}
      onPress={handlePress}
      isLoading={endMutation.isPending}
    />
  );
}
