import { MenuSheet, showErrorToast } from "@rostrum/ui";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { useEndRun } from "../../hooks/runs/useRun";
import {
  getPendingExtraTime,
  hasUnrevealedQuestion,
} from "../../utils/runState";

/** Asks whether to end `run`, and whether to reveal its opened questions. */
export default function EndRunSheet({ ref, run }) {
  const { t } = useTranslation("runs");
  const endMutation = useEndRun(run.id);
  const canReveal = hasUnrevealedQuestion(run.questions);
  const unopenedCount = run.questions.filter(
    (question) => question.openedAt === null,
  ).length;
  const { studentCount } = getPendingExtraTime(run, Date.parse(run.serverTime));
  const sentences = [
    t("end.message"),
    unopenedCount > 0 && t("end.unopened", { count: unopenedCount }),
    studentCount > 0 && t("extraTime.confirmMessage", { count: studentCount }),
  ];
  const handleEnd = (shouldReveal) =>
    endMutation.mutate({ shouldReveal }, { onError: showErrorToast });

  return (
    <MenuSheet
      ref={ref}
      title={t(`end.title.${run.kind}`)}
      message={sentences.filter(Boolean).join("\n")}
      items={[
        canReveal && {
          icon: Eye,
          label: t("end.reveal"),
          description: t(`end.revealHint.${run.kind}`),
          onPress: () => handleEnd(true),
        },
        {
          icon: canReveal ? EyeOff : Flag,
          label: canReveal ? t("end.withoutReveal") : t("end.now"),
          description: canReveal && t("end.withoutRevealHint"),
          onPress: () => handleEnd(false),
        },
      ]}
    />
  );
}
