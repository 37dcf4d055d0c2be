import { ApiError } from "../../lib/errors.js";
import { addMilliseconds, MS_PER_MINUTE } from "../../lib/time.js";
import { getLocalDate } from "../analytics/ranges.js";

export function createSessionEndedError() {
  return new ApiError(410, "session_ended", "The session is not live.");
}

/** A session can be reopened on the day it started or ended, in `timeZone`. */
export function isReopenable({ startedAt, endedAt }, { timeZone }, now) {
  return [startedAt, endedAt].some(
    (time) => getLocalDate(time, timeZone) === getLocalDate(now, timeZone),
  );
}

/** Maps a row of `sessions` to its API fields, which omit `qrSecret`. */
export function describeSession(session) {
  return {
    id: session.id,
    classId: session.classId,
    activityId: session.activityId,
    mode: session.mode,
    state: session.endedAt ? "ended" : "live",
    lateAfterMin: session.lateAfterMin,
    startedAt: session.startedAt,
    lateAt: addMilliseconds(
      session.startedAt,
      session.lateAfterMin * MS_PER_MINUTE,
    ),
    endedAt: session.endedAt,
  };
}

/** Adds the class and the actions that the caller of `authorizeClass` can take. */
export function describeStaffSession(session, classRecord, now) {
  const canEdit = !classRecord.archived;
  return {
    ...describeSession(session),
    className: classRecord.name,
    timeZone: classRecord.timeZone,
    canEdit,
    canReopen:
      canEdit &&
      session.endedAt !== null &&
      isReopenable(session, classRecord, now),
    canDelete: canEdit && classRecord.role === "owner",
  };
}
