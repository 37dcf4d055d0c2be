import * as resultsApi from "@rostrum/api/resources/results";
import { deleteRun } from "@rostrum/api/resources/runs";
import { showErrorToast } from "@rostrum/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { getRunKey, invalidateRunSummaries } from "./runKeys";
import { useRunSync } from "./useRun";

export function useRunResults(runId) {
  useRunSync(runId);
  return useQuery({
    queryKey: getRunKey(runId, "results"),
    queryFn: () => resultsApi.getRunResults(runId),
  });
}

export function useQuestionRounds(runId, questionIndex) {
  return useQuery({
    queryKey: getRunKey(runId, "questions", questionIndex),
    queryFn: () => resultsApi.listQuestionRounds(runId, questionIndex),
  });
}

export function useStudentResponses(runId, studentId) {
  return useQuery({
    queryKey: getRunKey(runId, "students", studentId),
    queryFn: () => resultsApi.listStudentResponses(runId, studentId),
  });
}

/** A mutation that changes scores. It stays pending until the visible results are refetched. */
function useScoreMutation(run, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      invalidateRunSummaries(queryClient, run);
      return queryClient.invalidateQueries({ queryKey: getRunKey(run.id) });
    },
    onError: showErrorToast,
  });
}

export function useCorrectQuestion(run, questionIndex) {
  return useScoreMutation(run, (body) =>
    resultsApi.correctRunQuestion(run.id, questionIndex, body),
  );
}

export function useGradeTextAnswer(run, questionIndex) {
  return useScoreMutation(run, (body) =>
    resultsApi.gradeTextAnswer(run.id, questionIndex, body),
  );
}

export function useSetExcusal(run, studentId) {
  return useScoreMutation(run, (excused) =>
    resultsApi.setRunExcusal(run.id, studentId, { excused }),
  );
}

export function useDeleteRun(run, onDeleted) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteRun(run.id),
    onSuccess() {
      invalidateRunSummaries(queryClient, run);
      onDeleted();
    },
    onError: showErrorToast,
  });
}
