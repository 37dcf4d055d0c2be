import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {RequestQuery<"listQuestions">} params
 * @returns {Promise<ResponseBody<"listQuestions">>}
 */
export function listQuestions(params) {
  return http.get("/questions", { params });
}

/** @returns {Promise<ResponseBody<"listQuestionTags">>} */
export function listQuestionTags() {
  return http.get("/question-tags");
}

/**
 * @param {RequestBody<"createQuestion">} body
 * @returns {Promise<ResponseBody<"createQuestion">>}
 */
export function createQuestion(body) {
  return http.post("/questions", body);
}

/**
 * @param {string} questionId
 * @returns {Promise<ResponseBody<"getQuestion">>}
 */
export function getQuestion(questionId) {
  return http.get(`/questions/${questionId}`);
}

/**
 * @param {string} questionId
 * @param {RequestBody<"updateQuestion">} body
 * @returns {Promise<ResponseBody<"updateQuestion">>}
 */
export function updateQuestion(questionId, body) {
  return http.put(`/questions/${questionId}`, body);
}

/**
 * @param {string} questionId
 * @param {RequestBody<"duplicateQuestion">} body
 * @returns {Promise<ResponseBody<"duplicateQuestion">>}
 */
export function duplicateQuestion(questionId, body) {
  return http.post(`/questions/${questionId}/duplicate`, body);
}

/**
 * @param {string} questionId
 * @returns {Promise<void>}
 */
export function deleteQuestion(questionId) {
  return http.delete(`/questions/${questionId}`);
}

/**
 * @param {RequestBody<"previewQuestionImport">} body
 * @returns {Promise<ResponseBody<"previewQuestionImport">>}
 */
export function previewQuestionImport(body) {
  return http.post("/question-imports/preview", body);
}

/**
 * @param {RequestBody<"commitQuestionImport">} body
 * @returns {Promise<ResponseBody<"commitQuestionImport">>}
 */
export function commitQuestionImport(body) {
  return http.post("/question-imports/commit", body);
}
