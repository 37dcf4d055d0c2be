import { reportComment } from "@rostrum/api/resources/comments";
import { reportPost } from "@rostrum/api/resources/posts";
import { blockProfile } from "@rostrum/api/resources/profiles";
import { confirmAction, showErrorToast, showToast } from "@rostrum/ui";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useLibraryMutation } from "../library/useLibraryMutation";

/** The mutation's variables are `reason` and either `postId` or `commentId`. */
export function useReportContent() {
  const { t } = useTranslation("community");
  return useMutation({
    mutationFn: ({ postId, commentId, reason }) =>
      commentId
        ? reportComment(commentId, { reason })
        : reportPost(postId, { reason }),
    onSuccess: () => showToast(t("report.done")),
    onError: showErrorToast,
  });
}

/** Returns `confirmBlock({ profileId, name, onBlocked })`. */
export function useBlockConfirmation() {
  const { t } = useTranslation("community");
  const blockMutation = useLibraryMutation(blockProfile);

  return async function confirmBlock({ profileId, name, onBlocked }) {
    const isConfirmed = await confirmAction({
      title: t("block.title"),
      message: t("block.message", { name }),
      confirmLabel: t("block.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    blockMutation.mutate(profileId, {
      onSuccess() {
        onBlocked?.();
        showToast(t("block.done", { name }));
      },
      onError: showErrorToast,
    });
  };
}
