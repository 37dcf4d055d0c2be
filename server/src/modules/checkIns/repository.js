const CHECK_IN_ROWS = `unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::timestamptz[], $6::text[])
  WITH ORDINALITY AS check_in (session_id, member_id, account_id, method, checked_in_at, installation_id, position)`;

/** Returns the parameters of `CHECK_IN_ROWS`. `member_id` is a roster row or an enrollment request. */
function toColumns(checkIns) {
  return [
    checkIns.map(({ target }) => target.sessionId),
    checkIns.map(({ target }) => target.studentId ?? target.requestId),
    checkIns.map((checkIn) => checkIn.accountId),
    checkIns.map((checkIn) => checkIn.method),
    checkIns.map((checkIn) => checkIn.checkedInAt),
    checkIns.map((checkIn) => checkIn.installationId),
  ];
}

const LIVE_SESSIONS = `SELECT session.id, session.class_id, session.started_at, session.late_after_min
  FROM classes class
  JOIN sessions session ON session.class_id = class.id
  WHERE session.id IN (SELECT unnest($1::uuid[]))
    AND session.ended_at IS NULL AND NOT class.archived AND class.deleted_at IS NULL`;

/**
 * Resolves with the inserted rows. The statement locks every row that a record refers to, so a concurrent end,
 * deletion or unlink drops that check-in instead of failing the batch. Sorting prevents deadlocks between processes.
 */
export function insertCheckIns(database, checkIns) {
  return database.queryRows(
    {
      name: "insertCheckIns",
      text: `WITH live_session AS (${LIVE_SESSIONS} FOR KEY SHARE OF class FOR SHARE OF session)
     INSERT INTO attendance_records (session_id, student_id, account_id, status, method, checked_in_at, installation_id)
     SELECT check_in.session_id, check_in.member_id, check_in.account_id,
            get_check_in_status(live_session.started_at, live_session.late_after_min, check_in.checked_in_at),
            check_in.method, check_in.checked_in_at, check_in.installation_id
     FROM ${CHECK_IN_ROWS}
     JOIN live_session ON live_session.id = check_in.session_id
     CROSS JOIN LATERAL (
       SELECT FROM accounts account
       JOIN students student ON student.account_id = account.id
       WHERE account.id = check_in.account_id AND student.id = check_in.member_id
         AND student.class_id = live_session.class_id AND student.status = 'enrolled'
       FOR KEY SHARE
     ) link
     ORDER BY check_in.session_id, check_in.member_id, check_in.position
     ON CONFLICT DO NOTHING
     RETURNING session_id, account_id, status`,
    },
    toColumns(checkIns),
  );
}

/**
 * Resolves with the stored rows; a repeated check-in keeps its first time.
 * The share lock on the class waits for an approval in progress, which would otherwise miss the new row.
 */
export function upsertPendingCheckIns(database, checkIns) {
  return database.queryRows(
    `WITH live_session AS (${LIVE_SESSIONS} FOR SHARE)
     INSERT INTO pending_check_ins AS pending (request_id, session_id, method, checked_in_at, installation_id)
     SELECT DISTINCT ON (check_in.member_id, check_in.session_id)
            check_in.member_id, check_in.session_id, check_in.method, check_in.checked_in_at, check_in.installation_id
     FROM ${CHECK_IN_ROWS}
     JOIN live_session ON live_session.id = check_in.session_id
     CROSS JOIN LATERAL (
       SELECT FROM enrollment_requests WHERE id = check_in.member_id AND class_id = live_session.class_id FOR KEY SHARE
     ) request
     ORDER BY check_in.member_id, check_in.session_id, check_in.position
     ON CONFLICT (request_id, session_id) DO UPDATE SET checked_in_at = least(pending.checked_in_at, excluded.checked_in_at)
     RETURNING request_id, session_id, checked_in_at`,
    toColumns(checkIns),
  );
}

/** Resolves with the check-in or manual mark that each of `checkIns` collides with, by roster row or else by account. */
export function findConflictingRecords(database, checkIns) {
  return database.queryRows(
    `SELECT check_in.session_id, check_in.account_id, record.status, record.method, record.checked_in_at
     FROM ${CHECK_IN_ROWS}
     CROSS JOIN LATERAL (
       SELECT * FROM attendance_records
       WHERE session_id = check_in.session_id AND student_id = check_in.member_id AND method IS NOT NULL
       UNION ALL
       SELECT * FROM attendance_records WHERE session_id = check_in.session_id AND account_id = check_in.account_id
       LIMIT 1
     ) record`,
    toColumns(checkIns),
  );
}
