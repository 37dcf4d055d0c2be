import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createRosterRows,
  importRoster,
  joinWithNewAccount,
  listRequests,
  listStudents,
} from "../support/classFactories.js";
import {
  createAccount,
  createClass,
  createLinkedStudent,
  createStudent,
} from "../support/factories.js";
import { assertError, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t, plan = "professor") {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app, { plan });
  const classRecord = await createClass(app, owner);
  const postApproveAll = () =>
    sendRequest(
      app,
      owner,
      `POST /classes/${classRecord.id}/enrollment-requests/approve-all`,
    );
  return { app, owner, classRecord, postApproveAll };
}

test("approve-all links matching requests and adds the others as new rows", async (t) => {
  const { app, owner, classRecord, postApproveAll } = await createFixture(t);
  const newAccount = await joinWithNewAccount(app, classRecord, {
    displayName: "Bao Nguyễn",
    externalId: "N1",
  });
  const matchingAccount = await joinWithNewAccount(app, classRecord, {
    externalId: "S1",
  });
  await importRoster(app, owner, classRecord, createRosterRows(1));

  await postApproveAll();

  const students = await listStudents(app, owner, classRecord);
  assert.deepEqual(
    students.map(({ externalId, accountId }) => [externalId, accountId]),
    [
      ["N1", newAccount.id],
      ["S1", matchingAccount.id],
    ],
  );
});

test("approve-all skips a request for a linked row", async (t) => {
  const { app, classRecord, postApproveAll } = await createFixture(t);
  await createLinkedStudent(app, classRecord, { externalId: "S1" });
  await joinWithNewAccount(app, classRecord, { externalId: "S1" });

  assert.deepEqual((await postApproveAll()).json(), {
    approvedCount: 0,
    skippedCount: 1,
  });
});

test("approve-all skips a name that is on the roster", async (t) => {
  const { app, classRecord, postApproveAll } = await createFixture(t);
  await createStudent(app, classRecord, { name: "Diallo, Amara" });
  await joinWithNewAccount(app, classRecord, { displayName: "Amara Diallo" });

  assert.deepEqual((await postApproveAll()).json(), {
    approvedCount: 0,
    skippedCount: 1,
  });
});

test("approve-all skips requests that share an externalId", async (t) => {
  const { app, classRecord, postApproveAll } = await createFixture(t);
  await joinWithNewAccount(app, classRecord, {
    displayName: "Bao Nguyễn",
    externalId: "n1",
  });
  await joinWithNewAccount(app, classRecord, {
    displayName: "Elif Yılmaz",
    externalId: "N1",
  });

  assert.deepEqual((await postApproveAll()).json(), {
    approvedCount: 0,
    skippedCount: 2,
  });
});

test("approve-all skips requests that share a name", async (t) => {
  const { app, classRecord, postApproveAll } = await createFixture(t);
  await joinWithNewAccount(app, classRecord, { displayName: "Bao Nguyễn" });
  await joinWithNewAccount(app, classRecord, { displayName: "Bao Nguyen" });

  assert.deepEqual((await postApproveAll()).json(), {
    approvedCount: 0,
    skippedCount: 2,
  });
});

test("approve-all beyond the student limit approves nobody", async (t) => {
  const { app, owner, classRecord, postApproveAll } = await createFixture(
    t,
    "free",
  );
  await importRoster(app, owner, classRecord, createRosterRows(59));
  await joinWithNewAccount(app, classRecord, { displayName: "Bao Nguyễn" });
  await joinWithNewAccount(app, classRecord, { displayName: "Elif Yılmaz" });

  assertError(await postApproveAll(), 402, "plan_limit");
  assert.equal((await listRequests(app, owner, classRecord)).length, 2);
});
