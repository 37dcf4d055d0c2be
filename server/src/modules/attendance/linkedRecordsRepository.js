// $1 is a JSON array of check-ins.
const CHECK_IN_ROWS = `json_to_recordset($1) AS check_in (
  "sessionId" uuid, "studentId" uuid, "accountId" uuid, method text,
  "checkedInAt" timestamptz, "approvedAt" timestamptz, "installationId" text
)`;

/** Skips a session in which the request's account already has a check-in. */
export function findPendingCheckIns(transaction, approvals) {
  return transaction.queryRows(
    `SELECT pending.session_id, approval.student_id, request.account_id,
            pending.method, pending.checked_in_at, pending.installation_id
     FROM unnest($1::uuid[], $2::uuid[]) AS approval (request_id, student_id)
     JOIN enrollment_requests request ON request.id = approval.request_id
     JOIN pending_check_ins pending ON pending.request_id = approval.request_id
     WHERE NOT EXISTS (
       SELECT FROM attendance_records WHERE account_id = request.account_id AND session_id = pending.session_id
     )`,
    [
      approvals.map((approval) => approval.requestId),
      approvals.map((approval) => approval.studentId),
    ],
  );
}

export function findCheckInsToExchange(
  transaction,
  { accountId, fromStudentId, toStudentId },
) {
  return transaction.queryRows(
    `SELECT session_id, student_id, account_id, coalesce(overridden_method, method) AS method,
            checked_in_at, approved_at, installation_id
     FROM attendance_records
     WHERE student_id IN ($2, $3) AND account_id IS NOT NULL
       AND session_id IN (SELECT session_id FROM attendance_records WHERE account_id = $1 AND student_id = $2)`,
    [accountId, fromStudentId, toStudentId],
  );
}

/** A manual mark stays. Any other record becomes an automatic absence, or is deleted while its session is live. */
export async function removeCheckIns(transaction, checkIns) {
  const isSelected =
    "(session_id, student_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))";
  const keyColumns = [
    checkIns.map((checkIn) => checkIn.sessionId),
    checkIns.map((checkIn) => checkIn.studentId),
  ];
  await transaction.execute(
    `DELETE FROM attendance_records
     USING sessions session
     WHERE ${isSelected} AND method <> 'manual' AND session.id = session_id AND session.ended_at IS NULL`,
    keyColumns,
  );
  await transaction.execute(
    `UPDATE attendance_records
     SET status = CASE WHEN method = 'manual' THEN status ELSE 'absent' END,
         method = CASE WHEN method = 'manual' THEN method END,
         account_id = NULL, overridden_method = NULL, checked_in_at = NULL, approved_at = NULL, installation_id = NULL
     WHERE ${isSelected}`,
    keyColumns,
  );
}

/** A check-in replaces an automatic absence, is overridden by a manual mark, and never replaces another check-in. */
export function mergeCheckIns(transaction, checkIns) {
  return transaction.execute(
    `INSERT INTO attendance_records AS record
       (session_id, student_id, account_id, status, method, checked_in_at, approved_at, installation_id)
     SELECT session.id, "studentId", "accountId",
            get_check_in_status(session.started_at, session.late_after_min, "checkedInAt"),
            method, "checkedInAt", "approvedAt", "installationId"
     FROM ${CHECK_IN_ROWS}
     JOIN sessions session ON session.id = "sessionId"
     ON CONFLICT (session_id, student_id) DO UPDATE
     SET status = CASE WHEN record.method = 'manual' THEN record.status ELSE excluded.status END,
         method = coalesce(record.method, excluded.method),
         overridden_method = CASE WHEN record.method = 'manual' THEN excluded.method END,
         account_id = excluded.account_id,
         checked_in_at = excluded.checked_in_at,
         approved_at = excluded.approved_at,
         installation_id = excluded.installation_id
     WHERE record.checked_in_at IS NULL`,
    [JSON.stringify(checkIns)],
  );
}

/**
 * Stores those `checkIns` whose roster row holds another account's check-in; a repeated one keeps its first time.
 * The locks make a concurrent deletion or move drop that check-in instead of failing the statement.
 */
export function insertDeferredCheckIns(database, checkIns) {
  return database.execute(
    `INSERT INTO deferred_check_ins (session_id, account_id, method, checked_in_at, approved_at, installation_id)
     SELECT session.id, account.id, check_in.method, "checkedInAt", "approvedAt", "installationId"
     FROM ${CHECK_IN_ROWS}
     JOIN sessions session ON session.id = "sessionId"
     JOIN accounts account ON account.id = "accountId"
     JOIN attendance_records record ON record.session_id = "sessionId" AND record.student_id = "studentId"
     WHERE record.account_id <> "accountId"
     FOR KEY SHARE OF session, account FOR SHARE OF record
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(checkIns)],
  );
}

/** Deletes and resolves with the deferred check-ins whose account and linked row both have no check-in to the session. */
export function deleteApplicableDeferredCheckIns(transaction, classId) {
  return transaction.queryRows(
    `DELETE FROM deferred_check_ins deferred
     USING sessions session, students student
     WHERE session.id = deferred.session_id AND session.class_id = $1
       AND student.account_id = deferred.account_id AND student.class_id = $1
       AND NOT EXISTS (
         SELECT FROM attendance_records
         WHERE session_id = deferred.session_id AND checked_in_at IS NOT NULL
           AND (student_id = student.id OR account_id = deferred.account_id)
       )
     RETURNING deferred.*, student.id AS student_id`,
    [classId],
  );
}
