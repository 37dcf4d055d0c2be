import assert from "node:assert/strict";
import { test } from "node:test";
import { createRosterRows, listStudents } from "../support/classFactories.js";
import {
  createClass,
  createOwnedClass,
  createStudent,
} from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const validRow = {
  lineNumber: 2,
  externalId: "S1",
  name: "Amara Diallo",
  email: "adiallo@example.edu",
  username: null,
};

async function createFixture(t) {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const route = `POST /classes/${classRecord.id}/roster/preview`;
  const previewRows = (...rows) => requestJson(app, owner, route, { rows });
  return { app, owner, classRecord, route, previewRows };
}

function getReasons(rows) {
  return rows.map(({ lineNumber, reason }) => [lineNumber, reason]);
}

for (const [description, fields, reason] of [
  ["a null externalId", { externalId: null }, "missing_id"],
  ["a blank name", { name: " " }, "missing_name"],
  ["a malformed email", { email: "adiallo@example" }, "invalid_email"],
  [
    "externalId 1.23457E+11",
    { externalId: "1.23457E+11" },
    "scientific_notation_id",
  ],
  [
    "externalId 1,23457E+11",
    { externalId: "1,23457E+11" },
    "scientific_notation_id",
  ],
  [
    "an externalId of 255 characters",
    { externalId: "7".repeat(255) },
    "id_too_long",
  ],
  ["a name of 201 characters", { name: "a".repeat(201) }, "name_too_long"],
  [
    "a username of 255 characters",
    { username: "a".repeat(255) },
    "username_too_long",
  ],
  ["a NUL character", { name: "Amara\0" }, "invalid_characters"],
  ["a lone surrogate", { username: "a\ud800" }, "invalid_characters"],
]) {
  test(`preview rejects ${description} with ${reason}`, async (t) => {
    const { previewRows } = await createFixture(t);

    const { rejectedRows } = await previewRows({ ...validRow, ...fields });

    assert.deepEqual(getReasons(rejectedRows), [[2, reason]]);
  });
}

test("preview accepts externalId 27E1042", async (t) => {
  const { previewRows } = await createFixture(t);
  const row = { ...validRow, externalId: "27E1042" };

  assert.deepEqual((await previewRows(row)).validRows, [row]);
});

test("preview normalizes whitespace and the case of emails", async (t) => {
  const { previewRows } = await createFixture(t);

  const { validRows } = await previewRows({
    lineNumber: 2,
    externalId: " S1 ",
    name: "Amara\nDiallo\u00a0",
    email: "ADiallo@Example.EDU",
  });

  assert.deepEqual(validRows, [validRow]);
});

test("preview flags a later row whose externalId differs only in case", async (t) => {
  const { previewRows } = await createFixture(t);

  const { duplicateRows } = await previewRows(validRow, {
    ...validRow,
    lineNumber: 3,
    externalId: "s1",
  });

  assert.deepEqual(getReasons(duplicateRows), [[3, "id_in_file"]]);
});

test("preview flags an externalId that is in the class", async (t) => {
  const { app, classRecord, previewRows } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "s1" });

  const { duplicateRows } = await previewRows(validRow);

  assert.deepEqual(getReasons(duplicateRows), [[2, "id_in_class"]]);
});

test("preview flags an email that is in the class", async (t) => {
  const { app, classRecord, previewRows } = await createFixture(t);
  await createStudent(app, classRecord, { email: validRow.email });

  const { duplicateRows } = await previewRows(validRow);

  assert.deepEqual(getReasons(duplicateRows), [[2, "email_in_class"]]);
});

test("preview ignores the students of another class", async (t) => {
  const { app, owner, previewRows } = await createFixture(t);
  await createStudent(app, await createClass(app, owner), { externalId: "S1" });

  assert.deepEqual((await previewRows(validRow)).validRows, [validRow]);
});

test("preview lists the enrolled students that are missing from the file", async (t) => {
  const { app, classRecord, previewRows } = await createFixture(t);
  await createStudent(app, classRecord, { externalId: "S1" });
  await createStudent(app, classRecord, { externalId: "S2" });

  const { missingStudents } = await previewRows(validRow);

  assert.deepEqual(
    missingStudents.map((student) => student.externalId),
    ["S2"],
  );
});

test("missingStudents is empty when a row is rejected", async (t) => {
  const { app, classRecord, previewRows } = await createFixture(t);
  await createStudent(app, classRecord);

  const { missingStudents } = await previewRows({
    ...validRow,
    externalId: null,
  });

  assert.deepEqual(missingStudents, []);
});

test("preview stores no student", async (t) => {
  const { app, owner, classRecord, previewRows } = await createFixture(t);

  await previewRows(validRow);

  assert.deepEqual(await listStudents(app, owner, classRecord), []);
});

test("preview returns every row of an import that exceeds the plan", async (t) => {
  const { app, previewRows } = await createFixture(t);
  await app.context.database.execute("UPDATE accounts SET plan = 'free'");

  const { validRows } = await previewRows(...createRosterRows(120));

  assert.equal(validRows.length, 120);
});

test("preview refuses 3,001 rows and names the limit", async (t) => {
  const { app, owner, route } = await createFixture(t);

  const response = await sendRequest(app, owner, route, {
    rows: createRosterRows(3001),
  });

  assertError(response, 400, "validation_failed");
  assert.equal(response.json().details.limit, 3000);
});
