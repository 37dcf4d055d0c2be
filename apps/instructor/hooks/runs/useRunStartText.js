import { formatDate } from "@rostrum/ui";
import { useClass } from "../classes/useClasses";

/** Formats `run.startedAt` in the class's time zone, like the time of its session. `run` may be undefined. */
export function useRunStartText(run) {
  const { data: classRecord } = useClass(run?.classId);
  return run && formatDate(run.startedAt, "dateTime", classRecord?.timeZone);
}
