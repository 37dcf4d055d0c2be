import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createPairedDisplay,
  createUnpairedDisplay,
  getDisplayState,
} from "../support/displayFactories.js";
import { createAssistant, createOwnedClass } from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createLiveRun } from "../support/runFactories.js";
import { createLiveSession, endSession } from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

async function assertRevoked(app, display) {
  assertError(
    await sendRequest(app, display, "GET /displays/state"),
    401,
    "invalid_token",
  );
}

test("unpairing revokes the token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);

  await requestJson(
    app,
    owner,
    `DELETE /classes/${classRecord.id}/displays/${display.id}`,
  );

  await assertRevoked(app, display);
});

test("unpairing through another class leaves the display paired", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);
  const other = await createOwnedClass(app);

  await sendRequest(
    app,
    other.owner,
    `DELETE /classes/${other.classRecord.id}/displays/${display.id}`,
  );

  const { items } = await requestJson(
    app,
    owner,
    `GET /classes/${classRecord.id}/displays`,
  );
  assert.deepEqual(
    items.map((item) => item.id),
    [display.id],
  );
});

test("ending the session revokes the token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);

  await endSession(app, session);

  await assertRevoked(app, display);
});

test("reopening the session does not restore the token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);

  await endSession(app, session);
  await requestJson(app, owner, `POST /sessions/${session.id}/reopen`);

  await assertRevoked(app, display);
});

test("ending a run without a session revokes the token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, client } = await createLiveRun(app);
  const display = await createPairedDisplay(app, owner, classRecord);

  await client.endRun();

  await assertRevoked(app, display);
});

test("ending a run in a session keeps the token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, client } = await createLiveRun(app, {
    hasSession: true,
  });
  const display = await createPairedDisplay(app, owner, classRecord);

  await client.endRun();

  assert.equal((await getDisplayState(app, display)).run, null);
});

test("deleting the class revokes the token", async (t) => {
  const { app, clock, database } = await createTestApp(t);
  const { owner, classRecord } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);

  await database.execute("UPDATE classes SET deleted_at = $1", [clock.now()]);

  await assertRevoked(app, display);
});

test("removing an assistant revokes the display that they paired", async (t) => {
  const { app, database } = await createTestApp(t);
  const { classRecord } = await createLiveSession(app);
  const display = await createPairedDisplay(
    app,
    await createAssistant(app, classRecord),
    classRecord,
  );

  await database.execute("DELETE FROM class_assistants");

  await assertRevoked(app, display);
});

test("the purge job deletes only expired displays", async (t) => {
  const { app, clock, database } = await createTestApp(t);
  const { owner, classRecord } = await createLiveSession(app);
  const { id } = await createPairedDisplay(app, owner, classRecord);
  await createUnpairedDisplay(app);
  clock.advanceMinutes(5);

  await app.context.scheduler.runJob("purgeExpiredDisplays");

  assert.deepEqual(await database.queryRows("SELECT id FROM displays"), [
    { id },
  ]);
});
