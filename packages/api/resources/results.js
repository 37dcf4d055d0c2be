import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} runId
 * @returns {Promise<ResponseBody<"getRunResults">>}
 */
export function getRunResults(runId) {
  return http.get(`/runs/${runId}/results`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @returns {Promise<ResponseBody<"listQuestionRounds">>}
 */
export function listQuestionRounds(runId, questionIndex) {
  return http.get(`/runs/${runId}/questions/${questionIndex}/rounds`);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @param {RequestBody<"correctRunQuestion">} body
 * @returns {Promise<ResponseBody<"correctRunQuestion">>}
 */
export function correctRunQuestion(runId, questionIndex, body) {
  return http.patch(`/runs/${runId}/questions/${questionIndex}`, body);
}

/**
 * @param {string} runId
 * @param {number} questionIndex
 * @param {RequestBody<"gradeTextAnswer">} body
 * @returns {Promise<ResponseBody<"gradeTextAnswer">>}
 */
export function gradeTextAnswer(runId, questionIndex, body) {
  return http.patch(
    `/runs/${runId}/questions/${questionIndex}/accepted-answers`,
    body,
  );
}

/**
 * @param {string} runId
 * @param {string} studentId
 * @returns {Promise<ResponseBody<"listStudentResponses">>}
 */
export function listStudentResponses(runId, studentId) {
  return http.get(`/runs/${runId}/students/${studentId}/responses`);
}

/**
 * @param {string} runId
 * @param {string} studentId
 * @param {RequestBody<"setRunExcusal">} body
 * @returns {Promise<void>}
 */
export function setRunExcusal(runId, studentId, body) {
  return http.put(`/runs/${runId}/students/${studentId}/excusal`, body);
}
