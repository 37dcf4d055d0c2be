import { http } from "../http";

/** @import { RequestQuery, ResponseBody } from "../types" */

/** @returns {Promise<ResponseBody<"getGradebookSummary">>} */
export function getGradebookSummary(classId) {
  return http.get(`/classes/${classId}/gradebook`);
}

/**
 * Returns the request for the `files` service, which streams the CSV to disk.
 *
 * @param {RequestQuery<"exportGradebook">} params
 * @returns {{ url: string, headers: Record<string, string> }}
 */
export function getGradebookRequest(classId, params) {
  return {
    url: http.getUri({ url: `/classes/${classId}/gradebook.csv`, params }),
    headers: { Authorization: http.defaults.headers.common.Authorization },
  };
}
