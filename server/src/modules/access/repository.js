const LOCK_CLAUSES = {
  share: "FOR SHARE OF class",
  update: "FOR NO KEY UPDATE OF class",
  delete: "FOR UPDATE OF class",
};

export function findClassMembership(database, { accountId, classId, lock }) {
  return database.queryRow(
    {
      // Prepared, because planning it takes longer than running it.
      name: `findClassMembership:${lock}`,
      text: `SELECT class.id, class.owner_id, class.name, class.term, class.join_code, class.default_mode,
            class.time_zone, class.external_id_type, class.archived, class.created_at,
            owner.plan, owner.plan_expires_at,
            CASE
              WHEN class.owner_id = $1 THEN 'owner'
              WHEN assistant.account_id IS NOT NULL THEN 'assistant'
            END AS staff_role,
            student.id AS student_id
     FROM classes class
     JOIN accounts owner ON owner.id = class.owner_id
     LEFT JOIN class_assistants assistant ON assistant.class_id = class.id AND assistant.account_id = $1
     LEFT JOIN students student
       ON student.class_id = class.id AND student.account_id = $1 AND student.status = 'enrolled'
     WHERE class.id = $2 AND class.deleted_at IS NULL
     ${lock ? LOCK_CLAUSES[lock] : ""}`,
    },
    [accountId, classId],
  );
}
