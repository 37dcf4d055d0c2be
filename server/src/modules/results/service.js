import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { getNormalizedKey } from "../responses/grading.js";
import { authorizeRun, changeRun } from "../runs/access.js";
import { findScoreSummaries } from "../runs/countRepository.js";
import { recordRunEvent } from "../runs/events.js";
import { findRounds } from "../runs/questionRepository.js";
import { addQuestionResults } from "../runs/questionResults.js";
import { requireStudent } from "../students/service.js";
import * as repository from "./repository.js";

async function assertIdentifiedStudent(database, { run, studentId }) {
  if (run.anonymous) {
    throw new ApiError(
      409,
      "run_anonymous",
      `Run ${run.id} is anonymous and has no results by student.`,
    );
  }
  await requireStudent(database, { classId: run.classId, studentId });
}

/** An anonymous poll lists no students: with a unanimous result, the list would identify their answers. */
export async function getRunResults({ database }, { accountId, runId }) {
  const { run, classRecord } = await authorizeRun(database, {
    accountId,
    runId,
    permission: "read",
  });
  const questions = await addQuestionResults(
    database,
    await findRounds(database, { runId }),
  );
  const [summary] = run.anonymous
    ? []
    : await findScoreSummaries(database, [runId]);
  return {
    run,
    role: classRecord.role,
    isReadOnly: classRecord.archived,
    questions,
    items: run.anonymous
      ? []
      : await repository.findStudentResults(database, run),
    respondentCount: summary?.respondentCount ?? null,
    averageScore: summary?.averageScore ?? null,
  };
}

export async function listQuestionRounds(
  { database },
  { accountId, runId, questionIndex },
) {
  const { run, classRecord } = await authorizeRun(database, {
    accountId,
    runId,
    permission: "read",
  });
  const rounds = await findRounds(database, { runId, questionIndex });
  if (rounds.length === 0) throw createNotFoundError();
  return {
    run,
    isReadOnly: classRecord.archived,
    normalizedKey: getNormalizedKey(rounds[0]),
    items: await addQuestionResults(database, rounds, {
      maxTextAnswers: Infinity,
    }),
  };
}

export async function listStudentResponses(
  { database },
  { accountId, runId, studentId },
) {
  const { run } = await authorizeRun(database, {
    accountId,
    runId,
    permission: "read",
  });
  await assertIdentifiedStudent(database, { run, studentId });
  return {
    items: await repository.findLatestResponses(database, { runId, studentId }),
  };
}

export function setExcusal(context, { accountId, runId, studentId, excused }) {
  return changeRun(
    context,
    { accountId, runId },
    async (transaction, { run }) => {
      await assertIdentifiedStudent(transaction, { run, studentId });
      const writeExcusal = excused
        ? repository.insertExcusal
        : repository.deleteExcusal;
      await writeExcusal(transaction, { runId, studentId });
      return [await recordRunEvent(transaction, runId, "run:update")];
    },
  );
}
