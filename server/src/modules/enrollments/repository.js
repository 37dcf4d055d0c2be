import { ATTENDANCE_AGGREGATES } from "../analytics/aggregates.js";

// Anyone can type another student's ID, so `student` sees only the `record` rows made since the link.
const IS_RECORD_VISIBLE = `(
  record.account_id = student.account_id
  OR session.started_at >= student.linked_at
  OR (record.method IS NULL AND session.ended_at >= student.linked_at)
  OR student.linked_at <= (
    SELECT max(created_at) FROM attendance_edits WHERE session_id = record.session_id AND student_id = record.student_id
  )
)`;

const CAN_UNDO_LINK = `(
  NOT EXISTS (SELECT FROM attendance_records WHERE student_id = student.id AND account_id = student.account_id)
  AND NOT EXISTS (SELECT FROM responses WHERE student_id = student.id AND account_id = student.account_id)
  AND NOT EXISTS (SELECT FROM question_timers WHERE student_id = student.id AND account_id = student.account_id)
)`;

export function listEnrollments(database, accountId) {
  return database.queryRows(
    {
      // Prepared, because every student of a class sends it when a session starts.
      name: "listEnrollments",
      text: `
        SELECT class.id AS class_id, class.name AS class_name, class.term, class.time_zone, class.archived,
               owner.display_name AS instructor_name, enrollment.status, student.name AS student_name,
               student.id IS NOT NULL AND ${CAN_UNDO_LINK} AS can_undo_link,
               totals.*,
               session.id AS live_session_id, session.mode AS live_mode,
               session.started_at + make_interval(mins => session.late_after_min) AS late_at,
               (SELECT status FROM attendance_records record
                WHERE session_id = session.id AND student_id = student.id AND ${IS_RECORD_VISIBLE}) AS live_status,
               EXISTS (
                 SELECT FROM pending_check_ins WHERE request_id = enrollment.request_id AND session_id = session.id
               ) AS has_pending_check_in
        FROM (
          SELECT class_id, status, id AS student_id, NULL::uuid AS request_id
          FROM students WHERE account_id = $1 AND status = 'enrolled'
          UNION ALL
          SELECT class_id, 'pending', NULL, id FROM enrollment_requests WHERE account_id = $1
        ) enrollment
        JOIN classes class ON class.id = enrollment.class_id AND class.deleted_at IS NULL
        JOIN accounts owner ON owner.id = class.owner_id
        LEFT JOIN students student ON student.id = enrollment.student_id
        CROSS JOIN LATERAL (
          SELECT ${ATTENDANCE_AGGREGATES}
          FROM counted_attendance
          JOIN attendance_records record USING (session_id, student_id)
          JOIN sessions session ON session.id = record.session_id
          WHERE record.student_id = student.id AND ${IS_RECORD_VISIBLE}
        ) totals
        LEFT JOIN sessions session ON session.class_id = class.id AND session.ended_at IS NULL
        ORDER BY session.id IS NULL, class.archived, enrollment.status, class.name COLLATE "und-x-icu", class.id`,
    },
    [accountId],
  );
}

export function listVisibleRecords(database, studentId) {
  return database.queryRows(
    `SELECT record.session_id, session.started_at, record.status, record.method, record.checked_in_at
     FROM students student
     JOIN attendance_records record ON record.student_id = student.id
     JOIN sessions session ON session.id = record.session_id
     WHERE student.id = $1 AND ${IS_RECORD_VISIBLE}
     ORDER BY session.started_at DESC, session.id`,
    [studentId],
  );
}

export async function canUndoLink(database, studentId) {
  const row = await database.queryRow(
    `SELECT ${CAN_UNDO_LINK} AS can_undo_link FROM students student WHERE id = $1`,
    [studentId],
  );
  return row.canUndoLink;
}

/** Locks the rows that a join request can match, so that two accounts cannot both link to one. */
export function lockCandidateRows(
  transaction,
  { classId, accountId, externalId, email },
) {
  // With OR instead of UNION, PostgreSQL scans a freshly imported roster.
  return transaction.queryRows(
    `SELECT id, external_id, name, email, status, account_id
     FROM students
     WHERE id IN (
       SELECT id FROM students WHERE class_id = $1 AND account_id = $2
       UNION SELECT id FROM students WHERE class_id = $1 AND email = $4
       UNION SELECT id FROM students
         WHERE class_id = $1 AND lower(external_id) = lower(coalesce($3, $4) COLLATE "und-x-icu")
     )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [classId, accountId, externalId, email],
  );
}

/** Resolves with `{ accountId, studentId }` for each roster row that holds records made by one of `accountIds`. */
export function listRowsWithRecords(database, { classId, accountIds }) {
  return database.queryRows(
    `SELECT account_id, student_id
     FROM (
       SELECT account_id, student_id FROM attendance_records WHERE account_id = ANY($2)
       UNION SELECT account_id, student_id FROM responses WHERE account_id = ANY($2)
       UNION SELECT account_id, student_id FROM question_timers WHERE account_id = ANY($2)
     ) record
     WHERE (SELECT class_id FROM students WHERE id = record.student_id) = $1`,
    [classId, accountIds],
  );
}
