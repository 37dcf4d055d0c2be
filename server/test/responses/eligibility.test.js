import assert from "node:assert/strict";
import { test } from "node:test";
import { createLinkedStudent } from "../support/factories.js";
import { assertError } from "../support/requests.js";
import {
  createLiveRun,
  createOpenQuestion,
  insertCheckIn,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

const CHECKED_IN_ONLY = { hasSession: true, checkedInOnly: true };

test("a checked-in-only run refuses a student without a record", async (t) => {
  const { app } = await createTestApp(t);
  const { client, student, question } = await createOpenQuestion(
    app,
    CHECKED_IN_ONLY,
  );

  assertError(
    await client.sendAnswer(student, question),
    403,
    "not_checked_in",
  );
});

for (const [status, expectedStatusCode] of [
  ["present", 201],
  ["late", 201],
  ["absent", 403],
  ["excused", 403],
]) {
  test(`a checked-in-only run returns ${expectedStatusCode} for status ${status}`, async (t) => {
    const { app } = await createTestApp(t);
    const { client, student, session, question } = await createOpenQuestion(
      app,
      CHECKED_IN_ONLY,
    );
    await insertCheckIn(app, session, student, { status });

    assert.equal(
      (await client.sendAnswer(student, question)).statusCode,
      expectedStatusCode,
    );
  });
}

test("a removed student's answer is 404", async (t) => {
  const { app } = await createTestApp(t);
  const { client, classRecord, question } = await createOpenQuestion(app);
  const student = await createLinkedStudent(app, classRecord, {
    status: "removed",
  });

  assertError(await client.sendAnswer(student, question), 404, "not_found");
});

test("a runQuestionId of another run is 404", async (t) => {
  const { app } = await createTestApp(t);
  const { student, question } = await createOpenQuestion(app);
  const { client: otherClient } = await createLiveRun(app);

  assertError(
    await otherClient.sendAnswer(student, question),
    404,
    "not_found",
  );
});

test("a run in an archived class takes no answers", async (t) => {
  const { app, database } = await createTestApp(t);
  const { client, student, question } = await createOpenQuestion(app);
  await database.execute("UPDATE classes SET archived = true");

  assertError(
    await client.sendAnswer(student, question),
    409,
    "class_archived",
  );
});

test("a run in a deleted class takes no answers", async (t) => {
  const { app, database, clock } = await createTestApp(t);
  const { client, student, question } = await createOpenQuestion(app);
  await database.execute("UPDATE classes SET deleted_at = $1", [clock.now()]);

  assertError(await client.sendAnswer(student, question), 404, "not_found");
});
