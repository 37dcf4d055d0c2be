import { hasQueryContent, QueryPlaceholder } from "@rostrum/ui";
import RunFrame from "../../components/runs/RunFrame";
import RunIntro from "../../components/runs/RunIntro";
import RunQuestion from "../../components/runs/RunQuestion";
import { useRunState } from "../../hooks/runs/useRun";
import RunReviewScreen from "./RunReviewScreen";

export default function RunScreen({ route }) {
  const query = useRunState(route.params.runId);
  const state = query.data;

  if (!hasQueryContent(query)) {
    return (
      <RunFrame>
        <QueryPlaceholder query={query} skeleton="detail" />
      </RunFrame>
    );
  }
  if (state.run.endedAt !== null) return <RunReviewScreen route={route} />;
  if (state.question === null) return <RunIntro state={state} />;
  return (
    <RunQuestion
      key={state.question.id}
      state={state}
      refetchState={query.refetch}
    />
  );
}
