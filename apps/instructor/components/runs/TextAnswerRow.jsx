import { Card, joinDetails, OptionCard, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useGradeTextAnswer } from "../../hooks/runs/useRunResults";

/** One distinct text answer. With `canGrade`, pressing it accepts the answer or stops accepting it. */
export default function TextAnswerRow({
  run,
  questionIndex,
  textAnswer,
  canGrade,
}) {
  const { t } = useTranslation("runs");
  const gradeMutation = useGradeTextAnswer(run, questionIndex);
  const { text, count } = textAnswer;
  const isAccepted = textAnswer.isCorrect === true;
  const description = joinDetails(
    t("answers:answerCount", { count }),
    isAccepted && t("corrections.accepted"),
  );

  if (!canGrade) {
    return (
      <Card variant="subtle">
        <Text variant="strong">{text}</Text>
        <Text variant="caption">{description}</Text>
      </Card>
    );
  }
  return (
    <OptionCard
      role="checkbox"
      title={text}
      description={description}
      isSelected={isAccepted}
      isDisabled={gradeMutation.isPending}
      onPress={() => gradeMutation.mutate({ text, isAccepted: !isAccepted })}
    />
  );
}
