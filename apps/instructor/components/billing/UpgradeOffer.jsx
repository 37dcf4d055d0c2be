import {
  Button,
  getErrorMessage,
  Notice,
  Row,
  Skeleton,
  TextButton,
} from "@rostrum/ui";
import dropWhile from "lodash/dropWhile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useBillingActions,
  usePlans,
} from "../../hooks/billing/useSubscription";
import PlanComparison from "./PlanComparison";
import PlanOptions from "./PlanOptions";

/** Offers `requiredPlanId` and the plans above it. `onFinish` receives the account after a purchase or restore. */
export default function UpgradeOffer({ requiredPlanId, onFinish }) {
  const { t } = useTranslation("billing");
  const { data: plans, error, refetch } = usePlans();
  const { isPending, purchasePlan, restorePurchases } =
    useBillingActions(onFinish);
  const [selectedPlanId, setSelectedPlanId] = useState(requiredPlanId);
  const [isComparing, setIsComparing] = useState(false);
  const selectedPlan = plans?.find((plan) => plan.id === selectedPlanId);

  return (
    <>
      {!plans && !error && <Skeleton variant="card" />}
      {!plans && error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
      )}
      {plans && isComparing && (
        <PlanComparison plans={plans} highlightedPlanId={selectedPlanId} />
      )}
      {plans && (
        <PlanOptions
          plans={dropWhile(plans, (plan) => plan.id !== requiredPlanId)}
          selectedPlanId={selectedPlanId}
          isDisabled={isPending}
          onSelect={setSelectedPlanId}
        />
      )}
      <Button
        label={t("prompt.continue")}
        isLoading={isPending}
        isDisabled={!selectedPlan?.price}
        onPress={() => purchasePlan(selectedPlanId)}
      />
      <Row justify="space-around" isWrapping>
        <TextButton
          label={isComparing ? t("prompt.hideComparison") : t("comparePlans")}
          isDisabled={!plans}
          onPress={() => setIsComparing(!isComparing)}
        />
        <TextButton
          label={t("prompt.restore")}
          isDisabled={isPending}
          onPress={restorePurchases}
        />
        <TextButton
          label={t("prompt.dismiss")}
          isDisabled={isPending}
          onPress={onFinish}
        />
      </Row>
    </>
  );
}
