import { getSessionSummary } from "@rostrum/api/resources/analytics";
import { useQuery } from "@tanstack/react-query";

export function useSessionSummary(sessionId) {
  return useQuery({
    queryKey: ["sessions", sessionId, "summary"],
    queryFn: () => getSessionSummary(sessionId),
  });
}
