import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../components/Card";
import Row from "../components/Row";
import Text from "../components/Text";
import AnswerVerdict from "./AnswerVerdict";
import { formatAnswer, formatKey } from "./formatAnswer";

function LabeledText({ label, text }) {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

/** One student's answer to `question`, with the key unless `response.isCorrect`. */
export default function ResponseCard({
  question,
  response,
  answerLabel,
  children,
}) {
  const { t } = useTranslation("answers");
  const keyText = formatKey(question);

  return (
    <Card variant="subtle">
      <Row>
        <Text variant="heading" style={styles.title}>
          {t("questionNumber", { number: question.questionIndex + 1 })}
        </Text>
        <AnswerVerdict question={question} response={response} />
      </Row>
      <Text variant="strong">{question.prompt}</Text>
      {response && (
        <LabeledText
          label={answerLabel}
          text={formatAnswer(question, response.answer)}
        />
      )}
      {keyText !== undefined && !response?.isCorrect && (
        <LabeledText label={t("key")} text={keyText} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
