export function setDeletedAt(database, { classId, deletedAt }) {
  return database.execute("UPDATE classes SET deleted_at = $2 WHERE id = $1", [
    classId,
    deletedAt,
  ]);
}

export function deleteClass(database, classId) {
  return database.execute("DELETE FROM classes WHERE id = $1", [classId]);
}

export function listDeletedClasses(database, { ownerId, deletedAfter }) {
  return database.queryRows(
    `SELECT id, name, term, deleted_at,
            (SELECT count(*) FROM students WHERE class_id = class.id AND status = 'enrolled') AS student_count,
            (SELECT count(*) FROM sessions WHERE class_id = class.id) AS session_count
     FROM classes class
     WHERE owner_id = $1 AND deleted_at > $2
     ORDER BY deleted_at DESC, id`,
    [ownerId, deletedAfter],
  );
}

export function lockDeletedClass(
  transaction,
  { ownerId, classId, deletedAfter },
) {
  return transaction.queryRow(
    "SELECT archived FROM classes WHERE id = $1 AND owner_id = $2 AND deleted_at > $3 FOR NO KEY UPDATE",
    [classId, ownerId, deletedAfter],
  );
}

export function deleteExpiredClasses(database, deletedUntil) {
  return database.execute(
    "DELETE FROM classes WHERE id IN (SELECT id FROM classes WHERE deleted_at <= $1 FOR UPDATE SKIP LOCKED)",
    [deletedUntil],
  );
}
