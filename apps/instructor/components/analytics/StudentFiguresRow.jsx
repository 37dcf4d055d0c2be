import { Avatar, Badge, Row, Text, theme, Touchable } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { METRICS } from "../../utils/analytics/metrics";
import { TONES_BY_SEGMENT } from "../../utils/analytics/segments";

export default function StudentFiguresRow({
  student,
  hasSegmentBadge,
  onPress,
}) {
  const { t } = useTranslation("analytics");
  const { name, externalId, segment } = student;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        <Row isWrapping>
          <Text variant="caption" numberOfLines={1}>
            {externalId}
          </Text>
          {hasSegmentBadge && segment && (
            <Badge
              label={t(`segments.${segment}`)}
              tone={TONES_BY_SEGMENT[segment]}
            />
          )}
        </Row>
        <Row isWrapping style={styles.metrics}>
          {METRICS.map((metric) => (
            <View key={metric.name} style={styles.metric}>
              <Text variant="heading">
                {metric.formatValue(student[metric.name])}
              </Text>
              <Text variant="small">{t(`metrics.${metric.name}`)}</Text>
            </View>
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  texts: { flex: 1 },
  metrics: { marginTop: theme.spacing.xs },
  metric: { flexGrow: 1 },
});
