import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import round from "lodash-es/round.js";
import {
  CORRECT_CHOICE,
  createEarlyStudent,
  createPastRun,
  createPastSession,
  WRONG_CHOICE,
} from "../support/analyticsFactories.js";
import { createOwnedClass, insertRow } from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";
import { calculateFigures } from "./naiveFigures.js";

const STUDENT_COUNT = 5;

const generatePerStudent = (arbitrary) =>
  fc.array(arbitrary, { minLength: STUDENT_COUNT, maxLength: STUDENT_COUNT });
const generateBiased = (commonValue, rareValue) =>
  fc.nat(4).map((value) => (value === 4 ? rareValue : commonValue));

const minuteArbitrary = fc.nat(6);
const roundArbitrary = fc.record({
  closeMinute: minuteArbitrary,
  choices: generatePerStudent(
    fc.constantFrom(null, CORRECT_CHOICE, WRONG_CHOICE),
  ),
});
const questionArbitrary = fc.record({
  isOpened: generateBiased(true, false),
  hasKey: generateBiased(true, false),
  voided: generateBiased(false, true),
  rounds: fc.array(roundArbitrary, { minLength: 1, maxLength: 3 }),
});
const runsArbitrary = fc.array(
  fc.record({
    excusals: generatePerStudent(generateBiased(false, true)),
    questions: fc.array(questionArbitrary, { minLength: 1, maxLength: 3 }),
  }),
  { maxLength: 2 },
);
// A student without a record was added after the session.
const recordArbitrary = fc.option(
  fc.record({
    status: fc.constantFrom("present", "present", "late", "absent", "excused"),
    checkInMinute: fc.option(minuteArbitrary, { nil: undefined }),
  }),
);
const classArbitrary = fc.record({
  statuses: generatePerStudent(generateBiased("enrolled", "removed")),
  sessions: fc.array(
    fc.record({
      records: generatePerStudent(recordArbitrary),
      runs: runsArbitrary,
    }),
    { maxLength: 6 },
  ),
  standaloneRuns: runsArbitrary,
});

function buildRounds(
  { isOpened, hasKey, voided, rounds },
  questionIndex,
  students,
) {
  const columns = {
    questionIndex,
    voided,
    correct: hasKey ? [CORRECT_CHOICE] : null,
  };
  if (!isOpened) return [{ ...columns, openedAt: null, closedAt: null }];
  return rounds.map(({ closeMinute, choices }, roundIndex) => ({
    ...columns,
    roundNumber: roundIndex + 1,
    closeMinute,
    responses: choices.flatMap((choice, index) =>
      choice === null ? [] : [[students[index], choice]],
    ),
  }));
}

async function storeRuns(app, { classRecord, students, session }, runModels) {
  for (const { questions, excusals } of runModels) {
    const run = await createPastRun(app, classRecord, {
      session,
      questions: questions.flatMap((question, index) =>
        buildRounds(question, index, students),
      ),
    });
    for (const student of students.filter(
      (student, index) => excusals[index],
    )) {
      await insertRow(app, "run_excusals", {
        runId: run.id,
        studentId: student.id,
      });
    }
  }
}

async function storeClass(app, { statuses, sessions, standaloneRuns }) {
  const { owner, classRecord } = await createOwnedClass(app);
  const students = await Promise.all(
    statuses.map((status, index) =>
      createEarlyStudent(app, classRecord, {
        status,
        name: `Student ${index}`,
      }),
    ),
  );
  for (const { records, runs } of sessions) {
    const session = await createPastSession(app, classRecord, {
      records: records.flatMap((record, index) =>
        record ? [[students[index], record.status, record.checkInMinute]] : [],
      ),
    });
    await storeRuns(app, { classRecord, students, session }, runs);
  }
  await storeRuns(app, { classRecord, students }, standaloneRuns);
  return { owner, classRecord };
}

/** Rounds the mean, whose last bits depend on the order of summation. */
function pickFigures({
  attendanceRate,
  participationRate,
  averageScore,
  segment,
  students,
}) {
  return {
    attendanceRate,
    participationRate,
    averageScore: averageScore && round(averageScore, 8),
    segment,
    students: students?.map(pickFigures),
  };
}

test("GET /classes/:classId/analytics equals a naive calculation on random classes", async (t) => {
  const { app } = await createTestApp(t);

  await fc.assert(
    fc.asyncProperty(classArbitrary, async (classModel) => {
      const { owner, classRecord } = await storeClass(app, classModel);

      const analytics = await requestJson(
        app,
        owner,
        `GET /classes/${classRecord.id}/analytics`,
      );

      assert.deepEqual(
        pickFigures(analytics),
        pickFigures(calculateFigures(classModel)),
      );
    }),
    { seed: 20270111, numRuns: 50 },
  );
});
