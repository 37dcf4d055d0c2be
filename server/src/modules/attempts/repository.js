/** Restarts the counter of `key` when its window has expired at `now`. */
export function incrementCounter(database, { key, now, expiresAt }) {
  return database.queryRow(
    `INSERT INTO attempt_counters AS counter (key, attempt_count, expires_at)
     VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       attempt_count = CASE WHEN counter.expires_at <= $2 THEN 1 ELSE counter.attempt_count + 1 END,
       expires_at = CASE WHEN counter.expires_at <= $2 THEN $3 ELSE counter.expires_at END
     RETURNING attempt_count, expires_at`,
    [key, now, expiresAt],
  );
}

export function decrementCounter(database, key) {
  return database.execute(
    "UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key = $1 AND attempt_count > 0",
    [key],
  );
}

export function deleteCounter(database, key) {
  return database.execute("DELETE FROM attempt_counters WHERE key = $1", [key]);
}

export function deleteExpiredCounters(database, now) {
  return database.execute(
    "DELETE FROM attempt_counters WHERE expires_at <= $1",
    [now],
  );
}
