import memoize from "lodash/memoize";

// Names that phones report but iOS can omit from `NSTimeZone.knownTimeZoneNames`, which Hermes validates against.
const ALIASES_BY_TIME_ZONE = {
  "Asia/Kolkata": "Asia/Calcutta",
  "Europe/Kyiv": "Europe/Kiev",
  "US/Central": "America/Chicago",
  "US/Eastern": "America/New_York",
  "US/Mountain": "America/Denver",
  "US/Pacific": "America/Los_Angeles",
};

function isSupportedTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns a name for `timeZone` that `Intl` accepts on this device, which can differ from the device that
 * named the zone. Returns `undefined`, which selects the device's zone, when there is none.
 */
export const resolveTimeZone = memoize((timeZone) =>
  [timeZone, ALIASES_BY_TIME_ZONE[timeZone]]
    .filter(Boolean)
    .find(isSupportedTimeZone),
);
