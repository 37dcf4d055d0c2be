import { ProgressBar, Row, theme } from "@rostrum/ui";
import { StyleSheet, View } from "react-native";

const MAX_STEP_COUNT = 20;

/** Decorative: one step per question, filled once it has been opened. */
export default function QuestionSteps({ questions }) {
  const isOpened = (question) => question.openedAt !== null;

  if (questions.length > MAX_STEP_COUNT) {
    return (
      <ProgressBar
        value={questions.filter(isOpened).length}
        max={questions.length}
      />
    );
  }
  return (
    <Row aria-hidden gap="xs">
      {questions.map((question) => (
        <View
          key={question.questionIndex}
          style={[styles.step, isOpened(question) && styles.opened]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    height: 6,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.brandTint,
  },
  opened: { backgroundColor: theme.colors.brand },
});
