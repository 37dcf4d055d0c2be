/** @import { ResponseBody } from "@rostrum/api/types" */

/**
 * The app's only access to the store. An implementation posts the store's receipt with
 * `submitReceipt`, resolves with the updated account, and rejects with a `BillingError` or an `ApiError`.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<{ id: string, price: string | null }[]>} getPlans The paid plans. `price` is localized text that includes the period, or `null` when the plan cannot be bought.
 * @property {(planId: string) => Promise<ResponseBody<"submitReceipt">>} purchase
 * @property {() => Promise<ResponseBody<"submitReceipt">>} restore
 * @property {() => Promise<ResponseBody<"submitReceipt"> | null>} manage Opens the store's subscription page. Resolves with `null` when nothing changed.
 */

export class BillingError extends Error {
  /** @param {"purchase_failed" | "purchase_canceled" | "purchases_unavailable" | "nothing_to_restore"} code */
  constructor(code) {
    super(`The store request ended with "${code}".`);
    this.code = code;
  }
}

const PAID_PLAN_IDS = ["instructor", "associate", "professor"];

async function rejectAsUnavailable() {
  throw new BillingError("purchases_unavailable");
}

/**
 * The implementation for builds without a store adapter, where an operator sets the plans.
 *
 * @type {BillingService}
 */
export const billing = {
  getPlans: async () => PAID_PLAN_IDS.map((id) => ({ id, price: null })),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manage: rejectAsUnavailable,
};
