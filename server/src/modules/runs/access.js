import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { emitRunEvents } from "./events.js";
import { findRounds } from "./questionRepository.js";
import { findRun, lockRun } from "./repository.js";

/** Resolves with the run and the result of `authorizeClass` for its class. */
export async function authorizeRun(database, { runId, ...request }) {
  const run = await findRun(database, runId);
  const classRecord = await authorizeClass(database, {
    ...request,
    classId: run?.classId,
  });
  return { run, classRecord };
}

/**
 * Calls `applyChange(transaction, { run, now })` with the run authorized and locked,
 * and emits the events that it resolves with after the commit.
 */
export async function changeRun(
  context,
  { accountId, runId, permission = "teach" },
  applyChange,
) {
  const events = await context.database.runTransaction(async (transaction) => {
    await authorizeRun(transaction, {
      accountId,
      runId,
      permission,
      lock: "share",
    });
    const run = await lockRun(transaction, runId);
    if (!run) throw createNotFoundError();
    return applyChange(transaction, { run, now: context.clock.now() });
  });
  emitRunEvents(context, events);
}

async function getLatestRound(database, { runId, questionIndex }) {
  const rounds = await findRounds(database, { runId, questionIndex });
  if (rounds.length === 0) throw createNotFoundError();
  return rounds.at(-1);
}

/** Like `changeRun`, with the latest round of `questionIndex` as `question`. Resolves with that round's new state. */
export async function changeQuestion(context, request, applyChange) {
  await changeRun(context, request, async (transaction, { run, now }) => {
    const question = await getLatestRound(transaction, request);
    return applyChange(transaction, { run, question, now });
  });
  return getLatestRound(context.database, request);
}

export function createRunEndedError(run) {
  return new ApiError(409, "run_ended", `Run ${run.id} has ended.`);
}

export function assertRunOpen(run) {
  if (run.endedAt !== null) {
    throw createRunEndedError(run);
  }
}

export function assertRunEnded(run) {
  if (run.endedAt === null) {
    throw new ApiError(409, "run_not_ended", `Run ${run.id} has not ended.`);
  }
}

export function assertPacing(run, expectedPacing) {
  if (run.pacing !== expectedPacing) {
    throw new ApiError(
      409,
      "wrong_pacing",
      `The operation requires pacing "${expectedPacing}"; run ${run.id} has "${run.pacing}".`,
    );
  }
}

export function assertQuestionClosed(question) {
  if (question.closedAt === null) {
    throw new ApiError(
      409,
      "question_not_closed",
      `Question ${question.questionIndex} has not closed.`,
    );
  }
}
