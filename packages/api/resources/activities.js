import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"listActivities">>} */
export function listActivities() {
  return http.get("/activities");
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listClassActivities">>}
 */
export function listClassActivities(classId) {
  return http.get(`/classes/${classId}/activities`);
}

/**
 * @param {RequestBody<"createActivity">} body
 * @returns {Promise<ResponseBody<"createActivity">>}
 */
export function createActivity(body) {
  return http.post("/activities", body);
}

/**
 * @param {string} activityId
 * @returns {Promise<ResponseBody<"getActivity">>}
 */
export function getActivity(activityId) {
  return http.get(`/activities/${activityId}`);
}

/**
 * @param {string} activityId
 * @param {RequestBody<"updateActivity">} body
 * @returns {Promise<ResponseBody<"updateActivity">>}
 */
export function updateActivity(activityId, body) {
  return http.put(`/activities/${activityId}`, body);
}

/**
 * @param {string} activityId
 * @returns {Promise<ResponseBody<"publishActivity">>}
 */
export function publishActivity(activityId) {
  return http.post(`/activities/${activityId}/publish`);
}

/**
 * @param {string} activityId
 * @param {RequestBody<"duplicateActivity">} body
 * @returns {Promise<ResponseBody<"duplicateActivity">>}
 */
export function duplicateActivity(activityId, body) {
  return http.post(`/activities/${activityId}/duplicate`, body);
}

/**
 * @param {string} activityId
 * @returns {Promise<void>}
 */
export function deleteActivity(activityId) {
  return http.delete(`/activities/${activityId}`);
}
