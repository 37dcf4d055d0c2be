/** Resolves with false when `subscriptionId` belongs to another account. */
export async function claimSubscription(
  database,
  { subscriptionId, accountId },
) {
  const rowCount = await database.execute(
    `INSERT INTO subscriptions AS subscription (id, account_id)
     VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET account_id = $2 WHERE subscription.account_id = $2`,
    [subscriptionId, accountId],
  );
  return rowCount === 1;
}

export function getUsage(database, accountId) {
  return database.queryRow(
    `SELECT count(*) AS class_count, coalesce(max(roster.student_count), 0) AS largest_class_size
     FROM classes class
     CROSS JOIN LATERAL (
       SELECT count(*) AS student_count FROM students WHERE class_id = class.id AND status = 'enrolled'
     ) roster
     WHERE class.owner_id = $1 AND NOT class.archived AND class.deleted_at IS NULL`,
    [accountId],
  );
}
