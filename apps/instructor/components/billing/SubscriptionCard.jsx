import {
  Card,
  formatDate,
  formatNumber,
  Notice,
  ProgressBar,
  Row,
  Text,
  theme,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function isOverLimit({ count, maxCount }) {
  return maxCount !== null && count > maxCount;
}

/** The current plan and the usage against its limits. */
export default function SubscriptionCard({ subscription, children }) {
  const { t } = useTranslation("billing");
  const { plan, expiresAt, classCount, largestClassSize } = subscription;
  const date = expiresAt && formatDate(expiresAt, "fullDate");

  const meters = [
    { label: t("usage.classes"), count: classCount, maxCount: plan.maxClasses },
    {
      label: t("usage.students"),
      count: largestClassSize,
      maxCount: plan.maxStudents,
    },
  ];

  function renderMeter(meter) {
    const { label, count, maxCount } = meter;
    const used = formatNumber(count);
    return (
      <View key={label} accessible style={styles.meter}>
        <Row justify="space-between" isWrapping style={styles.meterTexts}>
          <Text variant="caption">{label}</Text>
          <Text
            variant="label"
            color={isOverLimit(meter) ? "warning" : undefined}
          >
            {maxCount === null
              ? t("usage.unlimited", { used })
              : t("usage.limited", { used, maxCount })}
          </Text>
        </Row>
        {maxCount !== null && (
          <ProgressBar
            value={count}
            max={maxCount}
            color={isOverLimit(meter) ? "warningChart" : undefined}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption">{t("currentPlan")}</Text>
        <Text variant="title" role="heading">
          {t(`planNames.${plan.id}`)}
        </Text>
        {date && (
          <Text variant="caption">
            {plan.id === "free"
              ? t("usage.endedOn", { date })
              : t("usage.activeUntil", { date })}
          </Text>
        )}
      </View>
      {meters.map(renderMeter)}
      {meters.some(isOverLimit) && (
        <Notice tone="warning" message={t("usage.overLimit")} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.md },
  meter: { gap: theme.spacing.xs },
  meterTexts: { rowGap: 0 },
});
