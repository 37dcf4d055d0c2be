import clamp from "lodash/clamp";

let clockOffsetMs = 0;

/** The server read its clock between `sentAtMs` and now, so a slow response only bounds the offset. */
export function recordServerTime(serverTime, sentAtMs) {
  const serverTimeMs = Date.parse(serverTime);
  clockOffsetMs = clamp(
    clockOffsetMs,
    serverTimeMs - Date.now(),
    serverTimeMs - sentAtMs,
  );
}

/** Estimates the server's clock from the responses that carried `serverTime`. */
export function getServerTimeMs() {
  return Date.now() + clockOffsetMs;
}
