import keyBy from "lodash-es/keyBy.js";
import union from "lodash-es/union.js";
import { authorizeClass } from "../access/service.js";
import { EMPTY_FIGURES, loadRangeScope } from "../analytics/figures.js";
import { findEnrolledStudents } from "../analytics/repository.js";
import { formatCsv } from "./csv.js";
import { TABLE_BUILDERS_BY_LAYOUT } from "./layouts.js";
import * as repository from "./repository.js";

// No plan limits an export, so it covers the class's whole history.
const UNBOUNDED_RANGE = { from: null, to: null };

async function loadGradebook(database, { accountId, classId }) {
  const classRecord = await authorizeClass(database, {
    accountId,
    classId,
    permission: "read",
  });
  return {
    classRecord,
    scope: await loadRangeScope(database, classRecord, UNBOUNDED_RANGE),
    roster: await findEnrolledStudents(database, classId),
    quizRuns: await repository.findScoredRuns(database, classId),
  };
}

async function loadStudentGrades(
  database,
  { classRecord, scope, roster, quizRuns },
) {
  // A quiz can end while its session is live, and an excused mark in that session must still apply.
  const quizSessionIds = quizRuns.map((run) => run.sessionId);
  const rowSets = await Promise.all([
    repository.findStudentScores(database, scope.runIds),
    repository.findStudentAttendance(database, scope.sessionIds),
    repository.findStudentStatuses(
      database,
      union(scope.sessionIds, quizSessionIds),
    ),
    repository.findStudentExcusals(database, scope.runIds),
  ]);
  const rowLookups = rowSets.map((rows) => keyBy(rows, "studentId"));
  const defaults = {
    ...EMPTY_FIGURES,
    scoresByRunId: {},
    statusesBySessionId: {},
    excusedRunIds: [],
  };
  return roster.map((student) =>
    Object.assign(
      { ...defaults, ...student },
      ...rowLookups.map((rowsById) => rowsById[student.studentId]),
    ),
  );
}

export async function getGradebookSummary({ database }, request) {
  const { classRecord, scope, roster, quizRuns } = await loadGradebook(
    database,
    request,
  );
  return {
    className: classRecord.name,
    externalIdType: classRecord.externalIdType,
    studentCount: roster.length,
    sessionCount: scope.sessions.length,
    quizCount: quizRuns.length,
    missingUsernameCount: roster.filter((student) => !student.username).length,
  };
}

/** Resolves with the CSV text. */
export async function exportGradebook(
  { database },
  { layout, missedQuiz, ...request },
) {
  const gradebook = await loadGradebook(database, request);
  const table = TABLE_BUILDERS_BY_LAYOUT[layout]({
    sessions: gradebook.scope.sessions,
    quizRuns: gradebook.quizRuns,
    timeZone: gradebook.classRecord.timeZone,
    missedQuiz,
  });
  return formatCsv(table, await loadStudentGrades(database, gradebook));
}
