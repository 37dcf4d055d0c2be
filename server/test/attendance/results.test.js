import assert from "node:assert/strict";
import { test } from "node:test";
import { createLinkedStudent, createStudent } from "../support/factories.js";
import {
  createLiveSession,
  endSession,
  getAttendance,
  getCurrentCodes,
  getHistory,
  postCheckIn,
  postCurrentQr,
  postEdit,
} from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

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
