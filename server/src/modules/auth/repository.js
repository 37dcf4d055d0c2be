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

/**
 * Expires every token of the account except the optional `keptTokenHash`. The rows stay for the
 * purge job, which disconnects their sockets when the caller is a script and cannot.
 */
export function expireOtherAuthTokens(database, { accountId, keptTokenHash }) {
  return database.queryRows(
    `UPDATE auth_tokens SET expires_at = '-infinity'
     WHERE account_id = $1 AND token_hash IS DISTINCT FROM $2
     RETURNING token_hash`,
    [accountId, keptTokenHash],
  );
}

export function deleteExpiredAuthTokens(database, now) {
  return database.queryRows(
    "DELETE FROM auth_tokens WHERE expires_at <= $1 RETURNING token_hash",
    [now],
  );
}

export function upsertResetCode(database, { accountId, codeHash, expiresAt }) {
  return database.execute(
    `INSERT INTO password_reset_codes (account_id, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (account_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [accountId, codeHash, expiresAt],
  );
}

export function findAccountByResetCode(database, { email, codeHash, now }) {
  return database.queryRow(
    `SELECT account.*
     FROM accounts account
     JOIN password_reset_codes code ON code.account_id = account.id
     WHERE account.email = $1 AND code.code_hash = $2 AND code.expires_at > $3`,
    [email.toLowerCase(), codeHash, now],
  );
}

export function deleteResetCode(database, accountId) {
  return database.execute(
    "DELETE FROM password_reset_codes WHERE account_id = $1",
    [accountId],
  );
}

export function deleteExpiredResetCodes(database, now) {
  return database.execute(
    "DELETE FROM password_reset_codes WHERE expires_at <= $1",
    [now],
  );
}
