import { QueryList, Screen, StackHeader } from "@rostrum/ui";
import { ResponseCard } from "@rostrum/ui/answers";
import { useTranslation } from "react-i18next";
import StudentResultSummary from "../../components/runs/StudentResultSummary";
import {
  useRunResults,
  useStudentResponses,
} from "../../hooks/runs/useRunResults";
import { getLatestRounds } from "../../utils/runState";

export default function RunStudentScreen({ route }) {
  const { runId, studentId } = route.params;
  const { t } = useTranslation("runs");
  const results = useRunResults(runId).data;
  const query = useStudentResponses(runId, studentId);
  const result = results?.items.find((item) => item.studentId === studentId);
  const askedQuestions = getLatestRounds(results?.questions).filter(
    (question) => question.openedAt !== null,
  );

  function renderQuestion({ item: question }) {
    const response = query.data.items.find(
      (item) => item.questionIndex === question.questionIndex,
    );
    return (
      <ResponseCard
        question={question}
        response={response}
        answerLabel={t("results.answer")}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={results?.run.title ?? t("results.title")}
          subtitle={results?.run.className}
        />
      }
    >
      <QueryList
        query={query}
        items={askedQuestions}
        header={
          result && (
            <StudentResultSummary
              run={results.run}
              result={result}
              isReadOnly={results.isReadOnly}
            />
          )
        }
        renderItem={renderQuestion}
      />
    </Screen>
  );
}
