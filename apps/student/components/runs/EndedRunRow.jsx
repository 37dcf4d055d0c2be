import { useNavigation } from "@react-navigation/native";
import {
  formatDate,
  formatScore,
  Icon,
  joinDetails,
  ListRow,
  Row,
  StatusBadge,
  Text,
} from "@rostrum/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

function RunOutcome({ result }) {
  if (result?.excused) return <StatusBadge status="excused" />;
  if (!result || result.score === null) return null;
  return <Text variant="title">{formatScore(result.score)}</Text>;
}

export default function EndedRunRow({ run }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();

  return (
    <ListRow
      title={run.title}
      subtitle={joinDetails(
        t(`common:activityKind.${run.kind}`),
        formatDate(run.startedAt, "weekdayDate"),
        run.responseCount === 0 && t("list.unanswered"),
      )}
      trailing={
        <Row gap="xs">
          <RunOutcome result={run.result} />
          <Icon icon={ChevronRight} color="muted" size={20} />
        </Row>
      }
      onPress={() => navigation.navigate("RunReview", { runId: run.id })}
    />
  );
}
