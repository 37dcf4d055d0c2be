import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @param {RequestBody<"previewRoster">} body
 * @returns {Promise<ResponseBody<"previewRoster">>}
 */
export function previewRoster(classId, body) {
  return http.post(`/classes/${classId}/roster/preview`, body);
}

/**
 * @param {string} classId
 * @param {RequestBody<"commitRoster">} body
 * @returns {Promise<ResponseBody<"commitRoster">>}
 */
export function commitRoster(classId, body) {
  return http.post(`/classes/${classId}/roster/commit`, body);
}
