import { ATTENDANCE_AGGREGATES } from "../analytics/aggregates.js";

export function findSession(database, sessionId) {
  return database.queryRow("SELECT * FROM sessions WHERE id = $1", [sessionId]);
}

export function lockSession(transaction, sessionId) {
  return transaction.queryRow(
    "SELECT * FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
    [sessionId],
  );
}

export function findLiveSession(database, classId) {
  return database.queryRow(
    "SELECT * FROM sessions WHERE class_id = $1 AND ended_at IS NULL",
    [classId],
  );
}

/** Locks one session that has been live since `cutoff` or earlier, skipping those that another process holds. */
export function lockStaleSession(transaction, cutoff) {
  return transaction.queryRow(
    `SELECT session.*
     FROM sessions session
     JOIN classes class ON class.id = session.class_id
     WHERE session.ended_at IS NULL AND coalesce(session.reopened_at, session.started_at) <= $1
     LIMIT 1
     FOR SHARE OF class SKIP LOCKED FOR NO KEY UPDATE OF session SKIP LOCKED`,
    [cutoff],
  );
}

/** Newest first. The totals cover enrolled students, and are zero for the live session. */
export function findSessionsWithTotals(database, classId) {
  return database.queryRows(
    `WITH totals AS MATERIALIZED (
       SELECT session_id, ${ATTENDANCE_AGGREGATES}
       FROM counted_attendance
       WHERE class_id = $1 AND student_id NOT IN (SELECT id FROM students WHERE class_id = $1 AND status = 'removed')
       GROUP BY session_id
     )
     SELECT session.*, coalesce(attended_count, 0) AS attended_count, coalesce(record_count, 0) AS record_count,
            attendance_rate
     FROM sessions session
     LEFT JOIN totals ON totals.session_id = session.id
     WHERE session.class_id = $1
     ORDER BY session.started_at DESC, session.id`,
    [classId],
  );
}

export function findPublishedActivity(database, { classId, activityId }) {
  return database.queryRow(
    "SELECT id FROM activities WHERE id = $1 AND class_id = $2 AND published_at IS NOT NULL",
    [activityId, classId],
  );
}

export function insertSession(
  transaction,
  {
    id,
    classId,
    activityId,
    mode,
    lateAfterMin,
    qrSecret,
    startedAt,
    endedAt,
    recordedAt,
  },
) {
  return transaction.queryRow(
    `INSERT INTO sessions (id, class_id, activity_id, mode, late_after_min, qr_secret, started_at, ended_at, recorded_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING *`,
    [
      id,
      classId,
      activityId,
      mode,
      lateAfterMin,
      qrSecret,
      startedAt,
      endedAt,
      recordedAt,
    ],
  );
}

export function updateSessionSettings(
  transaction,
  { sessionId, mode, lateAfterMin },
) {
  return transaction.queryRow(
    `UPDATE sessions SET mode = coalesce($2, mode), late_after_min = coalesce($3, late_after_min)
     WHERE id = $1
     RETURNING *`,
    [sessionId, mode, lateAfterMin],
  );
}

export function markSessionEnded(transaction, { sessionId, now }) {
  return transaction.queryRow(
    "UPDATE sessions SET ended_at = $2 WHERE id = $1 RETURNING *",
    [sessionId, now],
  );
}

export function markSessionReopened(transaction, { sessionId, now }) {
  return transaction.queryRow(
    "UPDATE sessions SET ended_at = NULL, reopened_at = $2 WHERE id = $1 RETURNING *",
    [sessionId, now],
  );
}

export function deleteSession(transaction, sessionId) {
  return transaction.execute("DELETE FROM sessions WHERE id = $1", [sessionId]);
}
