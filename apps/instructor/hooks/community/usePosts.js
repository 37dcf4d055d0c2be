import { useIdempotentCreate } from "@rostrum/api";
import * as postsApi from "@rostrum/api/resources/posts";
import { showErrorToast } from "@rostrum/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useActivityMutation } from "../library/useActivities";
import { useLibraryMutation } from "../library/useLibraryMutation";
import { usePagedQuery } from "../usePagedQuery";

export function getPostKey(postId) {
  return ["community", "posts", postId];
}

/** `filters` is `{ search, category, isFollowing, authorId, sort }`. */
export function usePosts(filters) {
  return usePagedQuery({
    queryKey: ["community", "feed", filters],
    loadPage: (cursor) => postsApi.listPosts({ ...filters, cursor }),
    isPersisted: !Object.values(filters).some(Boolean),
  });
}

export function usePost(postId) {
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => postsApi.getPost(postId),
    // Browsing would otherwise fill the storage that rosters need.
    persister: undefined,
  });
}

/** Shows the requested state while the request is pending, so a failure reverts to the cached state. */
export function usePostLike(post) {
  const queryClient = useQueryClient();
  const queryKey = getPostKey(post.id);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isLiked) =>
      isLiked ? postsApi.likePost(post.id) : postsApi.unlikePost(post.id),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: `like:${post.id}` },
    async onSuccess(like) {
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, (cachedPost) => ({
        ...cachedPost,
        ...like,
      }));
      queryClient.invalidateQueries({ queryKey: ["community", "feed"] });
    },
    onError: showErrorToast,
  });

  const isLiked = isPending ? variables : post.isLiked;
  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike: () => mutate(!isLiked),
  };
}

export function useImportPost(postId) {
  return useLibraryMutation((questionIds) =>
    postsApi.importPost(postId, { questionIds }),
  );
}

export function useCreateActivityFromPost(postId) {
  return useActivityMutation(
    useIdempotentCreate((classId, id) =>
      postsApi.createActivityFromPost(postId, { id, classId }),
    ),
  );
}
