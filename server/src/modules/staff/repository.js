export function listAssistants(database, classId) {
  return database.queryRows(
    `SELECT account.id, account.display_name, account.email, assistant.created_at
     FROM class_assistants assistant
     JOIN accounts account ON account.id = assistant.account_id
     WHERE assistant.class_id = $1
     ORDER BY account.display_name COLLATE "und-x-icu", account.id`,
    [classId],
  );
}

/** Resolves with 0 when the account is already an assistant. */
export function insertAssistant(database, { classId, accountId, now }) {
  return database.execute(
    "INSERT INTO class_assistants (class_id, account_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [classId, accountId, now],
  );
}

/** Also deletes the invite that the assistant redeemed, so that it cannot admit them again. */
export function deleteAssistant(database, { classId, assistantId }) {
  return database.execute(
    `WITH deleted_invites AS (DELETE FROM assistant_invites WHERE class_id = $1 AND redeemed_by = $2)
     DELETE FROM class_assistants WHERE class_id = $1 AND account_id = $2`,
    [classId, assistantId],
  );
}

export function listOpenInvites(database, { classId, now }) {
  return database.queryRows(
    `SELECT id, code, expires_at FROM assistant_invites
     WHERE class_id = $1 AND redeemed_by IS NULL AND expires_at > $2
     ORDER BY expires_at DESC, id`,
    [classId, now],
  );
}

export function insertInvite(database, { inviteId, classId, code, expiresAt }) {
  return database.queryRow(
    "INSERT INTO assistant_invites (id, class_id, code, expires_at) VALUES ($1, $2, $3, $4) RETURNING *",
    [inviteId, classId, code, expiresAt],
  );
}

/** Finds an unexpired invite that is unused, or that `accountId` itself redeemed. */
export function findRedeemableInvite(database, { code, accountId, now }) {
  return database.queryRow(
    `SELECT invite.id, invite.class_id
     FROM assistant_invites invite
     JOIN classes class ON class.id = invite.class_id AND class.deleted_at IS NULL
     WHERE invite.code = $1 AND coalesce(invite.redeemed_by, $2) = $2 AND invite.expires_at > $3`,
    [code, accountId, now],
  );
}

/** Resolves with 0 when the invite was redeemed or revoked meanwhile. */
export function markInviteRedeemed(database, { inviteId, accountId }) {
  return database.execute(
    "UPDATE assistant_invites SET redeemed_by = $2 WHERE id = $1 AND redeemed_by IS NULL",
    [inviteId, accountId],
  );
}

export function deleteInvite(database, { classId, inviteId }) {
  return database.execute(
    "DELETE FROM assistant_invites WHERE class_id = $1 AND id = $2",
    [classId, inviteId],
  );
}

export function deleteExpiredInvites(database, now) {
  return database.execute(
    "DELETE FROM assistant_invites WHERE expires_at <= $1",
    [now],
  );
}
