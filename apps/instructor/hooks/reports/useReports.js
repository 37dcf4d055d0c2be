import {
  createReport,
  deleteReport,
  getReport,
  listReports,
} from "@rostrum/api/resources/reports";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { toIsoDate } from "../../utils/analytics/dates";
import { buildFileName } from "../../utils/reports/buildFileName";
import { useFileExport } from "./useFileExport";

const REPORTS_KEY = ["reports"];

function describeFile({ url, className, sessionStartedAt, timeZone, range }) {
  const suffix = sessionStartedAt
    ? `session-${toIsoDate(sessionStartedAt, timeZone)}.pdf`
    : `report-${range.to}.pdf`;
  return {
    url,
    fileName: buildFileName(className, suffix),
    mimeType: "application/pdf",
  };
}

export function useReports() {
  return useQuery({ queryKey: REPORTS_KEY, queryFn: listReports });
}

/** `exportFile({ classId, sessionId?, range? })` creates a report and opens it. */
export function useReportExport() {
  const queryClient = useQueryClient();
  const fileExport = useFileExport(async (body) => {
    const report = await createReport(body);
    queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
    return describeFile(report);
  });

  // A retry resends the same `id`, so it stores no second report.
  return {
    ...fileExport,
    exportFile: (body) => fileExport.exportFile({ ...body, id: randomUUID() }),
  };
}

/** `exportFile({ fileKey })` opens a stored report through a new signed URL. */
export function useStoredReportExport() {
  return useFileExport(async ({ fileKey }) =>
    describeFile(await getReport(fileKey)),
  );
}

export function useDeleteReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteReport,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  });
}
