import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"listPlans">>} */
export function listPlans() {
  return http.get("/plans");
}

/** @returns {Promise<ResponseBody<"getSubscription">>} */
export function getSubscription() {
  return http.get("/billing/subscription");
}

/**
 * @param {RequestBody<"submitReceipt">} body
 * @returns {Promise<ResponseBody<"submitReceipt">>}
 */
export function submitReceipt(body) {
  return http.post("/billing/receipts", body);
}
