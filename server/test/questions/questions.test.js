import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import pick from "lodash-es/pick.js";
import { createAccount } from "../support/factories.js";
import {
  createActivity,
  createQuestion,
  QUESTION_BODY,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);
  const postQuestion = (overrides) =>
    sendRequest(app, owner, "POST /questions", {
      ...QUESTION_BODY,
      ...overrides,
    });
  return { app, owner, postQuestion };
}

for (const [description, body, expected] of [
  [
    "sorts the key of a multiple question",
    { type: "multiple", choices: ["A", "B", "C"], correct: [2, 0] },
    { correct: [0, 2] },
  ],
  [
    "gives a true_false question default labels",
    { type: "true_false", correct: [1] },
    { choices: ["True", "False"] },
  ],
  [
    "trims the accepted answers of a short_text question",
    { type: "short_text", acceptedAnswers: [" ATP ", ""] },
    { acceptedAnswers: ["ATP"] },
  ],
  [
    "stores a rating question without choices or key",
    { type: "rating" },
    { choices: [], correct: null, acceptedAnswers: null },
  ],
  ["stores an empty key as null", { correct: [] }, { correct: null }],
  ["does not coerce a null key", { correct: null }, { correct: null }],
  [
    "accepts choices that differ only in case",
    { choices: ["AA", "Aa", "aa"] },
    { choices: ["AA", "Aa", "aa"] },
  ],
  [
    "normalizes and deduplicates tags",
    { tags: ["#Cells", " cells ", "Week  2"] },
    { tags: ["cells", "week 2"] },
  ],
  [
    "stores array syntax in choices verbatim",
    { choices: ['{"a",b}', "NULL", "\\"] },
    { choices: ['{"a",b}', "NULL", "\\"] },
  ],
]) {
  test(`POST /questions ${description}`, async (t) => {
    const { app, owner } = await createFixture(t);

    const question = await createQuestion(app, owner, {
      prompt: "Why?",
      ...body,
    });

    assert.deepEqual(pick(question, Object.keys(expected)), expected);
  });
}

for (const [description, overrides, reason] of [
  ["one choice", { choices: ["A"] }, "too_few_choices"],
  [
    "a true_false question with four choices",
    { type: "true_false" },
    "too_many_choices",
  ],
  ["a blank choice", { choices: ["A", " "] }, "choice_empty"],
  ["a repeated choice", { choices: ["A", "A "] }, "choice_repeated"],
  ["a key beyond the choices", { correct: [4] }, "key_out_of_range"],
  [
    "a single question with two correct choices",
    { correct: [0, 1] },
    "too_many_correct",
  ],
  ["a rating question with a key", { type: "rating" }, "key_not_allowed"],
  [
    "a single question with acceptedAnswers",
    { acceptedAnswers: ["ATP"] },
    "key_not_allowed",
  ],
]) {
  test(`POST /questions rejects ${description}`, async (t) => {
    const { postQuestion } = await createFixture(t);

    const response = await postQuestion(overrides);

    assertError(response, 400, "invalid_question");
    assert.equal(response.json().details.reason, reason);
  });
}

for (const [path, overrides, limit] of [
  ["/prompt", { prompt: "x".repeat(501) }, 500],
  ["/choices", { choices: [..."ABCDEFGHI"] }, 8],
  ["/choices/1", { choices: ["A", "x".repeat(201)] }, 200],
  ["/tags", { tags: [..."abcdefghijk"] }, 10],
]) {
  test(`POST /questions names the limit of ${path}`, async (t) => {
    const { postQuestion } = await createFixture(t);

    const response = await postQuestion(overrides);

    assert.deepEqual(pick(response.json().details, "path", "limit"), {
      path,
      limit,
    });
  });
}

test("POST /questions is idempotent on id", async (t) => {
  const { app, owner } = await createFixture(t);
  const id = randomUUID();

  await createQuestion(app, owner, { id });
  await createQuestion(app, owner, { id });

  const { totalCount } = await requestJson(app, owner, "GET /questions");
  assert.equal(totalCount, 1);
});

test("POST /questions with the id of another account's question returns 404", async (t) => {
  const { app, postQuestion } = await createFixture(t);
  const { id } = await createQuestion(app, await createAccount(app));

  assertError(await postQuestion({ id }), 404, "not_found");
});

test("PUT /questions/:questionId with another type clears the previous choices and key", async (t) => {
  const { app, owner } = await createFixture(t);
  const { id } = await createQuestion(app, owner);

  const question = await requestJson(app, owner, `PUT /questions/${id}`, {
    type: "short_text",
    prompt: "Name it.",
  });

  assert.deepEqual(pick(question, "choices", "correct"), {
    choices: [],
    correct: null,
  });
});

test("POST /questions/:questionId/duplicate copies the content under a new id", async (t) => {
  const { app, owner } = await createFixture(t);
  const original = await createQuestion(app, owner, { tags: ["cells"] });

  const copy = await requestJson(
    app,
    owner,
    `POST /questions/${original.id}/duplicate`,
  );

  assert.notEqual(copy.id, original.id);
  assert.deepEqual({ ...copy, id: original.id }, original);
});

test("GET /questions/:questionId names the activities that use the question", async (t) => {
  const { app, owner } = await createFixture(t);
  const { id, title, questionIds } = await createActivity(app, owner);

  const question = await requestJson(
    app,
    owner,
    `GET /questions/${questionIds[0]}`,
  );

  assert.deepEqual(question.activities, [{ id, title }]);
});

test("DELETE /questions/:questionId removes the question from its activities", async (t) => {
  const { app, owner } = await createFixture(t);
  const { id, questionIds } = await createActivity(app, owner);

  await requestJson(app, owner, `DELETE /questions/${questionIds[0]}`);

  const activity = await requestJson(app, owner, `GET /activities/${id}`);
  assert.deepEqual(activity.questionIds, []);
});
