import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {RequestQuery<"listClasses">} [params]
 * @returns {Promise<ResponseBody<"listClasses">>}
 */
export function listClasses(params) {
  return http.get("/classes", { params });
}

/**
 * @param {RequestBody<"createClass">} body
 * @returns {Promise<ResponseBody<"createClass">>}
 */
export function createClass(body) {
  return http.post("/classes", body);
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"getClass">>}
 */
export function getClass(classId) {
  return http.get(`/classes/${classId}`);
}

/**
 * @param {string} classId
 * @param {RequestBody<"updateClass">} body
 * @returns {Promise<ResponseBody<"updateClass">>}
 */
export function updateClass(classId, body) {
  return http.patch(`/classes/${classId}`, body);
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"regenerateJoinCode">>}
 */
export function regenerateJoinCode(classId) {
  return http.post(`/classes/${classId}/join-code`);
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"archiveClass">>}
 */
export function archiveClass(classId) {
  return http.post(`/classes/${classId}/archive`);
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"unarchiveClass">>}
 */
export function unarchiveClass(classId) {
  return http.post(`/classes/${classId}/unarchive`);
}

/**
 * @param {string} classId
 * @returns {Promise<void>}
 */
export function deleteClass(classId) {
  return http.delete(`/classes/${classId}`);
}

/** @returns {Promise<ResponseBody<"listDeletedClasses">>} */
export function listDeletedClasses() {
  return http.get("/deleted-classes");
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"restoreDeletedClass">>}
 */
export function restoreDeletedClass(classId) {
  return http.post(`/deleted-classes/${classId}/restore`);
}

/**
 * @param {string} classId
 * @returns {Promise<void>}
 */
export function purgeDeletedClass(classId) {
  return http.delete(`/deleted-classes/${classId}`);
}
