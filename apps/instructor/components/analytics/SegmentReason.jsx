import { formatNumber, Text, theme } from "@rostrum/ui";
import floor from "lodash/floor";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TONES_BY_SEGMENT } from "../../utils/analytics/segments";

/** Names the student's segment and the conditions that put the student in it. */
export default function SegmentReason({ student }) {
  const { t } = useTranslation("analytics");
  const { segment, segmentConditions } = student;
  const { colorName, fill } = theme.tones[TONES_BY_SEGMENT[segment] ?? "info"];

  function describeCondition({ metric, comparison, threshold }) {
    if (student[metric] === null) return t("reason.noQuestions");
    // Rounding down keeps 59.96 from reading as "60% is below 60%".
    const values = {
      metric: t(`metrics.${metric}`),
      rate: formatNumber(floor(student[metric], 1)),
      threshold,
    };
    return segment === "steady"
      ? t("reason.belowEngaged", values)
      : t(`reason.${comparison}`, values);
  }

  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      <Text variant="heading" role="heading" color={colorName}>
        {segment ? t(`segments.${segment}`) : t("reason.noSegment")}
      </Text>
      <Text>
        {segment
          ? segmentConditions.map(describeCondition).join(" ")
          : t("reason.noSessions")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.card,
  },
});
