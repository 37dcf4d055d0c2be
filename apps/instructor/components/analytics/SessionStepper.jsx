import { useNavigation } from "@react-navigation/native";
import {
  formatDate,
  formatPercent,
  IconButton,
  joinDetails,
  Row,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Describes the chart's selected session and opens it. Its arrows reach points that are too close to tap. */
export default function SessionStepper({
  sessions,
  timeZone,
  selectedIndex,
  onSelect,
}) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const { sessionId, startedAt, attendanceRate, attendedCount, recordCount } =
    sessions[selectedIndex];

  return (
    <Row gap="xs" style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t("chart.previousSession")}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Touchable
        onPress={() => navigation.navigate("SessionResults", { sessionId })}
        style={styles.session}
      >
        <Text variant="strong" align="center">
          {joinDetails(
            formatDate(startedAt, "weekdayDate", timeZone),
            formatPercent(attendanceRate),
          )}
        </Text>
        <View style={styles.details}>
          <Text variant="caption">
            {t("chart.attended", { attendedCount, recordCount })}
          </Text>
          <Text variant="label" color="primary">
            {t("chart.openResults")}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t("chart.nextSession")}
        isDisabled={selectedIndex === sessions.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    marginHorizontal: -theme.spacing.sm,
    paddingTop: theme.spacing.xs,
  },
  session: {
    flex: 1,
    justifyContent: "center",
    paddingVertical: theme.spacing.xs,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: theme.spacing.sm,
    justifyContent: "center",
  },
});
