import {
  Card,
  EmptyState,
  formatDate,
  formatNumber,
  StatRow,
  Text,
} from "@rostrum/ui";
import Hourglass from "lucide-react-native/icons/hourglass";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import RunFrame from "./RunFrame";
import RunNotices from "./RunNotices";
import StartQuestionButton from "./StartQuestionButton";

/** An open run before its first question. */
export default function RunIntro({ state }) {
  const { t } = useTranslation("runs");
  const { run, timeMultiplier } = state;
  const isLive = run.pacing === "live";
  const stats = [
    {
      label: t("intro.questions", { count: run.questionCount }),
      value: formatNumber(run.questionCount),
    },
    {
      label: t("intro.secondsEach"),
      value: formatNumber(run.secondsPerQuestion * timeMultiplier),
    },
  ];

  return (
    <RunFrame
      run={run}
      footer={!isLive && <StartQuestionButton state={state} />}
    >
      <EmptyState
        icon={isLive ? Hourglass : Timer}
        title={t(`intro.${run.pacing}.title`)}
        message={t(`intro.${run.pacing}.message`)}
      >
        <RunNotices state={state} />
        <Card variant="subtle">
          <StatRow stats={stats} />
          {!isLive && (
            <Text variant="label">
              {t("closes", { time: formatDate(run.closesAt, "dateTime") })}
            </Text>
          )}
        </Card>
      </EmptyState>
    </RunFrame>
  );
}
