/** Every enrolled student, and each removed student who has totals. The totals are NULL outside the average. */
export function findStudentResults(database, run) {
  return database.queryRows(
    `WITH totals AS MATERIALIZED (SELECT * FROM get_run_totals(ARRAY[$1::uuid])),
          roster AS MATERIALIZED (SELECT id AS student_id, external_id, name, status FROM students WHERE class_id = $2)
     SELECT student_id, roster.external_id, roster.name,
            totals.score, totals.response_count, totals.correct_count, totals.scored_count,
            student_id IN (SELECT student_id FROM run_excusals WHERE run_id = $1) AS excused
     FROM roster
     FULL JOIN totals USING (student_id)
     WHERE roster.status = 'enrolled' OR totals.run_id IS NOT NULL
     ORDER BY roster.name, roster.external_id`,
    [run.id, run.classId],
  );
}

export function findLatestResponses(database, { runId, studentId }) {
  return database.queryRows(
    "SELECT * FROM latest_responses WHERE run_id = $1 AND student_id = $2 ORDER BY question_index",
    [runId, studentId],
  );
}

/** Writes the key to every round of the question and grades its responses against `normalizedKey`. */
export function updateQuestionKey(
  transaction,
  { runId, questionIndex, correct, acceptedAnswers, voided, normalizedKey },
) {
  return transaction.execute(
    `WITH rounds AS (
       UPDATE run_questions SET correct = $3, accepted_answers = $4, voided = $5
       WHERE run_id = $1 AND question_index = $2
       RETURNING id
     )
     UPDATE responses SET is_correct = normalized_answer = ANY($6::text[])
     WHERE run_question_id IN (SELECT id FROM rounds)
       AND is_correct IS DISTINCT FROM (normalized_answer = ANY($6::text[]))`,
    [runId, questionIndex, correct, acceptedAnswers, voided, normalizedKey],
  );
}

export function insertExcusal(transaction, { runId, studentId }) {
  return transaction.execute(
    "INSERT INTO run_excusals (run_id, student_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [runId, studentId],
  );
}

export function deleteExcusal(transaction, { runId, studentId }) {
  return transaction.execute(
    "DELETE FROM run_excusals WHERE run_id = $1 AND student_id = $2",
    [runId, studentId],
  );
}
