/** Resolves with `undefined` when `email` is taken. */
export function insertAccount(
  database,
  { email, passwordHash, displayName, createdAt },
) {
  return database.queryRow(
    `INSERT INTO accounts (email, password_hash, display_name, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING *`,
    [email.toLowerCase(), passwordHash, displayName, createdAt],
  );
}

export function findAccountByEmail(database, email) {
  return database.queryRow("SELECT * FROM accounts WHERE email = $1", [
    email.toLowerCase(),
  ]);
}

export function findAccountById(database, accountId) {
  return database.queryRow("SELECT * FROM accounts WHERE id = $1", [accountId]);
}

export function lockAccount(transaction, accountId) {
  return transaction.queryRow(
    "SELECT * FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
    [accountId],
  );
}

/** An undefined field is left unchanged, and an empty `institution` or `bio` is stored as NULL. */
export function updateProfile(
  database,
  { accountId, displayName, institution, bio },
) {
  return database.execute(
    `UPDATE accounts
     SET display_name = coalesce($2, display_name),
         institution = nullif(coalesce($3, institution), ''),
         bio = nullif(coalesce($4, bio), '')
     WHERE id = $1`,
    [accountId, displayName, institution, bio],
  );
}

export function updatePasswordHash(database, { accountId, passwordHash }) {
  return database.execute(
    "UPDATE accounts SET password_hash = $2 WHERE id = $1",
    [accountId, passwordHash],
  );
}

export function updatePlan(
  database,
  { accountId, plan, expiresAt, subscriptionId },
) {
  return database.execute(
    "UPDATE accounts SET plan = $2, plan_expires_at = $3, subscription_id = $4 WHERE id = $1",
    [accountId, plan, expiresAt, subscriptionId],
  );
}
