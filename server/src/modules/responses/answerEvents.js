import { getRoom } from "../../realtime/rooms.js";
import { findRunQuestions } from "../runs/questionRepository.js";
import { addQuestionResults } from "../runs/questionResults.js";

const EMIT_INTERVAL_MS = 250;

async function emitAnswerEvents({ database, realtime }, runQuestionIds) {
  const questions = await findRunQuestions(database, runQuestionIds);
  for (const question of await addQuestionResults(database, questions)) {
    realtime.emitEvent(getRoom("run", question.runId, "staff"), "answer", {
      runId: question.runId,
      runQuestionId: question.id,
      questionId: question.questionId,
      eligibleCount: question.eligibleCount,
      ...question.distribution,
    });
    realtime.notifyDisplays(question.classId);
  }
}

/** Sends each run's staff at most one `answer` event per interval, for the question answered last. */
export function createAnswerEmitter(context) {
  const pendingQuestionIdsByRunId = new Map();
  let timer = null;
  let emission = Promise.resolve();

  function emitPendingEvents() {
    const runQuestionIds = [...pendingQuestionIdsByRunId.values()];
    pendingQuestionIdsByRunId.clear();
    emission = emitAnswerEvents(context, runQuestionIds)
      .catch((error) =>
        context.log.warn(`Emitting answer events failed: ${error.message}`),
      )
      .finally(() => {
        timer = null;
        if (pendingQuestionIdsByRunId.size > 0) startTimer();
      });
  }

  function startTimer() {
    timer ??= setTimeout(emitPendingEvents, EMIT_INTERVAL_MS);
  }

  return {
    scheduleEvent(question) {
      pendingQuestionIdsByRunId.set(question.runId, question.id);
      startTimer();
    },
    async stop() {
      pendingQuestionIdsByRunId.clear();
      clearTimeout(timer);
      await emission;
    },
  };
}
