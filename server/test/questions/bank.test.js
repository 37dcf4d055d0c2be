import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAccount,
  createOwnedClass,
  createStudent,
  insertRow,
} from "../support/factories.js";
import {
  createActivity,
  createQuestion,
  insertActivityRun,
  listPrompts,
  QUESTION_BODY,
} from "../support/libraryFactories.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

for (const [description, filters, expectedPrompts] of [
  [
    "pages through the caller's questions, newest first",
    {},
    ["100% clear?", "Who was Schrödinger?", "Cell walls"],
  ],
  ["filters by type", { type: "rating" }, ["100% clear?"]],
  ["filters by tag", { tag: "Plants" }, ["Cell walls"]],
  [
    "searches without case or accents",
    { search: "SCHRODINGER" },
    ["Who was Schrödinger?"],
  ],
  ["searches choices", { search: "ribos" }, ["Cell walls"]],
  ["searches tags written with #", { search: "#plants" }, ["Cell walls"]],
  ["requires every search word", { search: "walls clear" }, []],
  ["treats % as text", { search: "%" }, ["100% clear?"]],
]) {
  test(`GET /questions ${description}`, async (t) => {
    const { app } = await createTestApp(t);
    const owner = await createAccount(app);
    await createQuestion(app, owner, {
      prompt: "Cell walls",
      tags: ["plants"],
    });
    await createQuestion(app, owner, {
      type: "short_text",
      prompt: "Who was Schrödinger?",
    });
    await createQuestion(app, owner, { type: "rating", prompt: "100% clear?" });
    await createQuestion(app, await createAccount(app), { tags: ["plants"] });

    assert.deepEqual(await listPrompts(app, owner, filters), expectedPrompts);
  });
}

test("GET /question-tags lists the most used tag first", async (t) => {
  const { app } = await createTestApp(t);
  const owner = await createAccount(app);
  await createQuestion(app, owner, { tags: ["cells", "midterm"] });
  await createQuestion(app, owner, { tags: ["midterm"] });

  const { items } = await requestJson(app, owner, "GET /question-tags");

  assert.deepEqual(items, [
    { tag: "midterm", questionCount: 2 },
    { tag: "cells", questionCount: 1 },
  ]);
});

/** Each of `rounds` is `{ results, ...columns }`, with one `isCorrect` value per student. */
async function insertRunWithRounds(app, activity, rounds) {
  const now = app.context.clock.now();
  const run = await insertActivityRun(app, activity, { endedAt: now });
  const students = await Promise.all(
    rounds[0].results.map(() => createStudent(app, { id: activity.classId })),
  );
  for (const [index, { results, ...columns }] of rounds.entries()) {
    const runQuestion = await insertRow(app, "run_questions", {
      ...QUESTION_BODY,
      runId: run.id,
      questionId: activity.questionIds[0],
      questionIndex: 0,
      roundNumber: index + 1,
      openedAt: now,
      ...columns,
    });
    for (const [studentIndex, isCorrect] of results.entries()) {
      await insertRow(app, "responses", {
        runQuestionId: runQuestion.id,
        studentId: students[studentIndex].id,
        answer: {},
        normalizedAnswer: "",
        isCorrect,
        submittedAt: now,
      });
    }
  }
}

for (const [description, runs, expected] of [
  [
    "pools the responses of all runs",
    [[{ results: [true] }], [{ results: [true, true, false] }]],
    { useCount: 2, correctRate: 75 },
  ],
  [
    "counts a student's latest round",
    [[{ results: [false] }, { results: [true] }]],
    { useCount: 1, correctRate: 100 },
  ],
  [
    "ignores a question that was never opened",
    [[{ results: [], openedAt: null }]],
    { useCount: 0, correctRate: null },
  ],
  [
    "has no rate for a voided question",
    [[{ results: [false], voided: true }]],
    { useCount: 1, correctRate: null },
  ],
  [
    "has no rate for unscored responses",
    [[{ results: [null] }]],
    { useCount: 1, correctRate: null },
  ],
]) {
  test(`question usage ${description}`, async (t) => {
    const { app } = await createTestApp(t);
    const { owner, classRecord } = await createOwnedClass(app);
    const activity = await createActivity(app, owner, {
      classId: classRecord.id,
    });
    for (const rounds of runs) await insertRunWithRounds(app, activity, rounds);

    const { items } = await requestJson(app, owner, "GET /questions");

    const [{ useCount, correctRate }] = items;
    assert.deepEqual({ useCount, correctRate }, expected);
  });
}
