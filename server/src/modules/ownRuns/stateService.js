import sortBy from "lodash-es/sortBy.js";
import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { createNotCheckedInError } from "../responses/refusals.js";
import {
  assertPacing,
  assertRunEnded,
  createRunEndedError,
} from "../runs/access.js";
import { getDeadline } from "../runs/deadlines.js";
import * as repository from "./repository.js";

async function authorizeStudent(
  { database, loadRunState },
  { accountId, runId },
) {
  const state = await loadRunState(runId);
  const { studentId, archived } = await authorizeClass(database, {
    accountId,
    classId: state?.run.classId,
    permission: "attend",
  });
  return { ...state, studentId, isClassArchived: archived };
}

async function getParticipant(database, { run, studentId }) {
  const { timeMultiplier, isCheckedIn } = await repository.findParticipant(
    database,
    {
      studentId,
      sessionId: run.sessionId,
    },
  );
  return { timeMultiplier, needsCheckIn: run.checkedInOnly && !isCheckedIn };
}

/** Until a live question closes, only a response to its current round counts as the student's own. */
function getOwnResponse(question, ownRounds) {
  const round = ownRounds.findLast(
    ({ runQuestionId, questionIndex, answer }) =>
      answer !== null &&
      questionIndex === question.questionIndex &&
      (runQuestionId === question.id || question.closedAt !== null),
  );
  if (!round) return null;
  const { isCorrect, ...response } = round;
  return question.revealedAt === null ? response : { ...response, isCorrect };
}

/** Resolves with started question `questionIndex`, by default the one started last, and its start time. */
async function getSelfPacedQuestion(
  { loadQuestions },
  { run, ownRounds, questionIndex },
) {
  const startedRounds = ownRounds.filter(
    (round) => round.timerStartedAt !== null,
  );
  const round =
    startedRounds.find(
      (startedRound) => startedRound.questionIndex === questionIndex,
    ) ?? sortBy(startedRounds, "timerStartedAt").at(-1);
  if (!round) return { question: null };
  const questions = await loadQuestions(run.id);
  return {
    question: questions[round.questionIndex],
    startedAt: round.timerStartedAt,
  };
}

export async function getCurrentQuestion(
  context,
  { accountId, runId, questionIndex },
) {
  const { database, clock } = context;
  const {
    run,
    question: liveQuestion,
    studentId,
  } = await authorizeStudent(context, { accountId, runId });
  const { timeMultiplier, needsCheckIn } = await getParticipant(database, {
    run,
    studentId,
  });
  const ownRounds = await repository.findOwnRounds(database, {
    runId,
    studentId,
    accountId,
  });
  const isLive = run.pacing === "live";
  const { question, startedAt } = isLive
    ? { question: liveQuestion, startedAt: liveQuestion?.openedAt }
    : await getSelfPacedQuestion(context, { run, ownRounds, questionIndex });
  const nextRound = isLive
    ? undefined
    : ownRounds.find((round) => round.timerStartedAt === null);
  return {
    serverTime: clock.now(),
    run,
    question,
    timeMultiplier,
    needsCheckIn,
    deadline:
      question &&
      getDeadline({
        startedAt,
        secondsPerQuestion: run.secondsPerQuestion,
        timeMultiplier,
        runClosesAt: run.closesAt,
      }),
    response: question && getOwnResponse(question, ownRounds),
    nextQuestionIndex: nextRound?.questionIndex ?? null,
  };
}

export async function startQuestion(
  context,
  { accountId, runId, questionIndex },
) {
  const { database, clock } = context;
  const { run, studentId, isClassArchived } = await authorizeStudent(context, {
    accountId,
    runId,
  });
  const startedAt = clock.now();
  assertPacing(run, "self_paced");
  if (questionIndex >= run.questionCount) throw createNotFoundError();
  if (run.endedAt !== null || startedAt > run.closesAt || isClassArchived) {
    throw createRunEndedError(run);
  }
  const { needsCheckIn } = await getParticipant(database, { run, studentId });
  if (needsCheckIn) throw createNotCheckedInError();
  await repository.insertTimer(database, {
    runId,
    questionIndex,
    studentId,
    accountId,
    startedAt,
  });
  return getCurrentQuestion(context, { accountId, runId, questionIndex });
}

/** A self-paced question that the student never started stays hidden until it is revealed. */
export async function getRunReview(context, { accountId, runId }) {
  const { database, loadQuestions, loadOwnResult } = context;
  const { run, studentId } = await authorizeStudent(context, {
    accountId,
    runId,
  });
  assertRunEnded(run);
  const questions = await loadQuestions(runId);
  const ownRounds = await repository.findOwnRounds(database, {
    runId,
    studentId,
    accountId,
  });
  const result = await loadOwnResult({ runId, studentId });

  function isVisible(question) {
    const round = ownRounds.find(
      ({ runQuestionId }) => runQuestionId === question.id,
    );
    return (
      run.pacing === "live" ||
      question.revealedAt !== null ||
      Boolean(round?.timerStartedAt)
    );
  }

  return {
    run,
    result,
    items: questions.filter(isVisible).map((question) => ({
      question,
      response: getOwnResponse(question, ownRounds),
    })),
  };
}
