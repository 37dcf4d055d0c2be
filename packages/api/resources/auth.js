import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {RequestBody<"signUp">} body
 * @returns {Promise<ResponseBody<"signUp">>}
 */
export function signUp(body) {
  return http.post("/auth/sign-up", body);
}

/**
 * @param {RequestBody<"signIn">} body
 * @returns {Promise<ResponseBody<"signIn">>}
 */
export function signIn(body) {
  return http.post("/auth/sign-in", body);
}

/** @returns {Promise<void>} */
export function signOut() {
  return http.post("/auth/sign-out");
}

/**
 * @param {RequestBody<"changePassword">} body
 * @returns {Promise<void>}
 */
export function changePassword(body) {
  return http.post("/auth/password-change", body);
}

/**
 * @param {RequestBody<"requestResetCode">} body
 * @returns {Promise<void>}
 */
export function requestResetCode(body) {
  return http.post("/auth/password-reset/request", body);
}

/**
 * @param {RequestBody<"verifyResetCode">} body
 * @returns {Promise<void>}
 */
export function verifyResetCode(body) {
  return http.post("/auth/password-reset/verify", body);
}

/**
 * @param {RequestBody<"resetPassword">} body
 * @returns {Promise<ResponseBody<"resetPassword">>}
 */
export function resetPassword(body) {
  return http.post("/auth/password-reset/commit", body);
}
