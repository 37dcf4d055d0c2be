import { Card, Icon, joinDetails, ListGroup, ListRow, Text } from "@rostrum/ui";
import CirclePlay from "lucide-react-native/icons/circle-play";
import { useTranslation } from "react-i18next";
import { describeTiming } from "../../utils/runState";

/** A live run before its first question opens. */
export default function MonitorOverview({ run, onOpenQuestion }) {
  const { t } = useTranslation("runs");
  const { eligibleCount } = run.questions[0];

  return (
    <>
      <Card variant="brand">
        <Text variant="title" role="heading">
          {t("monitor.ready")}
        </Text>
        <Text>
          {run.sessionId
            ? t("monitor.checkedInCount", { count: eligibleCount })
            : t("monitor.enrolledCount", { count: eligibleCount })}
        </Text>
      </Card>
      <Text variant="caption">{describeTiming(run)}</Text>
      <ListGroup>
        {run.questions.map((question) => (
          <ListRow
            key={question.id}
            title={question.prompt}
            subtitle={joinDetails(
              t("answers:questionNumber", {
                number: question.questionIndex + 1,
              }),
              t(`common:questionType.${question.type}`),
            )}
            trailing={<Icon icon={CirclePlay} />}
            onPress={() => onOpenQuestion(question.questionIndex)}
          />
        ))}
      </ListGroup>
    </>
  );
}
