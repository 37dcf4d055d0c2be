import { HIDDEN_ACCOUNT_IDS } from "./postRepository.js";

const SELECT_VISIBLE_COMMENTS = `
  SELECT comment.*, author.display_name AS author_name, comment.created_at AS sort_value
  FROM post_comments comment
  LEFT JOIN profiles author ON author.id = comment.author_id
  WHERE NOT comment.deleted AND (comment.author_id IS NULL OR comment.author_id NOT IN ${HIDDEN_ACCOUNT_IDS})`;

export function findVisibleComments(
  database,
  { viewerId, postId, after, rowLimit },
) {
  return database.queryRows(
    `${SELECT_VISIBLE_COMMENTS}
       AND comment.post_id = $2 AND ($3::uuid IS NULL OR (comment.created_at, comment.id) < ($4, $3))
     ORDER BY comment.created_at DESC, comment.id DESC
     LIMIT $5`,
    [viewerId, postId, after?.id, after && new Date(after.sortValue), rowLimit],
  );
}

export function findVisibleComment(database, { viewerId, commentId }) {
  return database.queryRow(`${SELECT_VISIBLE_COMMENTS} AND comment.id = $2`, [
    viewerId,
    commentId,
  ]);
}

export function insertComment(
  database,
  { id, postId, authorId, body, createdAt },
) {
  return database.execute(
    `INSERT INTO post_comments (id, post_id, author_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [id, postId, authorId, body, createdAt],
  );
}

/** Resolves with 0 when the comment is missing or already deleted. */
export async function markCommentDeleted(transaction, commentId) {
  // The post is locked before its comment, as when the post is deleted.
  await transaction.execute(
    "SELECT FROM posts WHERE id = (SELECT post_id FROM post_comments WHERE id = $1) FOR NO KEY UPDATE",
    [commentId],
  );
  return transaction.execute(
    "UPDATE post_comments SET deleted = true, body = '' WHERE id = $1 AND NOT deleted",
    [commentId],
  );
}
