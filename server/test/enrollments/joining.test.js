import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createRosterRows,
  importRoster,
  joinClass,
  joinWithNewAccount,
  listEnrollments,
  listRequests,
} from "../support/classFactories.js";
import {
  createAccount,
  createLinkedStudent,
  createOwnedClass,
  createStudent,
} from "../support/factories.js";
import { assertError, sendRequest } from "../support/requests.js";
import {
  getRecord,
  postCurrentQr,
  startSession,
} from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

const email = "adiallo@example.edu";

async function createFixture(t, classOverrides) {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app, classOverrides);
  const listReasons = async () =>
    (await listRequests(app, owner, classRecord)).map(
      (request) => request.reason,
    );
  return { app, owner, classRecord, listReasons };
}

test("a matching externalId enrolls at once, regardless of case", async (t) => {
  const { app, classRecord } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "r0912204" });

  const { enrollment } = await joinWithNewAccount(app, classRecord, {
    externalId: " R0912204 ",
  });

  assert.equal(enrollment.status, "enrolled");
});

test("a matching account email enrolls at once", async (t) => {
  const { app, classRecord } = await createFixture(t);
  await createStudent(app, classRecord, { email });

  const { enrollment } = await joinWithNewAccount(app, classRecord, { email });

  assert.equal(enrollment.status, "enrolled");
});

test("externalId selects one of several rows that share the email", async (t) => {
  const { app, classRecord } = await createFixture(t);
  await createStudent(app, classRecord, { email });
  await createStudent(app, classRecord, {
    email,
    externalId: "S2",
    name: "Bao Nguyễn",
  });

  const { enrollment } = await joinWithNewAccount(app, classRecord, {
    email,
    externalId: "S2",
  });

  assert.equal(enrollment.initials, "B. N.");
});

test("joinCode ignores case and spaces", async (t) => {
  const { app, classRecord } = await createFixture(t, { joinCode: "K7M4QX" });

  const { enrollment } = await joinWithNewAccount(app, { joinCode: "k7m 4qx" });

  assert.equal(enrollment.classId, classRecord.id);
});

test("an unknown externalId gives a request with reason no_match", async (t) => {
  const { app, classRecord, listReasons } = await createFixture(t);

  await joinWithNewAccount(app, classRecord, { externalId: "S1" });

  assert.deepEqual(await listReasons(), ["no_match"]);
});

test("an externalId and email of different rows give reason different_rows", async (t) => {
  const { app, classRecord, listReasons } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "S1" });
  await createStudent(app, classRecord, { email });

  await joinWithNewAccount(app, classRecord, { externalId: "S1", email });

  assert.deepEqual(await listReasons(), ["different_rows"]);
});

test("the externalId of a linked row gives reason row_linked", async (t) => {
  const { app, classRecord, listReasons } = await createFixture(t);
  await createLinkedStudent(app, classRecord, { externalId: "S1" });

  await joinWithNewAccount(app, classRecord, { externalId: "S1" });

  assert.deepEqual(await listReasons(), ["row_linked"]);
});

test("the externalId of a removed row gives reason row_removed", async (t) => {
  const { app, classRecord, listReasons } = await createFixture(t);
  await createStudent(app, classRecord, {
    externalId: "S1",
    status: "removed",
  });

  await joinWithNewAccount(app, classRecord, { externalId: "S1" });

  assert.deepEqual(await listReasons(), ["row_removed"]);
});

test("a name that is on the roster in another order gives reason same_name", async (t) => {
  const { app, classRecord, listReasons } = await createFixture(t);
  await createStudent(app, classRecord, { name: "Castañón, Efraín J." });

  await joinWithNewAccount(app, classRecord, {
    displayName: "efrain castanon",
  });

  assert.deepEqual(await listReasons(), ["same_name"]);
});

test("a request has reason roster_match after its row is imported", async (t) => {
  const { app, owner, classRecord, listReasons } = await createFixture(t);
  await joinWithNewAccount(app, classRecord, { externalId: "S1" });

  await importRoster(app, owner, classRecord, createRosterRows(1));

  assert.deepEqual(await listReasons(), ["roster_match"]);
});

test("a removed student who types another row's externalId stays pending", async (t) => {
  const { app, classRecord } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord, {
    status: "removed",
  });
  await createStudent(app, classRecord, { externalId: "S2" });

  assert.equal(
    (await joinClass(app, student, classRecord, "S2")).status,
    "pending",
  );
});

test("concurrent joins with one externalId link one account", async (t) => {
  const { app, classRecord } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "S1" });

  const accounts = await Promise.all(
    Array.from({ length: 3 }, () =>
      joinWithNewAccount(app, classRecord, { externalId: "S1" }),
    ),
  );

  assert.deepEqual(
    accounts.map((account) => account.enrollment.status).sort(),
    ["enrolled", "pending", "pending"],
  );
});

test("joining again with another externalId keeps an enrolled account's link", async (t) => {
  const { app, classRecord } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord);
  await createStudent(app, classRecord, {
    externalId: "S2",
    name: "Bao Nguyễn",
  });
  const expected = await listEnrollments(app, student);

  await joinClass(app, student, classRecord, "S2");

  assert.deepEqual(await listEnrollments(app, student), expected);
});

test("joining again with a corrected externalId counts the pending check-in", async (t) => {
  const { app, owner, classRecord } = await createFixture(t);
  const student = await createStudent(app, classRecord, { externalId: "S1" });
  const account = await joinWithNewAccount(app, classRecord, {
    externalId: "S7",
  });
  const session = await startSession(app, owner, classRecord);
  await postCurrentQr(app, { session, student: account });

  await joinClass(app, account, classRecord, "S1");

  assert.equal((await getRecord(app, { session, student })).status, "present");
});

test("an archived class returns class_not_joinable", async (t) => {
  const { app, classRecord } = await createFixture(t, { archived: true });

  const response = await sendRequest(
    app,
    await createAccount(app),
    "POST /enrollments",
    { joinCode: classRecord.joinCode },
  );

  assertError(response, 409, "class_not_joinable");
});

test("a deleted class returns join_code_not_found", async (t) => {
  const { app, classRecord } = await createFixture(t, {
    deletedAt: new Date(),
  });

  const response = await sendRequest(
    app,
    await createAccount(app),
    "POST /enrollments",
    { joinCode: classRecord.joinCode },
  );

  assertError(response, 404, "join_code_not_found");
});

test("10 wrong codes block the account on every server process", async (t) => {
  const { app, classRecord } = await createFixture(t);
  const { app: otherApp } = await createTestApp(t, {});
  const account = await createAccount(app);
  await Promise.all(
    Array.from({ length: 10 }, () =>
      sendRequest(app, account, "POST /enrollments", { joinCode: "000000" }),
    ),
  );

  const response = await sendRequest(otherApp, account, "POST /enrollments", {
    joinCode: classRecord.joinCode,
  });

  assertError(response, 429, "too_many_attempts");
});
