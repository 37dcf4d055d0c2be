import { http } from "../http";

/** @import { RequestBody, RequestQuery, ResponseBody } from "../types" */

/**
 * @param {string} postId
 * @param {RequestQuery<"listComments">} params
 * @returns {Promise<ResponseBody<"listComments">>}
 */
export function listComments(postId, params) {
  return http.get(`/community/posts/${postId}/comments`, { params });
}

/**
 * @param {string} postId
 * @param {RequestBody<"createComment">} body
 * @returns {Promise<ResponseBody<"createComment">>}
 */
export function createComment(postId, body) {
  return http.post(`/community/posts/${postId}/comments`, body);
}

/**
 * @param {string} commentId
 * @returns {Promise<void>}
 */
export function deleteComment(commentId) {
  return http.delete(`/community/comments/${commentId}`);
}

/**
 * @param {string} commentId
 * @param {RequestBody<"reportComment">} body
 * @returns {Promise<void>}
 */
export function reportComment(commentId, body) {
  return http.put(`/community/comments/${commentId}/report`, body);
}
