import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

// The cascade covers every response of every class that the account owns.
const DELETION_TIMEOUT_MS = 120_000;

/** @returns {Promise<ResponseBody<"getAccount">>} */
export function getAccount() {
  return http.get("/account");
}

/**
 * @param {RequestBody<"updateAccount">} body
 * @returns {Promise<ResponseBody<"updateAccount">>}
 */
export function updateAccount(body) {
  return http.patch("/account", body);
}

/** @returns {Promise<ResponseBody<"getDeletionSummary">>} */
export function getDeletionSummary() {
  return http.get("/account/deletion");
}

/**
 * @param {RequestBody<"deleteAccount">} body
 * @returns {Promise<void>}
 */
export function deleteAccount(body) {
  return http.post("/account/deletion", body, { timeout: DELETION_TIMEOUT_MS });
}
