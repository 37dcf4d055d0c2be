import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"listAttendance">>} */
export function listAttendance(sessionId) {
  return http.get(`/sessions/${sessionId}/attendance`);
}

/** @returns {Promise<ResponseBody<"getAttendanceHistory">>} */
export function getAttendanceHistory({ sessionId, studentId }) {
  return http.get(`/sessions/${sessionId}/attendance/${studentId}/history`);
}

/**
 * @param {{ sessionId: string, studentId: string }} recordKey
 * @param {RequestBody<"createAttendanceEdit">} body
 * @returns {Promise<ResponseBody<"createAttendanceEdit">>}
 */
export function createAttendanceEdit({ sessionId, studentId }, body) {
  return http.post(
    `/sessions/${sessionId}/attendance/${studentId}/edits`,
    body,
  );
}
