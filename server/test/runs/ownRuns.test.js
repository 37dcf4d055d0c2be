import assert from "node:assert/strict";
import { test } from "node:test";
import { moveAccountResponses } from "../../src/modules/runs/linkedRecords.js";
import {
  createAccount,
  createLinkedStudent,
  createStudent,
} from "../support/factories.js";
import { createActivity } from "../support/libraryFactories.js";
import { assertError, requestJson } from "../support/requests.js";
import {
  INCORRECT_ANSWER,
  countResponses,
  createLiveRun,
  createRunnableActivity,
  launchActivity,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

async function createEndedRun(app) {
  const fixture = await createLiveRun(app);
  const { client, student } = fixture;
  const question = await client.openQuestion();
  await client.submitAnswer(student, question);
  await client.endRun();
  return { ...fixture, question };
}

async function linkAnotherAccount(app, student) {
  const { database, clock } = app.context;
  const account = await createAccount(app);
  clock.advanceMinutes(5);
  await database.execute(
    "UPDATE students SET account_id = $2, linked_at = $3 WHERE id = $1",
    [student.id, account.id, clock.now()],
  );
  return account;
}

test("current-question returns the student's own answer", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student } = await createLiveRun(app);
  await client.submitAnswer(
    student,
    await client.openQuestion(),
    INCORRECT_ANSWER,
  );

  const { response } = await client.getCurrentQuestion(student);

  assert.deepEqual(response.answer, INCORRECT_ANSWER);
});

test("current-question returns isCorrect after the reveal", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student } = await createLiveRun(app);
  await client.submitAnswer(student, await client.openQuestion());
  await client.revealQuestion();

  assert.equal(
    (await client.getCurrentQuestion(student)).response.isCorrect,
    true,
  );
});

test("a second round starts without the student's first answer", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student } = await createLiveRun(app);
  await client.submitAnswer(student, await client.openQuestion());
  await client.closeQuestion();
  await client.createRound();

  assert.equal((await client.getCurrentQuestion(student)).response, null);
});

test("own-runs lists the student's score after the run ends", async (t) => {
  const { app } = await createTestApp(t);
  const { student, classRecord } = await createEndedRun(app);

  const { items } = await requestJson(
    app,
    student,
    `GET /classes/${classRecord.id}/own-runs`,
  );

  assert.equal(items[0].result.score, 100);
});

test("own-runs lists published activities but no drafts", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, student, classRecord, activity } =
    await createRunnableActivity(app);
  await createActivity(app, owner, { classId: classRecord.id });

  const body = await requestJson(
    app,
    student,
    `GET /classes/${classRecord.id}/own-runs`,
  );

  assert.deepEqual(
    body.upcomingActivities.map(({ id }) => id),
    [activity.id],
  );
});

test("open-runs lists only the open runs of the student's classes", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createEndedRun(app);
  const { run } = await launchActivity(app, fixture);
  await createLiveRun(app);

  const { items } = await requestJson(app, fixture.student, "GET /open-runs");

  assert.deepEqual(
    items.map(({ id }) => id),
    [run.id],
  );
});

test("an activity link resolves to its open run", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createEndedRun(app);
  const { run } = await launchActivity(app, fixture);

  const link = await requestJson(
    app,
    fixture.student,
    `GET /activities/${fixture.activity.id}/link`,
  );

  assert.deepEqual(link, { classId: run.classId, runId: run.id });
});

test("an account that links later sees neither the earlier score nor the answer", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student } = await createEndedRun(app);
  const account = await linkAnotherAccount(app, student);

  const { result, items } = await client.request(account, "GET /review");

  assert.deepEqual([result, items[0].response], [null, null]);
});

test("an account that links later cannot confirm the earlier answer by repeating it", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student, question } = await createEndedRun(app);
  const account = await linkAnotherAccount(app, student);

  assertError(
    await client.sendAnswer(account, question),
    409,
    "question_closed",
  );
});

test("moveAccountResponses moves the score to the other roster row", async (t) => {
  const { app, database } = await createTestApp(t);
  const { client, student, classRecord } = await createEndedRun(app);
  const targetStudent = await createStudent(app, classRecord);

  await moveAccountResponses(database, {
    accountId: student.accountId,
    fromStudentId: student.id,
    toStudentId: targetStudent.id,
  });

  assert.deepEqual(
    [await client.getScore(student), await client.getScore(targetStudent)],
    [null, 100],
  );
});

test("moveAccountResponses keeps both responses when the other row also answered", async (t) => {
  const { app, database } = await createTestApp(t);
  const { client, student, classRecord } = await createLiveRun(app);
  const targetStudent = await createLinkedStudent(app, classRecord);
  const question = await client.openQuestion();
  await client.submitAnswer(student, question);
  await client.submitAnswer(targetStudent, question, INCORRECT_ANSWER);

  await moveAccountResponses(database, {
    accountId: student.accountId,
    fromStudentId: student.id,
    toStudentId: targetStudent.id,
  });

  assert.equal(await countResponses(app), 2);
});
