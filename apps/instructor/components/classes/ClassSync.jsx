import { useSocketEvent, useSubscriptions } from "@rostrum/api";
import { useClassCache } from "../../hooks/classes/useClassCache";
import { useClasses } from "../../hooks/classes/useClasses";

/** Keeps cached class data current, and stores each active class and its roster for offline use. */
export default function ClassSync() {
  const { data } = useClasses();
  const {
    prefetchClass,
    schedulePrefetch,
    scheduleRefetch,
    scheduleCountUpdate,
  } = useClassCache();
  const classIds = data?.items.map((classRecord) => classRecord.id) ?? [];

  function handleClassEvent({ classId }) {
    scheduleRefetch(classId);
    schedulePrefetch(classId);
  }

  useSubscriptions("class", classIds, (classId) => {
    scheduleRefetch(classId);
    prefetchClass(classId);
  });
  useSocketEvent("class:update", handleClassEvent);
  useSocketEvent("session:start", handleClassEvent);
  useSocketEvent("session:update", handleClassEvent);
  useSocketEvent("session:end", handleClassEvent);
  useSocketEvent("attendance:update", handleClassEvent);
  useSocketEvent("checkin", scheduleCountUpdate);

  return null;
}
