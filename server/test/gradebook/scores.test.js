import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createPastRun,
  createPastSession,
  setPlan,
} from "../support/analyticsFactories.js";
import { createStudent, insertRow } from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import { createGradebookFixture } from "./gradebookFixture.js";

const QUIZ_COLUMN = "Cell structure 2027-01-10";

const unansweredQuizCases = [
  ["absent", "blank", ""],
  ["absent", "zero", "0"],
  ["excused", "zero", ""],
  ["present", "blank", "0"],
];

for (const [status, missedQuiz, expectedCell] of unansweredQuizCases) {
  test(`an unanswered quiz is "${expectedCell}" for status ${status} and missedQuiz ${missedQuiz}`, async (t) => {
    const { app, classRecord, student, exportRows } =
      await createGradebookFixture(t);
    const session = await createPastSession(app, classRecord, {
      records: [[student, status]],
    });
    await createPastRun(app, classRecord, { session, questions: [{}] });

    const [row] = await exportRows(`missedQuiz=${missedQuiz}`);

    assert.equal(row[QUIZ_COLUMN], expectedCell);
  });
}

test("missedQuiz zero leaves a student who is excused from the run blank", async (t) => {
  const { app, classRecord, student, exportRows } =
    await createGradebookFixture(t);
  const run = await createPastRun(app, classRecord, { questions: [{}] });
  await insertRow(app, "run_excusals", {
    runId: run.id,
    studentId: student.id,
  });

  const [row] = await exportRows("missedQuiz=zero");

  assert.equal(row[QUIZ_COLUMN], "");
});

test("missedQuiz zero leaves a student who enrolled after the run blank", async (t) => {
  const { app, classRecord, exportRows } = await createGradebookFixture(
    t,
    {},
    { enrolledAt: "2027-01-11T09:00:00Z" },
  );
  await createPastRun(app, classRecord, { questions: [{}] });

  const [row] = await exportRows("missedQuiz=zero");

  assert.equal(row[QUIZ_COLUMN], "");
});

const unexportedRuns = {
  "a poll": { kind: "poll", questions: [{}] },
  "an open quiz": { endedAt: null, questions: [{}] },
  "a quiz whose questions are all voided": { questions: [{ voided: true }] },
};

for (const [description, runOptions] of Object.entries(unexportedRuns)) {
  test(`${description} has no column`, async (t) => {
    const { app, classRecord, exportLines } = await createGradebookFixture(t);
    await createPastRun(app, classRecord, runOptions);

    const [header] = await exportLines("layout=moodle");

    assert.equal(header, "ID number,Email address,Attendance");
  });
}

test("the free plan exports history older than 12 months", async (t) => {
  const { app, owner, classRecord, student, exportRows } =
    await createGradebookFixture(t);
  await setPlan(app, owner, "free");
  await createPastSession(app, classRecord, {
    daysAgo: 500,
    records: [[student, "present"]],
  });

  const [row] = await exportRows();

  assert.equal(row.Attendance, "100");
});

test("a removed student has no row", async (t) => {
  const { exportRows } = await createGradebookFixture(
    t,
    {},
    { status: "removed" },
  );

  assert.deepEqual(await exportRows(), []);
});

test("GET /classes/:classId/gradebook counts the students without a username", async (t) => {
  const { app, owner, classRecord } = await createGradebookFixture(t);
  await createStudent(app, classRecord);

  const summary = await requestJson(
    app,
    owner,
    `GET /classes/${classRecord.id}/gradebook`,
  );

  assert.equal(summary.missingUsernameCount, 1);
});
