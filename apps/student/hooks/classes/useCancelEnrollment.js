import { useNavigation, useRoute } from "@react-navigation/native";
import {
  undoEnrollmentLink,
  withdrawEnrollmentRequest,
} from "@rostrum/api/resources/enrollments";
import { confirmAction, showErrorToast, showToast } from "@rostrum/ui";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useInvalidateEnrollments } from "./useEnrollments";

export function getCancellationKey(classId) {
  return ["cancelEnrollment", classId];
}

function useCancellation(classId, { confirmation, ...mutationOptions }) {
  const { mutate, isPending } = useMutation({
    ...mutationOptions,
    mutationKey: getCancellationKey(classId),
    onError: showErrorToast,
    onSettled: useInvalidateEnrollments(),
  });

  async function confirmCancellation() {
    if (await confirmAction({ ...confirmation, isDestructive: true })) mutate();
  }

  return { confirmCancellation, isPending };
}

export function useWithdrawRequest({ classId }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  return useCancellation(classId, {
    confirmation: {
      title: t("withdraw.title"),
      message: t("withdraw.message"),
      confirmLabel: t("withdraw.confirm"),
    },
    mutationFn: () => withdrawEnrollmentRequest(classId),
    onSuccess() {
      showToast(t("withdraw.done"));
      navigation.popToTop();
    },
  });
}

export function useUndoLink({ classId, initials }) {
  const { t } = useTranslation("classes");
  const { joinCode } = useRoute().params;
  const navigation = useNavigation();
  return useCancellation(classId, {
    confirmation: {
      title: t("undoLink.title"),
      message: t("undoLink.message", { initials }),
      confirmLabel: t("undoLink.confirm"),
    },
    mutationFn: () => undoEnrollmentLink(classId),
    onSuccess() {
      showToast(t("undoLink.done"), { tone: "info" });
      navigation.replace("JoinClass", { joinCode });
    },
  });
}
