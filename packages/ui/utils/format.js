import { t } from "i18next";
import memoize from "lodash/memoize";
import { MS_PER_MINUTE } from "../constants/time";
import { resolveTimeZone } from "./resolveTimeZone";

const MISSING_VALUE = "–";
const NO_BREAK_SPACE = "\u00a0";
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  date: { month: "short", day: "numeric" },
  fullDate: { year: "numeric", month: "short", day: "numeric" },
  weekdayDate: { weekday: "short", month: "short", day: "numeric" },
  dateTime: {
    weekday: "short",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  },
};

// Constructing an Intl formatter is slow on Hermes, so instances are reused.
const numberFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});
const getDateFormat = memoize(
  (style, timeZone) =>
    new Intl.DateTimeFormat(undefined, {
      ...DATE_STYLES[style],
      timeZone: resolveTimeZone(timeZone),
    }),
  (style, timeZone) => `${style} ${timeZone}`,
);

export function formatNumber(value) {
  return value === null ? MISSING_VALUE : numberFormat.format(value);
}

/** Formats a rate from 0 to 100; `null` gives a dash. */
export function formatPercent(rate) {
  return rate === null ? MISSING_VALUE : `${Math.round(rate)}%`;
}

/** Formats a score from 0 to 100; `null` gives a dash. */
export function formatScore(score) {
  return score === null ? MISSING_VALUE : String(Math.round(score));
}

/**
 * @param {string | number | Date} time
 * @param {keyof typeof DATE_STYLES} style
 * @param {string} [timeZone] Defaults to the device's zone.
 */
export function formatDate(time, style, timeZone) {
  const text = getDateFormat(style, timeZone).format(new Date(time));
  // A line breaks only after a comma, never inside "Jan 6" or "11:59 PM".
  return text.replace(/([^,]) /g, `$1${NO_BREAK_SPACE}`);
}

/** Formats the time elapsed since `time`, or its date after one day. */
export function formatRelativeTime(time, nowMs = Date.now()) {
  const elapsedMinutes = Math.floor((nowMs - new Date(time)) / MS_PER_MINUTE);
  if (elapsedMinutes < 1) return t("common:time.justNow");
  if (elapsedMinutes < MINUTES_PER_HOUR) {
    return t("common:time.minutesAgo", { count: elapsedMinutes });
  }
  if (elapsedMinutes < MINUTES_PER_DAY) {
    return t("common:time.hoursAgo", {
      count: Math.floor(elapsedMinutes / MINUTES_PER_HOUR),
    });
  }
  return formatDate(time, "fullDate");
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Returns "A" for `index` 0. */
export function formatChoiceLetter(index) {
  return String.fromCharCode("A".charCodeAt(0) + index);
}

/** Returns, for example, "Quiz · 5 questions". */
export function describeActivity(kind, questionCount) {
  return joinDetails(
    t(`common:activityKind.${kind}`),
    t("common:questionCount", { count: questionCount }),
  );
}
