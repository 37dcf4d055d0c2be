import { Card, joinDetails, Text, theme } from "@rostrum/ui";
import countBy from "lodash/countBy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import RateStats from "../analytics/RateStats";

const COLORS_BY_STATUS = {
  present: theme.colors.success,
  late: theme.colors.warningChart,
  absent: theme.colors.danger,
  excused: theme.colors.excused,
};

/** The status counts come from `records`, so they include unsent edits; `rates` and `methodTotals` are the server's. */
export default function AttendanceSummary({ records, methodTotals, rates }) {
  const { t } = useTranslation("attendance");
  const countsByStatus = countBy(
    records.filter((record) => !record.isRemoved),
    "status",
  );
  const segments = Object.entries(COLORS_BY_STATUS)
    .map(([status, color]) => ({
      status,
      color,
      count: countsByStatus[status],
    }))
    .filter(({ count }) => count > 0);

  return (
    <Card>
      <RateStats figures={rates} />
      <View aria-hidden style={styles.bar}>
        {segments.map(({ status, color, count }) => (
          <View
            key={status}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <View>
        <Text variant="caption" color="text">
          {joinDetails(
            ...segments.map(({ status, count }) =>
              t(`summary.${status}`, { count }),
            ),
          )}
        </Text>
        <Text variant="caption">
          {t("summary.methods", { replace: methodTotals })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    borderRadius: theme.radius.round,
  },
  segment: { minWidth: 4, height: 14 },
});
