import { ATTENDANCE_RATE, CHECKED_IN_COUNT } from "../analytics/aggregates.js";

const CLASS_SUMMARY_QUERY = `
  SELECT class.*, staff.role, owner.display_name AS owner_name, owner.plan, owner.plan_expires_at,
         history.session_count, history.last_session_at,
         (SELECT count(*) FROM students WHERE class_id = class.id AND status = 'enrolled') AS student_count,
         (SELECT count(*) FROM enrollment_requests WHERE class_id = class.id) AS pending_count,
         (SELECT ${ATTENDANCE_RATE}
          FROM counted_attendance
          WHERE class_id = class.id
            AND student_id NOT IN (SELECT id FROM students WHERE class_id = class.id AND status = 'removed')
         ) AS attendance_rate,
         session.id AS live_session_id,
         session.started_at AS live_started_at,
         ${CHECKED_IN_COUNT} AS checked_in_count
  FROM (
    SELECT id AS class_id, 'owner' AS role FROM classes WHERE owner_id = $1
    UNION ALL
    SELECT class_id, 'assistant' FROM class_assistants WHERE account_id = $1
  ) staff
  JOIN classes class ON class.id = staff.class_id AND class.deleted_at IS NULL
  JOIN accounts owner ON owner.id = class.owner_id
  LEFT JOIN sessions session ON session.class_id = class.id AND session.ended_at IS NULL
  CROSS JOIN LATERAL (
    SELECT count(*) AS session_count, max(started_at) AS last_session_at FROM sessions WHERE class_id = class.id
  ) history`;

export function listClassSummaries(database, { accountId, archived }) {
  return database.queryRows(
    `${CLASS_SUMMARY_QUERY}
     WHERE class.archived = $2
     ORDER BY session.id IS NULL, class.name COLLATE "und-x-icu", class.created_at, class.id`,
    [accountId, archived],
  );
}

export function findClassSummary(database, { accountId, classId }) {
  return database.queryRow(`${CLASS_SUMMARY_QUERY} WHERE class.id = $2`, [
    accountId,
    classId,
  ]);
}

export async function countActiveClasses(database, ownerId) {
  const { count } = await database.queryRow(
    "SELECT count(*) FROM classes WHERE owner_id = $1 AND NOT archived AND deleted_at IS NULL",
    [ownerId],
  );
  return count;
}

/** Includes deleted classes, which keep their code. */
export function findClassByJoinCode(database, joinCode) {
  return database.queryRow(
    "SELECT id, deleted_at FROM classes WHERE join_code = $1",
    [joinCode],
  );
}

/** Locks a class for an account that is not yet its member. */
export function lockClassForJoining(transaction, { classId, isExclusive }) {
  return transaction.queryRow(
    `SELECT owner_id, archived FROM classes WHERE id = $1 AND deleted_at IS NULL
     ${isExclusive ? "FOR NO KEY UPDATE" : "FOR SHARE"}`,
    [classId],
  );
}

export function insertClass(
  database,
  { classId, ownerId, name, term, joinCode, defaultMode, timeZone, now },
) {
  return database.execute(
    `INSERT INTO classes (id, owner_id, name, term, join_code, default_mode, time_zone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [classId, ownerId, name, term, joinCode, defaultMode, timeZone, now],
  );
}

export function updateClass(
  database,
  { id, name, term, joinCode, defaultMode, timeZone, externalIdType, archived },
) {
  return database.execute(
    `UPDATE classes
     SET name = $2, term = $3, join_code = $4, default_mode = $5, time_zone = $6, external_id_type = $7, archived = $8
     WHERE id = $1`,
    [id, name, term, joinCode, defaultMode, timeZone, externalIdType, archived],
  );
}

/** Resolves with the accounts of the enrolled students, pending students and assistants. */
export async function listMemberAccountIds(database, classId) {
  const members = await database.queryRows(
    `SELECT account_id FROM students WHERE class_id = $1 AND status = 'enrolled' AND account_id IS NOT NULL
     UNION SELECT account_id FROM enrollment_requests WHERE class_id = $1
     UNION SELECT account_id FROM class_assistants WHERE class_id = $1`,
    [classId],
  );
  return members.map((member) => member.accountId);
}
