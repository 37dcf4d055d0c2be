import assert from "node:assert/strict";
import { test } from "node:test";
import { createLinkedStudent } from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import {
  createLiveRun,
  INCORRECT_ANSWER,
  insertCheckIn,
} from "../support/runFactories.js";
import { createLiveSession, postEdit } from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

function removeStudent(app, owner, student) {
  return requestJson(
    app,
    owner,
    `DELETE /classes/${student.classId}/students/${student.id}`,
  );
}

test("a run's average score leaves out a removed student", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student, client } = await createLiveRun(app);
  const removedStudent = await createLinkedStudent(app, classRecord);
  const question = await client.openQuestion();
  await client.submitAnswer(student, question);
  await client.submitAnswer(removedStudent, question, INCORRECT_ANSWER);
  await client.endRun();

  await removeStudent(app, owner, removedStudent);

  assert.equal((await client.getResults()).averageScore, 100);
});

test("a run's eligible count leaves out a removed student", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, session, student, client } = await createLiveRun(app, {
    hasSession: true,
  });
  await insertCheckIn(app, session, student);

  await removeStudent(app, owner, student);

  assert.equal((await client.getRun()).questions[0].eligibleCount, 0);
});

test("a removed student's manual mark can be cleared in a live session", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, session, student } = await createLiveSession(app);
  await postEdit(app, { session, student }, { status: "excused" });
  await removeStudent(app, owner, student);

  const response = await postEdit(app, { session, student }, { status: null });

  assert.equal(response.json().status, null);
});
