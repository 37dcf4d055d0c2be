import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"listEnrollments">>} */
export function listEnrollments() {
  return http.get("/enrollments");
}

/**
 * @param {RequestBody<"joinClass">} body
 * @returns {Promise<ResponseBody<"joinClass">>}
 */
export function joinClass(body) {
  return http.post("/enrollments", body);
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listOwnAttendance">>}
 */
export function listOwnAttendance(classId) {
  return http.get(`/enrollments/${classId}/attendance`);
}

/**
 * @param {string} classId
 * @returns {Promise<void>}
 */
export function withdrawEnrollmentRequest(classId) {
  return http.delete(`/enrollments/${classId}/request`);
}

/**
 * @param {string} classId
 * @returns {Promise<void>}
 */
export function undoEnrollmentLink(classId) {
  return http.delete(`/enrollments/${classId}/link`);
}
