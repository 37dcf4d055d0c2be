import keyBy from "lodash-es/keyBy.js";
import { loadPage } from "../../lib/pagination.js";
import { authorizeClass } from "../access/service.js";
import {
  assertPacing,
  assertRunEnded,
  assertRunOpen,
  authorizeRun,
  changeRun,
} from "./access.js";
import {
  findScoreSummaries,
  findSelfPacedProgress,
} from "./countRepository.js";
import { isQuestionOpen, parseClosingTime } from "./deadlines.js";
import { recordRunEvent } from "./events.js";
import { getPendingExtraTime } from "./extraTime.js";
import { findRounds } from "./questionRepository.js";
import { addQuestionResults } from "./questionResults.js";
import * as repository from "./repository.js";
import { applyReveal, applyRunEnd } from "./transitions.js";

/** Resolves with everything that the monitor shows. */
export async function getRun({ database, clock }, { accountId, runId }) {
  const { run, classRecord } = await authorizeRun(database, {
    accountId,
    runId,
    permission: "read",
  });
  const questions = await addQuestionResults(
    database,
    await findRounds(database, { runId }),
  );
  const now = clock.now();
  const isLive = run.pacing === "live";
  const question = questions.find(isQuestionOpen);
  return {
    ...run,
    role: classRecord.role,
    isReadOnly: classRecord.archived,
    questions,
    extraTime:
      isLive && question
        ? await getPendingExtraTime(database, { run, question, now })
        : [],
    progress: isLive
      ? null
      : await findSelfPacedProgress(database, { run, now }),
    serverTime: clock.now(),
  };
}

export async function listRuns(
  { database },
  { accountId, classId, cursor, limit, ...filters },
) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  const { items: runs, nextCursor } = await loadPage(
    { cursor, limit },
    (page) =>
      repository.findClassRuns(database, { ...filters, ...page, classId }),
  );
  const endedRunIds = runs
    .filter((run) => run.endedAt !== null && !run.anonymous)
    .map((run) => run.id);
  const summariesByRunId = keyBy(
    await findScoreSummaries(database, endedRunIds),
    "runId",
  );
  return {
    items: runs.map((run) => ({
      ...run,
      respondentCount: summariesByRunId[run.id]?.respondentCount ?? null,
      averageScore: summariesByRunId[run.id]?.averageScore ?? null,
    })),
    nextCursor,
  };
}

export async function updateRun(context, { accountId, runId, closesAt }) {
  await changeRun(
    context,
    { accountId, runId },
    async (transaction, { run, now }) => {
      assertPacing(run, "self_paced");
      assertRunOpen(run);
      await repository.updateRunClosingTime(transaction, {
        runId,
        closesAt: parseClosingTime(closesAt, now),
      });
      return [await recordRunEvent(transaction, runId, "run:update")];
    },
  );
  return getRun(context, { accountId, runId });
}

export async function endRun(context, request) {
  await changeRun(context, request, (transaction, { run, now }) =>
    run.endedAt === null ? applyRunEnd(transaction, { run, now }) : [],
  );
  return getRun(context, request);
}

export async function revealRun(context, request) {
  await changeRun(context, request, (transaction, { run, now }) =>
    run.endedAt === null
      ? applyRunEnd(transaction, { run, now, shouldReveal: true })
      : applyReveal(transaction, { run, now }),
  );
  return getRun(context, request);
}

export function deleteRun(context, { accountId, runId }) {
  return changeRun(
    context,
    { accountId, runId, permission: "edit" },
    async (transaction, { run }) => {
      assertRunEnded(run);
      const event = await recordRunEvent(transaction, runId, "run:delete");
      await repository.deleteRun(transaction, runId);
      return [event];
    },
  );
}
