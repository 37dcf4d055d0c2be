import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { getStudentsQueryOptions } from "../roster/useStudents";
import { useBatchedCallback } from "../useBatchedCallback";
import { CLASS_LIST_KEY, getClassQueryOptions } from "./useClasses";
import { invalidateClasses } from "./useClassMutation";

// A lecture hall that joins or checks in together sends hundreds of events.
const REFETCH_INTERVAL_MS = 1000;
const PREFETCH_INTERVAL_MS = 30_000;

function prefetchClasses(queryClient, classIds) {
  for (const classId of new Set(classIds)) {
    queryClient.prefetchQuery(getClassQueryOptions(classId));
    queryClient.prefetchQuery(getStudentsQueryOptions(classId));
  }
}

/** Skips a roster that is in memory, so that frequent reconnections do not download every roster again. */
function prefetchUnloadedClass(queryClient, classId) {
  const { queryKey } = getStudentsQueryOptions(classId);
  if (!queryClient.getQueryData(queryKey)) {
    prefetchClasses(queryClient, [classId]);
  }
}

function setCheckedInCounts(queryClient, checkInEvents) {
  const countsBySessionId = new Map(
    checkInEvents.map(({ sessionId, count }) => [sessionId, count]),
  );

  function applyCount(classRecord) {
    const checkedInCount = countsBySessionId.get(classRecord.liveSession?.id);
    if (checkedInCount === undefined) return classRecord;
    return {
      ...classRecord,
      liveSession: { ...classRecord.liveSession, checkedInCount },
    };
  }

  queryClient.setQueryData(
    CLASS_LIST_KEY,
    (list) => list && { items: list.items.map(applyCount) },
  );
}

/** Returns the cache updates that socket events cause. The `schedule` functions are throttled. */
export function useClassCache() {
  const queryClient = useQueryClient();
  return {
    prefetchClass: (classId) => prefetchUnloadedClass(queryClient, classId),
    schedulePrefetch: useBatchedCallback(
      useCallback(
        (classIds) => prefetchClasses(queryClient, classIds),
        [queryClient],
      ),
      PREFETCH_INTERVAL_MS,
    ),
    scheduleRefetch: useBatchedCallback(
      useCallback(
        (classIds) => invalidateClasses(queryClient, classIds),
        [queryClient],
      ),
      REFETCH_INTERVAL_MS,
    ),
    scheduleCountUpdate: useBatchedCallback(
      useCallback(
        (checkInEvents) => setCheckedInCounts(queryClient, checkInEvents),
        [queryClient],
      ),
      REFETCH_INTERVAL_MS,
    ),
  };
}
