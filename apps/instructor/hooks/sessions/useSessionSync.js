import { useSocketEvent, useSubscriptions } from "@rostrum/api";
import { useQueryClient } from "@tanstack/react-query";
import debounce from "lodash/debounce";
import keyBy from "lodash/keyBy";
import throttle from "lodash/throttle";
import uniqBy from "lodash/uniqBy";
import { useEffect, useMemo } from "react";
import { getAttendanceQueryOptions } from "../attendance/useAttendance";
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

function createCacheUpdater(queryClient, sessionId) {
  const bufferedEvents = [];
  const refetchNow = () =>
    queryClient.invalidateQueries({ queryKey: getSessionKey(sessionId) });
  const refetchThrottled = throttle(refetchNow, REFETCH_DELAY_MS);
  // Events carry no flags or totals, and a response in flight can overwrite them.
  const refetchAfterBurst = debounce(refetchNow, REFETCH_DELAY_MS);
  const flushEvents = throttle(
    () => applyCheckInEvents(queryClient, sessionId, bufferedEvents.splice(0)),
    CHECK_IN_FLUSH_MS,
  );

  return {
    refetchNow,
    refetchThrottled,
    addCheckInEvent(event) {
      bufferedEvents.push(event);
      flushEvents();
      refetchAfterBurst();
    },
    cancelTimers() {
      [refetchThrottled, refetchAfterBurst, flushEvents].forEach((callback) =>
        callback.cancel(),
      );
    },
  };
}

/** Keeps every query of the session current. A burst of check-ins updates the cache 5 times a second. */
export function useSessionSync({ sessionId, classId }) {
  const queryClient = useQueryClient();
  const updater = useMemo(
    () => createCacheUpdater(queryClient, sessionId),
    [queryClient, sessionId],
  );
  useEffect(() => updater.cancelTimers, [updater]);

  const filterBySession = (handleEvent) => (event) => {
    if (event.sessionId === sessionId) handleEvent(event);
  };

  useSubscriptions("session", [sessionId], updater.refetchNow);
  useSocketEvent("checkin", filterBySession(updater.addCheckInEvent));
  useSocketEvent(
    "attendance:update",
    filterBySession(updater.refetchThrottled),
  );
  useSocketEvent("session:start", filterBySession(updater.refetchNow));
  useSocketEvent("session:update", filterBySession(updater.refetchNow));
  useSocketEvent("session:end", filterBySession(updater.refetchNow));
  useSocketEvent("class:update", (event) => {
    if (event.classId === classId) updater.refetchThrottled();
  });
}
