import { useIdempotentCreate } from "@rostrum/api";
import * as questionsApi from "@rostrum/api/resources/questions";
import { confirmAction, showErrorToast, showToast } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useLibraryMutation } from "./useLibraryMutation";

/** The actions of a question's menu. Each one reports its outcome in a toast. */
export function useQuestionActions() {
  const { t } = useTranslation("questions");
  const duplicateMutation = useLibraryMutation(
    useIdempotentCreate((questionId, id) =>
      questionsApi.duplicateQuestion(questionId, { id }),
    ),
  );
  const deleteMutation = useLibraryMutation(questionsApi.deleteQuestion);

  function getDeletionMessage(activities) {
    if (activities.length === 0) return t("deletion.unused");
    return t("deletion.used", {
      count: activities.length,
      titles: activities.map(({ title }) => `• ${title}`).join("\n"),
    });
  }

  function duplicateQuestion(questionId) {
    duplicateMutation.mutate(questionId, {
      onSuccess: () => showToast(t("duplicated")),
      onError: showErrorToast,
    });
  }

  async function confirmDeletion(questionId) {
    try {
      const { activities } = await questionsApi.getQuestion(questionId);
      const isConfirmed = await confirmAction({
        title: t("deletion.title"),
        message: getDeletionMessage(activities),
        confirmLabel: t("common:delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteMutation.mutateAsync(questionId);
      showToast(t("deletion.done"));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { duplicateQuestion, confirmDeletion };
}
