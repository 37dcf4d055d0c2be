import { randomUUID } from "node:crypto";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { assertHasQuestions } from "../activities/activityRules.js";
import { findActivity } from "../activities/repository.js";
import { createSessionEndedError } from "../sessions/rules.js";
import { parseClosingTime } from "./deadlines.js";
import { emitRunEvents, recordRunEvent } from "./events.js";
import {
  copyActivityQuestions,
  insertOnlyQuestion,
} from "./questionRepository.js";
import { QUICK_POLL_QUESTIONS, QUICK_POLL_SETTINGS } from "./quickPolls.js";
import * as repository from "./repository.js";
import { getRun } from "./service.js";
import { applyQuestionOpen } from "./transitions.js";

/** A self-paced run has a session only when the request names one or the run is checked-in-only. */
async function resolveSessionId(
  transaction,
  { classId, sessionId, closesAt, checkedInOnly },
) {
  if (closesAt && !sessionId && !checkedInOnly) return null;
  const session = await repository.lockLinkedSession(transaction, {
    classId,
    sessionId,
  });
  if (sessionId && !session) throw createNotFoundError();
  if (checkedInOnly && !session) {
    throw new ApiError(
      409,
      "session_required",
      "An activity with checkedInOnly requires a session.",
    );
  }
  if (session?.endedAt && !closesAt) {
    throw createSessionEndedError();
  }
  return session?.id ?? null;
}

/** Resolves with false when an earlier request already created `run.id`. */
async function insertRunOnce(transaction, run) {
  async function isAlreadyCreated() {
    const existingRun = await repository.findRun(transaction, run.id);
    if (existingRun && existingRun.classId !== run.classId) {
      throw new ApiError(409, "conflict", `id ${run.id} is already in use.`);
    }
    return Boolean(existingRun);
  }

  if (await isAlreadyCreated()) return false;
  const sessionId = await resolveSessionId(transaction, run);
  if (await repository.insertRun(transaction, { ...run, sessionId })) {
    return true;
  }
  if (await isAlreadyCreated()) return false;
  const liveRun = await repository.findLiveRun(transaction, run.classId);
  throw new ApiError(
    409,
    "run_already_live",
    `Class ${run.classId} already has a live run.`,
    {
      runId: liveRun?.id,
    },
  );
}

async function authorizeLaunch(transaction, { accountId, activityId, now }) {
  const activity = await findActivity(transaction, { activityId, now });
  const isPublished = Boolean(activity?.classId && activity.publishedAt);
  if (!isPublished && activity?.ownerId === accountId) {
    throw new ApiError(
      409,
      "activity_not_published",
      `Activity ${activityId} is not published to a class.`,
    );
  }
  if (!isPublished) throw createNotFoundError();
  await authorizeClass(transaction, {
    accountId,
    classId: activity.classId,
    permission: "teach",
    lock: "share",
  });
  return activity;
}

export async function createRun(
  context,
  {
    accountId,
    activityId,
    id = randomUUID(),
    sessionId,
    closesAt,
    anonymous = false,
  },
) {
  const now = context.clock.now();
  const events = await context.database.runTransaction(async (transaction) => {
    const activity = await authorizeLaunch(transaction, {
      accountId,
      activityId,
      now,
    });
    assertHasQuestions(activity);
    if (anonymous && activity.kind !== "poll") {
      throw new ApiError(
        400,
        "anonymous_quiz",
        'anonymous requires kind "poll".',
      );
    }
    const run = {
      ...activity,
      id,
      activityId,
      sessionId,
      anonymous,
      startedAt: now,
      closesAt: closesAt ? parseClosingTime(closesAt, now) : null,
    };
    if (!(await insertRunOnce(transaction, run))) return [];
    await copyActivityQuestions(transaction, id);
    return [await recordRunEvent(transaction, id, "run:start")];
  });
  emitRunEvents(context, events);
  return getRun(context, { accountId, runId: id });
}

/** Creates a live poll with one question and opens that question. */
export async function createQuickPoll(
  context,
  { accountId, classId, id = randomUUID(), type, anonymous = false },
) {
  const now = context.clock.now();
  const events = await context.database.runTransaction(async (transaction) => {
    await authorizeClass(transaction, {
      accountId,
      classId,
      permission: "teach",
      lock: "share",
    });
    const run = {
      ...QUICK_POLL_SETTINGS,
      id,
      classId,
      anonymous,
      startedAt: now,
    };
    if (!(await insertRunOnce(transaction, run))) return [];
    await insertOnlyQuestion(transaction, {
      runId: id,
      type,
      ...QUICK_POLL_QUESTIONS[type],
    });
    const startEvent = await recordRunEvent(transaction, id, "run:start");
    const openEvents = await applyQuestionOpen(transaction, {
      run,
      questionIndex: 0,
      now,
    });
    return [startEvent, ...openEvents];
  });
  emitRunEvents(context, events);
  return getRun(context, { accountId, runId: id });
}
