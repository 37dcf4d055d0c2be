let clockOffsetMs = 0;

export function recordServerTime(serverTime) {
  clockOffsetMs = Date.parse(serverTime) - Date.now();
}

/** Estimates the server's clock from the latest response that carried `serverTime`. */
export function getServerTimeMs() {
  return Date.now() + clockOffsetMs;
}
