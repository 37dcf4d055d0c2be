import { useSocketEvent, useSubscriptions } from "@rostrum/api";
import { useQueryClient } from "@tanstack/react-query";
import debounce from "lodash/debounce";
import keyBy from "lodash/keyBy";
import uniqBy from "lodash/uniqBy";
import { useCallback, useEffect, useMemo } from "react";
import { getAttendanceQueryOptions } from "../attendance/useAttendance";
import { useBatchedCallback } from "../useBatchedCallback";
import { getLiveStateKey, getSessionKey } from "./useSessions";

const CHECK_IN_FLUSH_MS = 200;
const REFETCH_DELAY_MS = 1000;
const RECENT_CHECK_IN_COUNT = 5;

function applyCheckInEvents(queryClient, sessionId, events) {
  const checkIns = events.flatMap((event) => event.records).reverse();
  const checkInsByStudentId = keyBy(checkIns, "studentId");

  queryClient.setQueryData(
    getLiveStateKey(sessionId),
    (liveState) =>
      liveState && {
        ...liveState,
        // Events from several server processes can arrive out of order.
        checkedInCount: Math.max(...events.map((event) => event.count)),
        recentCheckIns: uniqBy(
          [...checkIns, ...liveState.recentCheckIns],
          "studentId",
        ).slice(0, RECENT_CHECK_IN_COUNT),
      },
  );
  queryClient.setQueryData(
    getAttendanceQueryOptions(sessionId).queryKey,
    (attendance) =>
      attendance && {
        ...attendance,
        items: attendance.items.map((record) => {
          const checkIn = checkInsByStudentId[record.studentId];
          return checkIn ? { ...record, ...checkIn } : record;
        }),
      },
  );
}

/** Keeps every query of the session current. A burst of check-ins updates the cache 5 times a second. */
export function useSessionSync({ sessionId, classId }) {
  const queryClient = useQueryClient();
  const refetchSession = useCallback(
    () => queryClient.invalidateQueries({ queryKey: getSessionKey(sessionId) }),
    [queryClient, sessionId],
  );
  const scheduleRefetch = useBatchedCallback(refetchSession, REFETCH_DELAY_MS);
  const scheduleCacheUpdate = useBatchedCallback(
    useCallback(
      (events) => applyCheckInEvents(queryClient, sessionId, events),
      [queryClient, sessionId],
    ),
    CHECK_IN_FLUSH_MS,
  );
  // Events carry no flags or totals, and a response in flight can overwrite them.
  const refetchAfterBurst = useMemo(
    () => debounce(refetchSession, REFETCH_DELAY_MS),
    [refetchSession],
  );
  useEffect(() => refetchAfterBurst.cancel, [refetchAfterBurst]);

  const filterBySession = (handleEvent) => (event) => {
    if (event.sessionId === sessionId) handleEvent(event);
  };

  useSubscriptions("session", [sessionId], refetchSession);
  useSocketEvent("checkin", filterBySession(scheduleCacheUpdate));
  useSocketEvent("checkin", filterBySession(refetchAfterBurst));
  useSocketEvent("attendance:update", filterBySession(scheduleRefetch));
  useSocketEvent("session:start", filterBySession(refetchSession));
  useSocketEvent("session:update", filterBySession(refetchSession));
  useSocketEvent("session:end", filterBySession(refetchSession));
  useSocketEvent("class:update", (event) => {
    if (event.classId === classId) scheduleRefetch();
  });
}
