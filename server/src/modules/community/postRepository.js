/** The columns of a feed card. Requires the aliases `post` and `author`, and the viewer's ID as $1. */
export const POST_SUMMARY_COLUMNS = `
  post.id, post.activity_id, post.author_id, author.display_name AS author_name, post.kind, post.title,
  post.category, post.question_count, post.like_count, post.comment_count, post.published_at,
  EXISTS (SELECT FROM post_likes WHERE post_id = post.id AND account_id = $1) AS is_liked`;

/** The accounts that a block hides from the viewer, whose ID is $1. */
export const HIDDEN_ACCOUNT_IDS =
  "(SELECT account_id FROM hidden_accounts WHERE viewer_id = $1)";

export function findVisiblePost(
  database,
  { viewerId, postId, isLocking = false },
) {
  return database.queryRow(
    `SELECT ${POST_SUMMARY_COLUMNS}, author.institution AS author_institution,
            post.seconds_per_question, post.questions
     FROM posts post
     JOIN profiles author ON author.id = post.author_id
     WHERE post.id = $2 AND post.author_id NOT IN ${HIDDEN_ACCOUNT_IDS}
     ${isLocking ? "FOR NO KEY UPDATE OF post" : ""}`,
    [viewerId, postId],
  );
}

/** An update keeps the post's likes, comments and position in the feed. */
export function upsertPost(
  transaction,
  { activity, category, questions, now },
) {
  return transaction.queryRow(
    `INSERT INTO posts (activity_id, author_id, kind, title, seconds_per_question, category, questions, published_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (activity_id) DO UPDATE
       SET kind = $3, title = $4, seconds_per_question = $5, category = $6, questions = $7
     RETURNING id`,
    [
      activity.id,
      activity.ownerId,
      activity.kind,
      activity.title,
      activity.secondsPerQuestion,
      category,
      JSON.stringify(questions),
      now,
    ],
  );
}

export function deleteActivityPost(transaction, activityId) {
  return transaction.execute("DELETE FROM posts WHERE activity_id = $1", [
    activityId,
  ]);
}

export function insertLike(transaction, { postId, accountId }) {
  return transaction.execute(
    "INSERT INTO post_likes (post_id, account_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [postId, accountId],
  );
}

export function deleteLike(transaction, { postId, accountId }) {
  return transaction.execute(
    "DELETE FROM post_likes WHERE post_id = $1 AND account_id = $2",
    [postId, accountId],
  );
}
