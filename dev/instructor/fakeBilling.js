import AsyncStorage from "@react-native-async-storage/async-storage";
import { submitReceipt } from "@rostrum/api/resources/billing";
import { BillingError } from "@rostrum/instructor/services/billing";
import { randomUUID } from "expo-crypto";

const PURCHASE_DELAY_MS = 600;
// Stored per device, like a store account, so it survives sign-out.
const RECEIPT_STORAGE_KEY = "dev:receipt";

const PLANS = [
  { id: "instructor", price: "$4.99 / month" },
  { id: "associate", price: "$9.99 / month" },
  { id: "professor", price: "$19.99 / month" },
];

const ERROR_CODES_BY_OUTCOME = {
  fail: "purchase_failed",
  cancel: "purchase_canceled",
};

async function subscribeToPlan(planId) {
  const receipt = `test-receipt:${planId}:${randomUUID()}`;
  await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
  return submitReceipt({ receipt });
}

/**
 * Returns a `BillingService` that posts test receipts. `setNextOutcome("fail" | "cancel")` applies to one purchase.
 * `openStoreMenu()` resolves with `{ planId }` to switch plans, `{ outcome }` to set the next outcome, or `{}`.
 */
export function createFakeBilling({ openStoreMenu }) {
  let nextErrorCode;

  function setNextOutcome(outcome) {
    nextErrorCode = ERROR_CODES_BY_OUTCOME[outcome];
  }

  return {
    setNextOutcome,

    getPlans: async () => PLANS,

    async purchase(planId) {
      const errorCode = nextErrorCode;
      nextErrorCode = undefined;
      await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
      if (errorCode) throw new BillingError(errorCode);
      return subscribeToPlan(planId);
    },

    async restore() {
      const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
      if (!receipt) throw new BillingError("nothing_to_restore");
      return submitReceipt({ receipt });
    },

    async manage() {
      const { planId, outcome } = await openStoreMenu();
      if (outcome) setNextOutcome(outcome);
      if (!planId) return null;
      const account = await subscribeToPlan(planId);
      if (planId === "free") await AsyncStorage.removeItem(RECEIPT_STORAGE_KEY);
      return account;
    },
  };
}
