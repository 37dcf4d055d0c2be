// $1 is the current time. An activity whose class is deleted reads as unassigned.
const SELECT_ACTIVITIES = `
  SELECT activity.id, activity.owner_id, activity.kind, activity.title, activity.seconds_per_question,
         activity.checked_in_only, activity.category, activity.published_at, activity.created_at,
         class.id AS class_id, class.name AS class_name, class.archived IS TRUE AS class_archived,
         CASE WHEN class.id IS NULL THEN activity.class_id END AS deleted_class_id,
         activity.is_moderated, post.id AS post_id, totals.run_count,
         CASE
           WHEN activity.visibility = 'class' AND class.id IS NULL THEN 'private'
           ELSE activity.visibility
         END AS visibility,
         CASE
           WHEN totals.has_open_run THEN 'live'
           WHEN totals.run_count > 0 THEN 'closed'
           WHEN activity.published_at IS NOT NULL AND (class.id IS NOT NULL OR post.id IS NOT NULL) THEN 'published'
           ELSE 'draft'
         END AS state,
         ARRAY(
           SELECT question_id FROM activity_questions WHERE activity_id = activity.id ORDER BY question_index
         ) AS question_ids
  FROM activities activity
  LEFT JOIN classes class ON class.id = activity.class_id AND class.deleted_at IS NULL
  LEFT JOIN posts post ON post.activity_id = activity.id
  CROSS JOIN LATERAL (
    SELECT count(*) AS run_count,
           bool_or(ended_at IS NULL AND (closes_at IS NULL OR closes_at > $1)) AS has_open_run
    FROM runs
    WHERE activity_id = activity.id AND class_id = class.id
  ) totals`;

const NEWEST_FIRST = "ORDER BY activity.created_at DESC, activity.id";

export function findActivity(database, { activityId, now }) {
  return database.queryRow(`${SELECT_ACTIVITIES} WHERE activity.id = $2`, [
    now,
    activityId,
  ]);
}

export function findOwnedActivities(database, { ownerId, now }) {
  return database.queryRows(
    `${SELECT_ACTIVITIES} WHERE activity.owner_id = $2 ${NEWEST_FIRST}`,
    [now, ownerId],
  );
}

export function findClassActivities(
  database,
  { classId, includesDrafts, now },
) {
  return database.queryRows(
    `${SELECT_ACTIVITIES}
     WHERE activity.class_id = $2 AND ($3 OR activity.published_at IS NOT NULL)
     ${NEWEST_FIRST}`,
    [now, classId, includesDrafts],
  );
}

export function findActivityQuestions(database, activityId) {
  return database.queryRows(
    `SELECT question.id, type, prompt, choices, correct, accepted_answers, tags
     FROM activity_questions link
     JOIN questions question ON question.id = link.question_id
     WHERE link.activity_id = $1
     ORDER BY link.question_index`,
    [activityId],
  );
}

/** Resolves with the number of locked rows, which is 0 unless `ownerId` owns the activity. */
export function lockActivity(transaction, { ownerId, activityId }) {
  return transaction.execute(
    "SELECT FROM activities WHERE owner_id = $1 AND id = $2 FOR NO KEY UPDATE",
    [ownerId, activityId],
  );
}

/** Resolves with 0 when `id` is already stored. */
export function insertActivity(transaction, activity) {
  return transaction.execute(
    `INSERT INTO activities (id, class_id, kind, title, seconds_per_question, checked_in_only, visibility,
                             category, owner_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING`,
    [...getEditableValues(activity), activity.ownerId, activity.createdAt],
  );
}

export function updateActivity(transaction, activity) {
  return transaction.execute(
    `UPDATE activities
     SET class_id = $2, kind = $3, title = $4, seconds_per_question = $5, checked_in_only = $6,
         visibility = $7, category = $8, published_at = $9
     WHERE id = $1`,
    [...getEditableValues(activity), activity.publishedAt],
  );
}

function getEditableValues({
  id,
  classId,
  kind,
  title,
  secondsPerQuestion,
  checkedInOnly,
  visibility,
  category,
}) {
  return [
    id,
    classId,
    kind,
    title,
    secondsPerQuestion,
    checkedInOnly,
    visibility,
    category,
  ];
}

/** Links only the questions that `ownerId` owns, and resolves with their count. */
export async function replaceActivityQuestions(
  transaction,
  { ownerId, activityId, questionIds },
) {
  await transaction.execute(
    "DELETE FROM activity_questions WHERE activity_id = $1",
    [activityId],
  );
  return transaction.execute(
    `INSERT INTO activity_questions (activity_id, question_id, question_index)
     SELECT $1, question.id, requested.position - 1
     FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
     JOIN questions question ON question.id = requested.id AND question.owner_id = $3`,
    [activityId, questionIds, ownerId],
  );
}

export function markActivityPublished(transaction, { activityId, now }) {
  return transaction.execute(
    "UPDATE activities SET published_at = $2 WHERE id = $1 AND published_at IS NULL",
    [activityId, now],
  );
}

export function markActivityPublic(transaction, { activityId, category }) {
  return transaction.execute(
    "UPDATE activities SET visibility = 'public', category = $2 WHERE id = $1",
    [activityId, category],
  );
}

export function markActivityNotPublic(transaction, activityId) {
  return transaction.execute(
    `UPDATE activities
     SET visibility = CASE WHEN class_id IS NULL THEN 'private' ELSE 'class' END
     WHERE id = $1`,
    [activityId],
  );
}

export function deleteActivity(database, { ownerId, activityId }) {
  return database.execute(
    "DELETE FROM activities WHERE owner_id = $1 AND id = $2",
    [ownerId, activityId],
  );
}

export function markActivityModerated(transaction, activityId) {
  return transaction.execute(
    "UPDATE activities SET is_moderated = true WHERE id = $1",
    [activityId],
  );
}
