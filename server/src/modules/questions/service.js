import { randomUUID } from "node:crypto";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { loadPage } from "../../lib/pagination.js";
import { findVisiblePost } from "../community/postRepository.js";
import {
  findQuestionViolation,
  normalizeQuestion,
  normalizeTag,
} from "./questionRules.js";
import * as repository from "./repository.js";

function parseQuestion(fields) {
  const question = normalizeQuestion(fields);
  const reason = findQuestionViolation(question);
  if (reason) {
    throw new ApiError(
      400,
      "invalid_question",
      `The question of type "${question.type}" violates rule "${reason}".`,
      { reason },
    );
  }
  return question;
}

export async function listQuestions(
  { database },
  { accountId, search = "", type, tag, cursor, limit },
) {
  const filters = {
    ownerId: accountId,
    type,
    tag: tag && normalizeTag(tag),
    // A leading "#" is dropped, so that "#cells" finds the tag as the app displays it.
    searchWords: search.split(/(?:^|\s)#?/).filter(Boolean),
  };
  const [page, totalCount] = await Promise.all([
    loadPage({ cursor, limit }, (range) =>
      repository.findQuestions(database, { ...filters, ...range }),
    ),
    repository.countQuestions(database, filters),
  ]);
  return { ...page, totalCount };
}

export async function listQuestionTags({ database }, { accountId }) {
  return { items: await repository.findTagCounts(database, accountId) };
}

export async function getQuestion({ database }, { accountId, questionId }) {
  const question = await repository.findQuestion(database, {
    ownerId: accountId,
    questionId,
  });
  if (!question) throw createNotFoundError();

  const [activities, sourcePost = null] = await Promise.all([
    repository.findQuestionActivities(database, questionId),
    question.sourcePostId &&
      findVisiblePost(database, {
        viewerId: accountId,
        postId: question.sourcePostId,
      }),
  ]);
  return { ...question, activities, sourcePost };
}

export async function createQuestion(
  context,
  { accountId, id = randomUUID(), ...fields },
) {
  await repository.insertQuestions(context.database, {
    ownerId: accountId,
    questions: [{ id, ...parseQuestion(fields) }],
    createdAt: context.clock.now(),
  });
  return getQuestion(context, { accountId, questionId: id });
}

export async function updateQuestion(
  context,
  { accountId, questionId, ...fields },
) {
  await repository.updateQuestion(context.database, {
    ownerId: accountId,
    questionId,
    ...parseQuestion(fields),
  });
  return getQuestion(context, { accountId, questionId });
}

export async function duplicateQuestion(
  context,
  { accountId, questionId, id },
) {
  const original = await getQuestion(context, { accountId, questionId });
  return createQuestion(context, { ...original, accountId, id });
}

export async function deleteQuestion({ database }, { accountId, questionId }) {
  const rowCount = await repository.deleteQuestion(database, {
    ownerId: accountId,
    questionId,
  });
  if (rowCount === 0) throw createNotFoundError();
}
