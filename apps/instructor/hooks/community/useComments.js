import * as commentsApi from "@rostrum/api/resources/comments";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { usePagedQuery } from "../usePagedQuery";
import { getPostKey } from "./usePosts";

export function useComments(postId) {
  return usePagedQuery({
    queryKey: [...getPostKey(postId), "comments"],
    loadPage: (cursor) => commentsApi.listComments(postId, { cursor }),
  });
}

/** Refetches the post's count and its comments. */
function useCommentMutation(postId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: getPostKey(postId) });
    },
  });
}

export function useCreateComment(postId) {
  return useCommentMutation(postId, (body) =>
    commentsApi.createComment(postId, body),
  );
}

export function useDeleteComment(postId) {
  return useCommentMutation(postId, commentsApi.deleteComment);
}
