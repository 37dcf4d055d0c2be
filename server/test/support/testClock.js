import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from "../../src/lib/time.js";

const START_TIME = "2027-01-11T10:00:00Z";

/** Returns a clock that stays at `START_TIME` until a test moves it. */
export function createTestClock() {
  let timeMs = Date.parse(START_TIME);

  function advanceMilliseconds(durationMs) {
    timeMs += durationMs;
  }

  function setTime(time) {
    timeMs = new Date(time).getTime();
  }

  return {
    now: () => new Date(timeMs),
    setTime,
    reset: () => setTime(START_TIME),
    advanceMilliseconds,
    advanceSeconds: (seconds) => advanceMilliseconds(seconds * MS_PER_SECOND),
    advanceMinutes: (minutes) => advanceMilliseconds(minutes * MS_PER_MINUTE),
    advanceDays: (days) => advanceMilliseconds(days * MS_PER_DAY),
  };
}
