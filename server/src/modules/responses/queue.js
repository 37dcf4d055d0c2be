import keyBy from "lodash-es/keyBy.js";
import uniq from "lodash-es/uniq.js";
import { createBatchQueue } from "../../lib/batchQueue.js";
import { createNotFoundError } from "../../lib/errors.js";
import { getNormalizedKey, parseAnswer } from "./grading.js";
import {
  createAlreadyAnsweredError,
  createInvalidAnswerError,
  getRefusal,
} from "./refusals.js";
import * as repository from "./repository.js";

/** Returns the `response` that the submission describes, if any, and the `refusal` that prevents storing it. */
function evaluateSubmission({ submission, question, student }) {
  if (!student || question?.runId !== submission.runId) {
    return { refusal: createNotFoundError() };
  }
  const refusal = getRefusal({
    question,
    student,
    receivedAt: submission.receivedAt,
  });
  const parsedAnswer = parseAnswer(question, submission.answer);
  if (!parsedAnswer) {
    return { refusal: refusal ?? createInvalidAnswerError(question) };
  }

  const { answer, normalizedAnswer } = parsedAnswer;
  const response = {
    runQuestionId: question.id,
    studentId: student.id,
    accountId: submission.accountId,
    answer,
    normalizedAnswer,
    isCorrect: getNormalizedKey(question)?.includes(normalizedAnswer) ?? null,
    submittedAt: submission.receivedAt.toISOString(),
  };
  return { question, response, refusal };
}

async function evaluateSubmissions(transaction, submissions) {
  const questions = await repository.lockQuestions(
    transaction,
    uniq(submissions.map((submission) => submission.runQuestionId)),
  );
  const students = await repository.findRespondents(transaction, submissions);
  const questionsById = keyBy(questions, "id");
  const studentsByIndex = keyBy(students, "submissionIndex");
  return submissions.map((submission, index) =>
    evaluateSubmission({
      submission,
      question: questionsById[submission.runQuestionId],
      student: studentsByIndex[index],
    }),
  );
}

/** Repeating the stored answer succeeds whatever the refusal, so that a retry is safe after the deadline. */
function getOutcome({ question, response, refusal }, storedResponse) {
  if (!response) return refusal;
  if (!storedResponse) return refusal ?? createAlreadyAnsweredError(question);
  return storedResponse.normalizedAnswer === response.normalizedAnswer
    ? storedResponse
    : createAlreadyAnsweredError(question);
}

async function storeSubmissions(transaction, submissions) {
  const evaluations = await evaluateSubmissions(transaction, submissions);
  const acceptedEvaluations = evaluations.filter(
    (evaluation) => !evaluation.refusal,
  );
  const responses = acceptedEvaluations.map(
    (evaluation) => evaluation.response,
  );
  const answeredQuestions = uniq(
    acceptedEvaluations.map((evaluation) => evaluation.question),
  );
  const insertedCount = await repository.insertResponses(
    transaction,
    responses,
  );
  if (insertedCount === submissions.length) {
    return { outcomes: responses, answeredQuestions };
  }

  const storedResponses = await repository.findStoredResponses(
    transaction,
    submissions,
  );
  const storedResponsesByIndex = keyBy(storedResponses, "submissionIndex");
  const outcomes = evaluations.map((evaluation, index) =>
    getOutcome(evaluation, storedResponsesByIndex[index]),
  );
  return { outcomes, answeredQuestions };
}

/**
 * Returns `submitResponse({ accountId, runId, runQuestionId, answer, receivedAt })`, which resolves
 * with the response after its commit. `onAnswered(question)` runs once per batch and question.
 */
export function createResponseQueue({ database }, onAnswered) {
  return createBatchQueue(async (submissions) => {
    const { outcomes, answeredQuestions } = await database.runTransaction(
      (transaction) => storeSubmissions(transaction, submissions),
    );
    answeredQuestions.forEach((question) => onAnswered(question));
    return outcomes;
  });
}
