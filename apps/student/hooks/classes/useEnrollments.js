import {
  joinClass,
  listEnrollments,
  listOwnAttendance,
} from "@rostrum/api/resources/enrollments";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import unionBy from "lodash/unionBy";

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

/** Returns a function that starts a refetch of the enrollments and their attendance histories. */
export function useInvalidateEnrollments() {
  const queryClient = useQueryClient();
  return function invalidateEnrollments() {
    queryClient.invalidateQueries({ queryKey: ENROLLMENTS_KEY });
  };
}

export function useJoinClass() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: joinClass,
    onSuccess: (enrollment) =>
      queryClient.setQueryData(ENROLLMENTS_KEY, (list) => ({
        items: unionBy([enrollment], list?.items, "classId"),
      })),
    onSettled: useInvalidateEnrollments(),
  });
}
