import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"listOpenRuns">>} */
export function listOpenRuns() {
  return http.get("/open-runs");
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listOwnRuns">>}
 */
export function listOwnRuns(classId) {
  return http.get(`/classes/${classId}/own-runs`);
}

/**
 * @param {string} activityId
 * @returns {Promise<ResponseBody<"getActivityLink">>}
 */
export function getActivityLink(activityId) {
  return http.get(`/activities/${activityId}/link`);
}

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"getCurrentQuestion">>}
 */
export function getCurrentQuestion(runId) {
  return http.get(`/runs/${runId}/current-question`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"startRunQuestion">>}
 */
export function startRunQuestion(runId, questionIndex) {
  return http.post(`/runs/${runId}/questions/${questionIndex}/start`);
}

/**
 * @param {string} runId
 * @param {RequestBody<"createResponse">} body
 * @returns {Promise<ResponseBody<"createResponse">>}
 */
export function createResponse(runId, body) {
  return http.post(`/runs/${runId}/responses`, body);
}

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"getRunReview">>}
 */
export function getRunReview(runId) {
  return http.get(`/runs/${runId}/review`);
}
