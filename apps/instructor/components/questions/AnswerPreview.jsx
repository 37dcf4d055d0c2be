import {
  formatChoiceLetter,
  Icon,
  joinDetails,
  Row,
  Text,
  theme,
} from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function AnswerRow({ letter, text, isCorrect }) {
  const { t } = useTranslation("questions");
  const color = isCorrect ? "success" : "text";

  return (
    <Row style={[styles.row, isCorrect && styles.correctRow]}>
      {Boolean(letter) && (
        <Text variant="label" color={isCorrect ? color : "muted"}>
          {letter}
        </Text>
      )}
      <Text
        variant={isCorrect ? "label" : "caption"}
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
      {isCorrect && (
        <View accessible role="img" aria-label={t("preview.correct")}>
          <Icon icon={Check} color={color} size={theme.sizes.smallIcon} />
        </View>
      )}
    </Row>
  );
}

/** A question's choices or accepted answers, with its key marked. */
export default function AnswerPreview({ question }) {
  const { t } = useTranslation("questions");
  const { type, choices, correct, acceptedAnswers } = question;

  if (type === "rating") {
    return <Text variant="caption">{t("preview.rating")}</Text>;
  }
  if (acceptedAnswers) {
    return <AnswerRow text={joinDetails(...acceptedAnswers)} isCorrect />;
  }
  if (type === "short_text") {
    return <Text variant="caption">{t("preview.openAnswer")}</Text>;
  }

  return (
    <View style={styles.choices}>
      {choices.map((choice, index) => (
        <AnswerRow
          key={index}
          letter={formatChoiceLetter(index)}
          text={choice}
          isCorrect={correct?.includes(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 2 },
  row: {
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.card,
  },
  correctRow: { backgroundColor: theme.colors.successFill },
  text: { flex: 1 },
});
