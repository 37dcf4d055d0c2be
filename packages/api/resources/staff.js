import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

/**
 * @param {string} classId
 * @returns {Promise<ResponseBody<"listAssistants">>}
 */
export function listAssistants(classId) {
  return http.get(`/classes/${classId}/assistants`);
}

/**
 * @param {string} classId
 * @param {string} assistantId
 * @returns {Promise<void>}
 */
export function removeAssistant(classId, assistantId) {
  return http.delete(`/classes/${classId}/assistants/${assistantId}`);
}

/**
 * @param {string} classId
 * @returns {Promise<void>}
 */
export function leaveClass(classId) {
  return http.post(`/classes/${classId}/leave`);
}

/**
 * @param {string} classId
 * @param {RequestBody<"createAssistantInvite">} body
 * @returns {Promise<ResponseBody<"createAssistantInvite">>}
 */
export function createAssistantInvite(classId, body) {
  return http.post(`/classes/${classId}/assistant-invites`, body);
}

/**
 * @param {string} classId
 * @param {string} inviteId
 * @returns {Promise<void>}
 */
export function revokeAssistantInvite(classId, inviteId) {
  return http.delete(`/classes/${classId}/assistant-invites/${inviteId}`);
}

/**
 * @param {RequestBody<"redeemAssistantInvite">} body
 * @returns {Promise<ResponseBody<"redeemAssistantInvite">>}
 */
export function redeemAssistantInvite(body) {
  return http.post("/assistant-invites/redeem", body);
}
