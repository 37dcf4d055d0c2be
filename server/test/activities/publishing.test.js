import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAssistant,
  createClass,
  createOwnedClass,
} from "../support/factories.js";
import {
  createActivity,
  createPublishedActivity,
  insertActivityRun,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const PAST_TIME = "2027-01-01T00:00:00Z";
const FUTURE_TIME = "2027-02-01T00:00:00Z";

async function createFixture(t) {
  const { app, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const classId = classRecord.id;
  return {
    app,
    database,
    owner,
    classId,
    assistant: await createAssistant(app, classRecord),
    draft: await createActivity(app, owner, { classId }),
    published: await createPublishedActivity(app, owner, { classId }),
  };
}

test("POST /activities/:activityId/publish sets state published", async (t) => {
  const { published } = await createFixture(t);

  assert.equal(published.state, "published");
});

for (const [description, overrides, code] of [
  ["without questions", { questionIds: [] }, "questions_required"],
  ["that is private", { visibility: "private" }, "class_required"],
]) {
  test(`POST /activities/:activityId/publish rejects an activity ${description}`, async (t) => {
    const { app, owner, classId } = await createFixture(t);
    const { id } = await createActivity(app, owner, { classId, ...overrides });

    assertError(
      await sendRequest(app, owner, `POST /activities/${id}/publish`),
      409,
      code,
    );
  });
}

test("POST /activities/:activityId/publish rejects an archived class", async (t) => {
  const { app, database, owner, draft } = await createFixture(t);
  await database.execute("UPDATE classes SET archived = true");

  assertError(
    await sendRequest(app, owner, `POST /activities/${draft.id}/publish`),
    409,
    "class_archived",
  );
});

for (const [description, run, expectedState] of [
  ["a live run", {}, "live"],
  ["an open self-paced run", { closesAt: FUTURE_TIME }, "live"],
  ["a self-paced run past closesAt", { closesAt: PAST_TIME }, "closed"],
  ["an ended run", { endedAt: PAST_TIME }, "closed"],
]) {
  test(`an activity with ${description} has state ${expectedState}`, async (t) => {
    const { app, owner, published } = await createFixture(t);
    await insertActivityRun(app, published, run);

    const { state } = await requestJson(
      app,
      owner,
      `GET /activities/${published.id}`,
    );

    assert.equal(state, expectedState);
  });
}

test("PUT /activities/:activityId rejects another classId after a run", async (t) => {
  const { app, owner, published } = await createFixture(t);
  await insertActivityRun(app, published);
  const otherClass = await createClass(app, owner);

  const response = await sendRequest(
    app,
    owner,
    `PUT /activities/${published.id}`,
    { ...published, classId: otherClass.id },
  );

  assertError(response, 409, "activity_has_runs");
});

test("GET /classes/:classId/activities includes drafts for the owner", async (t) => {
  const { app, owner, classId } = await createFixture(t);

  const { items } = await requestJson(
    app,
    owner,
    `GET /classes/${classId}/activities`,
  );

  assert.deepEqual(items.map((activity) => activity.state).sort(), [
    "draft",
    "published",
  ]);
});

test("GET /classes/:classId/activities omits drafts for an assistant", async (t) => {
  const { app, assistant, classId, published } = await createFixture(t);

  const { items } = await requestJson(
    app,
    assistant,
    `GET /classes/${classId}/activities`,
  );

  assert.deepEqual(
    items.map((activity) => activity.id),
    [published.id],
  );
});

test("an assistant reads a published activity with its questions", async (t) => {
  const { app, assistant, published } = await createFixture(t);

  const activity = await requestJson(
    app,
    assistant,
    `GET /activities/${published.id}`,
  );

  assert.deepEqual(activity, { ...published, role: "assistant" });
});

for (const [description, getRequest] of [
  ["read a draft", ({ draft }) => [`GET /activities/${draft.id}`]],
  [
    "read a question of the owner's bank",
    ({ published }) => [`GET /questions/${published.questionIds[0]}`],
  ],
  [
    "delete an activity",
    ({ published }) => [`DELETE /activities/${published.id}`],
  ],
  [
    "duplicate an activity",
    ({ published }) => [
      `POST /activities/${published.id}/duplicate`,
      { classId: null },
    ],
  ],
  [
    "post an activity",
    ({ published }) => [
      "POST /community/posts",
      { activityId: published.id, category: "biology" },
    ],
  ],
]) {
  test(`an assistant cannot ${description}`, async (t) => {
    const fixture = await createFixture(t);

    const response = await sendRequest(
      fixture.app,
      fixture.assistant,
      ...getRequest(fixture),
    );

    assertError(response, 404, "not_found");
  });
}
