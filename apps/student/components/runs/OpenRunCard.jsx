import { useNavigation } from "@react-navigation/native";
import {
  Badge,
  Card,
  describeActivity,
  formatDate,
  Icon,
  Row,
  Text,
} from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { hasUnstartedQuestion } from "../../utils/runState";

export default function OpenRunCard({ run }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const isLive = run.pacing === "live";
  const isUnfinished = hasUnstartedQuestion(run);

  return (
    <Card
      variant={isLive ? "brand" : "outlined"}
      onPress={() => navigation.navigate("Run", { runId: run.id })}
    >
      <Row justify="space-between">
        {isLive && <Badge tone="success" icon={Radio} label={t("list.live")} />}
        {isUnfinished && (
          <Badge
            icon={Pencil}
            label={
              run.startedCount === 0 ? t("list.toAnswer") : t("list.inProgress")
            }
          />
        )}
        {!isLive && !isUnfinished && (
          <Badge tone="success" icon={Check} label={t("list.finished")} />
        )}
        <Icon icon={ChevronRight} />
      </Row>
      <Text variant="subtitle">{run.title}</Text>
      <Text variant="caption">
        {describeActivity(run.kind, run.questionCount)}
      </Text>
      {!isLive && (
        <Text variant="label">
          {t("closes", { time: formatDate(run.closesAt, "dateTime") })}
        </Text>
      )}
    </Card>
  );
}
