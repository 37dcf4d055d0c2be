import { createNotFoundError } from "../../lib/errors.js";
import { loadPage } from "../../lib/pagination.js";
import {
  removeActivityPost,
  saveActivityPost,
} from "../activities/publishingService.js";
import { lockOwnedActivity } from "../activities/service.js";
import { findImportedSourceIds } from "../questions/repository.js";
import { findPosts, searchPosts } from "./feedRepository.js";
import * as repository from "./postRepository.js";

/** Resolves with the post; throws 404 when it is missing or a block hides it from `accountId`. */
export async function authorizePost(
  database,
  { accountId, postId, isLocking },
) {
  const post = await repository.findVisiblePost(database, {
    viewerId: accountId,
    postId,
    isLocking,
  });
  if (!post) throw createNotFoundError();
  return post;
}

export function listPosts(
  { database },
  { accountId, cursor, limit, ...filters },
) {
  const findRows = filters.search?.trim() ? searchPosts : findPosts;
  return loadPage({ cursor, limit }, (range) =>
    findRows(database, { viewerId: accountId, ...filters, ...range }),
  );
}

export async function getPost({ database }, { accountId, postId }) {
  const post = await authorizePost(database, { accountId, postId });
  const importedIds = await findImportedSourceIds(database, {
    ownerId: accountId,
    sourceQuestionIds: post.questions.map((question) => question.id),
  });
  return {
    ...post,
    questions: post.questions.map((question) => ({
      ...question,
      isImported: importedIds.includes(question.id),
    })),
  };
}

export async function createPost(context, { accountId, activityId, category }) {
  const now = context.clock.now();
  const post = await context.database.runTransaction(async (transaction) => {
    const activity = await lockOwnedActivity(transaction, {
      accountId,
      activityId,
      now,
    });
    return saveActivityPost(transaction, { activity, category, now });
  });
  return getPost(context, { accountId, postId: post.id });
}

export function deletePost({ database }, { accountId, postId }) {
  return database.runTransaction(async (transaction) => {
    const post = await authorizePost(transaction, { accountId, postId });
    if (post.authorId !== accountId) throw createNotFoundError();
    await removeActivityPost(transaction, post.activityId);
  });
}

export function setLike({ database }, { accountId, postId, isLiked }) {
  const writeLike = isLiked ? repository.insertLike : repository.deleteLike;
  return database.runTransaction(async (transaction) => {
    // The post is locked before its like, as when the post is deleted.
    await authorizePost(transaction, { accountId, postId, isLocking: true });
    await writeLike(transaction, { postId, accountId });
    return authorizePost(transaction, { accountId, postId });
  });
}
