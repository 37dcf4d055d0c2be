import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../support/factories.js";
import {
  createActivity,
  createPublishedActivity,
  createQuestion,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const ACTIVITY_BODY = { kind: "quiz", title: "Cells", questionIds: [] };

async function createFixture(t) {
  const { app, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const postActivity = (overrides) =>
    sendRequest(app, owner, "POST /activities", {
      ...ACTIVITY_BODY,
      ...overrides,
    });
  return { app, database, owner, classId: classRecord.id, postActivity };
}

test("POST /activities creates a class-only draft by default", async (t) => {
  const { app, owner, classId } = await createFixture(t);

  const { state, visibility } = await createActivity(app, owner, { classId });

  assert.deepEqual(
    { state, visibility },
    { state: "draft", visibility: "class" },
  );
});

test("POST /activities without classId creates a private activity", async (t) => {
  const { app, owner } = await createFixture(t);

  const activity = await createActivity(app, owner);

  assert.equal(activity.visibility, "private");
});

test("POST /activities with visibility private assigns no class", async (t) => {
  const { app, owner, classId } = await createFixture(t);

  const activity = await createActivity(app, owner, {
    classId,
    visibility: "private",
  });

  assert.equal(activity.classId, null);
});

test("POST /activities is idempotent on id", async (t) => {
  const { app, owner, postActivity } = await createFixture(t);
  const id = randomUUID();

  await Promise.all([postActivity({ id }), postActivity({ id })]);

  const { items } = await requestJson(app, owner, "GET /activities");
  assert.deepEqual(
    items.map((activity) => activity.id),
    [id],
  );
});

for (const [description, overrides] of [
  ["secondsPerQuestion 9", { secondsPerQuestion: 9 }],
  ["secondsPerQuestion 601", { secondsPerQuestion: 601 }],
  ["a blank title", { title: " " }],
  ["an unknown category", { category: "Astrology" }],
  [
    "101 questions",
    { questionIds: Array.from({ length: 101 }, () => randomUUID()) },
  ],
]) {
  test(`POST /activities rejects ${description}`, async (t) => {
    const { postActivity } = await createFixture(t);

    assertError(await postActivity(overrides), 400, "validation_failed");
  });
}

test("POST /activities rejects visibility public without a category", async (t) => {
  const { postActivity } = await createFixture(t);

  assertError(
    await postActivity({ visibility: "public" }),
    400,
    "category_required",
  );
});

test("POST /activities rejects another account's question", async (t) => {
  const { app, postActivity } = await createFixture(t);
  const question = await createQuestion(app, await createAccount(app));

  assertError(
    await postActivity({ questionIds: [question.id] }),
    404,
    "question_not_found",
  );
});

test("POST /activities rejects another account's class", async (t) => {
  const { app, postActivity } = await createFixture(t);
  const { classRecord } = await createOwnedClass(app);

  assertError(
    await postActivity({ classId: classRecord.id }),
    404,
    "not_found",
  );
});

test("PUT /activities/:activityId reorders the questions", async (t) => {
  const { app, owner } = await createFixture(t);
  const first = await createQuestion(app, owner, { prompt: "First" });
  const second = await createQuestion(app, owner, { prompt: "Second" });
  const activity = await createActivity(app, owner, {
    questionIds: [first.id, second.id],
  });

  const { questions } = await requestJson(
    app,
    owner,
    `PUT /activities/${activity.id}`,
    {
      ...activity,
      questionIds: [second.id, first.id],
    },
  );

  assert.deepEqual(
    questions.map((question) => question.prompt),
    ["Second", "First"],
  );
});

test("PUT /activities/:activityId with another classId returns the activity to draft", async (t) => {
  const { app, owner, classId } = await createFixture(t);
  const activity = await createPublishedActivity(app, owner, { classId });
  const otherClass = await createClass(app, owner);

  const { state } = await requestJson(
    app,
    owner,
    `PUT /activities/${activity.id}`,
    { ...activity, classId: otherClass.id },
  );

  assert.equal(state, "draft");
});

test("POST /activities/:activityId/duplicate creates a class-only draft in another class", async (t) => {
  const { app, owner, classId } = await createFixture(t);
  const original = await createPublishedActivity(app, owner, {
    classId,
    secondsPerQuestion: 45,
    visibility: "public",
    category: "biology",
  });
  const otherClass = await createClass(app, owner, { name: "Genetics" });

  const copy = await requestJson(
    app,
    owner,
    `POST /activities/${original.id}/duplicate`,
    { classId: otherClass.id },
  );

  assert.deepEqual(copy, {
    ...original,
    id: copy.id,
    classId: otherClass.id,
    className: "Genetics",
    state: "draft",
    visibility: "class",
    postId: null,
  });
});

test("DELETE /activities/:activityId keeps the questions in the bank", async (t) => {
  const { app, owner } = await createFixture(t);
  const activity = await createActivity(app, owner);

  await requestJson(app, owner, `DELETE /activities/${activity.id}`);

  const { items } = await requestJson(app, owner, "GET /questions");
  assert.deepEqual(
    items.map((question) => question.id),
    activity.questionIds,
  );
});

for (const [description, statement] of [
  ["deleted", "DELETE FROM classes"],
  ["restorable", "UPDATE classes SET deleted_at = created_at"],
]) {
  test(`an activity of a ${description} class is a private draft`, async (t) => {
    const { app, database, owner, classId } = await createFixture(t);
    const activity = await createPublishedActivity(app, owner, { classId });

    await database.execute(statement);

    assert.deepEqual(
      await requestJson(app, owner, `GET /activities/${activity.id}`),
      {
        ...activity,
        classId: null,
        className: null,
        visibility: "private",
        state: "draft",
      },
    );
  });
}
