import { useServices } from "@rostrum/account";
import { getSubscription, listPlans } from "@rostrum/api/resources/billing";
import { getErrorMessage, showToast } from "@rostrum/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

const SUBSCRIPTION_KEY = ["billing", "subscription"];

export function useSubscription() {
  return useQuery({ queryKey: SUBSCRIPTION_KEY, queryFn: getSubscription });
}

/** Loads every plan in ascending order, with its limits from the server and its `price` from the store. */
export function usePlans() {
  const { billing } = useServices();

  return useQuery({
    queryKey: ["billing", "plans"],
    async queryFn() {
      const [{ items }, storePlans] = await Promise.all([
        listPlans(),
        billing.getPlans(),
      ]);
      return items.map((plan) => ({
        ...plan,
        price: storePlans.find(({ id }) => id === plan.id)?.price ?? null,
      }));
    },
  });
}

/**
 * Returns the store actions, each of which reports its outcome in a toast.
 * `onSettled(account)` is awaited before the toast; `account` is missing when the plan did not change.
 */
export function useBillingActions(onSettled) {
  const { t } = useTranslation("billing");
  const { billing } = useServices();
  const queryClient = useQueryClient();

  const { mutate, isPending } = useMutation({
    mutationFn: (callStore) => callStore(),
    async onSettled(account, error) {
      queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_KEY });
      await onSettled?.(account);
      if (account) {
        showToast(t("planChanged", { plan: t(`planNames.${account.plan}`) }));
      } else if (error) {
        showToast(getErrorMessage(error), {
          tone: error.code === "purchase_canceled" ? "info" : "danger",
        });
      }
    },
  });

  return {
    isPending,
    purchasePlan: (planId) => mutate(() => billing.purchase(planId)),
    restorePurchases: () => mutate(() => billing.restore()),
    manageSubscription: () => mutate(() => billing.manage()),
  };
}
