import { HIDDEN_ACCOUNT_IDS } from "../community/postRepository.js";

const IS_VISIBLE = `(profile.id = $1 OR (profile.is_public AND profile.id NOT IN ${HIDDEN_ACCOUNT_IDS}))`;

const COLUMNS_BY_RELATION = {
  followers: { subject: "followee_id", listed: "follower_id" },
  following: { subject: "follower_id", listed: "followee_id" },
};

export function findVisibleProfile(database, { viewerId, profileId }) {
  return database.queryRow(
    `SELECT profile.*,
            (SELECT count(*) FROM posts WHERE author_id = profile.id) AS post_count,
            (SELECT count(*) FROM follows WHERE followee_id = profile.id) AS follower_count,
            (SELECT count(*) FROM follows WHERE follower_id = profile.id) AS following_count,
            EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = profile.id) AS is_followed
     FROM profiles profile
     WHERE profile.id = $2 AND ${IS_VISIBLE}`,
    [viewerId, profileId],
  );
}

/** `relation` is "followers" or "following". */
export function findRelatedProfiles(
  database,
  { viewerId, profileId, relation, after, rowLimit },
) {
  const { subject, listed } = COLUMNS_BY_RELATION[relation];
  return database.queryRows(
    `SELECT profile.id, profile.display_name, profile.institution, follow.created_at AS sort_value
     FROM follows follow
     JOIN profiles profile ON profile.id = follow.${listed}
     WHERE follow.${subject} = $2 AND ${IS_VISIBLE}
       AND ($3::uuid IS NULL OR (follow.created_at, profile.id) < ($4, $3))
     ORDER BY follow.created_at DESC, profile.id DESC
     LIMIT $5`,
    [
      viewerId,
      profileId,
      after?.id,
      after && new Date(after.sortValue),
      rowLimit,
    ],
  );
}

export function findBlockedProfiles(database, blockerId) {
  return database.queryRows(
    `SELECT profile.id, profile.display_name, profile.institution
     FROM blocks
     JOIN profiles profile ON profile.id = blocks.blocked_id
     WHERE blocks.blocker_id = $1
     ORDER BY profile.display_name COLLATE "und-x-icu"`,
    [blockerId],
  );
}

export function insertFollow(database, { accountId, profileId, createdAt }) {
  return database.execute(
    "INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [accountId, profileId, createdAt],
  );
}

export function deleteFollow(database, { accountId, profileId }) {
  return database.execute(
    "DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2",
    [accountId, profileId],
  );
}

export function deleteMutualFollows(transaction, { accountId, profileId }) {
  return transaction.execute(
    "DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1))",
    [accountId, profileId],
  );
}

export async function hasBlock(database, { accountId, profileId }) {
  const rowCount = await database.execute(
    "SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
    [accountId, profileId],
  );
  return rowCount > 0;
}

export function insertBlock(transaction, { accountId, profileId }) {
  return transaction.execute(
    "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [accountId, profileId],
  );
}

export function deleteBlock(database, { accountId, profileId }) {
  return database.execute(
    "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
    [accountId, profileId],
  );
}
