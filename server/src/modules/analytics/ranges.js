import { DateTime } from "luxon";
import { ApiError } from "../../lib/errors.js";
import {
  assertPlanAllows,
  getEffectivePlan,
  PLAN_LIMITS,
} from "../plans/plans.js";

// A range is `{ from, to }`: inclusive ISO dates in the class's time zone. `null` is an open end.

const DEFAULT_COMPARISON_DAYS = 30;

function parseDate(date, timeZone = "UTC") {
  return DateTime.fromISO(date, { zone: timeZone });
}

function addToDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

export function getLocalDate(time, timeZone) {
  return DateTime.fromJSDate(time, { zone: timeZone }).toISODate();
}

/** Returns the first date that the class owner's plan covers, or `null` for the full history. */
export function getHistoryStart(classRecord, now) {
  const { analyticsMonths } = PLAN_LIMITS[getEffectivePlan(classRecord, now)];
  if (analyticsMonths === null) return null;
  return addToDate(getLocalDate(now, classRecord.timeZone), {
    months: -analyticsMonths,
  });
}

/** Validates a requested range. Without `from`, it starts as early as the plan allows. */
export function resolveRange({ from = null, to = null }, classRecord, now) {
  if (from && to && from > to) {
    throw new ApiError(
      400,
      "invalid_range",
      `Date "from" (${from}) is after date "to" (${to}).`,
    );
  }
  const earliestDate = from ?? to;
  if (earliestDate) {
    const today = parseDate(getLocalDate(now, classRecord.timeZone));
    assertPlanAllows({
      plan: getEffectivePlan(classRecord, now),
      limit: "analytics_history",
      requestedCount: countMonthsBetween(parseDate(earliestDate), today),
      isOwner: classRecord.role === "owner",
    });
  }
  return { from: from ?? getHistoryStart(classRecord, now), to };
}

/** Counts a started month as a whole one. */
function countMonthsBetween(start, end) {
  const monthCount = 12 * (end.year - start.year) + end.month - start.month;
  return end.minus({ months: monthCount }) > start
    ? monthCount + 1
    : monthCount;
}

/** Returns the half-open interval of instants that `range` covers. */
export function getRangeBounds({ from, to }, timeZone) {
  return {
    startsAt: from ? parseDate(from, timeZone).toJSDate() : "-infinity",
    endsAt: to
      ? parseDate(addToDate(to, { days: 1 }), timeZone).toJSDate()
      : "infinity",
  };
}

/** Returns the requested range and the equally long one before it. Without `from`, each has 30 days. */
export function getComparedRanges({ from, to }, today) {
  const lastDate = to ?? (from > today ? from : today);
  const firstDate =
    from ?? addToDate(lastDate, { days: 1 - DEFAULT_COMPARISON_DAYS });
  const dayCount =
    parseDate(lastDate).diff(parseDate(firstDate), "days").days + 1;
  return {
    current: { from: firstDate, to: lastDate },
    previous: {
      from: addToDate(firstDate, { days: -dayCount }),
      to: addToDate(firstDate, { days: -1 }),
    },
  };
}
