import { useNavigation } from "@react-navigation/native";
import {
  formatDate,
  formatScore,
  Icon,
  joinDetails,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRunStartText } from "../../hooks/runs/useRunStartText";
import CaptionedBadge from "../CaptionedBadge";

/** Opens the monitor of an open run, or the results of an ended one. */
export default function RunRow({ run }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const startText = useRunStartText(run);
  const isOpen = run.endedAt === null;
  const isLive = run.pacing === "live";
  const details = joinDetails(
    isOpen && run.closesAt
      ? t("selfPaced.closes", { time: formatDate(run.closesAt, "dateTime") })
      : startText,
    run.anonymous && t("details.anonymous"),
    run.respondentCount !== null &&
      t("list.respondents", { count: run.respondentCount }),
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(isOpen ? "RunMonitor" : "RunResults", {
          runId: run.id,
        })
      }
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="strong">{run.title}</Text>
        {isOpen ? (
          <CaptionedBadge
            tone="success"
            icon={isLive ? Radio : Clock}
            label={isLive ? t("list.live") : t("list.open")}
            caption={details}
          />
        ) : (
          <Text variant="caption">{details}</Text>
        )}
      </View>
      {!isOpen && run.averageScore !== null && (
        <View style={styles.score}>
          <Text variant="heading">{formatScore(run.averageScore)}</Text>
          <Text variant="small">{t("list.average")}</Text>
        </View>
      )}
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.sm,
  },
  texts: { flex: 1, gap: theme.spacing.xs },
  score: { alignItems: "flex-end", marginLeft: theme.spacing.sm },
});
