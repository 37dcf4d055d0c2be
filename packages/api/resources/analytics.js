import { http } from "../http";

/** @import { RequestQuery, ResponseBody } from "../types" */

/**
 * @param {RequestQuery<"getClassAnalytics">} range
 * @returns {Promise<ResponseBody<"getClassAnalytics">>}
 */
export function getClassAnalytics(classId, range) {
  return http.get(`/classes/${classId}/analytics`, { params: range });
}

/**
 * @param {RequestQuery<"getClassInsights">} range
 * @returns {Promise<ResponseBody<"getClassInsights">>}
 */
export function getClassInsights(classId, range) {
  return http.get(`/classes/${classId}/insights`, { params: range });
}

/**
 * @param {RequestQuery<"getStudentAnalytics">} range
 * @returns {Promise<ResponseBody<"getStudentAnalytics">>}
 */
export function getStudentAnalytics(classId, studentId, range) {
  return http.get(`/classes/${classId}/students/${studentId}/analytics`, {
    params: range,
  });
}

/** @returns {Promise<ResponseBody<"getSessionSummary">>} */
export function getSessionSummary(sessionId) {
  return http.get(`/sessions/${sessionId}/summary`);
}
