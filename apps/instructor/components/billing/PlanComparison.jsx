import { Card, Divider, formatNumber, Row, Text, theme } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** A table with one column per plan. Each feature's name has its own line, so four columns fit a small phone. */
export default function PlanComparison({ plans, highlightedPlanId }) {
  const { t } = useTranslation("billing");
  const formatCount = (count) =>
    count === null ? t("comparison.unlimited") : formatNumber(count);
  const formatFlag = (isIncluded) =>
    isIncluded ? t("comparison.yes") : t("comparison.no");
  const formatMonths = (count) =>
    count === null
      ? t("comparison.allTime")
      : t("comparison.months", { count });

  const features = [
    {
      label: t("comparison.classes"),
      getText: (plan) => formatCount(plan.maxClasses),
    },
    {
      label: t("comparison.students"),
      getText: (plan) => formatCount(plan.maxStudents),
    },
    {
      label: t("comparison.cloudBackup"),
      getText: (plan) => formatFlag(plan.hasCloudBackup),
    },
    {
      label: t("comparison.pdfExport"),
      getText: (plan) => formatFlag(plan.hasPdfExport),
    },
    {
      label: t("comparison.analytics"),
      getText: (plan) => formatMonths(plan.analyticsMonths),
    },
  ];

  function describeFeature({ label, getText }) {
    const values = plans.map(
      (plan) => `${t(`planNames.${plan.id}`)}: ${getText(plan)}`,
    );
    return [label, ...values].join(". ");
  }

  function renderCells(getText) {
    return plans.map((plan) => (
      <View
        key={plan.id}
        style={[
          styles.cell,
          plan.id === highlightedPlanId && styles.highlightedCell,
        ]}
      >
        <Text
          variant="smallStrong"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {getText(plan)}
        </Text>
      </View>
    ));
  }

  return (
    <>
      <Card variant="subtle" style={styles.table}>
        <Row aria-hidden style={styles.cells}>
          {renderCells((plan) => t(`shortPlanNames.${plan.id}`))}
        </Row>
        {features.map((feature) => (
          <View
            key={feature.label}
            accessible
            role="group"
            aria-label={describeFeature(feature)}
            style={styles.feature}
          >
            <Divider />
            <Text variant="caption" align="center">
              {feature.label}
            </Text>
            <Row style={styles.cells}>{renderCells(feature.getText)}</Row>
          </View>
        ))}
      </Card>
      <Text variant="caption">{t("comparison.cloudBackupNote")}</Text>
      <Text variant="caption">{t("comparison.everyPlanNote")}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  table: { padding: theme.spacing.sm },
  feature: { gap: theme.spacing.xs },
  cells: { columnGap: 0 },
  cell: {
    flex: 1,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.chip,
  },
  highlightedCell: { backgroundColor: theme.colors.brandTint },
});
