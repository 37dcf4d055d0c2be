import { useNavigation } from "@react-navigation/native";
import { confirmAction, showErrorToast, showToast } from "@rostrum/ui";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import {
  useDeleteSession,
  useReopenSession,
} from "../../hooks/sessions/useSessions";
import MoreActionsMenu from "../MoreActionsMenu";

export default function SessionMenu({ session }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const sessionId = session.id;
  const reopenMutation = useReopenSession(sessionId);
  const deleteMutation = useDeleteSession(session);

  function handleReopen() {
    reopenMutation.mutate(undefined, {
      onSuccess: () => navigation.replace("LiveSession", { sessionId }),
      onError: showErrorToast,
    });
  }

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteMutation.mutateAsync();
      navigation.goBack();
      showToast(t("delete.done"));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <MoreActionsMenu
      isDisabled={reopenMutation.isPending || deleteMutation.isPending}
      titleVariant="title"
      title={t("menu.title")}
      items={[
        session.canReopen && {
          icon: RotateCcw,
          label: t("menu.reopen"),
          description: t("menu.reopenDescription"),
          onPress: handleReopen,
        },
        {
          icon: Timer,
          label: t("menu.threshold"),
          description: t("menu.thresholdDescription", {
            count: session.lateAfterMin,
          }),
          onPress: () => navigation.navigate("SessionSettings", { sessionId }),
        },
        session.canDelete && {
          icon: Trash,
          label: t("menu.delete"),
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
