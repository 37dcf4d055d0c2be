import assert from "node:assert/strict";
import { test } from "node:test";
import pick from "lodash-es/pick.js";
import {
  createLinkedStudent,
  createOwnedClass,
  createStudent,
} from "../support/factories.js";
import { assertError, sendRequest } from "../support/requests.js";
import {
  createLiveSession,
  endSession,
  getAttendance,
  getCurrentCodes,
  getHistory,
  getRecord,
  postCheckIn,
  postCurrentQr,
  postEdit,
} from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

function postPastSession(app, { owner, classRecord }, body) {
  return sendRequest(
    app,
    owner,
    `POST /classes/${classRecord.id}/past-sessions`,
    {
      startedAt: "2027-01-04T09:00:00Z",
      initialStatus: "present",
      ...body,
    },
  );
}

async function recordPastSession(app, fixture, body) {
  return {
    ...(await postPastSession(app, fixture, body)).json(),
    staff: fixture.owner,
  };
}

async function createSharedInstallationSession(app) {
  const fixture = await createLiveSession(app);
  const { classRecord, session } = fixture;
  await postCurrentQr(app, { ...fixture, installationId: "shared" });
  for (const [name, installationId] of [
    ["Bao", "shared"],
    ["Chloé", "own"],
    ["Dmitri"],
    ["Elif"],
  ]) {
    const student = await createLinkedStudent(app, classRecord, { name });
    await postCurrentQr(app, { session, student, installationId });
  }
  return fixture;
}

test("only check-ins that share an installationId are flagged", async (t) => {
  const { app } = await createTestApp(t);
  const { session } = await createSharedInstallationSession(app);

  const { items } = await getAttendance(app, session);

  assert.deepEqual(
    items
      .filter((item) => item.isFlagged)
      .map((item) => [item.name, item.status]),
    [
      ["Amara Diallo", "present"],
      ["Bao", "present"],
    ],
  );
});

test("the history names the other students of the same installation", async (t) => {
  const { app } = await createTestApp(t);

  const { sameInstallationStudents } = await getHistory(
    app,
    await createSharedInstallationSession(app),
  );

  assert.deepEqual(
    sameInstallationStudents.map((student) => student.name),
    ["Bao"],
  );
});

test("methodTotals counts QR, code and manual records, and no automatic absence", async (t) => {
  const { app } = await createTestApp(t);
  const { classRecord, session, student } = await createLiveSession(app);
  const { fallbackCode } = await getCurrentCodes(app, session);
  await postCurrentQr(app, { session, student });
  await postCheckIn(app, await createLinkedStudent(app, classRecord), {
    fallbackCode,
  });
  await postEdit(
    app,
    { session, student: await createStudent(app, classRecord) },
    { status: "present" },
  );
  await createStudent(app, classRecord);
  await endSession(app, session);

  assert.deepEqual((await getAttendance(app, session)).methodTotals, {
    qr: 1,
    code: 1,
    manual: 1,
  });
});

for (const [initialStatus, method] of [
  ["present", "manual"],
  ["absent", null],
]) {
  test(`a past session with initialStatus ${initialStatus} gives each student that status`, async (t) => {
    const { app } = await createTestApp(t);
    const fixture = await createOwnedClass(app);
    const student = await createStudent(app, fixture.classRecord);

    const session = await recordPastSession(app, fixture, { initialStatus });

    const record = await getRecord(app, { session, student });
    assert.deepEqual(pick(record, "status", "method"), {
      status: initialStatus,
      method,
    });
  });
}

test("a past session can be recorded while another session is live", async (t) => {
  const { app } = await createTestApp(t);

  assert.equal(
    (await recordPastSession(app, await createLiveSession(app))).state,
    "ended",
  );
});

test("clearing a mark in a past session leaves an absence", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createOwnedClass(app);
  const student = await createStudent(app, fixture.classRecord);
  const session = await recordPastSession(app, fixture);

  assert.equal(
    (await postEdit(app, { session, student }, { status: null })).json().status,
    "absent",
  );
});

test("a past session with a future startedAt returns start_in_future", async (t) => {
  const { app } = await createTestApp(t);

  const response = await postPastSession(app, await createOwnedClass(app), {
    startedAt: "2027-01-11T10:00:01Z",
  });

  assertError(response, 400, "start_in_future");
});
