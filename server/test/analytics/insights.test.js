import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildAnsweredQuestions,
  CORRECT_CHOICE,
  createAttendanceHistory,
  createClassWithStudent,
  createEarlyStudent,
  createPastRun,
  createPastSession,
  setPlan,
  WRONG_CHOICE,
} from "../support/analyticsFactories.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t, studentOverrides) {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createClassWithStudent(
    app,
    {},
    studentOverrides,
  );
  return {
    app,
    owner,
    classRecord,
    student,
    getInsights: (query = "") =>
      requestJson(
        app,
        owner,
        `GET /classes/${classRecord.id}/insights?${query}`,
      ),
    /** Resolves with one response per element of `values`, each from a new student. */
    buildResponses: (values) =>
      Promise.all(
        values.map(async (value) => [
          await createEarlyStudent(app, classRecord),
          value,
        ]),
      ),
  };
}

test("absentStudents lists a student who missed the last 3 sessions, with the last attendance", async (t) => {
  const { app, student, getInsights } = await createFixture(t);
  const [session] = await createAttendanceHistory(app, student, [
    "late",
    "absent",
    "absent",
    "absent",
  ]);

  assert.deepEqual((await getInsights()).absentStudents, [
    {
      studentId: student.id,
      externalId: student.externalId,
      name: student.name,
      lastAttendedAt: session.startedAt.toISOString(),
    },
  ]);
});

for (const statuses of [
  ["absent", "absent"],
  ["absent", "absent", "excused", "absent"],
  ["absent", "absent", "absent", "late"],
]) {
  test(`absentStudents leaves out the history ${statuses.join(", ")}`, async (t) => {
    const { app, student, getInsights } = await createFixture(t);
    await createAttendanceHistory(app, student, statuses);

    assert.deepEqual((await getInsights()).absentStudents, []);
  });
}

test("absentStudents leaves out a removed student", async (t) => {
  const { app, student, getInsights } = await createFixture(t, {
    status: "removed",
  });
  await createAttendanceHistory(app, student, ["absent", "absent", "absent"]);

  assert.deepEqual((await getInsights()).absentStudents, []);
});

test("comparison uses the equally long range before the requested one", async (t) => {
  const { app, student, getInsights } = await createFixture(t);
  await createAttendanceHistory(app, student, [
    "absent",
    "absent",
    "present",
    "present",
    "present",
  ]);

  const { comparison } = await getInsights("from=2027-01-09&to=2027-01-10");

  const emptyRates = { participationRate: null, averageScore: null };
  assert.deepEqual(comparison, {
    current: {
      from: "2027-01-09",
      to: "2027-01-10",
      attendanceRate: 100,
      ...emptyRates,
    },
    previous: {
      from: "2027-01-07",
      to: "2027-01-08",
      attendanceRate: 50,
      ...emptyRates,
    },
  });
});

test("comparison without a range uses the last 30 days", async (t) => {
  const { app, classRecord, getInsights } = await createFixture(t);
  await createPastSession(app, classRecord, { daysAgo: 40 });

  const { current } = (await getInsights()).comparison;

  assert.deepEqual([current.from, current.to], ["2026-12-13", "2027-01-11"]);
});

test("comparison is null when the previous range starts before the plan's history", async (t) => {
  const { app, owner, classRecord, getInsights } = await createFixture(t);
  await setPlan(app, owner, "free");
  await createPastSession(app, classRecord, { daysAgo: 400 });

  assert.equal((await getInsights("from=2026-03-01")).comparison, null);
});

test("comparison is null for the widest valid range", async (t) => {
  const { getInsights } = await createFixture(t);

  assert.equal(
    (await getInsights("from=1000-01-01&to=2999-12-31")).comparison,
    null,
  );
});

test("missedQuestions is ordered by ascending correctRate", async (t) => {
  const { app, classRecord, buildResponses, getInsights } =
    await createFixture(t);
  await createPastRun(app, classRecord, {
    questions: [
      { responses: await buildResponses([0, 1]) },
      { responses: await buildResponses([0, 1, 2, 3]) },
    ],
  });

  const { missedQuestions } = await getInsights();

  assert.deepEqual(
    missedQuestions.map(({ correctRate }) => correctRate),
    [25, 50],
  );
});

test("missedQuestions gives the most frequent wrong choice", async (t) => {
  const { app, classRecord, buildResponses, getInsights } =
    await createFixture(t);
  await createPastRun(app, classRecord, {
    questions: [{ responses: await buildResponses([0, 0, 0, 1, 3, 3]) }],
  });

  const [{ wrongAnswer, wrongAnswerCount }] = (await getInsights())
    .missedQuestions;

  assert.deepEqual([wrongAnswer, wrongAnswerCount], [["Lysosome"], 2]);
});

test("missedQuestions groups wrong text answers by their normalized form", async (t) => {
  const { app, classRecord, buildResponses, getInsights } =
    await createFixture(t);
  const responses = await buildResponses([
    "diffusion",
    "diffusion",
    "OSMOSIS",
    "Osmosis",
    "Osmosis",
  ]);
  await createPastRun(app, classRecord, {
    questions: [
      { type: "short_text", acceptedAnswers: ["mitosis"], responses },
    ],
  });

  const [{ wrongAnswer, wrongAnswerCount }] = (await getInsights())
    .missedQuestions;

  assert.deepEqual([wrongAnswer, wrongAnswerCount], [["Osmosis"], 3]);
});

test("missedQuestions leaves out a voided question", async (t) => {
  const { app, classRecord, student, getInsights } = await createFixture(t);
  await createPastRun(app, classRecord, {
    questions: [{ voided: true, responses: [[student, WRONG_CHOICE]] }],
  });

  assert.deepEqual((await getInsights()).missedQuestions, []);
});

test("missedQuestions ignores a wrong answer that a second round corrected", async (t) => {
  const { app, classRecord, student, getInsights } = await createFixture(t);
  const [firstRound, secondRound] = buildAnsweredQuestions(student, [
    WRONG_CHOICE,
    CORRECT_CHOICE,
  ]);
  await createPastRun(app, classRecord, {
    questions: [
      firstRound,
      { ...secondRound, questionIndex: 0, roundNumber: 2 },
    ],
  });

  assert.deepEqual((await getInsights()).missedQuestions, []);
});
