const SELECT_QUESTION = `
  SELECT question.*, run.class_id, run.anonymous
  FROM run_questions question
  JOIN runs run ON run.id = question.run_id`;

/** Resolves with every round of the run's questions in order, or only those of `questionIndex`. */
export function findRounds(database, { runId, questionIndex }) {
  return database.queryRows(
    `${SELECT_QUESTION}
     WHERE question.run_id = $1 AND ($2::integer IS NULL OR question.question_index = $2)
     ORDER BY question.question_index, question.round_number`,
    [runId, questionIndex],
  );
}

export function findRunQuestions(database, runQuestionIds) {
  return database.queryRows(`${SELECT_QUESTION} WHERE question.id = ANY($1)`, [
    runQuestionIds,
  ]);
}

/** Snapshots the questions of the run's activity and resolves with their count. A poll keeps no keys. */
export function copyActivityQuestions(transaction, runId) {
  return transaction.execute(
    `INSERT INTO run_questions (run_id, question_id, question_index, type, prompt, choices,
                                correct, accepted_answers, opened_at, closes_at)
     SELECT run.id, question.id, row_number() OVER (ORDER BY link.question_index) - 1,
            question.type, question.prompt, question.choices,
            CASE WHEN run.kind = 'quiz' THEN question.correct END,
            CASE WHEN run.kind = 'quiz' THEN question.accepted_answers END,
            CASE WHEN run.closes_at IS NOT NULL THEN run.started_at END,
            run.closes_at
     FROM runs run
     JOIN activity_questions link ON link.activity_id = run.activity_id
     JOIN questions question ON question.id = link.question_id
     WHERE run.id = $1`,
    [runId],
  );
}

export function insertOnlyQuestion(
  transaction,
  { runId, type, prompt, choices },
) {
  return transaction.execute(
    `INSERT INTO run_questions (run_id, question_index, type, prompt, choices)
     VALUES ($1, 0, $2, $3, $4)`,
    [runId, type, prompt, choices],
  );
}

export function insertNextRound(transaction, { id, previousRoundId }) {
  return transaction.execute(
    `INSERT INTO run_questions (id, run_id, question_id, question_index, round_number, type, prompt,
                                choices, correct, accepted_answers, voided)
     SELECT $1, run_id, question_id, question_index, round_number + 1, type, prompt,
            choices, correct, accepted_answers, voided
     FROM run_questions WHERE id = $2`,
    [id, previousRoundId],
  );
}

export function markQuestionOpened(
  transaction,
  { runId, questionIndex, openedAt, closesAt },
) {
  return transaction.execute(
    `UPDATE run_questions SET opened_at = $3, closes_at = $4
     WHERE run_id = $1 AND question_index = $2 AND opened_at IS NULL`,
    [runId, questionIndex, openedAt, closesAt],
  );
}

/** Resolves with the count of questions that were open. */
export function markQuestionsClosed(transaction, { runId, now }) {
  return transaction.execute(
    `UPDATE run_questions SET closed_at = LEAST($2, closes_at)
     WHERE run_id = $1 AND opened_at IS NOT NULL AND closed_at IS NULL`,
    [runId, now],
  );
}

/** Reveals the closed questions of the run, or only `questionIndex`. Resolves with the changed row count. */
export function markQuestionsRevealed(
  transaction,
  { runId, questionIndex, now },
) {
  return transaction.execute(
    `UPDATE run_questions SET revealed_at = $3
     WHERE run_id = $1 AND ($2::integer IS NULL OR question_index = $2)
       AND closed_at IS NOT NULL AND revealed_at IS NULL`,
    [runId, questionIndex, now],
  );
}
