import countBy from "lodash-es/countBy.js";
import { getRangeBounds } from "./ranges.js";
import * as repository from "./repository.js";
import { classifyStudent, SEGMENTS } from "./segments.js";

// A scope is the ended sessions and ended runs of one class that a set of figures covers.

export const EMPTY_FIGURES = {
  recordCount: 0,
  attendedCount: 0,
  attendanceRate: null,
  offeredCount: 0,
  answeredCount: 0,
  participationRate: null,
  averageScore: null,
};

function createScope(classId, sessions, runs) {
  return {
    classId,
    sessions,
    runs,
    sessionIds: sessions.map((session) => session.id),
    runIds: runs.map((run) => run.id),
  };
}

export async function loadRangeScope(database, classRecord, range) {
  const filter = {
    classId: classRecord.id,
    ...getRangeBounds(range, classRecord.timeZone),
  };
  return createScope(
    classRecord.id,
    await repository.findEndedSessions(database, filter),
    await repository.findEndedRuns(database, filter),
  );
}

export async function loadSessionScope(database, session) {
  const runs = await repository.findEndedSessionRuns(database, session.id);
  return createScope(session.classId, [session], runs);
}

/**
 * Resolves with `getFigures(id)`, where `id` identifies the class or one of its students, sessions or runs.
 * The figures pool the enrolled students, or cover only `studentId` when it is given.
 */
export async function loadFigureLookup(database, scope, studentId = null) {
  const rowSets = await Promise.all([
    repository.findAttendanceFigures(database, { ...scope, studentId }),
    repository.findRunFigures(database, { ...scope, studentId }),
  ]);
  const figuresById = new Map();
  const getFigures = (id) => figuresById.get(id) ?? EMPTY_FIGURES;
  for (const { groupId, ...figures } of rowSets.flat()) {
    figuresById.set(groupId, { ...getFigures(groupId), ...figures });
  }
  return getFigures;
}

/** Resolves with the figures of the class and of each session, run and enrolled student in `scope`. */
export async function loadClassFigures(database, scope) {
  const roster = await repository.findEnrolledStudents(database, scope.classId);
  const getFigures = await loadFigureLookup(database, scope);

  const students = roster.map(({ studentId, externalId, name }) => {
    const figures = getFigures(studentId);
    const { segment } = classifyStudent(figures);
    return { studentId, externalId, name, ...figures, segment };
  });
  const countsBySegment = countBy(students, "segment");

  return {
    ...getFigures(scope.classId),
    students,
    segmentCounts: Object.fromEntries(
      SEGMENTS.map((segment) => [segment, countsBySegment[segment] ?? 0]),
    ),
    sessions: scope.sessions.map(({ id, startedAt }) => ({
      sessionId: id,
      startedAt,
      ...getFigures(id),
    })),
    runs: scope.runs.map((run) => ({ ...run, ...getFigures(run.id) })),
  };
}
