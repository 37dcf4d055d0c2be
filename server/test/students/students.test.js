import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createRosterRows,
  importRoster,
  listStudents,
} from "../support/classFactories.js";
import {
  createAccount,
  createClass,
  createLinkedStudent,
  createOwnedClass,
  createStudent,
} from "../support/factories.js";
import {
  assertError,
  getStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import {
  createLiveSession,
  endSession,
  postCurrentQr,
  startSession,
} from "../support/sessionFactories.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

const studentBody = { externalId: "0041872", name: "Amara Diallo" };

async function createFixture(t, plan = "professor") {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app, { plan });
  const classRecord = await createClass(app, owner);
  return {
    app,
    owner,
    classRecord,
    path: `/classes/${classRecord.id}/students`,
  };
}

test("students are sorted by name, regardless of case and accents", async (t) => {
  const { app, owner, classRecord } = await createFixture(t);
  for (const name of ["Zoë", "Éloi", "de la Peña"]) {
    await createStudent(app, classRecord, { name });
  }

  const students = await listStudents(app, owner, classRecord);

  assert.deepEqual(
    students.map((student) => student.name),
    ["de la Peña", "Éloi", "Zoë"],
  );
});

test("a listed student has an attendanceRate over ended sessions", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session, student } = await createLiveSession(app);
  await postCurrentQr(app, { session, student });
  await endSession(app, session);
  await endSession(app, await startSession(app, owner, classRecord));

  const [{ attendanceRate }] = await listStudents(app, owner, classRecord);

  assert.equal(attendanceRate, 50);
});

test("adding a student lowercases the email", async (t) => {
  const { app, owner, path } = await createFixture(t);

  const { email } = await requestJson(app, owner, `POST ${path}`, {
    ...studentBody,
    email: "ADiallo@Example.edu",
  });

  assert.equal(email, "adiallo@example.edu");
});

test("a retried add with the same id returns the same student", async (t) => {
  const { app, owner, path } = await createFixture(t);
  const body = { ...studentBody, id: randomUUID() };
  const student = await requestJson(app, owner, `POST ${path}`, body);

  assert.deepEqual(
    await requestJson(app, owner, `POST ${path}`, body),
    student,
  );
});

test("adding an enrolled externalId in another case returns external_id_taken", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "É12a" });

  const response = await sendRequest(app, owner, `POST ${path}`, {
    ...studentBody,
    externalId: "é12A",
  });

  assertError(response, 409, "external_id_taken");
});

test("adding a removed student's externalId restores the row", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t);
  const student = await createStudent(app, classRecord, {
    ...studentBody,
    status: "removed",
  });

  const { id, status } = await requestJson(
    app,
    owner,
    `POST ${path}`,
    studentBody,
  );

  assert.deepEqual([id, status], [student.id, "enrolled"]);
});

test("concurrent adds do not exceed the student limit", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t, "free");
  await importRoster(app, owner, classRecord, createRosterRows(59));

  const responses = await Promise.all(
    ["A", "B", "C"].map((externalId) =>
      sendRequest(app, owner, `POST ${path}`, { ...studentBody, externalId }),
    ),
  );

  assert.deepEqual(getStatusCodes(responses), [201, 402, 402]);
});

test("PATCH stores timeMultiplier and keeps the other fields", async (t) => {
  const { app, owner, path } = await createFixture(t);
  const student = await requestJson(app, owner, `POST ${path}`, {
    ...studentBody,
    email: "adiallo@example.edu",
  });

  await requestJson(app, owner, `PATCH ${path}/${student.id}`, {
    timeMultiplier: 1.5,
  });

  assert.deepEqual(await requestJson(app, owner, `GET ${path}/${student.id}`), {
    ...student,
    timeMultiplier: 1.5,
  });
});

test("PATCH refuses another student's externalId", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t);
  const student = await createStudent(app, classRecord);
  const { externalId } = await createStudent(app, classRecord);

  const response = await sendRequest(
    app,
    owner,
    `PATCH ${path}/${student.id}`,
    { externalId },
  );

  assertError(response, 409, "external_id_taken");
});

test("a studentId of another class returns not_found", async (t) => {
  const { app, owner, path } = await createFixture(t);
  const { classRecord: otherClass } = await createOwnedClass(app);
  const student = await createStudent(app, otherClass);

  assertError(
    await sendRequest(app, owner, `DELETE ${path}/${student.id}`),
    404,
    "not_found",
  );
});

test("a student who is removed and restored keeps records, link and extra time", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord, {
    timeMultiplier: 2,
  });
  await endSession(app, await startSession(app, owner, classRecord));
  const expected = await listStudents(app, owner, classRecord);

  await requestJson(app, owner, `DELETE ${path}/${student.id}`);
  await requestJson(app, owner, `POST ${path}/${student.id}/restore`);

  assert.deepEqual(await listStudents(app, owner, classRecord), expected);
});

test("restoring a student checks the student limit", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t, "free");
  const student = await createStudent(app, classRecord, { status: "removed" });
  await importRoster(app, owner, classRecord, createRosterRows(60));

  assertError(
    await sendRequest(app, owner, `POST ${path}/${student.id}/restore`),
    402,
    "plan_limit",
  );
});

test("removing a student disconnects their socket", async (t) => {
  const { app, owner, classRecord, path } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord);
  const disconnection = waitForEvent(
    await connectSocket(t, app, student),
    "disconnect",
  );

  await requestJson(app, owner, `DELETE ${path}/${student.id}`);

  assert.equal(await disconnection, "io server disconnect");
});
