import { Piscina } from "piscina";
import { ApiError } from "../../lib/errors.js";
import { MS_PER_SECOND } from "../../lib/time.js";

const MAX_PENDING_REPORTS = 8;

/** Renders PDFs in a worker thread, which starts on demand and exits when idle to release its fonts. */
export function createReportRenderer() {
  const pool = new Piscina({
    filename: new URL("./pdf/renderReport.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * MS_PER_SECOND,
  });

  async function renderReport(reportData) {
    if (pool.queueSize >= MAX_PENDING_REPORTS) {
      throw new ApiError(
        503,
        "service_unavailable",
        `${MAX_PENDING_REPORTS} reports are pending; retry the request.`,
      );
    }
    return Buffer.from(await pool.run(reportData));
  }

  return { renderReport, close: () => pool.destroy() };
}
