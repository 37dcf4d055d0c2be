import { Badge, ListGroup, Row, Text, theme } from "@rostrum/ui";
import Minus from "lucide-react-native/icons/minus";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDateRange } from "../../utils/analytics/dates";
import { METRICS } from "../../utils/analytics/metrics";

export default function PeriodComparison({
  comparison: { current, previous },
}) {
  const { t } = useTranslation("analytics");

  function renderChange(name) {
    if (current[name] === null || previous[name] === null) return null;
    // The difference of the rounded values, so that it agrees with the two figures next to it.
    const change = Math.round(current[name]) - Math.round(previous[name]);
    if (change > 0) {
      return (
        <Badge
          tone="success"
          icon={TrendingUp}
          label={t("insights.increase", { count: change })}
        />
      );
    }
    if (change < 0) {
      return (
        <Badge
          tone="danger"
          icon={TrendingDown}
          label={t("insights.decrease", { count: -change })}
        />
      );
    }
    return <Badge icon={Minus} label={t("insights.noChange")} />;
  }

  return (
    <>
      <Text variant="caption">
        {t("insights.comparedRanges", {
          current: formatDateRange(current),
          previous: formatDateRange(previous),
        })}
      </Text>
      <ListGroup>
        {METRICS.map(({ name, formatValue }) => (
          <Row
            key={name}
            justify="space-between"
            isWrapping
            style={styles.metric}
          >
            <View>
              <Text variant="strong">
                {t("insights.currentValue", {
                  metric: t(`metrics.${name}`),
                  value: formatValue(current[name]),
                })}
              </Text>
              <Text variant="caption">
                {t("insights.previousValue", {
                  value: formatValue(previous[name]),
                })}
              </Text>
            </View>
            {renderChange(name)}
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  metric: { paddingVertical: theme.spacing.sm },
});
