import { ApiError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { deleteActivityPost, upsertPost } from "../community/postRepository.js";
import { assertHasQuestions } from "./activityRules.js";
import { getActivity } from "./queryService.js";
import * as repository from "./repository.js";
import { lockOwnedActivity } from "./service.js";

/** Makes the locked `activity` public and creates or updates its post. Resolves with the post's `id`. */
export async function saveActivityPost(
  transaction,
  { activity, category, now },
) {
  assertHasQuestions(activity);
  if (activity.isModerated) {
    throw new ApiError(
      403,
      "activity_moderated",
      `An operator removed the post of activity ${activity.id}.`,
    );
  }
  await repository.markActivityPublic(transaction, {
    activityId: activity.id,
    category,
  });
  const questions = await repository.findActivityQuestions(
    transaction,
    activity.id,
  );
  return upsertPost(transaction, { activity, category, questions, now });
}

export async function removeActivityPost(transaction, activityId) {
  await repository.markActivityNotPublic(transaction, activityId);
  await deleteActivityPost(transaction, activityId);
}

export async function publishActivity(context, { accountId, activityId }) {
  const now = context.clock.now();
  await context.database.runTransaction(async (transaction) => {
    const activity = await lockOwnedActivity(transaction, {
      accountId,
      activityId,
      now,
    });
    const { classId, visibility, category } = activity;
    if (visibility === "private") {
      throw new ApiError(
        409,
        "class_required",
        `Activity ${activityId} has no class and is not public.`,
      );
    }
    if (classId) {
      await authorizeClass(transaction, {
        accountId,
        classId,
        permission: "edit",
      });
    }
    assertHasQuestions(activity);

    await repository.markActivityPublished(transaction, { activityId, now });
    if (visibility === "public") {
      await saveActivityPost(transaction, { activity, category, now });
    }
  });
  return getActivity(context, { accountId, activityId });
}
