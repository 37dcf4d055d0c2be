/** Self-paced runs past their closing time, and live runs that started before `startedBefore`. */
export function lockExpiredRuns(transaction, { cutoffTime, startedBefore }) {
  return transaction.queryRows(
    `SELECT * FROM runs
     WHERE ended_at IS NULL AND (closes_at < $1 OR (closes_at IS NULL AND started_at <= $2))
     FOR NO KEY UPDATE SKIP LOCKED`,
    [cutoffTime, startedBefore],
  );
}

/** Live runs whose open question is past its deadline without extra time. */
export function lockRunsWithExpiredQuestion(transaction, cutoffTime) {
  return transaction.queryRows(
    `SELECT run.*, question.id AS run_question_id, question.opened_at
     FROM runs run
     JOIN run_questions question ON question.run_id = run.id
     WHERE run.ended_at IS NULL AND run.closes_at IS NULL
       AND question.closed_at IS NULL AND question.closes_at < $1
     FOR NO KEY UPDATE OF run, question SKIP LOCKED`,
    [cutoffTime],
  );
}

export function findRecentLiveRuns(database, endedAfter) {
  return database.queryRows(
    `SELECT id, class_id, state_version FROM runs
     WHERE closes_at IS NULL AND (ended_at IS NULL OR ended_at > $1)`,
    [endedAfter],
  );
}
