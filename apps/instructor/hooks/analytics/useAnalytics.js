import { useIsFocused } from "@react-navigation/native";
import {
  getClassAnalytics,
  getClassInsights,
  getStudentAnalytics,
} from "@rostrum/api/resources/analytics";
import { useQuery } from "@tanstack/react-query";
import { getPeriodRange } from "../../utils/analytics/periods";

// A preset's key holds its day count, not its dates, so its stored value is still found on a later day.
function getPeriodQueryOptions({ classId, name, period, fetchRange }) {
  return {
    queryKey: [
      "classes",
      classId,
      "analytics",
      name,
      period.dayCount ?? getPeriodRange(period),
    ],
    queryFn: () => fetchRange(getPeriodRange(period)),
    ...(period.from && { persister: undefined }),
  };
}

export function getClassAnalyticsOptions(classId, period) {
  return getPeriodQueryOptions({
    classId,
    name: "figures",
    period,
    fetchRange: (range) => getClassAnalytics(classId, range),
  });
}

/** These queries aggregate a whole term, so a screen in the background does not refetch them. */
function useFocusedQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export function useClassAnalytics(classId, period) {
  return useFocusedQuery(getClassAnalyticsOptions(classId, period));
}

export function useClassInsights(classId, period) {
  return useFocusedQuery(
    getPeriodQueryOptions({
      classId,
      name: "insights",
      period,
      fetchRange: (range) => getClassInsights(classId, range),
    }),
  );
}

export function useStudentAnalytics(classId, studentId, period) {
  return useFocusedQuery(
    getPeriodQueryOptions({
      classId,
      name: studentId,
      period,
      fetchRange: (range) => getStudentAnalytics(classId, studentId, range),
    }),
  );
}
