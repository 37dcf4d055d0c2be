import assert from "node:assert/strict";
import { test } from "node:test";
import { insertEmptyRun, listClasses } from "../support/classFactories.js";
import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../support/factories.js";
import {
  getStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import { createLiveSession, getRecord } from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

test("archiving moves a class to the archived list", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);

  const archivedClass = await requestJson(
    app,
    owner,
    `POST /classes/${classRecord.id}/archive`,
  );

  assert.deepEqual(await listClasses(app, owner), []);
  assert.deepEqual(await listClasses(app, owner, "?archived=true"), [
    archivedClass,
  ]);
});

test("archiving ends the live session and records its absences", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session, student } = await createLiveSession(app);

  const { liveSession } = await requestJson(
    app,
    owner,
    `POST /classes/${classRecord.id}/archive`,
  );

  assert.equal(liveSession, null);
  assert.equal((await getRecord(app, { session, student })).status, "absent");
});

test("archiving ends an open run", async (t) => {
  const { app, clock, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  await insertEmptyRun(app, classRecord);

  await requestJson(app, owner, `POST /classes/${classRecord.id}/archive`);

  assert.deepEqual(await database.queryRows("SELECT ended_at FROM runs"), [
    { endedAt: clock.now() },
  ]);
});

test("unarchiving returns a class to the active list", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app, {
    archived: true,
  });

  await requestJson(app, owner, `POST /classes/${classRecord.id}/unarchive`);

  assert.equal((await listClasses(app, owner)).length, 1);
});

test("concurrent unarchives do not exceed the class limit", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);
  const classes = await Promise.all(
    Array.from({ length: 4 }, () =>
      createClass(app, owner, { archived: true }),
    ),
  );

  const responses = await Promise.all(
    classes.map(({ id }) =>
      sendRequest(app, owner, `POST /classes/${id}/unarchive`),
    ),
  );

  assert.deepEqual(getStatusCodes(responses), [200, 200, 402, 402]);
});
