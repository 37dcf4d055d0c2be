import assert from "node:assert/strict";
import { test } from "node:test";
import pick from "lodash-es/pick.js";
import { createCommunityFixture } from "../support/communityFixture.js";
import { createClass } from "../support/factories.js";
import {
  createPost,
  createQuestion,
  QUESTION_BODY,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";

async function createImportFixture(t) {
  const fixture = await createCommunityFixture(t);
  const { app, viewer, postPath } = fixture;
  const { items } = await requestJson(app, viewer, `POST ${postPath}/import`);
  return {
    ...fixture,
    getCopy: () => requestJson(app, viewer, `GET /questions/${items[0].id}`),
  };
}

test("an imported question links to its source", async (t) => {
  const { post, getCopy } = await createImportFixture(t);

  assert.deepEqual(pick(await getCopy(), "sourceQuestionId", "sourcePost"), {
    sourceQuestionId: post.questions[0].id,
    sourcePost: pick(post, "id", "title", "authorName"),
  });
});

test("an imported question is unchanged after the author edits and republishes its source", async (t) => {
  const { app, author, post, getCopy } = await createImportFixture(t);

  await requestJson(app, author, `PUT /questions/${post.questions[0].id}`, {
    type: "rating",
    prompt: "Edited",
  });
  await requestJson(app, author, `POST /activities/${post.activityId}/publish`);

  assert.deepEqual(
    pick(await getCopy(), Object.keys(QUESTION_BODY)),
    QUESTION_BODY,
  );
});

test("an imported question survives the deletion of its author", async (t) => {
  const { author, deleteAccount, getCopy } = await createImportFixture(t);
  const copy = await getCopy();

  await deleteAccount(author);

  assert.deepEqual(await getCopy(), { ...copy, sourcePost: null });
});

test("a post marks the questions that the viewer imported", async (t) => {
  const { getPost } = await createImportFixture(t);

  const { questions } = await getPost();

  assert.equal(questions[0].isImported, true);
});

test("concurrent imports of one post create one copy", async (t) => {
  const { app, viewer, postPath, listItems } = await createCommunityFixture(t);
  const importPost = () => requestJson(app, viewer, `POST ${postPath}/import`);

  await Promise.all([importPost(), importPost(), importPost()]);

  assert.equal((await listItems("/questions")).length, 1);
});

async function createThreeQuestionPost(app, author) {
  const questions = await Promise.all(
    ["One", "Two", "Three"].map((prompt) =>
      createQuestion(app, author, { prompt }),
    ),
  );
  return createPost(app, author, {
    questionIds: questions.map((question) => question.id),
  });
}

test("an import with questionIds copies only those questions", async (t) => {
  const { app, author, viewer, listItems } = await createCommunityFixture(t);
  const post = await createThreeQuestionPost(app, author);

  await requestJson(app, viewer, `POST /community/posts/${post.id}/import`, {
    questionIds: [post.questions[1].id],
  });

  const questions = await listItems("/questions");
  assert.deepEqual(
    questions.map((question) => question.prompt),
    ["Two"],
  );
});

test("an import rejects a question of the author's bank that is not in the post", async (t) => {
  const { app, author, viewer, postPath } = await createCommunityFixture(t);
  const question = await createQuestion(app, author);

  const response = await sendRequest(app, viewer, `POST ${postPath}/import`, {
    questionIds: [question.id],
  });

  assertError(response, 404, "question_not_found");
});

test("POST /community/posts/:postId/activities creates a draft with the questions in post order", async (t) => {
  const { app, author, viewer } = await createCommunityFixture(t);
  const post = await createThreeQuestionPost(app, author);
  const classRecord = await createClass(app, viewer);
  await requestJson(app, viewer, `POST /community/posts/${post.id}/import`, {
    questionIds: [post.questions[1].id],
  });

  const { state, classId, questions } = await requestJson(
    app,
    viewer,
    `POST /community/posts/${post.id}/activities`,
    { classId: classRecord.id },
  );

  assert.deepEqual(
    { state, classId, prompts: questions.map((question) => question.prompt) },
    {
      state: "draft",
      classId: classRecord.id,
      prompts: ["One", "Two", "Three"],
    },
  );
});

test("POST /community/posts/:postId/activities with another account's class imports nothing", async (t) => {
  const { app, viewer, classRecord, postPath, listItems } =
    await createCommunityFixture(t);

  const response = await sendRequest(
    app,
    viewer,
    `POST ${postPath}/activities`,
    { classId: classRecord.id },
  );

  assertError(response, 404, "not_found");
  assert.deepEqual(await listItems("/questions"), []);
});
