import { useSubscriptions } from "@rostrum/api";
import { useRunEvents } from "@rostrum/api/hooks/useRunEvents";
import { listRuns } from "@rostrum/api/resources/runs";
import { useRefetchOnFocus } from "@rostrum/ui";
import { useQuery } from "@tanstack/react-query";
import { usePagedQuery } from "../usePagedQuery";
import { getRunListKey } from "./runKeys";

const MAX_PAGE_SIZE = 100;
const HISTORY_PAGE_SIZE = 15;

/** The newest runs of a class that match `filters`, synchronized with other staff phones. */
export function useRuns(classId, filters) {
  const query = useQuery({
    queryKey: getRunListKey(classId, filters),
    queryFn: () => listRuns(classId, { limit: MAX_PAGE_SIZE, ...filters }),
  });
  useRefetchOnFocus(query);
  useSubscriptions("class", [classId], () =>
    query.refetch({ cancelRefetch: false }),
  );
  useRunEvents((event) => {
    if (event.classId === classId) query.refetch();
  });
  return query;
}

export function useLiveRun(classId) {
  return useRuns(classId, { state: "open" }).data?.items.find(
    (run) => run.pacing === "live",
  );
}

export function useRunHistory(classId, activityId) {
  return usePagedQuery({
    queryKey: getRunListKey(classId, "history", { activityId }),
    loadPage: (cursor) =>
      listRuns(classId, { activityId, cursor, limit: HISTORY_PAGE_SIZE }),
    isPersisted: true,
  });
}
