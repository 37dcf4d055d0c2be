/** Serializes the attempt counting of all server processes until `transaction` ends. It writes nothing. */
export function lockWrongCodeAttempts(transaction) {
  return transaction.execute(
    "SELECT pg_advisory_xact_lock('wrong_code_attempts'::regclass::bigint)",
  );
}

/** Oldest first. */
export function findWrongCodeAttempts(
  transaction,
  { accountIds, windowStart },
) {
  return transaction.queryRows(
    "SELECT * FROM wrong_code_attempts WHERE account_id = ANY($1) AND attempted_at > $2 ORDER BY attempted_at",
    [accountIds, windowStart],
  );
}

export function insertWrongCodeAttempts(transaction, { accountIds, now }) {
  return transaction.execute(
    "INSERT INTO wrong_code_attempts (account_id, attempted_at) SELECT unnest($1::uuid[]), $2",
    [accountIds, now],
  );
}

export function deleteWrongCodeAttempts(database, windowStart) {
  return database.execute(
    "DELETE FROM wrong_code_attempts WHERE attempted_at <= $1",
    [windowStart],
  );
}
