import { Icon, Text, theme, useAnnouncement } from "@rostrum/ui";
import { Distribution, formatAnswer, formatKey } from "@rostrum/ui/answers";
import Ban from "lucide-react-native/icons/ban";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CircleX from "lucide-react-native/icons/circle-x";
import Send from "lucide-react-native/icons/send";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRevealedOutcome } from "../../utils/runState";

const STYLES_BY_OUTCOME = {
  submitted: { icon: Send, tone: "info" },
  time_up: { icon: TimerOff, tone: "warning" },
  correct: { icon: CircleCheck, tone: "success" },
  incorrect: { icon: CircleX, tone: "danger" },
  unanswered: { icon: CircleMinus, tone: "warning" },
  unscored: { icon: ChartColumn, tone: "info" },
  voided: { icon: Ban, tone: "excused" },
};

function NextStep({ state }) {
  const { t } = useTranslation("runs");
  const { run, nextQuestionIndex } = state;
  const selfPacedStep =
    nextQuestionIndex === null ? `finished.${run.kind}` : "selfPaced";

  return (
    <Text color="muted" align="center">
      {t(`nextStep.${run.pacing === "live" ? "live" : selfPacedStep}`)}
    </Text>
  );
}

/** Renders a question whose `phase` is "submitted", "time_up" or "revealed". */
export default function QuestionOutcome({ state, phase }) {
  const { t } = useTranslation("runs");
  const { question, response } = state;
  const isRevealed = phase === "revealed";
  const outcome = isRevealed ? getRevealedOutcome(state) : phase;
  const { icon, tone } = STYLES_BY_OUTCOME[outcome];
  const { colorName, fill } = theme.tones[tone];
  const title = t(`outcome.${outcome}`);
  const keyText = outcome === "correct" ? undefined : formatKey(question);
  useAnnouncement(title);

  return (
    <>
      <View
        style={[
          styles.panel,
          !isRevealed && styles.tall,
          { backgroundColor: fill },
        ]}
      >
        <Icon icon={icon} color={colorName} size={isRevealed ? 32 : 48} />
        <Text variant="title" color={colorName} align="center">
          {title}
        </Text>
        <Text align="center">
          {response
            ? t("outcome.ownAnswer", {
                answer: formatAnswer(question, response.answer),
              })
            : t("outcome.noAnswer")}
        </Text>
        {keyText !== undefined && (
          <Text variant="strong" align="center">
            {t("outcome.key", { answer: keyText })}
          </Text>
        )}
      </View>
      {isRevealed && (
        <Distribution question={question} ownResponse={response} />
      )}
      <NextStep state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: theme.spacing.xs,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.card,
  },
  tall: { gap: theme.spacing.md, paddingVertical: theme.spacing.xxl },
});
