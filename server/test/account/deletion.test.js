import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTaughtClass,
  findTablesContaining,
} from "../support/accountFactories.js";
import { createPopulatedClass } from "../support/bulkFactories.js";
import {
  createAccount,
  createAssistant,
  TEST_PASSWORD,
} from "../support/factories.js";
import { sendBurst } from "../support/httpClient.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import {
  getCurrentCodes,
  postCheckIn,
  postEdit,
  startSession,
} from "../support/sessionFactories.js";
import {
  connectSocket,
  subscribeSocket,
  waitForEvent,
} from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

function deleteAccount(app, account) {
  return requestJson(app, account, "POST /account/deletion", {
    password: TEST_PASSWORD,
  });
}

test("GET /account/deletion counts only the account's own data", async (t) => {
  const { app } = await createTestApp(t);
  const { owner } = await createTaughtClass(app);
  await createTaughtClass(app);

  assert.deepEqual(await requestJson(app, owner, "GET /account/deletion"), {
    classCount: 1,
    studentCount: 1,
    sessionCount: 1,
    runCount: 1,
    reportCount: 1,
    activityCount: 1,
    questionCount: 1,
    postCount: 0,
    commentCount: 0,
    enrollmentCount: 0,
    hasStoreSubscription: false,
  });
});

test("a wrong password deletes nothing", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);

  const response = await sendRequest(app, account, "POST /account/deletion", {
    password: "wrong-password",
  });

  assertError(response, 403, "wrong_password");
  assert.equal(
    (await requestJson(app, account, "GET /account")).id,
    account.id,
  );
});

test("after deletion no table references the instructor or their class data", async (t) => {
  const { app, database } = await createTestApp(t);
  const { owner, classRecord, student, session, activity, run } =
    await createTaughtClass(app);
  await postEdit(app, { session, student, author: owner }, { status: "late" });
  const ids = [owner, classRecord, student, session, activity, run].map(
    (record) => record.id,
  );

  await deleteAccount(app, owner);

  assert.deepEqual(
    await findTablesContaining(database, [owner.email, ...ids]),
    [],
  );
});

test("deletion leaves another instructor's data unchanged", async (t) => {
  const { app } = await createTestApp(t);
  const { owner } = await createTaughtClass(app);
  const { owner: otherOwner } = await createTaughtClass(app);
  const originalCounts = await requestJson(
    app,
    otherOwner,
    "GET /account/deletion",
  );

  await deleteAccount(app, owner);

  assert.deepEqual(
    await requestJson(app, otherOwner, "GET /account/deletion"),
    originalCounts,
  );
});

test("deleting a student's account unlinks their roster row and keeps its records", async (t) => {
  const { app, database } = await createTestApp(t);
  const { student } = await createTaughtClass(app);

  await deleteAccount(app, student);

  for (const tableName of ["students", "attendance_records", "responses"]) {
    assert.deepEqual(
      await database.queryRows(`SELECT account_id FROM ${tableName}`),
      [{ accountId: null }],
      tableName,
    );
  }
});

test("deleting a student's account sends class:update to the staff", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createTaughtClass(app);
  const socket = await connectSocket(t, app, owner);
  await subscribeSocket(socket, "class", classRecord.id);
  const update = waitForEvent(socket, "class:update");

  await deleteAccount(app, student);

  assert.deepEqual(await update, { classId: classRecord.id });
});

test("deletion disconnects the sockets of the owner and of every class member", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createTaughtClass(app);
  const actors = [owner, student, await createAssistant(app, classRecord)];
  const sockets = await Promise.all(
    actors.map((actor) => connectSocket(t, app, actor)),
  );
  const disconnections = Promise.all(
    sockets.map((socket) => waitForEvent(socket, "disconnect")),
  );

  await deleteAccount(app, owner);

  assert.deepEqual(await disconnections, Array(3).fill("io server disconnect"));
});

test("deleting the owner during a burst of check-ins causes no server error", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, students } = await createPopulatedClass(app, 600);
  const session = await startSession(app, owner, classRecord);
  const { qrPayload } = await getCurrentCodes(app, session);
  // A low concurrency keeps the burst running until the password is verified.
  const burst = sendBurst(
    students,
    (student) => postCheckIn(app, student, { qrPayload }),
    5,
  );

  await deleteAccount(app, owner);

  assert.deepEqual(
    (await burst)
      .map(({ statusCode }) => statusCode)
      .filter((statusCode) => statusCode >= 500),
    [],
  );
});
