// Statements on all records of one session. The caller has locked or created the session row.

export function insertAutomaticAbsences(transaction, session) {
  return transaction.execute(
    `INSERT INTO attendance_records (session_id, student_id, status)
     SELECT $1, id, 'absent' FROM students WHERE class_id = $2 AND status = 'enrolled'
     ON CONFLICT DO NOTHING`,
    [session.id, session.classId],
  );
}

export function deleteAutomaticAbsences(transaction, sessionId) {
  return transaction.execute(
    "DELETE FROM attendance_records WHERE session_id = $1 AND method IS NULL",
    [sessionId],
  );
}

/** Marks every enrolled student present in a session without records, and logs each mark. */
export function insertPresentMarks(transaction, session, { authorId, now }) {
  return transaction.execute(
    `WITH record AS (
       INSERT INTO attendance_records (session_id, student_id, status, method)
       SELECT $1, id, 'present', 'manual' FROM students WHERE class_id = $2 AND status = 'enrolled'
       RETURNING session_id, student_id, status
     )
     INSERT INTO attendance_edits (session_id, student_id, new_status, author_id, created_at)
     SELECT session_id, student_id, status, $3, $4 FROM record`,
    [session.id, session.classId, authorId, now],
  );
}

/** Applies the late threshold of `session` to the records that were not set by hand. */
export function recomputeCheckInStatuses(transaction, session) {
  return transaction.execute(
    `UPDATE attendance_records SET status = get_check_in_status($2, $3, checked_in_at)
     WHERE session_id = $1 AND method IN ('qr', 'code') AND status <> get_check_in_status($2, $3, checked_in_at)`,
    [session.id, session.startedAt, session.lateAfterMin],
  );
}
