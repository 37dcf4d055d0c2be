/**
 * Resolves with a row for each enrolled student and each removed student with a record, by name;
 * `status` is `null` without a record. `studentId` restricts the result to that student.
 * LIMIT keeps each subquery an index lookup, whatever the table statistics say.
 */
export function findAttendance(database, { session, studentId }) {
  return database.queryRows(
    `SELECT student.id AS student_id, student.external_id, student.name,
            student.enrolled_at, student.removed_at, student.restored_at,
            student.account_id AS linked_account_id, student.status = 'removed' AS is_removed,
            record.status, record.method, record.overridden_method, record.checked_in_at, record.note,
            coalesce(record.installation_id IN (
              SELECT installation_id FROM attendance_records
              WHERE session_id = $1 AND installation_id IS NOT NULL
              GROUP BY installation_id HAVING count(*) > 1
            ), false) AS is_flagged,
            (SELECT id FROM attendance_edits WHERE session_id = $1 AND student_id = student.id
             ORDER BY sequence_number DESC LIMIT 1) AS last_edit_id
     FROM students student
     LEFT JOIN LATERAL (
       SELECT * FROM attendance_records WHERE session_id = $1 AND student_id = student.id LIMIT 1
     ) record ON true
     WHERE student.class_id = $2 AND ($3::uuid IS NULL OR student.id = $3)
       AND (student.status = 'enrolled' OR record.status IS NOT NULL OR student.id = $3)
     ORDER BY student.name, student.external_id`,
    [session.id, session.classId, studentId],
  );
}

/** Resolves with the other students who checked in to the session from the installation of `studentId`. */
export function findSameInstallationStudents(
  database,
  { sessionId, studentId },
) {
  return database.queryRows(
    `SELECT student_id, (SELECT name FROM students WHERE id = student_id)
     FROM attendance_records
     WHERE session_id = $1 AND student_id <> $2
       AND installation_id = (SELECT installation_id FROM attendance_records WHERE session_id = $1 AND student_id = $2)
     ORDER BY name`,
    [sessionId, studentId],
  );
}

export function upsertManualMark(
  transaction,
  { sessionId, studentId, status, note },
) {
  return transaction.execute(
    `INSERT INTO attendance_records AS record (session_id, student_id, status, method, note)
     VALUES ($1, $2, $3, 'manual', $4)
     ON CONFLICT (session_id, student_id) DO UPDATE
     SET status = $3, method = 'manual', note = $4,
         overridden_method = coalesce(nullif(record.method, 'manual'), record.overridden_method)`,
    [sessionId, studentId, status, note],
  );
}

export function restoreOverriddenCheckIn(transaction, { session, studentId }) {
  return transaction.execute(
    `UPDATE attendance_records
     SET status = get_check_in_status($3, $4, checked_in_at), method = overridden_method, overridden_method = NULL, note = NULL
     WHERE session_id = $1 AND student_id = $2`,
    [session.id, studentId, session.startedAt, session.lateAfterMin],
  );
}

export function restoreAutomaticAbsence(transaction, { session, studentId }) {
  return transaction.execute(
    "UPDATE attendance_records SET status = 'absent', method = NULL, note = NULL WHERE session_id = $1 AND student_id = $2",
    [session.id, studentId],
  );
}

export function deleteRecord(transaction, { session, studentId }) {
  return transaction.execute(
    "DELETE FROM attendance_records WHERE session_id = $1 AND student_id = $2",
    [session.id, studentId],
  );
}

/** Newest first. `authorName` is `null` after the author's account is deleted. */
export function findEdits(database, { sessionId, studentId }) {
  return database.queryRows(
    `SELECT edit.*, author.display_name AS author_name
     FROM attendance_edits edit
     LEFT JOIN accounts author ON author.id = edit.author_id
     WHERE edit.session_id = $1 AND edit.student_id = $2
     ORDER BY edit.sequence_number DESC`,
    [sessionId, studentId],
  );
}

export function insertEdit(
  transaction,
  {
    id,
    sessionId,
    studentId,
    authorId,
    oldStatus,
    newStatus,
    isCleared,
    note,
    createdAt,
  },
) {
  return transaction.queryRow(
    `INSERT INTO attendance_edits (id, session_id, student_id, author_id, old_status, new_status, is_cleared, note, created_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [
      id,
      sessionId,
      studentId,
      authorId,
      oldStatus,
      newStatus,
      isCleared,
      note,
      createdAt,
    ],
  );
}
