import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @param {RequestBody<"startSession">} body
 * @returns {Promise<ResponseBody<"startSession">>}
 */
export function startSession(classId, body) {
  return http.post(`/classes/${classId}/sessions`, body);
}

/**
 * @param {string} classId
 * @param {RequestBody<"recordPastSession">} body
 * @returns {Promise<ResponseBody<"recordPastSession">>}
 */
export function recordPastSession(classId, body) {
  return http.post(`/classes/${classId}/past-sessions`, body);
}

/** @returns {Promise<ResponseBody<"listSessions">>} */
export function listSessions(classId) {
  return http.get(`/classes/${classId}/sessions`);
}

/** @returns {Promise<ResponseBody<"getSession">>} */
export function getSession(sessionId) {
  return http.get(`/sessions/${sessionId}`);
}

/**
 * @param {string} sessionId
 * @param {RequestBody<"updateSession">} body
 * @returns {Promise<ResponseBody<"updateSession">>}
 */
export function updateSession(sessionId, body) {
  return http.patch(`/sessions/${sessionId}`, body);
}

/** @returns {Promise<ResponseBody<"endSession">>} */
export function endSession(sessionId) {
  return http.post(`/sessions/${sessionId}/end`);
}

/** @returns {Promise<ResponseBody<"reopenSession">>} */
export function reopenSession(sessionId) {
  return http.post(`/sessions/${sessionId}/reopen`);
}

/** @returns {Promise<void>} */
export function deleteSession(sessionId) {
  return http.delete(`/sessions/${sessionId}`);
}

/** @returns {Promise<ResponseBody<"getSessionLiveState">>} */
export function getSessionLiveState(sessionId) {
  return http.get(`/sessions/${sessionId}/live-state`);
}

/** @returns {Promise<ResponseBody<"getCheckInCodes">>} */
export function getCheckInCodes(sessionId) {
  return http.get(`/sessions/${sessionId}/check-in-codes`);
}
