import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createPastSession, setPlan } from "../support/analyticsFactories.js";
import { createAssistant, createOwnedClass } from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const postReport = (body, actor = owner) =>
    sendRequest(app, actor, "POST /reports", {
      classId: classRecord.id,
      ...body,
    });
  return {
    app,
    database,
    owner,
    classRecord,
    postReport,
    createReport: (body, actor = owner) =>
      requestJson(app, actor, "POST /reports", {
        classId: classRecord.id,
        ...body,
      }),
    async listFileKeys(actor = owner) {
      const { items } = await requestJson(app, actor, "GET /reports");
      return items.map(({ fileKey }) => fileKey);
    },
  };
}

for (const plan of ["free", "instructor"]) {
  test(`POST /reports exceeds limit pdf_export on plan ${plan}`, async (t) => {
    const { app, owner, postReport } = await createFixture(t);
    await setPlan(app, owner, plan);

    const response = await postReport();

    assertError(response, 402, "plan_limit");
    assert.equal(response.json().details.limit, "pdf_export");
  });
}

test("POST /reports applies limit analytics_history to its range", async (t) => {
  const { app, owner, postReport } = await createFixture(t);
  await setPlan(app, owner, "associate");

  const response = await postReport({ range: { from: "2020-01-01" } });

  assert.equal(response.json().details.limit, "analytics_history");
});

test("POST /reports refuses a session of another class", async (t) => {
  const { app, postReport } = await createFixture(t);
  const session = await createPastSession(
    app,
    (await createOwnedClass(app)).classRecord,
  );

  assertError(await postReport({ sessionId: session.id }), 404, "not_found");
});

test("POST /reports refuses a live session", async (t) => {
  const { app, classRecord, postReport } = await createFixture(t);
  const session = await createPastSession(app, classRecord, { endedAt: null });

  assertError(
    await postReport({ sessionId: session.id }),
    409,
    "report_session_live",
  );
});

test("concurrent requests with one id store one report", async (t) => {
  const { createReport, listFileKeys } = await createFixture(t);
  const id = randomUUID();

  const [, report] = await Promise.all([
    createReport({ id }),
    createReport({ id }),
  ]);

  assert.deepEqual(await listFileKeys(), [report.fileKey]);
});

test("the id of another account's report does not return that report", async (t) => {
  const { app, createReport, postReport } = await createFixture(t);
  const { id } = await createReport();
  const other = await createOwnedClass(app);

  assertError(
    await postReport({ id, classId: other.classRecord.id }, other.owner),
    404,
    "not_found",
  );
});

test("a stored report downloads after a downgrade", async (t) => {
  const { app, owner, createReport } = await createFixture(t);
  const { fileKey } = await createReport();
  await setPlan(app, owner, "free");

  const { url } = await requestJson(app, owner, `GET /reports/${fileKey}`);

  assert.match((await app.inject(url)).body, /^%PDF-/);
});

test("DELETE /reports/:fileKey invalidates the signed URL", async (t) => {
  const { app, owner, createReport } = await createFixture(t);
  const { fileKey, url } = await createReport();

  await requestJson(app, owner, `DELETE /reports/${fileKey}`);

  assertError(await app.inject(url), 404, "not_found");
});

test("a removed assistant loses access to the reports that they exported", async (t) => {
  const { app, database, classRecord, createReport, listFileKeys } =
    await createFixture(t);
  const assistant = await createAssistant(app, classRecord);
  const { url } = await createReport({}, assistant);

  await database.execute("DELETE FROM class_assistants");

  assert.deepEqual(await listFileKeys(assistant), []);
  assertError(await app.inject(url), 404, "not_found");
});

test("GET /reports leaves out the reports of a class in cloud backup", async (t) => {
  const { database, createReport, listFileKeys } = await createFixture(t);
  await createReport();

  await database.execute("UPDATE classes SET deleted_at = created_at");

  assert.deepEqual(await listFileKeys(), []);
});

for (const tableName of ["classes", "accounts"]) {
  test(`deleting from ${tableName} deletes the stored reports`, async (t) => {
    const { database, createReport } = await createFixture(t);
    await createReport();

    await database.execute(`DELETE FROM ${tableName}`);

    assert.deepEqual(await database.queryRows("SELECT id FROM reports"), []);
  });
}
