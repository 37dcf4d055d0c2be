import { formatDate, MS_PER_DAY, resolveTimeZone } from "@rostrum/ui";

// An ISO date ("2027-01-11") is a calendar day without a time zone.

/** Returns the ISO date of `time` in `timeZone`, which defaults to the device's zone. */
export function toIsoDate(time, timeZone) {
  const [month, day, year] = new Intl.DateTimeFormat("en-US", {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    timeZone: resolveTimeZone(timeZone),
  })
    .format(new Date(time))
    .split("/");
  return `${year}-${month}-${day}`;
}

/** Returns noon of `isoDate` in the device's zone, as a value for the date picker. */
export function toDeviceDate(isoDate) {
  const [year, month, day] = isoDate.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(isoDate, dayCount) {
  return toIsoDate(Date.parse(isoDate) + dayCount * MS_PER_DAY, "UTC");
}

export function formatDateRange({ from, to }) {
  const lastDate = formatDate(to, "fullDate", "UTC");
  if (from === to) return lastDate;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? "date" : "fullDate", "UTC")} – ${lastDate}`;
}
