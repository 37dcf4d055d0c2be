import { listOpenRuns, listOwnRuns } from "@rostrum/api/resources/ownRuns";
import { useQuery } from "@tanstack/react-query";

export const RUN_LISTS_KEY = ["runLists"];

/** The open runs of all the student's classes. */
export function useOpenRuns() {
  return useQuery({
    queryKey: [...RUN_LISTS_KEY, "open"],
    queryFn: listOpenRuns,
    persister: undefined,
  });
}

export function useOwnRuns(classId) {
  return useQuery({
    queryKey: [...RUN_LISTS_KEY, classId],
    queryFn: () => listOwnRuns(classId),
  });
}
