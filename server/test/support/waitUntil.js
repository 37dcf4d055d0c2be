import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `getValue()` resolves with a truthy value, and resolves with it. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (true) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

export function waitForBlockedStatement(database) {
  return waitUntil(() =>
    database.execute(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    ),
  );
}
