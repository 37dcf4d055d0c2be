import {
  useIdempotentCreate,
  useSocketEvent,
  useSubscriptions,
} from "@rostrum/api";
import {
  useQuestionEvents,
  useRunEvents,
} from "@rostrum/api/hooks/useRunEvents";
import * as runsApi from "@rostrum/api/resources/runs";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { getRunKey, invalidateRunSummaries } from "./runKeys";

// Recovers from a missed event, and follows the counts that no event carries.
const POLL_INTERVAL_MS = 3000;

function applyAnswerEvent(
  run,
  { runQuestionId, eligibleCount, ...distribution },
) {
  const questions = run.questions.map((question) =>
    question.id === runQuestionId &&
    distribution.answeredCount > question.distribution.answeredCount
      ? { ...question, eligibleCount, distribution }
      : question,
  );
  return { ...run, questions };
}

/** Refetches every query of the run when it changes on the server. */
export function useRunSync(runId) {
  const queryClient = useQueryClient();
  const invalidateRun = () =>
    queryClient.invalidateQueries({ queryKey: getRunKey(runId) });

  function handleEvent(event) {
    if (event.runId === runId) invalidateRun();
  }

  useSubscriptions("run", [runId], invalidateRun);
  useRunEvents(handleEvent);
  useQuestionEvents(handleEvent);
}

/** The live state of a run, for the monitor. */
export function useRun(runId) {
  const queryClient = useQueryClient();
  const queryKey = getRunKey(runId, "monitor");

  useRunSync(runId);
  useSocketEvent("answer", (event) => {
    if (event.runId === runId) {
      queryClient.setQueryData(
        queryKey,
        (run) => run && applyAnswerEvent(run, event),
      );
    }
  });

  return useQuery({
    queryKey,
    queryFn: () => runsApi.getRun(runId),
    persister: undefined,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** A mutation that resolves with a run, which it puts in the cache. */
function useRunMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(run) {
      queryClient.setQueryData(getRunKey(run.id, "monitor"), run);
      queryClient.invalidateQueries({ queryKey: getRunKey(run.id, "results") });
      invalidateRunSummaries(queryClient, run);
    },
  });
}

/** Launches the activity `activityId`, or without one a quick poll in the class `classId`. */
export function useLaunchRun() {
  return useRunMutation(
    useIdempotentCreate(({ activityId, classId, ...body }, id) =>
      activityId
        ? runsApi.createRun(activityId, { ...body, id })
        : runsApi.createQuickPoll(classId, { ...body, id }),
    ),
  );
}

export function useUpdateRun(runId) {
  return useRunMutation((body) => runsApi.updateRun(runId, body));
}

export function useEndRun(runId) {
  return useRunMutation(({ shouldReveal }) =>
    shouldReveal ? runsApi.revealRun(runId) : runsApi.endRun(runId),
  );
}
