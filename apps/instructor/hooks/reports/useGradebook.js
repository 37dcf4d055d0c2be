import {
  getGradebookRequest,
  getGradebookSummary,
} from "@rostrum/api/resources/gradebook";
import { useQuery } from "@tanstack/react-query";
import { buildFileName } from "../../utils/reports/buildFileName";
import { useFileExport } from "./useFileExport";

export function useGradebookSummary(classId) {
  return useQuery({
    queryKey: ["classes", classId, "gradebook"],
    queryFn: () => getGradebookSummary(classId),
  });
}

export function useGradebookExport(classId) {
  return useFileExport(({ className, layout, missedQuiz }) => ({
    ...getGradebookRequest(classId, { layout, missedQuiz }),
    fileName: buildFileName(className, `gradebook-${layout}.csv`),
    mimeType: "text/csv",
  }));
}
