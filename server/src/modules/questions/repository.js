// The lateral join counts responses only for the selected questions, through their primary key.
function selectWithUsage(questionQuery) {
  return `
    SELECT question.*, question.sequence_number AS sort_value, usage.*
    FROM (${questionQuery}) question
    CROSS JOIN LATERAL (
      SELECT count(*) AS use_count,
             get_percent(sum(totals.correct_count), sum(totals.scored_count)) AS correct_rate
      FROM (
        SELECT run_id, question_index, bool_or(voided) AS voided
        FROM run_questions
        WHERE question_id = question.id AND opened_at IS NOT NULL
        GROUP BY run_id, question_index
      ) asked
      CROSS JOIN LATERAL (
        SELECT count(*) FILTER (WHERE is_correct) AS correct_count, count(is_correct) AS scored_count
        FROM latest_responses
        WHERE run_id = asked.run_id AND question_index = asked.question_index AND NOT asked.voided
      ) totals
    ) usage
    ORDER BY question.sequence_number DESC`;
}

const FILTER_CONDITION = `
  owner_id = $1
  AND ($2::text IS NULL OR type = $2)
  AND ($3::text IS NULL OR $3 = ANY(tags))
  AND NOT EXISTS (
    SELECT FROM unnest($4::text[]) word
    WHERE strpos(fold_text(array_to_string(prompt || choices || accepted_answers || tags, ' ')), fold_text(word)) = 0
  )`;

export function findQuestions(
  database,
  { ownerId, type, tag, searchWords, after, rowLimit },
) {
  return database.queryRows(
    selectWithUsage(
      `SELECT * FROM questions
       WHERE ${FILTER_CONDITION} AND ($5::bigint IS NULL OR sequence_number < $5)
       ORDER BY sequence_number DESC
       LIMIT $6`,
    ),
    [ownerId, type, tag, searchWords, after?.sortValue, rowLimit],
  );
}

export async function countQuestions(
  database,
  { ownerId, type, tag, searchWords },
) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM questions WHERE ${FILTER_CONDITION}`,
    [ownerId, type, tag, searchWords],
  );
  return count;
}

export function findQuestion(database, { ownerId, questionId }) {
  return database.queryRow(
    selectWithUsage("SELECT * FROM questions WHERE owner_id = $1 AND id = $2"),
    [ownerId, questionId],
  );
}

export function findQuestionsBySource(
  database,
  { ownerId, sourceQuestionIds },
) {
  return database.queryRows(
    selectWithUsage(
      "SELECT * FROM questions WHERE owner_id = $1 AND source_question_id = ANY($2)",
    ),
    [ownerId, sourceQuestionIds],
  );
}

export async function findImportedSourceIds(
  database,
  { ownerId, sourceQuestionIds },
) {
  const rows = await database.queryRows(
    "SELECT source_question_id FROM questions WHERE owner_id = $1 AND source_question_id = ANY($2)",
    [ownerId, sourceQuestionIds],
  );
  return rows.map((row) => row.sourceQuestionId);
}

export function findQuestionsByPrompt(database, { ownerId, prompts }) {
  return database.queryRows(
    "SELECT type, prompt, choices FROM questions WHERE owner_id = $1 AND prompt = ANY($2)",
    [ownerId, prompts],
  );
}

export function findTagCounts(database, ownerId) {
  return database.queryRows(
    `SELECT tag, count(*) AS question_count
     FROM questions, unnest(tags) tag
     WHERE owner_id = $1
     GROUP BY tag
     ORDER BY question_count DESC, tag COLLATE "und-x-icu"`,
    [ownerId],
  );
}

export function findQuestionActivities(database, questionId) {
  return database.queryRows(
    `SELECT activity.id, activity.title
     FROM activity_questions link
     JOIN activities activity ON activity.id = link.activity_id
     WHERE link.question_id = $1
     ORDER BY activity.title COLLATE "und-x-icu"`,
    [questionId],
  );
}

/** Skips a question whose `id` or source is already stored. The bank lists `questions` in the given order. */
export function insertQuestions(database, { ownerId, questions, createdAt }) {
  return database.execute(
    `INSERT INTO questions (id, owner_id, type, prompt, choices, correct, accepted_answers, tags,
                            source_question_id, source_post_id, created_at)
     SELECT coalesce(id, gen_random_uuid()), $1, type, prompt, choices, correct, "acceptedAnswers", tags,
            "sourceQuestionId", "sourcePostId", $3
     FROM jsonb_to_recordset($2) AS question (
       id uuid, type text, prompt text, choices text[], correct integer[], "acceptedAnswers" text[],
       tags text[], "sourceQuestionId" uuid, "sourcePostId" uuid
     )
     ON CONFLICT DO NOTHING`,
    [ownerId, JSON.stringify(questions.toReversed()), createdAt],
  );
}

export function updateQuestion(
  database,
  {
    ownerId,
    questionId,
    type,
    prompt,
    choices,
    correct,
    acceptedAnswers,
    tags,
  },
) {
  return database.execute(
    `UPDATE questions
     SET type = $3, prompt = $4, choices = $5, correct = $6, accepted_answers = $7, tags = $8
     WHERE owner_id = $1 AND id = $2`,
    [
      ownerId,
      questionId,
      type,
      prompt,
      choices,
      correct,
      acceptedAnswers,
      tags,
    ],
  );
}

export function deleteQuestion(database, { ownerId, questionId }) {
  return database.execute(
    "DELETE FROM questions WHERE owner_id = $1 AND id = $2",
    [ownerId, questionId],
  );
}
