import { SELECT_RUN } from "../runs/repository.js";

/**
 * One row per opened round of the run, in order, with the student's timer and the account's own
 * response. What another account answered on the same roster row is never returned.
 */
export function findOwnRounds(database, { runId, studentId, accountId }) {
  return database.queryRows(
    {
      name: "findOwnRounds",
      text: `
        SELECT question.id AS run_question_id, question.question_index, timer.started_at AS timer_started_at,
               response.answer, response.normalized_answer, response.is_correct, response.submitted_at
        FROM run_questions question
        LEFT JOIN question_timers timer ON timer.run_question_id = question.id AND timer.student_id = $2
        LEFT JOIN responses response ON response.run_question_id = question.id AND response.account_id = $3
        WHERE question.run_id = $1 AND question.opened_at IS NOT NULL
        ORDER BY question.question_index, question.round_number`,
    },
    [runId, studentId, accountId],
  );
}

export function findParticipant(database, { studentId, sessionId }) {
  return database.queryRow(
    {
      name: "findParticipant",
      text: `
        SELECT time_multiplier,
               EXISTS (
                 SELECT FROM attendance_records
                 WHERE session_id = $2 AND student_id = $1 AND status IN ('present', 'late')
               ) AS is_checked_in
        FROM students WHERE id = $1`,
    },
    [studentId, sessionId],
  );
}

export function insertTimer(
  database,
  { runId, questionIndex, studentId, accountId, startedAt },
) {
  return database.execute(
    `INSERT INTO question_timers (run_question_id, student_id, account_id, started_at)
     SELECT id, $3, $4, $5 FROM run_questions WHERE run_id = $1 AND question_index = $2
     ON CONFLICT DO NOTHING`,
    [runId, questionIndex, studentId, accountId, startedAt],
  );
}

/**
 * Each student's result in each of the ended `runIds`. Anyone can link to a roster row, so a run from
 * before the link has a row only when the linked account made all of the roster row's responses to it.
 */
export function findOwnResults(database, { runIds, studentIds }) {
  return database.queryRows(
    `WITH totals AS MATERIALIZED (
       SELECT * FROM get_run_totals($1, CASE WHEN cardinality($2::uuid[]) = 1 THEN $2[1] END)
       WHERE student_id = ANY($2)
     )
     SELECT run.id AS run_id, student.id AS student_id, totals.score, totals.correct_count, totals.scored_count,
            EXISTS (SELECT FROM run_excusals WHERE run_id = run.id AND student_id = student.id) AS excused
     FROM runs run
     JOIN students student ON student.class_id = run.class_id AND student.id = ANY($2)
     LEFT JOIN totals ON totals.run_id = run.id AND totals.student_id = student.id
     WHERE run.id = ANY($1) AND run.ended_at IS NOT NULL
       AND (run.started_at >= student.linked_at OR (
         SELECT bool_and(response.account_id IS NOT DISTINCT FROM student.account_id)
         FROM run_questions question
         JOIN responses response ON response.run_question_id = question.id AND response.student_id = student.id
         WHERE question.run_id = run.id
       ))`,
    [runIds, studentIds],
  );
}

function defineOwnRunsStatement(name, condition) {
  const text = `
    SELECT run.*, progress.*
    FROM students student
    JOIN classes class ON class.id = student.class_id AND class.deleted_at IS NULL
    JOIN (${SELECT_RUN}) run ON run.class_id = class.id
    CROSS JOIN LATERAL (
      SELECT count(DISTINCT question.question_index) FILTER (WHERE EXISTS (
               SELECT FROM responses WHERE run_question_id = question.id AND account_id = $1
             )) AS response_count,
             count(*) FILTER (WHERE EXISTS (
               SELECT FROM question_timers WHERE run_question_id = question.id AND student_id = student.id
             )) AS started_count
      FROM run_questions question
      WHERE question.run_id = run.id
    ) progress
    WHERE student.account_id = $1 AND student.status = 'enrolled' AND ${condition}
    ORDER BY run.started_at DESC, run.id`;
  return { name, text };
}

export function findOwnOpenRuns(database, accountId) {
  return database.queryRows(
    defineOwnRunsStatement("findOwnOpenRuns", "run.ended_at IS NULL"),
    [accountId],
  );
}

export function findOwnClassRuns(database, { accountId, classId }) {
  return database.queryRows(
    defineOwnRunsStatement("findOwnClassRuns", "class.id = $2"),
    [accountId, classId],
  );
}

/** Published activities of the class that have never been launched in it. */
export function findUpcomingActivities(database, classId) {
  return database.queryRows(
    `SELECT activity.id, activity.kind, activity.title,
            (SELECT count(*) FROM activity_questions WHERE activity_id = activity.id) AS question_count
     FROM activities activity
     WHERE activity.class_id = $1 AND activity.published_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM runs WHERE activity_id = activity.id AND class_id = $1)
     ORDER BY activity.published_at DESC, activity.id`,
    [classId],
  );
}

/** Resolves with the published activity's class and its newest open run, or else its newest run. */
export function findActivityLink(database, activityId) {
  return database.queryRow(
    `SELECT activity.class_id,
            (SELECT id FROM runs WHERE activity_id = activity.id AND class_id = activity.class_id
             ORDER BY ended_at IS NULL DESC, started_at DESC LIMIT 1) AS run_id
     FROM activities activity
     WHERE activity.id = $1 AND activity.published_at IS NOT NULL`,
    [activityId],
  );
}
