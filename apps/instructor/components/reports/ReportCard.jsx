import {
  Badge,
  Card,
  formatDate,
  IconButton,
  joinDetails,
  Row,
  Text,
  theme,
} from "@rostrum/ui";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChartLine from "lucide-react-native/icons/chart-line";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatDateRange } from "../../utils/analytics/dates";

/** `progressLabel` is set while this report is being opened. */
export default function ReportCard({
  report,
  progressLabel,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation("reports");
  const { className, sessionStartedAt, timeZone, range, createdAt, byteCount } =
    report;
  const { icon, kind, period } = sessionStartedAt
    ? {
        icon: CalendarCheck,
        kind: t("sessionReport"),
        period: formatDate(sessionStartedAt, "dateTime", timeZone),
      }
    : {
        icon: ChartLine,
        kind: t("classReport"),
        period: formatDateRange(range),
      };
  const name = [kind, className, period].join(", ");

  return (
    <View>
      <Card aria-busy={Boolean(progressLabel)} onPress={onOpen}>
        <Row style={styles.badgeRow}>
          <Badge icon={icon} label={kind} />
        </Row>
        <View>
          <Text variant="subtitle" numberOfLines={3}>
            {className}
          </Text>
          <Text>{period}</Text>
        </View>
        <Row>
          {progressLabel && (
            <ActivityIndicator aria-hidden color={theme.colors.brand} />
          )}
          <Text variant="caption" style={styles.details}>
            {progressLabel ??
              joinDetails(
                t("created", {
                  date: formatDate(createdAt, "fullDate", timeZone),
                }),
                t("fileSize", { kilobytes: Math.ceil(byteCount / 1000) }),
              )}
          </Text>
        </Row>
      </Card>
      <View style={styles.deleteButton}>
        <IconButton
          icon={Trash}
          color="muted"
          label={t("delete.action", { name })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeRow: { marginRight: theme.sizes.touchTarget },
  details: { flex: 1 },
  deleteButton: {
    position: "absolute",
    top: theme.spacing.xs,
    right: theme.spacing.xs,
  },
});
