import { CHECKED_IN_COUNT } from "../analytics/aggregates.js";

const RECENT_CHECK_IN_COUNT = 5;

export function findCheckedInCounts(database, sessionIds) {
  return database.queryRows(
    `SELECT id AS session_id, class_id, ${CHECKED_IN_COUNT} AS checked_in_count FROM sessions session WHERE id = ANY($1)`,
    [sessionIds],
  );
}

export function findSessionCounts(database, session) {
  return database.queryRow(
    `SELECT ${CHECKED_IN_COUNT} AS checked_in_count,
            (SELECT count(*) FROM students WHERE class_id = $2 AND status = 'enrolled') AS student_count,
            (SELECT count(*) FROM enrollment_requests WHERE class_id = $2) AS pending_count
     FROM (VALUES ($1::uuid, $2::uuid)) AS session (id, class_id)`,
    [session.id, session.classId],
  );
}

export function findRecentCheckIns(database, sessionId) {
  return database.queryRows(
    `SELECT record.student_id, student.name, record.status, record.method, record.checked_in_at
     FROM (
       SELECT * FROM attendance_records
       WHERE session_id = $1 AND method IN ('qr', 'code')
       ORDER BY checked_in_at DESC, student_id
       LIMIT $2
     ) record
     JOIN students student ON student.id = record.student_id
     ORDER BY record.checked_in_at DESC, record.student_id`,
    [sessionId, RECENT_CHECK_IN_COUNT],
  );
}
