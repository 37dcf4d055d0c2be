import { Button } from "@rostrum/ui";
import FileDown from "lucide-react-native/icons/file-down";
import { useTranslation } from "react-i18next";
import { useReportExport } from "../../hooks/reports/useReports";
import { getProgressLabel } from "../../utils/reports/getProgressLabel";

/** Exports the report of `sessionId`, or without it the class report over `range`. */
export default function ExportPdfButton({ classId, sessionId, range }) {
  const { t } = useTranslation("reports");
  const { exportFile, isExporting, downloadPercent } = useReportExport();

  return (
    <Button
      icon={FileDown}
      label={isExporting ? getProgressLabel(downloadPercent) : t("exportPdf")}
      isLoading={isExporting}
      onPress={() => exportFile({ classId, sessionId, range })}
    />
  );
}
