const RECENT_CHECK_IN_COUNT = 5;

/**
 * Counts the enrolled students of each session, and those of them who are present or late.
 * It has no join between records and students, whose plan would be quadratic with stale table statistics.
 */
export function findSessionCounts(database, sessionIds) {
  return database.queryRows(
    `SELECT session.id AS session_id, session.class_id,
            (SELECT count(*) FROM students WHERE class_id = session.class_id AND status = 'enrolled') AS student_count,
            (SELECT count(*) FROM attendance_records
             WHERE session_id = session.id AND status IN ('present', 'late')
               AND student_id <> ALL (ARRAY(SELECT id FROM students WHERE class_id = session.class_id AND status = 'removed'))
            ) AS checked_in_count
     FROM sessions session
     WHERE session.id = ANY($1)`,
    [sessionIds],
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

export async function countPendingRequests(database, classId) {
  const { count } = await database.queryRow(
    "SELECT count(*) FROM enrollment_requests WHERE class_id = $1",
    [classId],
  );
  return count;
}
