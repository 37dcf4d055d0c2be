import { ApiError } from "../../lib/errors.js";
import { MS_PER_SECOND, addMilliseconds } from "../../lib/time.js";

/**
 * Returns the last instant at which a student's answer is accepted. `startedAt` is when the question
 * opened (live) or when the student started it (self-paced); `runClosesAt` is null for a live run.
 */
export function getDeadline({
  startedAt,
  secondsPerQuestion,
  timeMultiplier = 1,
  runClosesAt = null,
}) {
  const deadline = addMilliseconds(
    startedAt,
    secondsPerQuestion * timeMultiplier * MS_PER_SECOND,
  );
  return runClosesAt !== null && runClosesAt < deadline
    ? runClosesAt
    : deadline;
}

export function isQuestionOpen({ openedAt, closedAt }) {
  return openedAt !== null && closedAt === null;
}

/** Returns the closing time of a self-paced run as a `Date`, or throws 400 when it is not after `now`. */
export function parseClosingTime(closesAt, now) {
  const closingTime = new Date(closesAt);
  if (closingTime <= now) {
    throw new ApiError(
      400,
      "closing_time_passed",
      `closesAt ${closesAt} is not in the future.`,
    );
  }
  return closingTime;
}
