import { Notice, QueryList, Screen } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import AbsentStudentRow from "../../components/analytics/AbsentStudentRow";
import PeriodHeader from "../../components/analytics/PeriodHeader";
import { useClassInsights } from "../../hooks/analytics/useAnalytics";

export default function AbsentStudentsScreen({ route }) {
  const { t } = useTranslation("analytics");
  const { classId, period } = route.params;
  const query = useClassInsights(classId, period);

  return (
    <Screen
      header={
        <PeriodHeader
          title={t("insights.absentTitle")}
          classId={classId}
          period={period}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data?.absentStudents}
        variant="rows"
        keyExtractor={(student) => student.studentId}
        empty={
          <Notice tone="success" message={t("insights.noAbsentStudents")} />
        }
        renderItem={({ item }) => (
          <AbsentStudentRow
            classId={classId}
            period={period}
            student={item}
            timeZone={query.data.timeZone}
          />
        )}
      />
    </Screen>
  );
}
