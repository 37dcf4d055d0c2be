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
