import { randomUUID } from "node:crypto";
import { ApiError } from "../../lib/errors.js";
import {
  assertPacing,
  assertQuestionClosed,
  assertRunOpen,
  changeQuestion,
} from "./access.js";
import { isQuestionOpen } from "./deadlines.js";
import { insertNextRound } from "./questionRepository.js";
import {
  applyQuestionClose,
  applyQuestionOpen,
  applyReveal,
} from "./transitions.js";

async function closeIfOpen(transaction, { run, question, now }) {
  if (question.openedAt === null) {
    throw new ApiError(
      409,
      "question_not_open",
      `Question ${question.questionIndex} has not been opened.`,
    );
  }
  if (question.closedAt !== null) return [];
  assertPacing(run, "live");
  return applyQuestionClose(transaction, { run, now });
}

export function openQuestion(context, request) {
  return changeQuestion(
    context,
    request,
    (transaction, { run, question, now }) => {
      assertPacing(run, "live");
      if (question.openedAt !== null) return [];
      assertRunOpen(run);
      return applyQuestionOpen(transaction, {
        run,
        questionIndex: question.questionIndex,
        now,
      });
    },
  );
}

export function closeQuestion(context, request) {
  return changeQuestion(context, request, closeIfOpen);
}

export function revealQuestion(context, request) {
  return changeQuestion(
    context,
    request,
    async (transaction, { run, question, now }) => {
      const closeEvents = await closeIfOpen(transaction, {
        run,
        question,
        now,
      });
      const revealEvents = await applyReveal(transaction, {
        run,
        questionIndex: question.questionIndex,
        now,
      });
      return [...closeEvents, ...revealEvents];
    },
  );
}

export function createRound(context, { id = randomUUID(), ...request }) {
  return changeQuestion(
    context,
    request,
    async (transaction, { run, question, now }) => {
      const { questionIndex } = question;
      const isRepeatedRequest =
        question.id === id ||
        (question.roundNumber > 1 && isQuestionOpen(question));
      assertPacing(run, "live");
      if (isRepeatedRequest) return [];
      assertRunOpen(run);
      assertQuestionClosed(question);
      if (question.revealedAt !== null) {
        throw new ApiError(
          409,
          "question_revealed",
          `Question ${questionIndex} has been revealed.`,
        );
      }
      await insertNextRound(transaction, { id, previousRoundId: question.id });
      return applyQuestionOpen(transaction, { run, questionIndex, now });
    },
  );
}
