import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {RequestBody<"createCheckIn">} body
 * @returns {Promise<ResponseBody<"createCheckIn">>}
 */
export function createCheckIn(body) {
  return http.post("/check-ins", body);
}
