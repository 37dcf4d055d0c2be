import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listEnrollmentRequests">>}
 */
export function listEnrollmentRequests(classId) {
  return http.get(`/classes/${classId}/enrollment-requests`);
}

/**
 * @param {string} classId
 * @param {string} requestId
 * @param {RequestBody<"approveEnrollmentRequest">} body
 * @returns {Promise<ResponseBody<"approveEnrollmentRequest">>}
 */
export function approveEnrollmentRequest(classId, requestId, body) {
  return http.post(
    `/classes/${classId}/enrollment-requests/${requestId}/approve`,
    body,
  );
}

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"approveAllEnrollmentRequests">>}
 */
export function approveAllEnrollmentRequests(classId) {
  return http.post(`/classes/${classId}/enrollment-requests/approve-all`);
}

/**
 * @param {string} classId
 * @param {string} requestId
 * @returns {Promise<void>}
 */
export function declineEnrollmentRequest(classId, requestId) {
  return http.delete(`/classes/${classId}/enrollment-requests/${requestId}`);
}
