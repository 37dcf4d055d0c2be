import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { findVisiblePost } from "../community/postRepository.js";
import { isPostOutdated } from "./activityRules.js";
import * as repository from "./repository.js";

export async function listActivities({ database, clock }, { accountId }) {
  return {
    items: await repository.findOwnedActivities(database, {
      ownerId: accountId,
      now: clock.now(),
    }),
  };
}

export async function listClassActivities(
  { database, clock },
  { accountId, classId },
) {
  const { role } = await authorizeClass(database, {
    accountId,
    classId,
    permission: "read",
  });
  return {
    items: await repository.findClassActivities(database, {
      classId,
      includesDrafts: role === "owner",
      now: clock.now(),
    }),
  };
}

async function authorizeActivityRead(database, { accountId, activity }) {
  if (activity?.ownerId === accountId) return { role: "owner" };
  if (!activity?.publishedAt) throw createNotFoundError();
  return authorizeClass(database, {
    accountId,
    classId: activity.classId,
    permission: "read",
  });
}

export async function getActivity(
  { database, clock },
  { accountId, activityId },
) {
  const activity = await repository.findActivity(database, {
    activityId,
    now: clock.now(),
  });
  const { role } = await authorizeActivityRead(database, {
    accountId,
    activity,
  });
  const [questions, post] = await Promise.all([
    repository.findActivityQuestions(database, activityId),
    activity.postId &&
      findVisiblePost(database, {
        viewerId: accountId,
        postId: activity.postId,
      }),
  ]);
  return {
    ...activity,
    role,
    questions,
    isPostOutdated:
      Boolean(post) && isPostOutdated(post, { ...activity, questions }),
  };
}
