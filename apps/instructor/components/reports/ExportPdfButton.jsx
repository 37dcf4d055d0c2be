import { Button } from "@rostrum/ui";
import FileDown from "lucide-react-native/icons/file-down";
import { useTranslation } from "react-i18next";
import { useReportExport } from "../../hooks/reports/useReports";

/** Exports the report of `sessionId`, or without it the class report over `range`. */
export default function ExportPdfButton({ classId, sessionId, range }) {
  const { t } = useTranslation("reports");
  const { exportFile, isExporting, progressLabel } = useReportExport();

  return (
    <Button
      icon={FileDown}
      label={progressLabel ?? t("exportPdf")}
      isLoading={isExporting}
      onPress={() => exportFile({ classId, sessionId, range })}
    />
  );
}
