import keyBy from "lodash-es/keyBy.js";
import { ApiError } from "../../lib/errors.js";
import { getActivity } from "../activities/queryService.js";
import { insertDraft } from "../activities/service.js";
import {
  findQuestionsBySource,
  insertQuestions,
} from "../questions/repository.js";
import { authorizePost } from "./service.js";

function selectQuestions(post, questionIds) {
  if (!questionIds) return post.questions;
  const questions = post.questions.filter((question) =>
    questionIds.includes(question.id),
  );
  if (questions.length < questionIds.length) {
    throw new ApiError(
      404,
      "question_not_found",
      `questionIds contains a question that is not in post ${post.id}.`,
    );
  }
  return questions;
}

/** Resolves with the caller's copies in the post's order. An existing copy is returned unchanged. */
async function copyQuestions(database, { accountId, post, questionIds, now }) {
  const sources = selectQuestions(post, questionIds);
  await insertQuestions(database, {
    ownerId: accountId,
    questions: sources.map(({ id, ...content }) => ({
      ...content,
      sourceQuestionId: id,
      sourcePostId: post.id,
    })),
    createdAt: now,
  });

  const sourceQuestionIds = sources.map((source) => source.id);
  const copies = await findQuestionsBySource(database, {
    ownerId: accountId,
    sourceQuestionIds,
  });
  const copiesBySourceId = keyBy(copies, "sourceQuestionId");
  return sourceQuestionIds.map((sourceId) => copiesBySourceId[sourceId]);
}

export async function importPost(
  { database, clock },
  { accountId, postId, questionIds },
) {
  const post = await authorizePost(database, { accountId, postId });
  return {
    items: await copyQuestions(database, {
      accountId,
      post,
      questionIds,
      now: clock.now(),
    }),
  };
}

export async function createActivityFromPost(
  context,
  { accountId, postId, id, classId },
) {
  const now = context.clock.now();
  const activityId = await context.database.runTransaction(
    async (transaction) => {
      const post = await authorizePost(transaction, { accountId, postId });
      const copies = await copyQuestions(transaction, { accountId, post, now });
      return insertDraft(transaction, {
        accountId,
        id,
        classId,
        kind: post.kind,
        title: post.title,
        secondsPerQuestion: post.secondsPerQuestion,
        checkedInOnly: false,
        questionIds: copies.map((copy) => copy.id),
        now,
      });
    },
  );
  return getActivity(context, { accountId, activityId });
}
