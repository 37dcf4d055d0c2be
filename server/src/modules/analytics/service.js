import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { authorizeSession } from "../sessions/access.js";
import {
  loadClassFigures,
  loadFigureLookup,
  loadRangeScope,
  loadSessionScope,
} from "./figures.js";
import {
  loadAbsentStudents,
  loadComparison,
  loadMissedQuestions,
} from "./insights.js";
import { getLocalDate, resolveRange } from "./ranges.js";
import * as repository from "./repository.js";
import { classifyStudent } from "./segments.js";

async function authorizeRange(
  { database, clock },
  { accountId, classId, from, to },
) {
  const classRecord = await authorizeClass(database, {
    accountId,
    classId,
    permission: "read",
  });
  const range = resolveRange({ from, to }, classRecord, clock.now());
  const scope = await loadRangeScope(database, classRecord, range);
  return { classRecord, range, scope };
}

export async function getClassAnalytics(context, request) {
  const { database } = context;
  const { classRecord, range, scope } = await authorizeRange(context, request);
  const firstStartTime = await repository.findFirstStartTime(
    database,
    classRecord.id,
  );
  const absentStudents = await loadAbsentStudents(database, scope);

  return {
    ...(await loadClassFigures(database, scope)),
    range,
    timeZone: classRecord.timeZone,
    firstDate:
      firstStartTime && getLocalDate(firstStartTime, classRecord.timeZone),
    absentStudentCount: absentStudents.length,
  };
}

export async function getClassInsights(context, request) {
  const { database, clock } = context;
  const { classRecord, scope } = await authorizeRange(context, request);
  const [absentStudents, comparison, missedQuestions] = await Promise.all([
    loadAbsentStudents(database, scope),
    loadComparison(database, {
      classRecord,
      requestedRange: request,
      now: clock.now(),
    }),
    loadMissedQuestions(database, scope),
  ]);
  return {
    timeZone: classRecord.timeZone,
    absentStudents,
    comparison,
    missedQuestions,
  };
}

export async function getStudentAnalytics(context, request) {
  const { database } = context;
  const { classId, studentId } = request;
  const { classRecord, scope } = await authorizeRange(context, request);
  const student = await repository.findStudent(database, {
    classId,
    studentId,
  });
  if (!student) throw createNotFoundError();

  const getFigures = await loadFigureLookup(database, scope, studentId);
  const figures = getFigures(studentId);
  const { segment, conditions } = classifyStudent(figures);
  return {
    ...student,
    ...figures,
    segment,
    segmentConditions: conditions,
    timeZone: classRecord.timeZone,
    sessions: await repository.findStudentRecords(database, {
      ...scope,
      studentId,
    }),
    runs: await repository.findStudentRuns(database, { ...scope, studentId }),
  };
}

export async function getSessionSummary(
  { database },
  { accountId, sessionId },
) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  const figures = await loadClassFigures(
    database,
    await loadSessionScope(database, session),
  );
  return {
    ...figures,
    students: figures.students.map(({ studentId, averageScore }) => ({
      studentId,
      score: averageScore,
    })),
  };
}
