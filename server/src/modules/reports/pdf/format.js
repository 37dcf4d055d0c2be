import { DateTime } from "luxon";

export const MISSING_VALUE = "–";

const DATE_FORMATS = {
  time: "h:mm a",
  date: "LLL d",
  fullDate: "LLL d, yyyy",
  dateTime: "ccc, LLL d, yyyy, h:mm a",
};

export function formatPercent(rate) {
  return rate === null ? MISSING_VALUE : `${Math.round(rate)}%`;
}

export function formatScore(score) {
  return score === null ? MISSING_VALUE : String(Math.round(score));
}

export function formatNumber(value) {
  return value.toLocaleString("en-US", { maximumFractionDigits: 1 });
}

export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** `time` is a `Date` to show in `timeZone`, or an ISO date without `timeZone`. */
export function formatDate(time, style, timeZone = "UTC") {
  return DateTime.fromJSDate(new Date(time), {
    zone: timeZone,
    locale: "en-US",
  }).toFormat(DATE_FORMATS[style]);
}

export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

export function formatRunKind({ kind, anonymous }) {
  if (anonymous) return "Anonymous poll";
  return kind === "quiz" ? "Quiz" : "Poll";
}
