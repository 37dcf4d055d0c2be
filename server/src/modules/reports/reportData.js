import groupBy from "lodash-es/groupBy.js";
import keyBy from "lodash-es/keyBy.js";
import max from "lodash-es/max.js";
import min from "lodash-es/min.js";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import {
  loadClassFigures,
  loadRangeScope,
  loadSessionScope,
} from "../analytics/figures.js";
import { loadMissedQuestions } from "../analytics/insights.js";
import { getLocalDate, resolveRange } from "../analytics/ranges.js";
import { findFirstStartTime } from "../analytics/repository.js";
import { getDistributions } from "../runs/distributions.js";
import { findSession } from "../sessions/repository.js";
import * as repository from "./repository.js";

const MAX_TEXT_ANSWERS = 8;

/** Closes the open ends of `range` at the class's first date and at today, so that a report states its dates. */
async function loadCoveredRange(
  database,
  { classRecord, requestedRange, range, now },
) {
  const to = range.to ?? getLocalDate(now, classRecord.timeZone);
  const firstStartTime = await findFirstStartTime(database, classRecord.id);
  const firstDate = getLocalDate(firstStartTime ?? now, classRecord.timeZone);
  const from = requestedRange.from ?? max([range.from, firstDate]);
  return { from: min([from, to]), to };
}

export async function loadClassReportData(
  database,
  { classRecord, requestedRange = {}, now },
) {
  const range = resolveRange(requestedRange, classRecord, now);
  const scope = await loadRangeScope(database, classRecord, range);
  const [figures, missedQuestions] = await Promise.all([
    loadClassFigures(database, scope),
    loadMissedQuestions(database, scope),
  ]);
  return {
    ...figures,
    missedQuestions,
    range: await loadCoveredRange(database, {
      classRecord,
      requestedRange,
      range,
      now,
    }),
  };
}

export async function loadSessionReportData(
  database,
  { classRecord, sessionId },
) {
  const session = await findSession(database, sessionId);
  if (session?.classId !== classRecord.id) throw createNotFoundError();
  if (session.endedAt === null) {
    throw new ApiError(
      409,
      "report_session_live",
      `Session ${sessionId} must end before it has a report.`,
    );
  }

  const scope = await loadSessionScope(database, session);
  const figures = await loadClassFigures(database, scope);
  const recordsByStudentId = keyBy(
    await repository.findSessionRecords(database, sessionId),
    "studentId",
  );
  const rounds = await repository.findOpenedRounds(database, scope.runIds);
  const distributions = await getDistributions(database, rounds, {
    maxTextAnswers: MAX_TEXT_ANSWERS,
  });
  const questionsByRunId = groupBy(
    rounds.map((round) => ({
      ...round,
      distribution: distributions.get(round.id),
    })),
    "runId",
  );

  return {
    ...figures,
    session,
    students: figures.students
      .filter(({ studentId }) => studentId in recordsByStudentId)
      .map((student) => ({
        ...student,
        ...recordsByStudentId[student.studentId],
      })),
    runs: figures.runs
      .filter((run) => run.id in questionsByRunId)
      .map((run) => ({ ...run, questions: questionsByRunId[run.id] })),
  };
}
