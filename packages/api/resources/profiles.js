import { http } from "../http";

/** @import { RequestQuery, ResponseBody } from "../types" */

/**
 * @param {string} profileId
 * @returns {Promise<ResponseBody<"getProfile">>}
 */
export function getProfile(profileId) {
  return http.get(`/community/profiles/${profileId}`);
}

/**
 * @param {string} profileId
 * @param {RequestQuery<"listFollowers">} params
 * @returns {Promise<ResponseBody<"listFollowers">>}
 */
export function listFollowers(profileId, params) {
  return http.get(`/community/profiles/${profileId}/followers`, { params });
}

/**
 * @param {string} profileId
 * @param {RequestQuery<"listFollowing">} params
 * @returns {Promise<ResponseBody<"listFollowing">>}
 */
export function listFollowing(profileId, params) {
  return http.get(`/community/profiles/${profileId}/following`, { params });
}

/**
 * @param {string} profileId
 * @returns {Promise<void>}
 */
export function followProfile(profileId) {
  return http.put(`/community/follows/${profileId}`);
}

/**
 * @param {string} profileId
 * @returns {Promise<void>}
 */
export function unfollowProfile(profileId) {
  return http.delete(`/community/follows/${profileId}`);
}

/** @returns {Promise<ResponseBody<"listBlockedProfiles">>} */
export function listBlockedProfiles() {
  return http.get("/community/blocks");
}

/**
 * @param {string} profileId
 * @returns {Promise<void>}
 */
export function blockProfile(profileId) {
  return http.put(`/community/blocks/${profileId}`);
}

/**
 * @param {string} profileId
 * @returns {Promise<void>}
 */
export function unblockProfile(profileId) {
  return http.delete(`/community/blocks/${profileId}`);
}
