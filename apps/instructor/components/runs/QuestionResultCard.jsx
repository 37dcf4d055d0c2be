import { useNavigation } from "@react-navigation/native";
import { Badge, Card, Icon, Row, Text } from "@rostrum/ui";
import { Distribution } from "@rostrum/ui/answers";
import Ban from "lucide-react-native/icons/ban";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeQuestionResult } from "../../utils/runState";

export default function QuestionResultCard({ runId, question }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const { questionIndex } = question;

  return (
    <Card
      onPress={() =>
        navigation.navigate("RunQuestion", { runId, questionIndex })
      }
    >
      <Row>
        <Text variant="heading" style={styles.title}>
          {t("answers:questionNumber", { number: questionIndex + 1 })}
        </Text>
        {question.voided && (
          <Badge tone="excused" icon={Ban} label={t("answers:voided")} />
        )}
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Row>
      <Text variant="subtitle">{question.prompt}</Text>
      <Text variant="caption">{describeQuestionResult(question)}</Text>
      {question.openedAt !== null && <Distribution question={question} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
