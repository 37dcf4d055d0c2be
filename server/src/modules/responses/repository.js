/**
 * Resolves with the questions and the settings of their runs. Closing a question, ending its run and
 * deleting its class all wait for these locks, so an accepted answer is committed first.
 */
export function lockQuestions(transaction, runQuestionIds) {
  return transaction.queryRows(
    {
      name: "lockAnsweredQuestions",
      text: `
        SELECT question.id, question.run_id, question.type, question.choices, question.correct,
               question.accepted_answers, question.opened_at, question.closed_at,
               run.class_id, run.session_id, run.checked_in_only, run.anonymous, run.seconds_per_question,
               run.closes_at AS run_closes_at, class.archived AS is_class_archived
        FROM classes class
        JOIN runs run ON run.class_id = class.id
        JOIN run_questions question ON question.run_id = run.id
        WHERE question.id = ANY($1) AND class.deleted_at IS NULL
        ORDER BY run.id
        FOR KEY SHARE OF class FOR SHARE OF run, question`,
    },
    [runQuestionIds],
  );
}

/** Resolves with the enrolled student of each submission that has one, and its `submissionIndex`. */
export function findRespondents(transaction, submissions) {
  return transaction.queryRows(
    {
      name: "findRespondents",
      // The locks make a concurrent account deletion or unlink drop that submission instead of failing the batch.
      text: `
        SELECT submission.position::integer - 1 AS submission_index, student.id, student.time_multiplier,
               run.checked_in_only AND (
                 SELECT status IN ('present', 'late') FROM attendance_records
                 WHERE session_id = run.session_id AND student_id = student.id
               ) AS is_checked_in,
               CASE WHEN run.closes_at IS NOT NULL THEN (
                 SELECT started_at FROM question_timers
                 WHERE run_question_id = question.id AND student_id = student.id
               ) END AS timer_started_at
        FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS submission (account_id, run_question_id, position)
        JOIN run_questions question ON question.id = submission.run_question_id
        JOIN runs run ON run.id = question.run_id
        CROSS JOIN LATERAL (
          SELECT students.id, time_multiplier
          FROM accounts
          JOIN students ON students.account_id = accounts.id
          WHERE accounts.id = submission.account_id AND class_id = run.class_id AND status = 'enrolled'
          FOR KEY SHARE
        ) student`,
    },
    [
      submissions.map((submission) => submission.accountId),
      submissions.map((submission) => submission.runQuestionId),
    ],
  );
}

/** Skips a response whose student or account already answered. Resolves with the inserted row count. */
export function insertResponses(transaction, responses) {
  return transaction.execute(
    {
      name: "insertResponses",
      text: `
        INSERT INTO responses (run_question_id, student_id, account_id, answer, normalized_answer, is_correct, submitted_at)
        SELECT * FROM json_to_recordset($1) AS response (
          "runQuestionId" uuid, "studentId" uuid, "accountId" uuid, answer jsonb,
          "normalizedAnswer" text, "isCorrect" boolean, "submittedAt" timestamptz
        )
        ORDER BY "runQuestionId", "studentId"
        ON CONFLICT DO NOTHING`,
    },
    [JSON.stringify(responses)],
  );
}

/** Resolves with the response that each submission's account has stored, and its `submissionIndex`. */
export function findStoredResponses(transaction, submissions) {
  return transaction.queryRows(
    `SELECT submission.position::integer - 1 AS submission_index,
            run_question_id, answer, normalized_answer, submitted_at
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS submission (account_id, run_question_id, position)
     JOIN responses USING (account_id, run_question_id)`,
    [
      submissions.map((submission) => submission.accountId),
      submissions.map((submission) => submission.runQuestionId),
    ],
  );
}
