import {
  Button,
  EmptyState,
  hasQueryContent,
  Notice,
  QueryView,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import GradebookOptions from "../../components/reports/GradebookOptions";
import {
  useGradebookExport,
  useGradebookSummary,
} from "../../hooks/reports/useGradebook";
import { getMatchingWarning } from "../../utils/reports/getMatchingWarning";

function hasGrades({ studentCount, sessionCount, quizCount }) {
  return studentCount > 0 && sessionCount + quizCount > 0;
}

export default function GradebookExportScreen({ navigation, route }) {
  const { t } = useTranslation("reports");
  const { classId } = route.params;
  const [options, setOptions] = useState({
    layout: "spreadsheet",
    missedQuiz: "blank",
  });
  const query = useGradebookSummary(classId);
  const { exportFile, isExporting, progressLabel } =
    useGradebookExport(classId);
  const className = query.data?.className;
  const canExport = hasQueryContent(query) && hasGrades(query.data);
  const warning = canExport && getMatchingWarning(options.layout, query.data);

  const footer = canExport && (
    <>
      {warning && <Notice tone="warning" message={warning} />}
      <Button
        icon={FileSpreadsheet}
        label={progressLabel ?? t("gradebook.action")}
        isLoading={isExporting}
        onPress={() => exportFile({ ...options, className })}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t("gradebook.title")} subtitle={className} />}
      footer={footer}
    >
      <QueryView query={query}>
        {(summary) =>
          canExport ? (
            <GradebookOptions
              summary={summary}
              options={options}
              onChange={setOptions}
            />
          ) : (
            <EmptyState
              icon={FileSpreadsheet}
              title={t("gradebook.empty.title")}
              message={t("gradebook.empty.message")}
              action={{
                label: t("gradebook.empty.action"),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
