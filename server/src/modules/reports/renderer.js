import { Piscina } from "piscina";
import { ApiError } from "../../lib/errors.js";
import { MS_PER_SECOND } from "../../lib/time.js";

const MAX_PENDING_REPORTS = 8;
const MAX_HEAP_MB = 512;

/** Renders PDFs in a worker thread, which starts on demand and exits when idle to release its fonts. */
export function createReportRenderer(log) {
  const pool = new Piscina({
    filename: new URL("./pdf/renderReport.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * MS_PER_SECOND,
    resourceLimits: {
      maxYoungGenerationSizeMb: 16,
      maxOldGenerationSizeMb: MAX_HEAP_MB,
    },
  });
  pool.on("error", (error) => log.error({ err: error }, "PDF worker failed"));

  async function renderReport(reportData) {
    if (pool.queueSize >= MAX_PENDING_REPORTS) {
      throw new ApiError(
        503,
        "service_unavailable",
        `${MAX_PENDING_REPORTS} reports are pending; retry the request.`,
      );
    }
    try {
      return Buffer.from(await pool.run(reportData));
    } catch (error) {
      if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
      throw new ApiError(
        422,
        "report_too_large",
        `Rendering the report needs more than ${MAX_HEAP_MB} MB.`,
      );
    }
  }

  return { renderReport, close: () => pool.destroy() };
}
