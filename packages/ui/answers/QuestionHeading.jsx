import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Badge from "../components/Badge";
import Row from "../components/Row";
import Text from "../components/Text";
import { theme } from "../constants/theme";

/** The question's position and round, with `trailing` beside them, above its prompt. */
export default function QuestionHeading({ question, questionCount, trailing }) {
  const { t } = useTranslation("answers");

  return (
    <>
      <Row style={trailing && styles.withTrailing}>
        <Row isWrapping style={styles.position}>
          <Text variant="heading">
            {t("position", {
              number: question.questionIndex + 1,
              total: questionCount,
            })}
          </Text>
          {question.roundNumber > 1 && (
            <Badge
              icon={Repeat}
              label={t("round", { number: question.roundNumber })}
            />
          )}
        </Row>
        {trailing}
      </Row>
      <Text variant="prompt" role="heading">
        {question.prompt}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a `CountdownRing`, so that the prompt does not shift when the ring unmounts.
  withTrailing: { minHeight: 60, marginBottom: -theme.spacing.xs },
  position: { flex: 1 },
});
