import * as requestsApi from "@rostrum/api/resources/enrollmentRequests";
import { showToast } from "@rostrum/ui";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useClassAction, useClassMutation } from "../classes/useClassMutation";

export function useEnrollmentRequests(classId) {
  return useQuery({
    queryKey: ["classes", classId, "enrollmentRequests"],
    queryFn: () => requestsApi.listEnrollmentRequests(classId),
  });
}

/** For the review form, which chooses the row. */
export function useApproveRequest(classId, requestId) {
  return useClassMutation(classId, {
    mutationFn: (body) =>
      requestsApi.approveEnrollmentRequest(classId, requestId, body),
  });
}

/** `runAction` takes a request without a conflict, and approves it onto its match or as a new student. */
export function useQuickApproval(classId) {
  const { t } = useTranslation("roster");
  return useClassAction(classId, {
    mutationFn: ({ id, matches }) =>
      requestsApi.approveEnrollmentRequest(classId, id, {
        studentId: matches[0]?.id,
      }),
    onSuccess: ({ name }) => showToast(t("requests.approved", { name })),
  });
}

export function useApproveAllRequests(classId) {
  const { t } = useTranslation("roster");
  return useClassAction(classId, {
    mutationFn: () => requestsApi.approveAllEnrollmentRequests(classId),
    getConfirmation: () => ({
      title: t("approveAll.title"),
      message: t("approveAll.message"),
      confirmLabel: t("requests.approve"),
    }),
    onSuccess({ approvedCount, skippedCount }) {
      if (skippedCount === 0) {
        showToast(t("approveAll.done", { approvedCount }));
      } else {
        showToast(
          t("approveAll.skipped", { approvedCount, count: skippedCount }),
          { tone: "info" },
        );
      }
    },
  });
}

export function useDeclineRequest(classId) {
  const { t } = useTranslation("roster");
  return useClassAction(classId, {
    mutationFn: (request) =>
      requestsApi.declineEnrollmentRequest(classId, request.id),
    getConfirmation: ({ name, checkInCount }) => ({
      title: t("decline.title"),
      message: t("decline.message", { name, count: checkInCount }),
      confirmLabel: t("decline.action"),
      isDestructive: true,
    }),
    onSuccess: () => showToast(t("decline.done")),
  });
}
