import { randomUUID } from "node:crypto";
import { createNotFoundError } from "../../lib/errors.js";
import { loadPage } from "../../lib/pagination.js";
import * as repository from "./commentRepository.js";
import { authorizePost } from "./service.js";

async function getOwnComment(database, { accountId, commentId }) {
  const comment = await repository.findVisibleComment(database, {
    viewerId: accountId,
    commentId,
  });
  if (comment?.authorId !== accountId) throw createNotFoundError();
  return comment;
}

export async function listComments(
  { database },
  { accountId, postId, cursor, limit },
) {
  await authorizePost(database, { accountId, postId });
  return loadPage({ cursor, limit }, (range) =>
    repository.findVisibleComments(database, {
      viewerId: accountId,
      postId,
      ...range,
    }),
  );
}

export async function createComment(
  { database, clock },
  { accountId, postId, id = randomUUID(), body },
) {
  await authorizePost(database, { accountId, postId });
  await repository.insertComment(database, {
    id,
    postId,
    authorId: accountId,
    body: body.trim(),
    createdAt: clock.now(),
  });
  return getOwnComment(database, { accountId, commentId: id });
}

export async function deleteComment({ database }, { accountId, commentId }) {
  await getOwnComment(database, { accountId, commentId });
  await database.runTransaction((transaction) =>
    repository.markCommentDeleted(transaction, commentId),
  );
}
