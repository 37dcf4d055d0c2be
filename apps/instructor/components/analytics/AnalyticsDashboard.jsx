import { useNavigation } from "@react-navigation/native";
import { EmptyState, formatDate, Notice, QueryView, theme } from "@rostrum/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClassAnalytics } from "../../hooks/analytics/useAnalytics";
import { useAnalyticsSelection } from "../../hooks/analytics/useAnalyticsSelection";
import { toIsoDate } from "../../utils/analytics/dates";
import { METRICS } from "../../utils/analytics/metrics";
import { DEFAULT_PERIOD } from "../../utils/analytics/periods";
import ClassFigures from "./ClassFigures";
import ClassPicker from "./ClassPicker";
import PeriodPicker from "./PeriodPicker";

function hasEarlierHistory({ firstDate, range }) {
  return firstDate !== null && range.from !== null && firstDate < range.from;
}

/** `classes` is not empty. */
export default function AnalyticsDashboard({ classes }) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const { classRecord, period, changeSelection } =
    useAnalyticsSelection(classes);
  const query = useClassAnalytics(classRecord.id, period);
  const isDefaultPeriod = !period.dayCount && !period.from;

  function handleFullHistory() {
    changeSelection({
      period: {
        from: query.data.firstDate,
        to: toIsoDate(new Date(), period.timeZone),
      },
    });
  }

  function renderEmptyState() {
    return isDefaultPeriod ? (
      <EmptyState
        icon={ChartLine}
        title={t("noSessions.title")}
        message={t("noSessions.message")}
        action={{
          label: t("noSessions.action"),
          onPress: () =>
            navigation.navigate("Class", { classId: classRecord.id }),
        }}
      />
    ) : (
      <EmptyState
        icon={ChartLine}
        title={t("emptyPeriod.title")}
        message={t("emptyPeriod.message")}
        action={{
          label: t("emptyPeriod.action"),
          onPress: () => changeSelection({ period: DEFAULT_PERIOD }),
        }}
      />
    );
  }

  const header = (
    <View style={styles.pickers}>
      <ClassPicker
        classes={classes}
        selectedClass={classRecord}
        onSelect={(classId) => changeSelection({ classId })}
      />
      <PeriodPicker
        period={period}
        onSelect={(nextPeriod) => changeSelection({ period: nextPeriod })}
      />
    </View>
  );

  return (
    <QueryView query={query} header={header} skeleton="cards">
      {(analytics) => (
        <>
          {isDefaultPeriod && hasEarlierHistory(analytics) && (
            <Notice
              message={t("limitedHistory.message", {
                date: formatDate(analytics.range.from, "fullDate", "UTC"),
              })}
              action={{
                label: t("limitedHistory.action"),
                onPress: handleFullHistory,
              }}
            />
          )}
          {METRICS.some(({ name }) => analytics[name] !== null) ? (
            <ClassFigures
              classId={classRecord.id}
              period={period}
              analytics={analytics}
            />
          ) : (
            renderEmptyState()
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  pickers: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: theme.spacing.sm,
    marginVertical: -theme.spacing.xs,
  },
});
