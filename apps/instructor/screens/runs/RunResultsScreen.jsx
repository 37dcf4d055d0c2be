import {
  hasQueryContent,
  joinDetails,
  NoResults,
  QueryList,
  Screen,
  SearchField,
  SegmentedControl,
  StackHeader,
  Text,
  useSearch,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DeleteRunButton from "../../components/runs/DeleteRunButton";
import QuestionResultCard from "../../components/runs/QuestionResultCard";
import ResultsSummary from "../../components/runs/ResultsSummary";
import StudentResultRow from "../../components/runs/StudentResultRow";
import { useRunResults } from "../../hooks/runs/useRunResults";
import { useRunStartText } from "../../hooks/runs/useRunStartText";
import { getStudentSearchText } from "../../utils/getStudentSearchText";
import { getLatestRounds } from "../../utils/runState";

const getItemId = (item) => item.studentId ?? item.id;
const getItemType = (item) => (item.studentId ? "student" : "question");

export default function RunResultsScreen({ route }) {
  const { runId } = route.params;
  const { t } = useTranslation("runs");
  const query = useRunResults(runId);
  const results = hasQueryContent(query) ? query.data : undefined;
  const run = results?.run;
  const startText = useRunStartText(run);
  const search = useSearch(results?.items, getStudentSearchText);
  const [selectedView, setSelectedView] = useState(null);
  const view =
    selectedView ?? (run?.kind === "poll" ? "questions" : "students");
  const isByStudent = view === "students";
  const isSearching = isByStudent && search.isSearching;
  const canDelete =
    results?.role === "owner" && !results.isReadOnly && run.endedAt !== null;

  const listHeader = results && (
    <>
      {!isSearching && <ResultsSummary results={results} />}
      {!run.anonymous && (
        <SegmentedControl
          label={t("results.title")}
          options={[
            { value: "students", label: t("results.students") },
            { value: "questions", label: t("results.questions") },
          ]}
          value={view}
          onChange={setSelectedView}
        />
      )}
      {isByStudent && (
        <SearchField
          label={t("results.search")}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={run?.title ?? t("results.title")}
          subtitle={run && joinDetails(startText, run.className)}
          actions={canDelete && <DeleteRunButton run={run} />}
        />
      }
    >
      <QueryList
        query={query}
        items={
          isByStudent ? search.results : getLatestRounds(results?.questions)
        }
        variant={isByStudent ? "rows" : "cards"}
        keyExtractor={getItemId}
        getItemType={getItemType}
        header={listHeader}
        empty={
          isSearching ? (
            <NoResults />
          ) : (
            <Text color="muted">{t("results.noStudents")}</Text>
          )
        }
        renderItem={({ item }) =>
          item.studentId ? (
            <StudentResultRow run={run} result={item} />
          ) : (
            <QuestionResultCard runId={runId} question={item} />
          )
        }
      />
    </Screen>
  );
}
