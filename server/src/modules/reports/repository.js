const SELECT_REPORT = `
  SELECT report.id, report.owner_id, report.class_id, report.session_started_at, report.file_key, report.created_at,
         json_build_object('from', report.range_from, 'to', report.range_to) AS range,
         octet_length(report.content) AS byte_count,
         class.name AS class_name, class.time_zone
  FROM reports report
  JOIN classes class ON class.id = report.class_id`;

export function findReportById(database, reportId) {
  return database.queryRow(`${SELECT_REPORT} WHERE report.id = $1`, [reportId]);
}

export function findReportByFileKey(database, fileKey) {
  return database.queryRow(`${SELECT_REPORT} WHERE report.file_key = $1`, [
    fileKey,
  ]);
}

/** Resolves with the account's reports of the classes where it is still on the staff, newest first. */
export function findOwnReports(database, accountId) {
  return database.queryRows(
    `${SELECT_REPORT}
     WHERE report.owner_id = $1 AND class.deleted_at IS NULL
       AND (class.owner_id = $1 OR class.id IN (SELECT class_id FROM class_assistants WHERE account_id = $1))
     ORDER BY report.created_at DESC, report.id`,
    [accountId],
  );
}

export async function findReportContent(database, reportId) {
  const row = await database.queryRow(
    "SELECT content FROM reports WHERE id = $1",
    [reportId],
  );
  return row?.content;
}

export function insertReport(
  database,
  { id, ownerId, classId, sessionStartedAt, range, content, createdAt },
) {
  return database.execute(
    `INSERT INTO reports (id, owner_id, class_id, session_started_at, range_from, range_to, content, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [
      id,
      ownerId,
      classId,
      sessionStartedAt,
      range?.from,
      range?.to,
      content,
      createdAt,
    ],
  );
}

export function deleteReport(database, reportId) {
  return database.execute("DELETE FROM reports WHERE id = $1", [reportId]);
}

export function findOpenedRounds(database, runIds) {
  return database.queryRows(
    `SELECT question.*, run.anonymous
     FROM run_questions question
     JOIN runs run ON run.id = question.run_id
     WHERE question.run_id = ANY($1) AND question.opened_at IS NOT NULL
     ORDER BY question.question_index, question.round_number`,
    [runIds],
  );
}

export function findSessionRecords(database, sessionId) {
  return database.queryRows(
    "SELECT student_id, status, method, checked_in_at FROM attendance_records WHERE session_id = $1",
    [sessionId],
  );
}
