import { createPost, deletePost } from "@rostrum/api/resources/posts";
import { showErrorToast, showToast } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import {
  confirmPublicKeys,
  confirmWithdrawal,
} from "../../utils/community/confirmations";
import { useLibraryMutation } from "../library/useLibraryMutation";

export function useCreatePost() {
  return useLibraryMutation(createPost);
}

/** Both actions ask for confirmation and report their outcome in a toast. */
export function usePostPublishing({ onWithdrawn } = {}) {
  const { t } = useTranslation("community");
  const publishMutation = useCreatePost();
  const withdrawMutation = useLibraryMutation(deletePost);

  async function publishPost({ activityId, category }) {
    if (!(await confirmPublicKeys())) return;
    publishMutation.mutate(
      { activityId, category },
      {
        onSuccess: () => showToast(t("publishing.done")),
        onError: showErrorToast,
      },
    );
  }

  async function withdrawPost(postId) {
    if (!(await confirmWithdrawal())) return;
    withdrawMutation.mutate(postId, {
      onSuccess() {
        onWithdrawn?.();
        showToast(t("withdrawal.done"));
      },
      onError: showErrorToast,
    });
  }

  return { publishPost, withdrawPost };
}
