import assert from "node:assert/strict";
import { test } from "node:test";
import { createRosterRows, listStudents } from "../support/classFactories.js";
import {
  createAccount,
  createClass,
  createStudent,
} from "../support/factories.js";
import {
  assertError,
  getStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t, plan = "professor") {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app, { plan });
  const classRecord = await createClass(app, owner);
  return {
    app,
    classRecord,
    postCommit: (rows, options) =>
      sendRequest(app, owner, `POST /classes/${classRecord.id}/roster/commit`, {
        rows,
        ...options,
      }),
    listRoster: (status) => listStudents(app, owner, classRecord, status),
    getClass: () => requestJson(app, owner, `GET /classes/${classRecord.id}`),
  };
}

function getExternalIds(students) {
  return students.map((student) => student.externalId);
}

test("commit stores only the valid rows", async (t) => {
  const { postCommit, listRoster } = await createFixture(t);
  const [firstRow, secondRow] = createRosterRows(2);

  await postCommit([firstRow, firstRow, { ...secondRow, name: null }]);

  assert.deepEqual(getExternalIds(await listRoster()), ["S1"]);
});

test("commit stores 3,000 rows", async (t) => {
  const { postCommit, listRoster } = await createFixture(t);

  await postCommit(createRosterRows(3000));

  assert.equal((await listRoster()).length, 3000);
});

test("a repeated commit at the plan limit succeeds without adding students", async (t) => {
  const { postCommit } = await createFixture(t, "free");
  await postCommit(createRosterRows(60));

  const response = await postCommit(createRosterRows(60));

  assert.deepEqual(response.json().validRows, []);
});

test("a commit that exceeds the plan changes nothing", async (t) => {
  const { app, classRecord, postCommit, listRoster } = await createFixture(
    t,
    "free",
  );
  await createStudent(app, classRecord, { externalId: "X1" });

  const response = await postCommit(createRosterRows(61), {
    removeMissing: true,
  });

  assertError(response, 402, "plan_limit");
  assert.deepEqual(getExternalIds(await listRoster()), ["X1"]);
});

test("concurrent commits do not exceed the student limit", async (t) => {
  const { postCommit } = await createFixture(t, "free");
  const rows = createRosterRows(80);

  const responses = await Promise.all([
    postCommit(rows.slice(0, 40)),
    postCommit(rows.slice(40)),
  ]);

  assert.deepEqual(getStatusCodes(responses), [200, 402]);
});

test("commit fills an empty email and username from a duplicate row", async (t) => {
  const { app, classRecord, postCommit, listRoster } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "S1" });

  await postCommit([{ ...createRosterRows(1)[0], username: "adiallo" }]);

  const [{ email, username }] = await listRoster();
  assert.deepEqual([email, username], ["s1@example.edu", "adiallo"]);
});

test("a duplicate row does not overwrite a name or email", async (t) => {
  const { app, classRecord, postCommit, listRoster } = await createFixture(t);
  await createStudent(app, classRecord, {
    externalId: "S1",
    email: "adiallo@example.edu",
  });
  const expected = await listRoster();

  await postCommit(createRosterRows(1));

  assert.deepEqual(await listRoster(), expected);
});

test("commit restores the row of a removed student", async (t) => {
  const { app, classRecord, postCommit, listRoster } = await createFixture(t);
  const student = await createStudent(app, classRecord, {
    externalId: "s1",
    status: "removed",
  });

  await postCommit(createRosterRows(1));

  assert.equal((await listRoster())[0].id, student.id);
});

test("commit keeps missing students by default", async (t) => {
  const { postCommit, listRoster } = await createFixture(t);
  await postCommit(createRosterRows(2));

  await postCommit(createRosterRows(1));

  assert.deepEqual(getExternalIds(await listRoster()), ["S1", "S2"]);
});

test("removeMissing removes the students that are not in the file", async (t) => {
  const { postCommit, listRoster } = await createFixture(t);
  await postCommit(createRosterRows(2));

  await postCommit(createRosterRows(1), { removeMissing: true });

  assert.deepEqual(getExternalIds(await listRoster("removed")), ["S2"]);
});

test("students removed by removeMissing do not count against the limit", async (t) => {
  const { postCommit } = await createFixture(t, "free");
  const rows = createRosterRows(61);
  await postCommit(rows.slice(0, 60));

  const response = await postCommit(rows.slice(1), { removeMissing: true });

  assert.equal(response.statusCode, 200);
});

test("removeMissing is refused when a row is rejected", async (t) => {
  const { postCommit } = await createFixture(t);

  const response = await postCommit(
    [{ lineNumber: 2, externalId: "S1", name: null }],
    { removeMissing: true },
  );

  assertError(response, 409, "roster_has_rejected_rows");
});

test("commit records externalIdType email when every ID is the email", async (t) => {
  const { postCommit, getClass } = await createFixture(t);

  await postCommit(
    createRosterRows(2).map((row) => ({ ...row, externalId: row.email })),
  );

  assert.equal((await getClass()).externalIdType, "email");
});

test("commit records externalIdType canvas for hasCanvasIds", async (t) => {
  const { postCommit, getClass } = await createFixture(t);

  await postCommit(createRosterRows(1), { hasCanvasIds: true });

  assert.equal((await getClass()).externalIdType, "canvas");
});

test("a commit into a non-empty roster keeps externalIdType", async (t) => {
  const { postCommit, getClass } = await createFixture(t);
  await postCommit(createRosterRows(1));

  await postCommit(createRosterRows(2), { hasCanvasIds: true });

  assert.equal((await getClass()).externalIdType, "institution");
});
