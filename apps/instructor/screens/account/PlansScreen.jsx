import {
  Button,
  QueryView,
  Screen,
  Section,
  StackHeader,
  Text,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import PlanComparison from "../../components/billing/PlanComparison";
import PlanOptions from "../../components/billing/PlanOptions";
import {
  useBillingActions,
  usePlans,
  useSubscription,
} from "../../hooks/billing/useSubscription";

/** Returns the plan after `currentPlanId`, or the highest plan. */
function getNextPlan(plans, currentPlanId) {
  const currentIndex = plans.findIndex((plan) => plan.id === currentPlanId);
  return plans[currentIndex + 1] ?? plans.at(-1);
}

export default function PlansScreen({ navigation }) {
  const { t } = useTranslation("billing");
  const plansQuery = usePlans();
  const currentPlanId = useSubscription().data?.plan.id;
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const { isPending, purchasePlan } = useBillingActions((account) => {
    if (account) navigation.goBack();
  });

  const paidPlans = plansQuery.data?.filter((plan) => plan.id !== "free") ?? [];
  const selectedPlan =
    paidPlans.find((plan) => plan.id === selectedPlanId) ??
    getNextPlan(paidPlans, currentPlanId);
  const isCurrentPlan = selectedPlan?.id === currentPlanId;

  const footer = selectedPlan?.price && (
    <>
      <Button
        label={
          isCurrentPlan
            ? t("currentPlan")
            : t("plans.choose", { plan: t(`planNames.${selectedPlan.id}`) })
        }
        isLoading={isPending}
        isDisabled={isCurrentPlan}
        onPress={() => purchasePlan(selectedPlan.id)}
      />
      <Text variant="small" align="center">
        {t("plans.terms", { price: selectedPlan.price })}
      </Text>
    </>
  );

  return (
    <Screen header={<StackHeader title={t("plans.title")} />} footer={footer}>
      <QueryView query={plansQuery} skeleton="cards">
        {(plans) => (
          <>
            <PlanOptions
              plans={paidPlans}
              selectedPlanId={selectedPlan.id}
              currentPlanId={currentPlanId}
              isDisabled={isPending}
              onSelect={setSelectedPlanId}
            />
            <Section title={t("comparePlans")}>
              <PlanComparison
                plans={plans}
                highlightedPlanId={selectedPlan.id}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
