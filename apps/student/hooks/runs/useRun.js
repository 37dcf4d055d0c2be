import { useServices } from "@rostrum/account";
import * as ownRunsApi from "@rostrum/api/resources/ownRuns";
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { mergeFetchedState } from "../../utils/runState";

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

export function getRunKey(runId, ...parts) {
  return ["runs", runId, ...parts];
}

export function getRunStateOptions(runId) {
  return queryOptions({
    queryKey: getRunKey(runId, "state"),
    async queryFn({ client, queryKey }) {
      const fetchedState = await ownRunsApi.getCurrentQuestion(runId);
      return mergeFetchedState(client.getQueryData(queryKey), fetchedState);
    },
    persister: undefined,
  });
}

export function useRunState(runId) {
  return useQuery(getRunStateOptions(runId));
}

export function useRunReview(runId) {
  return useQuery({
    queryKey: getRunKey(runId, "review"),
    queryFn: () => ownRunsApi.getRunReview(runId),
  });
}

function shouldRetryAnswer(failureCount, error) {
  return (
    failureCount < MAX_RETRY_COUNT &&
    ["network_error", "service_unavailable"].includes(error.code)
  );
}

/** The server stores a repeated answer once, so a lost request is sent again. */
export function useSubmitAnswer(runId, runQuestionId) {
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const { queryKey } = getRunStateOptions(runId);

  return useMutation({
    mutationFn: (answer) =>
      ownRunsApi.createResponse(runId, { runQuestionId, answer }),
    retry: shouldRetryAnswer,
    retryDelay: RETRY_DELAY_MS,
    onSuccess(response) {
      haptics.notifySuccess();
      queryClient.setQueryData(queryKey, (state) =>
        state?.question?.id === runQuestionId ? { ...state, response } : state,
      );
    },
    onError() {
      haptics.notifyError();
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useStartQuestion(runId) {
  const queryClient = useQueryClient();
  const { queryKey } = getRunStateOptions(runId);

  return useMutation({
    mutationFn: (questionIndex) =>
      ownRunsApi.startRunQuestion(runId, questionIndex),
    async onSuccess(state) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, state);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
