/** Resolves with `undefined` when `pairingCode` is in use. */
export function insertDisplay(database, { tokenHash, pairingCode, expiresAt }) {
  return database.queryRow(
    `INSERT INTO displays (token_hash, pairing_code, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (pairing_code) DO NOTHING
     RETURNING *`,
    [tokenHash, pairingCode, expiresAt],
  );
}

export function findValidDisplay(database, { tokenHash, now }) {
  return database.queryRow(
    `SELECT display.*, class.name AS class_name, class.join_code, class.time_zone
     FROM displays display
     LEFT JOIN classes class ON class.id = display.class_id
     WHERE display.token_hash = $1
       AND (display.expires_at IS NULL OR display.expires_at > $2)
       AND class.deleted_at IS NULL`,
    [tokenHash, now],
  );
}

export function findPairedDisplays(database, classId) {
  return database.queryRows(
    "SELECT * FROM displays WHERE class_id = $1 AND expires_at IS NULL ORDER BY paired_at, id",
    [classId],
  );
}

/** Resolves with the class's live `{ sessionId }`, or else its live `{ runId }`, locked against ending. */
export async function lockPairingTarget(transaction, classId) {
  const session = await transaction.queryRow(
    "SELECT id AS session_id FROM sessions WHERE class_id = $1 AND ended_at IS NULL FOR SHARE",
    [classId],
  );
  if (session) return session;
  return transaction.queryRow(
    "SELECT id AS run_id FROM runs WHERE class_id = $1 AND ended_at IS NULL AND closes_at IS NULL FOR SHARE",
    [classId],
  );
}

/** Also matches a display that is already paired with `classId`, which makes a retry succeed. */
export function updatePairing(
  transaction,
  { pairingCode, classId, sessionId, runId, assistantId, now },
) {
  return transaction.queryRow(
    `UPDATE displays
     SET class_id = $2, session_id = $3, run_id = $4, assistant_id = $5, paired_at = $6, expires_at = NULL
     WHERE pairing_code = $1 AND (expires_at > $6 OR (class_id = $2 AND expires_at IS NULL))
     RETURNING *`,
    [pairingCode, classId, sessionId, runId, assistantId, now],
  );
}

export function deleteDisplay(database, { classId, displayId }) {
  return database.queryRow(
    "DELETE FROM displays WHERE id = $1 AND class_id = $2 RETURNING token_hash",
    [displayId, classId],
  );
}

export function deleteExpiredDisplays(database, now) {
  return database.queryRows(
    "DELETE FROM displays WHERE expires_at <= $1 RETURNING token_hash",
    [now],
  );
}
