import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @param {RequestQuery<"listStudents">} [params]
 * @returns {Promise<ResponseBody<"listStudents">>}
 */
export function listStudents(classId, params) {
  return http.get(`/classes/${classId}/students`, { params });
}

/**
 * @param {string} classId
 * @param {RequestBody<"addStudent">} body
 * @returns {Promise<ResponseBody<"addStudent">>}
 */
export function addStudent(classId, body) {
  return http.post(`/classes/${classId}/students`, body);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @returns {Promise<ResponseBody<"getStudent">>}
 */
export function getStudent(classId, studentId) {
  return http.get(`/classes/${classId}/students/${studentId}`);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @param {RequestBody<"updateStudent">} body
 * @returns {Promise<ResponseBody<"updateStudent">>}
 */
export function updateStudent(classId, studentId, body) {
  return http.patch(`/classes/${classId}/students/${studentId}`, body);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @returns {Promise<void>}
 */
export function removeStudent(classId, studentId) {
  return http.delete(`/classes/${classId}/students/${studentId}`);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @returns {Promise<ResponseBody<"restoreStudent">>}
 */
export function restoreStudent(classId, studentId) {
  return http.post(`/classes/${classId}/students/${studentId}/restore`);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @returns {Promise<void>}
 */
export function unlinkStudentAccount(classId, studentId) {
  return http.delete(`/classes/${classId}/students/${studentId}/account`);
}

/**
 * @param {string} classId
 * @param {string} studentId
 * @param {RequestBody<"moveStudentAccount">} body
 * @returns {Promise<ResponseBody<"moveStudentAccount">>}
 */
export function moveStudentAccount(classId, studentId, body) {
  return http.post(
    `/classes/${classId}/students/${studentId}/account/move`,
    body,
  );
}
