const REQUEST_QUERY = `
  SELECT request.id, request.account_id, request.external_id, request.created_at,
         account.display_name AS name, account.email,
         (SELECT count(*) FROM pending_check_ins WHERE request_id = request.id) AS check_in_count
  FROM enrollment_requests request
  JOIN accounts account ON account.id = request.account_id
  WHERE request.class_id = $1`;

export function listRequests(database, classId) {
  return database.queryRows(
    `${REQUEST_QUERY} ORDER BY request.created_at, name, request.id`,
    [classId],
  );
}

export function findRequest(database, { classId, requestId }) {
  return database.queryRow(`${REQUEST_QUERY} AND request.id = $2`, [
    classId,
    requestId,
  ]);
}

export async function hasAccountRequest(database, { classId, accountId }) {
  const request = await database.queryRow(
    "SELECT id FROM enrollment_requests WHERE class_id = $1 AND account_id = $2",
    [classId, accountId],
  );
  return request !== undefined;
}

/** A repeated request keeps its pending check-ins and takes the new `externalId`. */
export function upsertRequest(
  database,
  { classId, accountId, externalId, now },
) {
  return database.execute(
    `INSERT INTO enrollment_requests AS request (class_id, account_id, external_id, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (account_id, class_id) DO UPDATE SET external_id = coalesce(excluded.external_id, request.external_id)`,
    [classId, accountId, externalId, now],
  );
}

export function listLinkedRequests(database, { classId, accountIds }) {
  return database.queryRows(
    `SELECT request.id AS request_id, student.id AS student_id
     FROM enrollment_requests request
     JOIN students student USING (account_id, class_id)
     WHERE class_id = $1 AND request.account_id = ANY($2) AND student.status = 'enrolled'`,
    [classId, accountIds],
  );
}

export function deleteRequests(database, requestIds) {
  return database.execute(
    "DELETE FROM enrollment_requests WHERE id = ANY($1)",
    [requestIds],
  );
}

export function deleteAccountRequest(database, { classId, accountId }) {
  return database.execute(
    "DELETE FROM enrollment_requests WHERE class_id = $1 AND account_id = $2",
    [classId, accountId],
  );
}
