import { showToast } from "@rostrum/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { getCancellationKey } from "./useCancelEnrollment";

/** Returns whether the student canceled the enrollment. A cancellation counts once, since they can join again. */
function consumeCancellation(mutationCache, classId) {
  const cancellation = mutationCache.find({
    mutationKey: getCancellationKey(classId),
    predicate: ({ state }) => state.status !== "error",
  });
  if (cancellation) mutationCache.remove(cancellation);
  return Boolean(cancellation);
}

/** Reports an instructor's approval, refusal or removal by comparing `enrollments` with their previous value. */
export function useEnrollmentToasts(enrollments) {
  const { t } = useTranslation("classes");
  const mutationCache = useQueryClient().getMutationCache();
  const previousEnrollmentsRef = useRef([]);

  useEffect(() => {
    if (!enrollments) return;
    for (const {
      classId,
      className,
      status,
    } of previousEnrollmentsRef.current) {
      const enrollment = enrollments.find((item) => item.classId === classId);
      if (status === "pending" && enrollment?.status === "enrolled") {
        showToast(t("joined.enrolled", { className }));
      } else if (!enrollment && !consumeCancellation(mutationCache, classId)) {
        showToast(t(`ended.${status}`, { className }), { tone: "info" });
      }
    }
    previousEnrollmentsRef.current = enrollments;
  }, [enrollments, mutationCache, t]);
}
