import { ApiError } from "../../lib/errors.js";
import {
  getNormalizedKey,
  isValidSelection,
  normalizeText,
} from "../responses/grading.js";
import { assertQuestionClosed, changeQuestion } from "../runs/access.js";
import { recordRunEvent } from "../runs/events.js";
import { updateQuestionKey } from "./repository.js";

export const MAX_ACCEPTED_ANSWERS = 200;

function assertValidKey(run, question) {
  const { type, correct, acceptedAnswers } = question;
  if (run.kind === "poll") {
    throw new ApiError(
      409,
      "poll_unscored",
      `Run ${run.id} is a poll and has no keys.`,
    );
  }
  if (
    (correct && !isValidSelection(question, correct)) ||
    (acceptedAnswers && type !== "short_text")
  ) {
    throw new ApiError(
      400,
      "invalid_key",
      `The key does not fit a question of type "${type}".`,
    );
  }
  if (acceptedAnswers?.length > MAX_ACCEPTED_ANSWERS) {
    throw new ApiError(
      400,
      "too_many_accepted_answers",
      `acceptedAnswers exceeds ${MAX_ACCEPTED_ANSWERS} items.`,
      { maxCount: MAX_ACCEPTED_ANSWERS },
    );
  }
}

/** Applies `getChanges(question)` to a closed question and regrades its responses. */
function applyCorrection(context, request, getChanges) {
  return changeQuestion(
    context,
    request,
    async (transaction, { run, question }) => {
      assertQuestionClosed(question);
      const correctedQuestion = { ...question, ...getChanges(question) };
      assertValidKey(run, correctedQuestion);
      await updateQuestionKey(transaction, {
        ...correctedQuestion,
        normalizedKey: getNormalizedKey(correctedQuestion),
      });
      return [await recordRunEvent(transaction, run.id, "run:update")];
    },
  );
}

export function correctQuestion(context, { changes, ...request }) {
  return applyCorrection(context, request, () => changes);
}

/** Changes one accepted answer, so that two staff members who grade together keep each other's edits. */
export function gradeTextAnswer(context, { text, isAccepted, ...request }) {
  return applyCorrection(context, request, (question) => {
    const otherAnswers = (question.acceptedAnswers ?? []).filter(
      (acceptedAnswer) => normalizeText(acceptedAnswer) !== normalizeText(text),
    );
    const acceptedAnswers = isAccepted
      ? [...otherAnswers, text.trim()]
      : otherAnswers;
    return {
      acceptedAnswers: acceptedAnswers.length > 0 ? acceptedAnswers : null,
    };
  });
}
