export function getDeletionCounts(database, accountId) {
  return database.queryRow(
    `WITH owned_classes AS (SELECT id AS class_id FROM classes WHERE owner_id = $1)
     SELECT (SELECT count(*) FROM owned_classes) AS class_count,
            (SELECT count(*) FROM students JOIN owned_classes USING (class_id)) AS student_count,
            (SELECT count(*) FROM sessions JOIN owned_classes USING (class_id)) AS session_count,
            (SELECT count(*) FROM runs JOIN owned_classes USING (class_id)) AS run_count,
            (SELECT count(*) FROM reports
             WHERE owner_id = $1 OR class_id = ANY (ARRAY(SELECT class_id FROM owned_classes))) AS report_count,
            (SELECT count(*) FROM activities WHERE owner_id = $1) AS activity_count,
            (SELECT count(*) FROM questions WHERE owner_id = $1) AS question_count,
            (SELECT count(*) FROM posts WHERE author_id = $1) AS post_count,
            (SELECT count(*) FROM post_comments WHERE author_id = $1 AND NOT deleted) AS comment_count,
            (SELECT count(*) FROM students WHERE account_id = $1) AS enrollment_count`,
    [accountId],
  );
}

/** Lists the students, assistants and pending students of the classes that `accountId` owns, and its own such rows. */
export function findAffectedMemberships(transaction, accountId) {
  return transaction.queryRows(
    `WITH memberships AS NOT MATERIALIZED (
       SELECT class_id, account_id FROM students WHERE account_id IS NOT NULL
       UNION ALL SELECT class_id, account_id FROM class_assistants
       UNION ALL SELECT class_id, account_id FROM enrollment_requests
     )
     SELECT * FROM memberships WHERE account_id = $1
     UNION
     SELECT * FROM memberships WHERE class_id = ANY (ARRAY(SELECT id FROM classes WHERE owner_id = $1))`,
    [accountId],
  );
}

/** Foreign keys delete or unlink every other row. */
export async function deleteAccount(transaction, accountId) {
  // Classes go first because a check-in batch locks its classes before its accounts.
  await transaction.execute("DELETE FROM classes WHERE owner_id = $1", [
    accountId,
  ]);
  await transaction.execute("DELETE FROM accounts WHERE id = $1", [accountId]);
}
