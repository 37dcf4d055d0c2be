import assert from "node:assert/strict";
import { test } from "node:test";
import { createCommunityFixture } from "../support/communityFixture.js";
import {
  createActivity,
  createPublishedActivity,
  createQuestion,
  QUESTION_BODY,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";

function editSourceQuestion({ app, author, post }) {
  return requestJson(app, author, `PUT /questions/${post.questions[0].id}`, {
    ...QUESTION_BODY,
    prompt: "Edited",
  });
}

test("a public draft has no post", async (t) => {
  const { app, author } = await createCommunityFixture(t);

  const activity = await createActivity(app, author, {
    visibility: "public",
    category: "law",
  });

  assert.equal(activity.postId, null);
});

test("POST /community/posts leaves a class's draft unlisted", async (t) => {
  const { app, author, classRecord } = await createCommunityFixture(t);
  const draft = await createActivity(app, author, { classId: classRecord.id });

  const post = await requestJson(app, author, "POST /community/posts", {
    activityId: draft.id,
    category: "law",
  });

  assert.deepEqual(
    await requestJson(app, author, `GET /activities/${draft.id}`),
    { ...draft, visibility: "public", category: "law", postId: post.id },
  );
});

test("a bank edit does not change the post", async (t) => {
  const fixture = await createCommunityFixture(t);

  await editSourceQuestion(fixture);

  assert.deepEqual(await fixture.getPost(), fixture.post);
});

test("a bank edit sets isPostOutdated on the activity", async (t) => {
  const { app, author, post } = await createCommunityFixture(t);
  const getActivity = () =>
    requestJson(app, author, `GET /activities/${post.activityId}`);
  assert.equal((await getActivity()).isPostOutdated, false);

  await editSourceQuestion({ app, author, post });

  assert.equal((await getActivity()).isPostOutdated, true);
});

test("publishing again updates the post in place", async (t) => {
  const { app, author, viewer, post, postPath, getPost } =
    await createCommunityFixture(t);
  await requestJson(app, viewer, `PUT ${postPath}/like`);
  await editSourceQuestion({ app, author, post });

  await requestJson(app, author, `POST /activities/${post.activityId}/publish`);

  const { questions, likeCount } = await getPost();
  assert.deepEqual([questions[0].prompt, likeCount], ["Edited", 1]);
});

test("a post outlives its class", async (t) => {
  const { database, post, getPost } = await createCommunityFixture(t);

  await database.execute("DELETE FROM classes");

  assert.deepEqual(await getPost(), post);
});

test("withdrawing a post makes its activity class-only", async (t) => {
  const { app, author, post, postPath } = await createCommunityFixture(t);

  await requestJson(app, author, `DELETE ${postPath}`);

  const { visibility, postId } = await requestJson(
    app,
    author,
    `GET /activities/${post.activityId}`,
  );
  assert.deepEqual(
    { visibility, postId },
    { visibility: "class", postId: null },
  );
});

test("only the author can withdraw a post", async (t) => {
  const { app, viewer, postPath } = await createCommunityFixture(t);

  assertError(
    await sendRequest(app, viewer, `DELETE ${postPath}`),
    404,
    "not_found",
  );
});

test("changing visibility to class withdraws the post", async (t) => {
  const { app, author, post, listItems } = await createCommunityFixture(t);
  const activity = await requestJson(
    app,
    author,
    `GET /activities/${post.activityId}`,
  );

  await requestJson(app, author, `PUT /activities/${activity.id}`, {
    ...activity,
    visibility: "class",
  });

  assert.deepEqual(await listItems("/community/posts"), []);
});

test("deleting an account removes its posts", async (t) => {
  const { author, deleteAccount, listItems } = await createCommunityFixture(t);

  await deleteAccount(author);

  assert.deepEqual(await listItems("/community/posts"), []);
});

/** Calls every community GET and POST operation with each of `ids`, and resolves with the joined response bodies. */
async function readCommunityRoutes(app, viewer, ids) {
  const operations = Object.entries(app.swagger().paths)
    .filter(([path]) => path.includes("/community/"))
    .flatMap(([path, methods]) =>
      ["get", "post"]
        .filter((method) => methods[method])
        .map(
          (method) => `${method.toUpperCase()} ${path.replace("/api/v1", "")}`,
        ),
    );
  const bodies = [];
  for (const operation of operations) {
    for (const id of ids) {
      const body = operation.startsWith("POST")
        ? { activityId: id, category: "biology", classId: null, body: "Hello" }
        : undefined;
      const response = await sendRequest(
        app,
        viewer,
        operation.replace(/\{\w+\}/, id),
        body,
      );
      bodies.push(response.body);
    }
  }
  return bodies.join("\n");
}

test("no community route exposes a class-only activity", async (t) => {
  const { app, author, viewer, classRecord, post } =
    await createCommunityFixture(t);
  const question = await createQuestion(app, author, {
    prompt: "Confidential prompt",
  });
  const activity = await createPublishedActivity(app, author, {
    classId: classRecord.id,
    title: "Confidential exam",
    category: "biology",
    questionIds: [question.id],
  });

  const responseText = await readCommunityRoutes(app, viewer, [
    activity.id,
    question.id,
    author.id,
    post.id,
  ]);

  assert.ok(responseText.includes(post.title));
  assert.doesNotMatch(responseText, /Confidential/);
});

test("no community route exposes the author's email or class", async (t) => {
  const { app, author, viewer, classRecord, post } =
    await createCommunityFixture(t);

  const responseText = await readCommunityRoutes(app, viewer, [
    author.id,
    post.id,
  ]);

  const privateValues = [
    author.email,
    classRecord.id,
    classRecord.name,
    classRecord.joinCode,
  ];
  assert.deepEqual(
    privateValues.filter((value) => responseText.includes(value)),
    [],
  );
});
