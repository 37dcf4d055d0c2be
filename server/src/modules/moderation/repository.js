/** An account's second report of the same content changes nothing. */
export function insertContentReport(
  database,
  { reporterId, postId, commentId, reason, createdAt },
) {
  return database.execute(
    `INSERT INTO content_reports (reporter_id, post_id, comment_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [reporterId, postId, commentId, reason, createdAt],
  );
}

/** Resolves with one row per reported post or comment, oldest report first. */
export function findReportedContent(database) {
  return database.queryRows(
    `SELECT coalesce(post.id, comment.id) AS id,
            CASE WHEN post.id IS NULL THEN 'comment' ELSE 'post' END AS type,
            coalesce(post.title, comment.body) AS text, post.questions, author.email AS author_email,
            report.report_count, report.reasons, report.first_reported_at
     FROM (
       SELECT post_id, comment_id, count(*) AS report_count, array_agg(DISTINCT reason) AS reasons,
              min(created_at) AS first_reported_at
       FROM content_reports
       GROUP BY post_id, comment_id
     ) report
     LEFT JOIN posts post ON post.id = report.post_id
     LEFT JOIN post_comments comment ON comment.id = report.comment_id
     LEFT JOIN accounts author ON author.id = coalesce(post.author_id, comment.author_id)
     WHERE comment.deleted IS NOT TRUE
     ORDER BY report.first_reported_at`,
  );
}

export function deleteContentReports(database, contentId) {
  return database.execute(
    "DELETE FROM content_reports WHERE post_id = $1 OR comment_id = $1",
    [contentId],
  );
}
