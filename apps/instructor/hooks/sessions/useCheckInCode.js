import { useServerTime } from "@rostrum/api";
import { getCheckInCodes } from "@rostrum/api/resources/sessions";
import { useQuery } from "@tanstack/react-query";
import { getSessionKey } from "./useSessions";

// A response covers 2 minutes, so the codes keep rotating through several failed refetches.
const REFETCH_INTERVAL_MS = 20_000;
const TICK_MS = 1000;

/** `codeWindow` is the window that contains the server's time, or `undefined` when no fetched window does. */
export function useCheckInCode(sessionId) {
  const { data, failureCount } = useQuery({
    queryKey: [...getSessionKey(sessionId), "checkInCodes"],
    queryFn: () => getCheckInCodes(sessionId),
    persister: undefined,
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const nowMs = useServerTime(TICK_MS);

  const codeWindow = data?.windows.find(
    ({ endsAt }) => nowMs < Date.parse(endsAt),
  );
  return { codeWindow, nowMs, hasFailed: failureCount > 0 };
}
