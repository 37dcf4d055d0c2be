import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listDisplays">>}
 */
export function listDisplays(classId) {
  return http.get(`/classes/${classId}/displays`);
}

/**
 * @param {string} classId
 * @param {RequestBody<"pairDisplay">} body
 * @returns {Promise<ResponseBody<"pairDisplay">>}
 */
export function pairDisplay(classId, body) {
  return http.post(`/classes/${classId}/displays`, body);
}

/**
 * @param {string} classId
 * @param {string} displayId
 * @returns {Promise<void>}
 */
export function unpairDisplay(classId, displayId) {
  return http.delete(`/classes/${classId}/displays/${displayId}`);
}
