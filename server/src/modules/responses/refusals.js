import { ApiError } from "../../lib/errors.js";
import { createClassArchivedError } from "../access/service.js";
import { getDeadline } from "../runs/deadlines.js";

/** Returns the reason that `student` cannot answer `question` at `receivedAt`, or `undefined`. */
export function getRefusal({ question, student, receivedAt }) {
  const startedAt =
    question.runClosesAt === null ? question.openedAt : student.timerStartedAt;
  if (question.isClassArchived) {
    return createClassArchivedError(question.classId);
  }
  if (question.checkedInOnly && !student.isCheckedIn) {
    return createNotCheckedInError();
  }
  if (startedAt === null) {
    return new ApiError(
      409,
      "question_not_open",
      `Run question ${question.id} has not been opened.`,
    );
  }
  const deadline = getDeadline({
    startedAt,
    secondsPerQuestion: question.secondsPerQuestion,
    timeMultiplier: student.timeMultiplier,
    runClosesAt: question.runClosesAt,
  });
  // An answer received before the close counts although it was still queued. An anonymous poll is the
  // exception, because a change to its visible distribution would identify the answer.
  const isClosed =
    question.closedAt !== null &&
    (receivedAt >= question.closedAt || question.anonymous);
  if (isClosed || receivedAt > deadline) {
    return new ApiError(
      409,
      "question_closed",
      `Run question ${question.id} no longer accepts answers.`,
    );
  }
  return undefined;
}

export function createNotCheckedInError() {
  return new ApiError(
    403,
    "not_checked_in",
    "The run requires a present or late record in its session.",
  );
}

export function createInvalidAnswerError(question) {
  return new ApiError(
    400,
    "invalid_answer",
    `answer does not fit run question ${question.id}.`,
  );
}

export function createAlreadyAnsweredError(question) {
  return new ApiError(
    409,
    "already_answered",
    `Run question ${question.id} already has another answer.`,
  );
}
