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
    [email, passwordHash, displayName, createdAt],
  );
}

export function findAccountByEmail(database, email) {
  return database.queryRow("SELECT * FROM accounts WHERE email = $1", [email]);
}

export function findAccountById(database, accountId) {
  return database.queryRow("SELECT * FROM accounts WHERE id = $1", [accountId]);
}

export function insertAuthToken(database, { tokenHash, accountId, expiresAt }) {
  return database.execute(
    "INSERT INTO auth_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)",
    [tokenHash, accountId, expiresAt],
  );
}

export function findValidAuthTokens(database, { tokenHashes, now }) {
  return database.queryRows(
    "SELECT token_hash, account_id FROM auth_tokens WHERE token_hash = ANY($1) AND expires_at > $2",
    [tokenHashes, now],
  );
}

export function deleteAuthToken(database, tokenHash) {
  return database.execute("DELETE FROM auth_tokens WHERE token_hash = $1", [
    tokenHash,
  ]);
}

export function deleteExpiredAuthTokens(database, now) {
  return database.queryRows(
    "DELETE FROM auth_tokens WHERE expires_at <= $1 RETURNING token_hash",
    [now],
  );
}
