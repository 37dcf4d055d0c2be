import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {RequestQuery<"listPosts">} params
 * @returns {Promise<ResponseBody<"listPosts">>}
 */
export function listPosts(params) {
  return http.get("/community/posts", { params });
}

/**
 * @param {RequestBody<"createPost">} body
 * @returns {Promise<ResponseBody<"createPost">>}
 */
export function createPost(body) {
  return http.post("/community/posts", body);
}

/**
 * @param {string} postId
 * @returns {Promise<ResponseBody<"getPost">>}
 */
export function getPost(postId) {
  return http.get(`/community/posts/${postId}`);
}

/**
 * @param {string} postId
 * @returns {Promise<void>}
 */
export function deletePost(postId) {
  return http.delete(`/community/posts/${postId}`);
}

/**
 * @param {string} postId
 * @returns {Promise<ResponseBody<"likePost">>}
 */
export function likePost(postId) {
  return http.put(`/community/posts/${postId}/like`);
}

/**
 * @param {string} postId
 * @returns {Promise<ResponseBody<"unlikePost">>}
 */
export function unlikePost(postId) {
  return http.delete(`/community/posts/${postId}/like`);
}

/**
 * @param {string} postId
 * @param {RequestBody<"importPost">} body
 * @returns {Promise<ResponseBody<"importPost">>}
 */
export function importPost(postId, body) {
  return http.post(`/community/posts/${postId}/import`, body);
}

/**
 * @param {string} postId
 * @param {RequestBody<"createActivityFromPost">} body
 * @returns {Promise<ResponseBody<"createActivityFromPost">>}
 */
export function createActivityFromPost(postId, body) {
  return http.post(`/community/posts/${postId}/activities`, body);
}

/**
 * @param {string} postId
 * @param {RequestBody<"reportPost">} body
 * @returns {Promise<void>}
 */
export function reportPost(postId, body) {
  return http.put(`/community/posts/${postId}/report`, body);
}
