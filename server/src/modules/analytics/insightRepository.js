export function findAbsentStudents(
  database,
  { sessionIds, recentSessionIds, absenceCount },
) {
  return database.queryRows(
    `SELECT id AS student_id, external_id, name,
            (SELECT max(started_at) FILTER (WHERE session_id = ANY($1))
             FROM counted_attendance
             WHERE student_id = students.id AND is_attended) AS last_attended_at
     FROM students
     WHERE status = 'enrolled' AND id = ANY(ARRAY(
       SELECT student_id FROM counted_attendance
       WHERE session_id = ANY($2) AND NOT is_attended
       GROUP BY student_id HAVING count(*) = $3
     ))
     ORDER BY last_attended_at NULLS FIRST, name, external_id`,
    [sessionIds, recentSessionIds, absenceCount],
  );
}

/**
 * A bank question that was asked in several runs appears once, with its lowest result.
 * `wrongAnswer` is the most frequent incorrect answer, which `wrongAnswerCount` students gave.
 */
export function findMissedQuestions(database, { runIds, limit }) {
  return database.queryRows(
    `WITH lowest_results AS (
       SELECT DISTINCT ON (coalesce(source.question_id, source.id))
              question.run_id, question.question_index, counts.*,
              get_percent(counts.correct_count, counts.response_count) AS correct_rate
       FROM opened_questions question
       JOIN run_questions source
         ON (source.run_id, source.question_index, source.round_number) = (question.run_id, question.question_index, 1)
       CROSS JOIN LATERAL (
         SELECT count(*) AS response_count, count(*) FILTER (WHERE is_correct) AS correct_count
         FROM latest_responses
         WHERE run_id = question.run_id AND question_index = question.question_index
       ) counts
       WHERE question.run_id = ANY($1) AND question.is_scored AND counts.correct_count < counts.response_count
       ORDER BY coalesce(source.question_id, source.id), correct_rate, source.opened_at DESC
     ), missed_questions AS (
       SELECT * FROM lowest_results
       ORDER BY correct_rate, response_count DESC, run_id, question_index
       LIMIT $2
     )
     SELECT missed.*, runs.title AS run_title, runs.started_at, wrong_answers.*,
            snapshot.prompt, snapshot.choices, snapshot.correct, snapshot.accepted_answers
     FROM missed_questions missed
     JOIN runs ON runs.id = missed.run_id
     JOIN run_questions snapshot
       ON snapshot.run_id = missed.run_id AND snapshot.question_index = missed.question_index
      AND snapshot.round_number = 1
     CROSS JOIN LATERAL (
       SELECT mode() WITHIN GROUP (ORDER BY answer) AS wrong_answer, count(*) AS wrong_answer_count
       FROM latest_responses
       WHERE run_id = missed.run_id AND question_index = missed.question_index AND NOT is_correct
       GROUP BY normalized_answer
       ORDER BY count(*) DESC, normalized_answer
       LIMIT 1
     ) wrong_answers
     ORDER BY missed.correct_rate, missed.response_count DESC, missed.run_id, missed.question_index`,
    [runIds, limit],
  );
}
