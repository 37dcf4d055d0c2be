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
} from "../support/analyticsFactories.js";
import { createStudent, insertRow } from "../support/factories.js";
import { assertError, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createClassWithStudent(app);
  const requestHistory = ({ id }) =>
    sendRequest(
      app,
      owner,
      `GET /classes/${classRecord.id}/students/${id}/analytics`,
    );
  const getHistory = async (subject = student) =>
    (await requestHistory(subject)).json();
  return { app, classRecord, student, requestHistory, getHistory };
}

test("a student's figures cover only that student", async (t) => {
  const { app, classRecord, student, getHistory } = await createFixture(t);
  const classmate = await createEarlyStudent(app, classRecord);
  await createAttendanceHistory(app, classmate, ["absent"]);
  const session = await createPastSession(app, classRecord, {
    records: [
      [student, "present"],
      [classmate, "present"],
    ],
  });
  await createPastRun(app, classRecord, {
    session,
    questions: buildAnsweredQuestions(student, [CORRECT_CHOICE, null]),
  });

  const { attendanceRate, participationRate, averageScore } =
    await getHistory();

  assert.deepEqual(
    [attendanceRate, participationRate, averageScore],
    [100, 50, 50],
  );
});

test("segmentConditions gives the reason for the segment", async (t) => {
  const { app, student, getHistory } = await createFixture(t);
  await createAttendanceHistory(app, student, ["present", "absent"]);

  assert.deepEqual((await getHistory()).segmentConditions, [
    { metric: "attendanceRate", comparison: "below", threshold: 60 },
  ]);
});

test("sessions lists every status, newest first", async (t) => {
  const { app, student, getHistory } = await createFixture(t);
  await createAttendanceHistory(app, student, ["present", "excused", "absent"]);

  const { sessions } = await getHistory();

  assert.deepEqual(
    sessions.map(({ status }) => status),
    ["absent", "excused", "present"],
  );
});

test("runs distinguishes an excused run from a missed one", async (t) => {
  const { app, classRecord, student, getHistory } = await createFixture(t);
  await createPastRun(app, classRecord, { daysAgo: 2, questions: [{}] });
  const excusedRun = await createPastRun(app, classRecord, { questions: [{}] });
  await insertRow(app, "run_excusals", {
    runId: excusedRun.id,
    studentId: student.id,
  });

  const { runs } = await getHistory();

  assert.deepEqual(
    runs.map(({ isExcused }) => isExcused),
    [true, false],
  );
});

test("runs leaves out an anonymous poll", async (t) => {
  const { app, classRecord, student, getHistory } = await createFixture(t);
  await createPastRun(app, classRecord, {
    kind: "poll",
    anonymous: true,
    questions: buildAnsweredQuestions(student, [0]),
  });

  assert.deepEqual((await getHistory()).runs, []);
});

test("runs leaves out a run that ended before the student enrolled", async (t) => {
  const { app, classRecord, getHistory } = await createFixture(t);
  await createPastRun(app, classRecord, { questions: [{}] });
  const newStudent = await createStudent(app, classRecord);

  assert.deepEqual((await getHistory(newStudent)).runs, []);
});

test("a student of another class is not found", async (t) => {
  const { app, requestHistory } = await createFixture(t);
  const otherClass = await createClassWithStudent(app);

  assertError(await requestHistory(otherClass.student), 404, "not_found");
});
