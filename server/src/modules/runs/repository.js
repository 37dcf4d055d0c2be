export const SELECT_RUN = `
  SELECT run.*,
         class.name AS class_name,
         CASE WHEN run.closes_at IS NULL THEN 'live' ELSE 'self_paced' END AS pacing,
         (SELECT count(*) FROM run_questions WHERE run_id = run.id AND round_number = 1) AS question_count
  FROM runs run
  JOIN classes class ON class.id = run.class_id`;

export function findRun(database, runId) {
  return database.queryRow(`${SELECT_RUN} WHERE run.id = $1`, [runId]);
}

/** Waits for the response batches in flight and blocks new ones until the transaction ends. */
export function lockRun(transaction, runId) {
  return transaction.queryRow(
    `${SELECT_RUN} WHERE run.id = $1 FOR NO KEY UPDATE OF run`,
    [runId],
  );
}

export function lockLiveSessionRuns(transaction, sessionId) {
  return transaction.queryRows(
    `${SELECT_RUN}
     WHERE run.session_id = $1 AND run.ended_at IS NULL AND run.closes_at IS NULL
     FOR NO KEY UPDATE OF run`,
    [sessionId],
  );
}

export function lockOpenClassRuns(transaction, classId) {
  return transaction.queryRows(
    `${SELECT_RUN} WHERE run.class_id = $1 AND run.ended_at IS NULL ORDER BY run.id FOR NO KEY UPDATE OF run`,
    [classId],
  );
}

export function findLiveRun(database, classId) {
  return database.queryRow(
    `${SELECT_RUN} WHERE run.class_id = $1 AND run.ended_at IS NULL AND run.closes_at IS NULL`,
    [classId],
  );
}

/** Newest first. `after` identifies the last run of the previous page. */
export function findClassRuns(
  database,
  { classId, sessionId, activityId, state, after, rowLimit },
) {
  return database.queryRows(
    `SELECT run.*, run.started_at AS sort_value
     FROM (${SELECT_RUN}) run
     WHERE run.class_id = $1
       AND ($2::uuid IS NULL OR run.session_id = $2)
       AND ($3::uuid IS NULL OR run.activity_id = $3)
       AND ($4::text IS NULL OR (run.ended_at IS NULL) = ($4 = 'open'))
       AND ($5::uuid IS NULL OR (run.started_at, run.id) < ($6, $5))
     ORDER BY run.started_at DESC, run.id DESC
     LIMIT $7`,
    [
      classId,
      sessionId,
      activityId,
      state,
      after?.id,
      after && new Date(after.sortValue),
      rowLimit,
    ],
  );
}

/** Resolves with `undefined` when `run.id` exists or the class already has a live run. */
export function insertRun(transaction, run) {
  return transaction.queryRow(
    `INSERT INTO runs (id, class_id, activity_id, session_id, kind, title, seconds_per_question,
                       checked_in_only, anonymous, started_at, closes_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [
      run.id,
      run.classId,
      run.activityId,
      run.sessionId,
      run.kind,
      run.title,
      run.secondsPerQuestion,
      run.checkedInOnly,
      run.anonymous,
      run.startedAt,
      run.closesAt,
    ],
  );
}

export function updateCurrentQuestionIndex(
  transaction,
  { runId, questionIndex },
) {
  return transaction.execute(
    "UPDATE runs SET current_question_index = $2 WHERE id = $1",
    [runId, questionIndex],
  );
}

export function incrementStateVersion(transaction, runId) {
  return transaction.execute(
    "UPDATE runs SET state_version = state_version + 1 WHERE id = $1",
    [runId],
  );
}

export function updateRunEndTime(transaction, { runId, now }) {
  return transaction.execute(
    "UPDATE runs SET ended_at = LEAST($2, closes_at) WHERE id = $1",
    [runId, now],
  );
}

export function updateRunClosingTime(transaction, { runId, closesAt }) {
  return transaction.execute(
    `WITH updated_run AS (UPDATE runs SET closes_at = $2 WHERE id = $1)
     UPDATE run_questions SET closes_at = $2 WHERE run_id = $1`,
    [runId, closesAt],
  );
}

export function deleteRun(transaction, runId) {
  return transaction.execute("DELETE FROM runs WHERE id = $1", [runId]);
}

/** Locks session `sessionId` of the class, or its live session when `sessionId` is undefined. */
export function lockLinkedSession(transaction, { classId, sessionId }) {
  return transaction.queryRow(
    `SELECT id, ended_at FROM sessions
     WHERE class_id = $1 AND (id = $2 OR ($2 IS NULL AND ended_at IS NULL))
     FOR SHARE`,
    [classId, sessionId],
  );
}

/** Links the class's live run to `session` unless it has one. The new `state_version` makes clients refetch. */
export function linkLiveRun(transaction, session) {
  return transaction.execute(
    `UPDATE runs SET session_id = $1, state_version = state_version + 1
     WHERE class_id = $2 AND session_id IS NULL AND ended_at IS NULL AND closes_at IS NULL`,
    [session.id, session.classId],
  );
}
