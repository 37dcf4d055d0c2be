import { getDeadline } from "./deadlines.js";
import { recordRunEvent } from "./events.js";
import {
  markQuestionOpened,
  markQuestionsClosed,
  markQuestionsRevealed,
} from "./questionRepository.js";
import { updateCurrentQuestionIndex, updateRunEndTime } from "./repository.js";

// Each function needs the lock on `run` and resolves with the events to emit after the commit.

export async function applyQuestionClose(transaction, { run, now }) {
  const closedCount = await markQuestionsClosed(transaction, {
    runId: run.id,
    now,
  });
  if (closedCount === 0) return [];
  return [await recordRunEvent(transaction, run.id, "question:close")];
}

export async function applyQuestionOpen(
  transaction,
  { run, questionIndex, now },
) {
  const closeEvents = await applyQuestionClose(transaction, { run, now });
  await markQuestionOpened(transaction, {
    runId: run.id,
    questionIndex,
    openedAt: now,
    closesAt: getDeadline({
      startedAt: now,
      secondsPerQuestion: run.secondsPerQuestion,
    }),
  });
  await updateCurrentQuestionIndex(transaction, {
    runId: run.id,
    questionIndex,
  });
  return [
    ...closeEvents,
    await recordRunEvent(transaction, run.id, "question:open"),
  ];
}

/** Reveals every closed question when `questionIndex` is undefined. */
export async function applyReveal(transaction, { run, questionIndex, now }) {
  const revealedCount = await markQuestionsRevealed(transaction, {
    runId: run.id,
    questionIndex,
    now,
  });
  if (revealedCount === 0) return [];
  return [await recordRunEvent(transaction, run.id, "question:reveal")];
}

export async function applyRunEnd(transaction, { run, now, shouldReveal }) {
  const runId = run.id;
  const closeEvents = await applyQuestionClose(transaction, { run, now });
  if (shouldReveal) await markQuestionsRevealed(transaction, { runId, now });
  await updateRunEndTime(transaction, { runId, now });
  return [...closeEvents, await recordRunEvent(transaction, runId, "run:end")];
}
