import { ATTENDANCE_RATE } from "../analytics/aggregates.js";

export function listStudentsWithRates(database, { classId, status }) {
  return database.queryRows(
    `SELECT student.*, totals.attendance_rate
     FROM students student
     LEFT JOIN (
       SELECT student_id, ${ATTENDANCE_RATE} AS attendance_rate
       FROM counted_attendance
       WHERE class_id = $1
       GROUP BY student_id
     ) totals ON totals.student_id = student.id
     WHERE student.class_id = $1 AND student.status = $2
     ORDER BY student.name, student.external_id`,
    [classId, status],
  );
}

/** Includes removed students. */
export function listRosterRows(database, classId) {
  return database.queryRows(
    `SELECT id, external_id, name, email, username, status, account_id
     FROM students WHERE class_id = $1 ORDER BY name, external_id`,
    [classId],
  );
}

export function findStudent(database, { classId, studentId }) {
  return database.queryRow(
    `SELECT student.*, account.display_name AS account_name, account.email AS account_email,
            (SELECT ${ATTENDANCE_RATE}
             FROM counted_attendance WHERE student_id = student.id) AS attendance_rate
     FROM students student
     LEFT JOIN accounts account ON account.id = student.account_id
     WHERE student.class_id = $1 AND student.id = $2`,
    [classId, studentId],
  );
}

export function findStudentByExternalId(database, { classId, externalId }) {
  return database.queryRow(
    `SELECT * FROM students WHERE class_id = $1 AND lower(external_id) = lower($2 COLLATE "und-x-icu")`,
    [classId, externalId],
  );
}

export async function countEnrolledStudents(database, classId) {
  const { count } = await database.queryRow(
    "SELECT count(*) FROM students WHERE class_id = $1 AND status = 'enrolled'",
    [classId],
  );
  return count;
}

/** Inserts `students` in one statement. One whose `externalId` belongs to a removed row restores that row. */
export function upsertStudents(
  database,
  { classId, students, hasCanvasIds = false, now },
) {
  const columns = [
    "id",
    "externalId",
    "name",
    "email",
    "username",
    "timeMultiplier",
  ].map((field) => students.map((student) => student[field]));
  return database.queryRows(
    `INSERT INTO students AS student
       (id, class_id, external_id, name, email, username, time_multiplier, enrolled_at, has_canvas_id)
     SELECT coalesce(id, gen_random_uuid()), $1, external_id, name, email, username, coalesce(time_multiplier, 1), $2, $9
     FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::real[])
       AS input (id, external_id, name, email, username, time_multiplier)
     ON CONFLICT (class_id, lower(external_id)) DO UPDATE SET
       status = 'enrolled',
       restored_at = $2,
       name = excluded.name,
       email = coalesce(excluded.email, student.email),
       username = coalesce(excluded.username, student.username),
       time_multiplier = coalesce(nullif(excluded.time_multiplier, 1), student.time_multiplier)
     RETURNING id, account_id`,
    [classId, now, ...columns, hasCanvasIds],
  );
}

export function updateStudent(
  database,
  { id, externalId, name, email, username, timeMultiplier },
) {
  return database.execute(
    "UPDATE students SET external_id = $2, name = $3, email = $4, username = $5, time_multiplier = $6 WHERE id = $1",
    [id, externalId, name, email, username, timeMultiplier],
  );
}

export function updateContactFields(database, students) {
  return database.execute(
    `UPDATE students student SET email = input.email, username = input.username
     FROM unnest($1::uuid[], $2::text[], $3::text[]) AS input (id, email, username)
     WHERE student.id = input.id`,
    ["id", "email", "username"].map((field) =>
      students.map((student) => student[field]),
    ),
  );
}

export function markStudentsRemoved(database, studentIds, removedAt) {
  return database.execute(
    "UPDATE students SET status = 'removed', removed_at = $2, restored_at = NULL WHERE status = 'enrolled' AND id = ANY($1)",
    [studentIds, removedAt],
  );
}

/** `links` are `{ studentId, accountId }`. */
export function linkAccounts(database, { links, linkedAt }) {
  return database.execute(
    `UPDATE students student SET account_id = link.account_id, linked_at = $3
     FROM unnest($1::uuid[], $2::uuid[]) AS link (student_id, account_id)
     WHERE student.id = link.student_id`,
    [
      links.map((link) => link.studentId),
      links.map((link) => link.accountId),
      linkedAt,
    ],
  );
}

export function unlinkAccount(database, { classId, accountId }) {
  return database.execute(
    "UPDATE students SET account_id = NULL, linked_at = NULL WHERE class_id = $1 AND account_id = $2",
    [classId, accountId],
  );
}
