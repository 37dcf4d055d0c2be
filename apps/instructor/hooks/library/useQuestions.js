import { useCreateOrUpdate } from "@rostrum/api";
import * as questionsApi from "@rostrum/api/resources/questions";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useLibraryMutation } from "./useLibraryMutation";
import { usePagedQuery } from "../usePagedQuery";

const LIST_KEY = ["questions", "list"];
// The server's maximum, so that the first page caches most banks completely.
const PAGE_SIZE = 200;

/** `filters` is `{ search, type, tag }`. */
export function useQuestions(filters) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    loadPage: (cursor) =>
      questionsApi.listQuestions({ ...filters, cursor, limit: PAGE_SIZE }),
    isPersisted: !Object.values(filters).some(Boolean),
  });
}

export function useQuestionTags() {
  return useQuery({
    queryKey: ["questions", "tags"],
    queryFn: questionsApi.listQuestionTags,
  });
}

function findListedQuestion(queryClient, questionId) {
  return queryClient
    .getQueriesData({ queryKey: LIST_KEY, type: "active" })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((question) => question.id === questionId);
}

/** Starts from the list's copy, which opens offline but has no `activities` or `sourcePost`. */
export function useQuestion(questionId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["questions", questionId],
    queryFn: questionId
      ? () => questionsApi.getQuestion(questionId)
      : skipToken,
    initialData: () => findListedQuestion(queryClient, questionId),
  });
}

/** Creates a question when `questionId` is undefined. */
export function useSaveQuestion(questionId) {
  return useLibraryMutation(
    useCreateOrUpdate(questionId, {
      createResource: questionsApi.createQuestion,
      updateResource: questionsApi.updateQuestion,
    }),
  );
}
