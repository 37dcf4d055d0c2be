import { t } from "i18next";
import { addDays, formatDateRange, toIsoDate } from "./dates";

// A period is `{}` for the default range, `{ dayCount, timeZone }` for a preset, or `{ from, to }` for chosen dates.

export const DEFAULT_PERIOD = {};
export const PRESET_DAY_COUNTS = [7, 30, 90];

/** Returns the `{ from?, to? }` to request for `period`. A preset's days include today. */
export function getPeriodRange({ dayCount, timeZone, from, to }) {
  if (!dayCount) return { from, to };
  const today = toIsoDate(Date.now(), timeZone);
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function formatPeriod(period) {
  if (period.dayCount) {
    return t("analytics:period.lastDays", { count: period.dayCount });
  }
  return period.from ? formatDateRange(period) : t("analytics:period.default");
}
