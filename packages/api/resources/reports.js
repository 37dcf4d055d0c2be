import { http } from "../http";

/** @import { RequestBody, ResponseBody } from "../types" */

// A report can wait behind others for the server's PDF worker.
const RENDER_TIMEOUT_MS = 60_000;

/**
 * @param {RequestBody<"createReport">} body
 * @returns {Promise<ResponseBody<"createReport">>}
 */
export function createReport(body) {
  return http.post("/reports", body, { timeout: RENDER_TIMEOUT_MS });
}

/** @returns {Promise<ResponseBody<"listReports">>} */
export function listReports() {
  return http.get("/reports");
}

/** @returns {Promise<ResponseBody<"getReport">>} */
export function getReport(fileKey) {
  return http.get(`/reports/${fileKey}`);
}

/** @returns {Promise<void>} */
export function deleteReport(fileKey) {
  return http.delete(`/reports/${fileKey}`);
}
