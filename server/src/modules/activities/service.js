import { randomUUID } from "node:crypto";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { deleteActivityPost } from "../community/postRepository.js";
import { normalizeActivity } from "./activityRules.js";
import { getActivity } from "./queryService.js";
import * as repository from "./repository.js";

/** Locks and resolves with the activity; throws 404 unless `accountId` owns it. */
export async function lockOwnedActivity(
  transaction,
  { accountId, activityId, now },
) {
  const rowCount = await repository.lockActivity(transaction, {
    ownerId: accountId,
    activityId,
  });
  if (rowCount === 0) throw createNotFoundError();
  return repository.findActivity(transaction, { activityId, now });
}

async function authorizeAssignment(transaction, { accountId, classId }) {
  if (classId === null) return;
  await authorizeClass(transaction, {
    accountId,
    classId,
    permission: "edit",
    lock: "share",
  });
}

async function setActivityQuestions(
  transaction,
  { accountId, activityId, questionIds },
) {
  const linkCount = await repository.replaceActivityQuestions(transaction, {
    ownerId: accountId,
    activityId,
    questionIds,
  });
  if (linkCount < questionIds.length) {
    throw new ApiError(
      404,
      "question_not_found",
      "questionIds contains a question that is not in the caller's bank.",
    );
  }
}

/** Resolves with the draft's ID. An `id` that is already stored changes nothing. */
export async function insertDraft(
  transaction,
  { accountId, id = randomUUID(), questionIds, now, ...fields },
) {
  const activity = normalizeActivity(fields);
  await authorizeAssignment(transaction, {
    accountId,
    classId: activity.classId,
  });
  const rowCount = await repository.insertActivity(transaction, {
    ...activity,
    id,
    ownerId: accountId,
    createdAt: now,
  });
  if (rowCount > 0) {
    await setActivityQuestions(transaction, {
      accountId,
      activityId: id,
      questionIds,
    });
  }
  return id;
}

export async function createActivity(context, { accountId, ...fields }) {
  const activityId = await context.database.runTransaction((transaction) =>
    insertDraft(transaction, {
      ...fields,
      accountId,
      now: context.clock.now(),
    }),
  );
  return getActivity(context, { accountId, activityId });
}

/** An activity of a class in cloud backup reads as unassigned; saving it unassigned must not detach it. */
function keepDeletedClass(activity, { deletedClassId }) {
  if (activity.classId !== null || deletedClassId === null) return activity;
  const visibility = activity.visibility === "public" ? "public" : "class";
  return { ...activity, classId: deletedClassId, visibility };
}

export async function updateActivity(
  context,
  { accountId, activityId, questionIds, ...fields },
) {
  const activity = normalizeActivity(fields);
  await context.database.runTransaction(async (transaction) => {
    await authorizeAssignment(transaction, {
      accountId,
      classId: activity.classId,
    });
    const stored = await lockOwnedActivity(transaction, {
      accountId,
      activityId,
      now: context.clock.now(),
    });
    const changesClass = stored.classId !== activity.classId;
    if (changesClass && stored.runCount > 0) {
      throw new ApiError(
        409,
        "activity_has_runs",
        `classId cannot change because activity ${activityId} has runs.`,
      );
    }

    await repository.updateActivity(transaction, {
      ...keepDeletedClass(activity, stored),
      id: activityId,
      // The new class sees the activity only after the owner publishes it there.
      publishedAt: changesClass ? null : stored.publishedAt,
    });
    await setActivityQuestions(transaction, {
      accountId,
      activityId,
      questionIds,
    });
    if (activity.visibility !== "public") {
      await deleteActivityPost(transaction, activityId);
    }
  });
  return getActivity(context, { accountId, activityId });
}

export async function duplicateActivity(
  context,
  { accountId, activityId, id, classId },
) {
  const original = await repository.findActivity(context.database, {
    activityId,
    now: context.clock.now(),
  });
  if (original?.ownerId !== accountId) throw createNotFoundError();
  return createActivity(context, {
    ...original,
    accountId,
    id,
    classId,

    visibility: "class",
  });
}

export async function deleteActivity({ database }, { accountId, activityId }) {
  const rowCount = await repository.deleteActivity(database, {
    ownerId: accountId,
    activityId,
  });
  if (rowCount === 0) throw createNotFoundError();
}
