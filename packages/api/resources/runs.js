import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {string} activityId
 * @param {RequestBody<"createRun">} body
 * @returns {Promise<ResponseBody<"createRun">>}
 */
export function createRun(activityId, body) {
  return http.post(`/activities/${activityId}/runs`, body);
}

/**
 * @param {string} classId
 * @param {RequestBody<"createQuickPoll">} body
 * @returns {Promise<ResponseBody<"createQuickPoll">>}
 */
export function createQuickPoll(classId, body) {
  return http.post(`/classes/${classId}/quick-polls`, body);
}

/**
 * @param {string} classId
 * @param {RequestQuery<"listRuns">} params
 * @returns {Promise<ResponseBody<"listRuns">>}
 */
export function listRuns(classId, params) {
  return http.get(`/classes/${classId}/runs`, { params });
}

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"getRun">>}
 */
export function getRun(runId) {
  return http.get(`/runs/${runId}`);
}

/**
 * @param {string} runId
 * @param {RequestBody<"updateRun">} body
 * @returns {Promise<ResponseBody<"updateRun">>}
 */
export function updateRun(runId, body) {
  return http.patch(`/runs/${runId}`, body);
}

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"endRun">>}
 */
export function endRun(runId) {
  return http.post(`/runs/${runId}/end`);
}

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"revealRun">>}
 */
export function revealRun(runId) {
  return http.post(`/runs/${runId}/reveal`);
}

/**
 * @param {string} runId
 * @returns {Promise<void>}
 */
export function deleteRun(runId) {
  return http.delete(`/runs/${runId}`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"openRunQuestion">>}
 */
export function openRunQuestion(runId, questionIndex) {
  return http.post(`/runs/${runId}/questions/${questionIndex}/open`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"closeRunQuestion">>}
 */
export function closeRunQuestion(runId, questionIndex) {
  return http.post(`/runs/${runId}/questions/${questionIndex}/close`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"revealRunQuestion">>}
 */
export function revealRunQuestion(runId, questionIndex) {
  return http.post(`/runs/${runId}/questions/${questionIndex}/reveal`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"createRound">>}
 */
export function createRound(runId, questionIndex) {
  return http.post(`/runs/${runId}/questions/${questionIndex}/rounds`);
}
