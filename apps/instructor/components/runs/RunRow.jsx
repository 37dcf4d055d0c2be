import { useNavigation } from "@react-navigation/native";
import {
  Badge,
  formatDate,
  formatScore,
  Icon,
  joinDetails,
  ListRow,
  Row,
  Text,
} from "@rostrum/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function RunFigure({ run }) {
  const { t } = useTranslation("runs");

  if (run.endedAt === null) {
    const isLive = run.pacing === "live";
    return (
      <Badge
        tone="success"
        icon={isLive ? Radio : Clock}
        label={isLive ? t("list.live") : t("list.open")}
      />
    );
  }
  if (run.averageScore === null) return null;
  return (
    <View style={styles.score}>
      <Text variant="heading">{formatScore(run.averageScore)}</Text>
      <Text variant="small">{t("list.average")}</Text>
    </View>
  );
}

/** Opens the monitor of an open run, or the results of an ended one. */
export default function RunRow({ run }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const isOpen = run.endedAt === null;
  const subtitle = joinDetails(
    isOpen && run.closesAt
      ? t("selfPaced.closes", { time: formatDate(run.closesAt, "dateTime") })
      : formatDate(run.startedAt, "dateTime"),
    run.anonymous && t("details.anonymous"),
    run.respondentCount !== null &&
      t("list.respondents", { count: run.respondentCount }),
  );

  return (
    <ListRow
      title={run.title}
      subtitle={subtitle}
      trailing={
        <Row gap="xs">
          <RunFigure run={run} />
          <Icon icon={ChevronRight} color="muted" size={20} />
        </Row>
      }
      onPress={() =>
        navigation.navigate(isOpen ? "RunMonitor" : "RunResults", {
          runId: run.id,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "flex-end" },
});
