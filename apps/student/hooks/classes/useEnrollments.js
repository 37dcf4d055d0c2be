import {
  joinClass,
  listEnrollments,
  listOwnAttendance,
  undoEnrollmentLink,
  withdrawEnrollmentRequest,
} from "@rostrum/api/resources/enrollments";
import { showErrorToast } from "@rostrum/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

const ENROLLMENTS_KEY = ["enrollments"];

/** The classes that the account is enrolled in or has asked to join. */
export function useEnrollments() {
  return useQuery({ queryKey: ENROLLMENTS_KEY, queryFn: listEnrollments });
}

export function useOwnAttendance(classId) {
  return useQuery({
    queryKey: [...ENROLLMENTS_KEY, classId, "attendance"],
    queryFn: () => listOwnAttendance(classId),
  });
}

/** Returns a function that refetches the enrollments and their attendance histories. */
export function useInvalidateEnrollments() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ENROLLMENTS_KEY });
}

export function useJoinClass() {
  return useMutation({
    mutationFn: joinClass,
    onSuccess: useInvalidateEnrollments(),
  });
}

/** Withdraws a pending request, or undoes the link to a roster row. `onCanceled` runs before the list is refetched. */
export function useCancelEnrollment({ classId, status }, onCanceled) {
  const invalidateEnrollments = useInvalidateEnrollments();
  const cancelEnrollment =
    status === "pending" ? withdrawEnrollmentRequest : undoEnrollmentLink;
  return useMutation({
    mutationFn: () => cancelEnrollment(classId),
    onSuccess: () => onCanceled(),
    onError: showErrorToast,
    onSettled: () => {
      invalidateEnrollments();
    },
  });
}
