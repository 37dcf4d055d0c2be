import {
  ListGroup,
  Notice,
  QueryView,
  Screen,
  Section,
  TextButton,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import AbsentStudentRow from "../../components/analytics/AbsentStudentRow";
import MissedQuestionCard from "../../components/analytics/MissedQuestionCard";
import PeriodComparison from "../../components/analytics/PeriodComparison";
import PeriodHeader from "../../components/analytics/PeriodHeader";
import { useClassInsights } from "../../hooks/analytics/useAnalytics";

const MAX_LISTED_STUDENTS = 5;

export default function InsightsScreen({ navigation, route }) {
  const { t } = useTranslation("analytics");
  const { classId, period } = route.params;
  const query = useClassInsights(classId, period);

  function renderAbsentStudents({ absentStudents, timeZone }) {
    if (absentStudents.length === 0) {
      return <Notice tone="success" message={t("insights.noAbsentStudents")} />;
    }
    return (
      <ListGroup>
        {absentStudents.slice(0, MAX_LISTED_STUDENTS).map((student) => (
          <AbsentStudentRow
            key={student.studentId}
            classId={classId}
            period={period}
            student={student}
            timeZone={timeZone}
          />
        ))}
        {absentStudents.length > MAX_LISTED_STUDENTS && (
          <TextButton
            label={t("insights.showAll", {
              studentCount: absentStudents.length,
            })}
            onPress={() =>
              navigation.navigate("AbsentStudents", { classId, period })
            }
          />
        )}
      </ListGroup>
    );
  }

  function renderComparison({ comparison }) {
    return comparison ? (
      <PeriodComparison comparison={comparison} />
    ) : (
      <Notice message={t("insights.noComparison")} />
    );
  }

  function renderMissedQuestions({ missedQuestions, timeZone }) {
    if (missedQuestions.length === 0) {
      return <Notice message={t("insights.noMissedQuestions")} />;
    }
    return missedQuestions.map((question) => (
      <MissedQuestionCard
        key={`${question.runId}:${question.questionIndex}`}
        question={question}
        timeZone={timeZone}
      />
    ));
  }

  return (
    <Screen
      header={
        <PeriodHeader
          title={t("insights.title")}
          classId={classId}
          period={period}
        />
      }
    >
      <QueryView query={query}>
        {(insights) => (
          <>
            <Section title={t("insights.absentTitle")}>
              {renderAbsentStudents(insights)}
            </Section>
            <Section title={t("insights.comparisonTitle")}>
              {renderComparison(insights)}
            </Section>
            <Section title={t("insights.missedQuestionsTitle")}>
              {renderMissedQuestions(insights)}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
