import { getServerTimeMs, recordServerTime } from "../serverTime";

const CLOCK_ERROR_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function receiveResponse(delayMs) {
  const sentAtMs = Date.now();
  jest.advanceTimersByTime(delayMs);
  recordServerTime(new Date(sentAtMs + CLOCK_ERROR_MS).toISOString(), sentAtMs);
}

test("getServerTimeMs corrects a device clock that is 10 minutes slow", () => {
  receiveResponse(0);

  expect(getServerTimeMs() - Date.now()).toBe(CLOCK_ERROR_MS);
});

test("a slow response does not move an accurate estimate", () => {
  receiveResponse(0);

  receiveResponse(3000);

  expect(getServerTimeMs() - Date.now()).toBe(CLOCK_ERROR_MS);
});
