import { ATTENDANCE_AGGREGATES, RUN_AGGREGATES } from "./aggregates.js";

// NOT IN is always one hash lookup per row; a join can become a nested loop under stale statistics.
const IS_STUDENT_IN_SCOPE = `
  CASE WHEN $3::uuid IS NULL
    THEN student_id NOT IN (SELECT id FROM students WHERE class_id = $1 AND status = 'removed')
    ELSE student_id = $3
  END`;

export function findEndedSessions(database, { classId, startsAt, endsAt }) {
  return database.queryRows(
    `SELECT id, started_at FROM sessions
     WHERE class_id = $1 AND ended_at IS NOT NULL AND started_at >= $2 AND started_at < $3
     ORDER BY started_at, id`,
    [classId, startsAt, endsAt],
  );
}

export function findEndedRuns(database, { classId, startsAt, endsAt }) {
  return database.queryRows(
    `SELECT * FROM runs
     WHERE class_id = $1 AND ended_at IS NOT NULL AND started_at >= $2 AND started_at < $3
     ORDER BY started_at, id`,
    [classId, startsAt, endsAt],
  );
}

export function findEndedSessionRuns(database, sessionId) {
  return database.queryRows(
    "SELECT * FROM runs WHERE session_id = $1 AND ended_at IS NOT NULL ORDER BY started_at, id",
    [sessionId],
  );
}

/** Resolves with the start of the class's first session or run, or `null`. */
export async function findFirstStartTime(database, classId) {
  const { startedAt } = await database.queryRow(
    `SELECT LEAST(
       (SELECT min(started_at) FROM sessions WHERE class_id = $1),
       (SELECT min(started_at) FROM runs WHERE class_id = $1)
     ) AS started_at`,
    [classId],
  );
  return startedAt;
}

export function findEnrolledStudents(database, classId) {
  return database.queryRows(
    `SELECT id AS student_id, external_id, has_canvas_id, name, email, username, enrolled_at, removed_at, restored_at
     FROM students WHERE class_id = $1 AND status = 'enrolled'
     ORDER BY name, external_id`,
    [classId],
  );
}

export function findStudent(database, { classId, studentId }) {
  return database.queryRow(
    "SELECT id AS student_id, external_id, name, email FROM students WHERE class_id = $1 AND id = $2",
    [classId, studentId],
  );
}

/** One row per student and per session, keyed by `groupId`, and a total whose `groupId` is `classId`. */
export function findAttendanceFigures(
  database,
  { classId, sessionIds, studentId },
) {
  return database.queryRows(
    `SELECT COALESCE(student_id, session_id, $1) AS group_id, ${ATTENDANCE_AGGREGATES}
     FROM counted_attendance
     WHERE session_id = ANY($2) AND ${IS_STUDENT_IN_SCOPE}
     GROUP BY GROUPING SETS (student_id, session_id, ())`,
    [classId, sessionIds, studentId],
  );
}

/** One row per student and per run, keyed by `groupId`, and a total whose `groupId` is `classId`. */
export function findRunFigures(database, { classId, runIds, studentId }) {
  return database.queryRows(
    `SELECT COALESCE(student_id, run_id, $1) AS group_id, ${RUN_AGGREGATES}
     FROM get_run_totals($2, $3)
     WHERE ${IS_STUDENT_IN_SCOPE}
     GROUP BY GROUPING SETS (student_id, run_id, ())`,
    [classId, runIds, studentId],
  );
}

export function findStudentRecords(database, { studentId, sessionIds }) {
  return database.queryRows(
    `SELECT records.session_id, sessions.started_at, records.status, records.note
     FROM attendance_records records
     JOIN sessions ON sessions.id = records.session_id
     WHERE records.student_id = $1 AND records.session_id = ANY($2)
     ORDER BY sessions.started_at DESC, sessions.id`,
    [studentId, sessionIds],
  );
}

/** Leaves out anonymous polls, and runs without the student that ended before the student enrolled. */
export function findStudentRuns(database, { studentId, runIds }) {
  return database.queryRows(
    `SELECT runs.id AS run_id, runs.title, runs.kind, runs.started_at, totals.score,
            COALESCE(totals.response_count, 0) AS response_count,
            (SELECT count(*) FROM opened_questions WHERE run_id = runs.id) AS question_count,
            EXISTS (SELECT FROM run_excusals WHERE run_id = runs.id AND student_id = $1) AS is_excused
     FROM runs
     LEFT JOIN get_run_totals($2, $1) totals ON totals.run_id = runs.id
     WHERE runs.id = ANY($2) AND NOT runs.anonymous
       AND (totals.run_id IS NOT NULL OR runs.ended_at >= (SELECT enrolled_at FROM students WHERE id = $1))
     ORDER BY runs.started_at DESC, runs.id`,
    [studentId, runIds],
  );
}
