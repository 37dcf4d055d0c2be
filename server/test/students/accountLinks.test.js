import assert from "node:assert/strict";
import { test } from "node:test";
import { insertResponse, listEnrollments } from "../support/classFactories.js";
import {
  createClass,
  createLinkedStudent,
  createStudent,
} from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import {
  createLiveSession,
  endSession,
  getRecord,
  postCurrentQr,
} from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app, database } = await createTestApp(t);
  const fixture = await createLiveSession(app);
  const accountPath = `/classes/${fixture.classRecord.id}/students/${fixture.student.id}/account`;
  return {
    ...fixture,
    app,
    database,
    unlinkAccount: () =>
      requestJson(app, fixture.owner, `DELETE ${accountPath}`),
    postMove: (target) =>
      sendRequest(app, fixture.owner, `POST ${accountPath}/move`, {
        targetStudentId: target.id,
      }),
  };
}

test("unlinking ends the account's enrollment", async (t) => {
  const { app, student, unlinkAccount } = await createFixture(t);

  await unlinkAccount();

  assert.deepEqual(await listEnrollments(app, student), []);
});

test("unlinking keeps the row's attendance record", async (t) => {
  const { app, session, student, unlinkAccount } = await createFixture(t);
  await postCurrentQr(app, { session, student });

  await unlinkAccount();

  assert.equal((await getRecord(app, { session, student })).status, "present");
});

test("moving links the account to the target row", async (t) => {
  const { app, classRecord, student, postMove } = await createFixture(t);
  const target = await createStudent(app, classRecord);

  const { id, accountId } = (await postMove(target)).json();

  assert.deepEqual([id, accountId], [target.id, student.accountId]);
});

test("moving transfers the account's check-ins", async (t) => {
  const { app, classRecord, session, student, postMove } =
    await createFixture(t);
  const target = await createStudent(app, classRecord);
  await postCurrentQr(app, { session, student });
  await endSession(app, session);

  await postMove(target);

  assert.equal(
    (await getRecord(app, { session, student: target })).status,
    "present",
  );
  assert.equal((await getRecord(app, { session, student })).status, "absent");
});

test("moving transfers the account's responses", async (t) => {
  const { app, database, classRecord, student, postMove } =
    await createFixture(t);
  const target = await createStudent(app, classRecord);
  await insertResponse(app, classRecord, student);

  await postMove(target);

  assert.deepEqual(
    await database.queryRows("SELECT student_id FROM responses"),
    [{ studentId: target.id }],
  );
});

test("moving to a linked row returns student_already_linked", async (t) => {
  const { app, classRecord, postMove } = await createFixture(t);

  assertError(
    await postMove(await createLinkedStudent(app, classRecord)),
    409,
    "student_already_linked",
  );
});

test("moving to a removed row returns target_student_removed", async (t) => {
  const { app, classRecord, postMove } = await createFixture(t);
  const target = await createStudent(app, classRecord, { status: "removed" });

  assertError(await postMove(target), 409, "target_student_removed");
});

test("moving from an unlinked row returns student_not_linked", async (t) => {
  const { app, classRecord, postMove, unlinkAccount } = await createFixture(t);
  await unlinkAccount();

  assertError(
    await postMove(await createStudent(app, classRecord)),
    409,
    "student_not_linked",
  );
});

test("moving to a row of another class returns not_found", async (t) => {
  const { app, owner, postMove } = await createFixture(t);
  const target = await createStudent(app, await createClass(app, owner));

  assertError(await postMove(target), 404, "not_found");
});
