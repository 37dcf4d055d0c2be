import { joinDetails, Notice, OptionCard, theme } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { summarizePlan } from "../../utils/planTexts";

export default function PlanOptions({
  plans,
  selectedPlanId,
  currentPlanId,
  isDisabled,
  onSelect,
}) {
  const { t } = useTranslation("billing");

  function getDescription(plan) {
    const priceLine = joinDetails(
      plan.price,
      plan.id === currentPlanId && t("currentPlan"),
    );
    return [priceLine, summarizePlan(plan)].filter(Boolean).join("\n");
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t("plans.title")}
        style={styles.options}
      >
        {plans.map((plan) => (
          <OptionCard
            key={plan.id}
            title={t(`planNames.${plan.id}`)}
            titleVariant="heading"
            description={getDescription(plan)}
            isSelected={plan.id === selectedPlanId}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      {plans.every((plan) => plan.price === null) && (
        <Notice message={t("errors.purchases_unavailable")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.spacing.md },
});
