import {
  Divider,
  formatDate,
  formatPercent,
  Row,
  Text,
  theme,
} from "@rostrum/ui";
import range from "lodash/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AttendancePlot from "./AttendancePlot";
import SessionStepper from "./SessionStepper";

const AXIS_STEP = 20;
const MAX_AXIS_START = 60;
const AXIS_WIDTH = 34;

function getAxisRates(rates) {
  const axisStart =
    Math.floor(Math.min(MAX_AXIS_START, ...rates) / AXIS_STEP) * AXIS_STEP;
  return range(100, axisStart - 1, -AXIS_STEP);
}

/** `sessions` is not empty, and each has an attendance rate. The latest one starts selected. */
export default function AttendanceChart({ sessions, timeZone }) {
  const { t } = useTranslation("analytics");
  const [selectedSessionId, setSelectedSessionId] = useState(null);

  const matchingIndex = sessions.findIndex(
    ({ sessionId }) => sessionId === selectedSessionId,
  );
  const selectedIndex =
    matchingIndex === -1 ? sessions.length - 1 : matchingIndex;
  const handleSelect = (index) =>
    setSelectedSessionId(sessions[index].sessionId);

  const rates = sessions.map((session) => session.attendanceRate);
  const axisRates = getAxisRates(rates);
  const labeledSessions =
    sessions.length === 1 ? sessions : [sessions[0], sessions.at(-1)];
  const summary = t("chart.summary", {
    count: rates.length,
    lowest: formatPercent(Math.min(...rates)),
    highest: formatPercent(Math.max(...rates)),
    latest: formatPercent(rates.at(-1)),
  });

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary} style={styles.figure}>
        <View style={styles.plotRow}>
          <View style={styles.rateAxis}>
            {axisRates.map((rate) => (
              <Text key={rate} variant="small" allowFontScaling={false}>
                {formatPercent(rate)}
              </Text>
            ))}
          </View>
          <AttendancePlot
            rates={rates}
            axisRates={axisRates}
            selectedIndex={selectedIndex}
            onSelect={handleSelect}
          />
        </View>
        <Row justify="space-between" style={styles.dateAxis}>
          {labeledSessions.map(({ sessionId, startedAt }) => (
            <Text
              key={sessionId}
              variant="small"
              align="center"
              allowFontScaling={false}
              style={{ minWidth: `${100 / sessions.length}%` }}
            >
              {formatDate(startedAt, "date", timeZone)}
            </Text>
          ))}
        </Row>
      </View>
      <Divider />
      <SessionStepper
        sessions={sessions}
        timeZone={timeZone}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginBottom: -theme.spacing.sm },
  figure: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
  plotRow: { flexDirection: "row" },
  rateAxis: { width: AXIS_WIDTH, justifyContent: "space-between" },
  dateAxis: {
    marginLeft: AXIS_WIDTH + theme.spacing.sm,
    marginRight: theme.spacing.sm,
  },
});
