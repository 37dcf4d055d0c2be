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
  WRONG_CHOICE,
} from "../support/analyticsFactories.js";
import { createAssistant, insertRow } from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createClassWithStudent(app);
  return {
    app,
    owner,
    classRecord,
    student,
    getAnalytics: (actor = owner) =>
      requestJson(app, actor, `GET /classes/${classRecord.id}/analytics`),
    /** Creates a run in a session where the student is present, from `checkInMinute` or by a manual mark. */
    async createAttendedRun({ checkInMinute, ...options }) {
      const session = await createPastSession(app, classRecord, {
        records: [[student, "present", checkInMinute]],
      });
      return createPastRun(app, classRecord, { session, ...options });
    },
  };
}

test("attendanceRate counts late as attended and leaves out excused", async (t) => {
  const { app, student, getAnalytics } = await createFixture(t);
  await createAttendanceHistory(app, student, [
    "present",
    "present",
    "late",
    "absent",
    "absent",
    "excused",
  ]);

  assert.equal((await getAnalytics()).attendanceRate, 60);
});

test("a class without history has null figures", async (t) => {
  const { getAnalytics } = await createFixture(t);

  const { attendanceRate, participationRate, averageScore } =
    await getAnalytics();

  assert.deepEqual(
    [attendanceRate, participationRate, averageScore],
    [null, null, null],
  );
});

test("a question that closed before the check-in is not offered", async (t) => {
  const { student, createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({
    checkInMinute: 20,
    questions: [
      { closeMinute: 19 },
      { closeMinute: 21, responses: [[student, WRONG_CHOICE]] },
    ],
  });

  assert.equal((await getAnalytics()).participationRate, 100);
});

test("a manual mark is offered every question of the session", async (t) => {
  const { createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({ questions: [{ closeMinute: 1 }] });

  assert.equal((await getAnalytics()).participationRate, 0);
});

test("a question with two rounds counts once in participationRate", async (t) => {
  const { student, createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({
    questions: [
      { responses: [[student, WRONG_CHOICE]] },
      { questionIndex: 0, roundNumber: 2 },
    ],
  });

  assert.equal((await getAnalytics()).participationRate, 100);
});

test("the latest answered round is scored", async (t) => {
  const { student, createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({
    questions: [
      { responses: [[student, CORRECT_CHOICE]] },
      {
        questionIndex: 0,
        roundNumber: 2,
        responses: [[student, WRONG_CHOICE]],
      },
    ],
  });

  assert.equal((await getAnalytics()).averageScore, 0);
});

test("a voided question is outside the score", async (t) => {
  const { student, createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({
    questions: [{ responses: [[student, CORRECT_CHOICE]] }, { voided: true }],
  });

  assert.equal((await getAnalytics()).averageScore, 100);
});

test("an excusal removes the run from score and participation", async (t) => {
  const { app, student, createAttendedRun, getAnalytics } =
    await createFixture(t);
  const run = await createAttendedRun({ questions: [{}] });
  await insertRow(app, "run_excusals", {
    runId: run.id,
    studentId: student.id,
  });

  const { participationRate, averageScore } = await getAnalytics();

  assert.deepEqual([participationRate, averageScore], [null, null]);
});

test("an anonymous poll does not reveal who answered through participationRate", async (t) => {
  const { student, createAttendedRun, getAnalytics } = await createFixture(t);
  await createAttendedRun({
    kind: "poll",
    anonymous: true,
    questions: buildAnsweredQuestions(student, [0]),
  });

  assert.equal((await getAnalytics()).students[0].participationRate, null);
});

test("a removed student is outside the class's figures", async (t) => {
  const { app, classRecord, student, getAnalytics } = await createFixture(t);
  const removedStudent = await createEarlyStudent(app, classRecord, {
    status: "removed",
  });
  await createPastSession(app, classRecord, {
    records: [
      [student, "present"],
      [removedStudent, "absent"],
    ],
  });

  assert.equal((await getAnalytics()).attendanceRate, 100);
});

test("an assistant reads the same figures as the owner", async (t) => {
  const { app, classRecord, student, getAnalytics } = await createFixture(t);
  await createAttendanceHistory(app, student, ["present", "absent"]);
  const assistant = await createAssistant(app, classRecord);

  assert.deepEqual(await getAnalytics(assistant), await getAnalytics());
});

test("GET /sessions/:sessionId/summary covers only that session", async (t) => {
  const { app, owner, student, createAttendedRun } = await createFixture(t);
  await createAttendanceHistory(app, student, ["absent"]);
  await createAttendedRun({ questions: [{}] });
  const run = await createAttendedRun({
    questions: buildAnsweredQuestions(student, [
      CORRECT_CHOICE,
      WRONG_CHOICE,
      WRONG_CHOICE,
      null,
    ]),
  });

  assert.deepEqual(
    await requestJson(app, owner, `GET /sessions/${run.sessionId}/summary`),
    {
      attendanceRate: 100,
      participationRate: 75,
      averageScore: 25,
      students: [{ studentId: student.id, score: 25 }],
    },
  );
});
