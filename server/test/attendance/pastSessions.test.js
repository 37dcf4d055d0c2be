import assert from "node:assert/strict";
import { test } from "node:test";
import pick from "lodash-es/pick.js";
import { createOwnedClass, createStudent } from "../support/factories.js";
import { assertError, sendRequest } from "../support/requests.js";
import {
  createLiveSession,
  getRecord,
  postEdit,
} from "../support/sessionFactories.js";
import { createTestApp } from "../support/testApp.js";

function postPastSession(app, { owner, classRecord }, body) {
  return sendRequest(
    app,
    owner,
    `POST /classes/${classRecord.id}/past-sessions`,
    {
      startedAt: "2027-01-04T09:00:00Z",
      initialStatus: "present",
      ...body,
    },
  );
}

async function recordPastSession(app, fixture, body) {
  return {
    ...(await postPastSession(app, fixture, body)).json(),
    staff: fixture.owner,
  };
}

for (const [initialStatus, method] of [
  ["present", "manual"],
  ["absent", null],
]) {
  test(`a past session with initialStatus ${initialStatus} gives each student that status`, async (t) => {
    const { app } = await createTestApp(t);
    const fixture = await createOwnedClass(app);
    const student = await createStudent(app, fixture.classRecord);

    const session = await recordPastSession(app, fixture, { initialStatus });

    const record = await getRecord(app, { session, student });
    assert.deepEqual(pick(record, "status", "method"), {
      status: initialStatus,
      method,
    });
  });
}

test("a past session can be recorded while another session is live", async (t) => {
  const { app } = await createTestApp(t);

  assert.equal(
    (await recordPastSession(app, await createLiveSession(app))).state,
    "ended",
  );
});

test("clearing a mark in a past session leaves an absence", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createOwnedClass(app);
  const student = await createStudent(app, fixture.classRecord);
  const session = await recordPastSession(app, fixture);

  assert.equal(
    (await postEdit(app, { session, student }, { status: null })).json().status,
    "absent",
  );
});

test("a past session with a future startedAt returns start_in_future", async (t) => {
  const { app } = await createTestApp(t);

  const response = await postPastSession(app, await createOwnedClass(app), {
    startedAt: "2027-01-11T10:00:01Z",
  });

  assertError(response, 400, "start_in_future");
});
