import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount } from "../support/factories.js";
import {
  createQuestion,
  listPrompts,
  QUESTION_BODY,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

function createImportBody(...questions) {
  return {
    rows: questions.map((question, index) => ({
      ...QUESTION_BODY,
      lineNumber: index + 1,
      ...question,
    })),
  };
}

function getReasons(rows) {
  return rows.map(({ lineNumber, reason }) => [lineNumber, reason]);
}

test("POST /question-imports/preview gives the line and reason of each rejected row", async (t) => {
  const { app } = await createTestApp(t);
  const body = createImportBody(
    {},
    { prompt: " " },
    { prompt: "x".repeat(501) },
    { choices: [..."ABCDEFGHI"] },
    { choices: ["A", "x".repeat(201)] },
    { tags: [..."abcdefghijk"] },
  );

  const { rejectedRows } = await requestJson(
    app,
    await createAccount(app),
    "POST /question-imports/preview",
    body,
  );

  assert.deepEqual(getReasons(rejectedRows), [
    [2, "prompt_missing"],
    [3, "prompt_too_long"],
    [4, "too_many_choices"],
    [5, "choice_too_long"],
    [6, "too_many_tags"],
  ]);
});

test("POST /question-imports/preview flags duplicates in the bank and in the file", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);
  await createQuestion(app, owner);

  const { duplicateRows } = await requestJson(
    app,
    owner,
    "POST /question-imports/preview",
    createImportBody({}, { prompt: "New" }, { prompt: "New" }),
  );

  assert.deepEqual(getReasons(duplicateRows), [
    [1, "duplicate_in_bank"],
    [3, "duplicate_in_file"],
  ]);
});

test("POST /question-imports/preview stores nothing", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);

  await requestJson(
    app,
    owner,
    "POST /question-imports/preview",
    createImportBody({}),
  );

  assert.deepEqual(await listPrompts(app, owner), []);
});

test("POST /question-imports/commit stores the valid rows in file order", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);

  await requestJson(
    app,
    owner,
    "POST /question-imports/commit",
    createImportBody(
      { prompt: "One" },
      { choices: [] },
      { prompt: "Two" },
      { prompt: "Three" },
    ),
  );

  assert.deepEqual(await listPrompts(app, owner), ["One", "Two", "Three"]);
});

test("POST /question-imports/commit rejects 1,001 rows", async (t) => {
  const { app } = await createTestApp(t);

  const response = await sendRequest(
    app,
    await createAccount(app),
    "POST /question-imports/commit",
    createImportBody(...Array(1001).fill({})),
  );

  assertError(response, 400, "validation_failed");
});

test("concurrent commits of one file store each question once", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);
  const commitImport = () =>
    requestJson(
      app,
      owner,
      "POST /question-imports/commit",
      createImportBody({ prompt: "One" }),
    );

  await Promise.all([commitImport(), commitImport(), commitImport()]);

  assert.deepEqual(await listPrompts(app, owner), ["One"]);
});
