import { CHECKED_IN_COUNT, RUN_AGGREGATES } from "../analytics/aggregates.js";

/** One row per question and distinct answer. The order depends only on counts and answers, never on submission. */
export function findAnswerGroups(database, runQuestionIds) {
  return database.queryRows(
    `SELECT run_question_id, normalized_answer, is_correct,
            sum(spelling_count) AS count,
            (array_agg(text ORDER BY spelling_count DESC, text))[1] AS text
     FROM (
       SELECT run_question_id, normalized_answer, is_correct, answer ->> 'text' AS text, count(*) AS spelling_count
       FROM responses
       WHERE run_question_id = ANY($1)
       GROUP BY 1, 2, 3, 4
     ) spellings
     GROUP BY run_question_id, normalized_answer, is_correct
     ORDER BY count DESC, normalized_answer`,
    [runQuestionIds],
  );
}

/** Resolves with a map from run ID to its checked-in count, or to the enrolled count without a session. */
export async function findAudienceCounts(database, runIds) {
  const rows = await database.queryRows(
    `SELECT run.id,
            CASE WHEN run.session_id IS NULL
              THEN (SELECT count(*) FROM students WHERE class_id = run.class_id AND status = 'enrolled')
              ELSE ${CHECKED_IN_COUNT}
            END AS audience_count
     FROM runs run
     LEFT JOIN sessions session ON session.id = run.session_id
     WHERE run.id = ANY($1)`,
    [runIds],
  );
  return new Map(rows.map((row) => [row.id, row.audienceCount]));
}

/**
 * One row per time multiplier above 1, counting the students who can still answer the question.
 * An anonymous poll also counts those who answered, since staff know who has extra time.
 */
export function findExtraTimeGroups(database, runQuestionId) {
  return database.queryRows(
    `SELECT student.time_multiplier, count(*) AS student_count
     FROM run_questions question
     JOIN runs run ON run.id = question.run_id
     JOIN students student ON student.class_id = run.class_id
     WHERE question.id = $1
       AND student.time_multiplier > 1 AND student.status = 'enrolled' AND student.account_id IS NOT NULL
       AND (NOT run.checked_in_only OR EXISTS (
         SELECT FROM attendance_records
         WHERE session_id = run.session_id AND student_id = student.id AND status IN ('present', 'late')
       ))
       AND (run.anonymous OR NOT EXISTS (
         SELECT FROM responses WHERE run_question_id = question.id AND student_id = student.id
       ))
     GROUP BY student.time_multiplier`,
    [runQuestionId],
  );
}

/** A student has finished a self-paced run when every question is answered or its timer has expired. */
export function findSelfPacedProgress(database, { run, now }) {
  return database.queryRow(
    `SELECT count(*) AS started_count, count(*) FILTER (WHERE finished_question_count = $2) AS finished_count
     FROM (
       SELECT count(*) FILTER (
                WHERE response.student_id IS NOT NULL
                   OR timer.started_at + make_interval(secs => $3 * student.time_multiplier) < $4
              ) AS finished_question_count
       FROM run_questions question
       JOIN question_timers timer ON timer.run_question_id = question.id
       JOIN students student ON student.id = timer.student_id
       LEFT JOIN responses response ON response.run_question_id = question.id AND response.student_id = student.id
       WHERE question.run_id = $1
       GROUP BY student.id
     ) progress`,
    [run.id, run.questionCount, run.secondsPerQuestion, now],
  );
}

export function findScoreSummaries(database, runIds) {
  return database.queryRows(
    `SELECT run_id, count(*) FILTER (WHERE response_count > 0) AS respondent_count, ${RUN_AGGREGATES}
     FROM get_run_totals($1)
     WHERE student_id NOT IN (
       SELECT id FROM students WHERE status = 'removed' AND class_id IN (SELECT class_id FROM runs WHERE id = ANY($1))
     )
     GROUP BY run_id`,
    [runIds],
  );
}
