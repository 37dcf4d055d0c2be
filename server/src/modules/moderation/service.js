import { removeActivityPost } from "../activities/publishingService.js";
import { markActivityModerated } from "../activities/repository.js";
import {
  findVisibleComment,
  markCommentDeleted,
} from "../community/commentRepository.js";
import { findVisiblePost } from "../community/postRepository.js";
import { authorizePost } from "../community/service.js";
import * as repository from "./repository.js";

export async function reportPost(
  { database, clock },
  { accountId, postId, reason },
) {
  await authorizePost(database, { accountId, postId });
  await repository.insertContentReport(database, {
    reporterId: accountId,
    postId,
    reason,
    createdAt: clock.now(),
  });
}

export async function reportComment(
  { database, clock },
  { accountId, commentId, reason },
) {
  const comment = await findVisibleComment(database, {
    viewerId: accountId,
    commentId,
  });
  await authorizePost(database, { accountId, postId: comment?.postId });
  await repository.insertContentReport(database, {
    reporterId: accountId,
    commentId,
    reason,
    createdAt: clock.now(),
  });
}

/** Removes a post or comment for the operator. Resolves with "post" or "comment". */
export function removeContent(database, contentId) {
  return database.runTransaction(async (transaction) => {
    const post = await findVisiblePost(transaction, {
      viewerId: null,
      postId: contentId,
    });
    if (post) {
      await markActivityModerated(transaction, post.activityId);
      await removeActivityPost(transaction, post.activityId);
      return "post";
    }

    const rowCount = await markCommentDeleted(transaction, contentId);
    if (rowCount === 0) {
      throw new Error(`No post or comment has ID ${contentId}.`);
    }
    await repository.deleteContentReports(transaction, contentId);
    return "comment";
  });
}
