import {
  confirmAction,
  EmptyState,
  QueryList,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
} from "@rostrum/ui";
import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";
import ReportCard from "../../components/reports/ReportCard";
import {
  useDeleteReport,
  useReports,
  useStoredReportExport,
} from "../../hooks/reports/useReports";

export default function ReportsScreen({ navigation }) {
  const { t } = useTranslation("reports");
  const query = useReports();
  const deleteMutation = useDeleteReport();
  const { exportFile, isExporting, variables, progressLabel } =
    useStoredReportExport();

  function handleOpen({ fileKey }) {
    if (!isExporting) exportFile({ fileKey });
  }

  async function handleDelete({ fileKey, className }) {
    const isConfirmed = await confirmAction({
      title: t("delete.title"),
      message: t("delete.message", { className }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(fileKey, {
      onSuccess: () => showToast(t("delete.done")),
      onError: showErrorToast,
    });
  }

  function handleOpenAnalytics() {
    navigation.popTo("Home", {
      screen: "Tabs",
      params: { screen: "Analytics" },
    });
  }

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <QueryList
        query={query}
        items={query.data?.items}
        empty={
          <EmptyState
            icon={FileText}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: handleOpenAnalytics }}
          />
        }
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            progressLabel={
              variables?.fileKey === item.fileKey ? progressLabel : null
            }
            onOpen={() => handleOpen(item)}
            onDelete={() => handleDelete(item)}
          />
        )}
      />
    </Screen>
  );
}
