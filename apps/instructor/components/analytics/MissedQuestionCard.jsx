import { useNavigation } from "@react-navigation/native";
import {
  Card,
  formatDate,
  formatPercent,
  Icon,
  joinDetails,
  ProgressBar,
  Row,
  Text,
} from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function MissedQuestionCard({ question, timeZone }) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();

  const answers = [
    {
      icon: Check,
      color: "success",
      texts: question.correctAnswer,
      caption: t("insights.correctAnswer", { count: question.correctCount }),
    },
    {
      icon: X,
      color: "danger",
      texts: question.wrongAnswer,
      caption: t("insights.wrongAnswer", { count: question.wrongAnswerCount }),
    },
  ];

  return (
    <Card
      onPress={() =>
        navigation.navigate("RunResults", { runId: question.runId })
      }
    >
      <Text variant="caption" numberOfLines={1}>
        {joinDetails(
          formatDate(question.startedAt, "date", timeZone),
          question.runTitle,
        )}
      </Text>
      <Text variant="strong">{question.prompt}</Text>
      <Row gap="md">
        <View style={styles.fill}>
          <ProgressBar value={question.correctRate} />
        </View>
        <Text variant="heading">
          {t("insights.correctRate", {
            rate: formatPercent(question.correctRate),
          })}
        </Text>
      </Row>
      {answers.map(({ icon, color, texts, caption }) => (
        <Row key={color} align="flex-start">
          <Icon icon={icon} color={color} size={20} />
          <View style={styles.fill}>
            <Text variant="label" color={color}>
              {texts.join(", ")}
            </Text>
            <Text variant="caption">{caption}</Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
