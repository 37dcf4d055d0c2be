/** Deletes and reinserts the rows, because an UPDATE cannot exchange two primary keys. */
async function exchangeRows(
  transaction,
  tableName,
  { accountId, fromStudentId, toStudentId },
) {
  const rows = await transaction.queryRows(
    `DELETE FROM ${tableName} moved
     WHERE student_id IN ($2, $3)
       AND run_question_id IN (SELECT run_question_id FROM ${tableName} WHERE account_id = $1 AND student_id = $2)
     RETURNING to_jsonb(moved)
       || jsonb_build_object('student_id', CASE student_id WHEN $2 THEN $3::uuid ELSE $2 END) AS fields`,
    [accountId, fromStudentId, toStudentId],
  );
  await transaction.execute(
    `INSERT INTO ${tableName} SELECT * FROM jsonb_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows.map((row) => row.fields))],
  );
}

/**
 * Moves the responses and self-paced timers of `accountId` from one roster row to another.
 * Another account's response to the same question moves the other way, so none is lost.
 */
export async function moveAccountResponses(transaction, move) {
  await exchangeRows(transaction, "responses", move);
  await exchangeRows(transaction, "question_timers", move);
}
