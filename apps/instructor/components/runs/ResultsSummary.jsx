import {
  Card,
  confirmAction,
  formatNumber,
  formatScore,
  Notice,
  showErrorToast,
  showToast,
  StatRow,
} from "@rostrum/ui";
import maxBy from "lodash/maxBy";
import EyeOff from "lucide-react-native/icons/eye-off";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useTranslation } from "react-i18next";
import { useEndRun } from "../../hooks/runs/useRun";
import { getLatestRounds, hasUnrevealedQuestion } from "../../utils/runState";

export default function ResultsSummary({ results }) {
  const { t } = useTranslation("runs");
  const { run, questions, averageScore, isReadOnly } = results;
  const endMutation = useEndRun(run.id);
  const askedCount = getLatestRounds(questions).filter(
    (question) => question.openedAt !== null,
  ).length;
  const canReveal =
    run.endedAt !== null && !isReadOnly && hasUnrevealedQuestion(questions);
  // An anonymous poll has no count of students, only a count per question.
  const respondentCount =
    results.respondentCount ??
    maxBy(questions, "distribution.answeredCount").distribution.answeredCount;
  const stats = [
    run.kind === "quiz" && {
      label: t("results.averageScore"),
      value: formatScore(averageScore),
    },
    { label: t("results.respondents"), value: formatNumber(respondentCount) },
    { label: t("results.asked"), value: formatNumber(askedCount) },
  ];

  async function handleReveal() {
    const isConfirmed = await confirmAction({
      title: t("results.revealTitle"),
      message: t(`end.revealHint.${run.kind}`),
      confirmLabel: t("results.revealConfirm"),
    });
    if (!isConfirmed) return;
    endMutation.mutate(
      { shouldReveal: true },
      {
        onSuccess: () => showToast(t("results.revealed")),
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <Card>
        <StatRow stats={stats.filter(Boolean)} />
      </Card>
      {run.anonymous && (
        <Notice icon={VenetianMask} message={t("results.anonymous")} />
      )}
      {canReveal && (
        <Notice
          icon={EyeOff}
          message={t("results.unrevealed")}
          action={{ label: t("monitor.reveal"), onPress: handleReveal }}
        />
      )}
    </>
  );
}
