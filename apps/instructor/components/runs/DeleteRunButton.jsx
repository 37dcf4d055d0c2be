import { useNavigation } from "@react-navigation/native";
import { confirmAction, IconButton, showToast } from "@rostrum/ui";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDeleteRun } from "../../hooks/runs/useRunResults";
import { useRunStartText } from "../../hooks/runs/useRunStartText";

export default function DeleteRunButton({ run }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const startText = useRunStartText(run);
  const deleteMutation = useDeleteRun(run, () => {
    navigation.goBack();
    showToast(t("results.deleted"));
  });

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: t("results.deleteTitle"),
      message: t("results.deleteMessage", {
        title: run.title,
        time: startText,
      }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <IconButton
      icon={Trash}
      label={t("results.delete")}
      isDisabled={deleteMutation.isPending}
      onPress={handleDelete}
    />
  );
}
