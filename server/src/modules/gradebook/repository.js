import {
  ATTENDANCE_AGGREGATES,
  RUN_AGGREGATES,
} from "../analytics/aggregates.js";

export function findStudentAttendance(database, sessionIds) {
  return database.queryRows(
    `SELECT student_id, ${ATTENDANCE_AGGREGATES}
     FROM counted_attendance WHERE session_id = ANY($1) GROUP BY student_id`,
    [sessionIds],
  );
}

export function findStudentStatuses(database, sessionIds) {
  return database.queryRows(
    `SELECT student_id, json_object_agg(session_id, status) AS statuses_by_session_id
     FROM attendance_records WHERE session_id = ANY($1) GROUP BY student_id`,
    [sessionIds],
  );
}

export function findStudentScores(database, runIds) {
  return database.queryRows(
    `SELECT student_id, json_object_agg(run_id, score) AS scores_by_run_id, ${RUN_AGGREGATES}
     FROM get_run_totals($1) GROUP BY student_id`,
    [runIds],
  );
}

export function findStudentExcusals(database, runIds) {
  return database.queryRows(
    `SELECT student_id, array_agg(run_id) AS excused_run_ids
     FROM run_excusals WHERE run_id = ANY($1) GROUP BY student_id`,
    [runIds],
  );
}

/** Resolves with the ended runs that have at least one scored question. */
export function findScoredRuns(database, classId) {
  return database.queryRows(
    `SELECT id, session_id, title, started_at, ended_at FROM runs
     WHERE class_id = $1 AND ended_at IS NOT NULL
       AND (SELECT bool_or(is_scored) FROM opened_questions WHERE run_id = runs.id)
     ORDER BY started_at, id`,
    [classId],
  );
}
