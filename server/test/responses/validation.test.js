import { test } from "node:test";
import { assertError } from "../support/requests.js";
import {
  createOpenQuestion,
  QUESTIONS_BY_TYPE,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

for (const [description, type, answer, expectedCode] of [
  ["two choices", "single", { choiceIndexes: [0, 1] }, "invalid_answer"],
  [
    "an index out of range",
    "true_false",
    { choiceIndexes: [2] },
    "invalid_answer",
  ],
  ["text", "rating", { text: "5" }, "invalid_answer"],
  ["no property", "short_text", {}, "invalid_answer"],
  [
    "a repeated index",
    "multiple",
    { choiceIndexes: [0, 0] },
    "validation_failed",
  ],
  ["a rating of 6", "rating", { rating: 6 }, "validation_failed"],
  [
    "201 characters",
    "short_text",
    { text: "a".repeat(201) },
    "validation_failed",
  ],
  ["a NUL character", "short_text", { text: "a\0" }, "validation_failed"],
  ["a lone surrogate", "short_text", { text: "\ud800" }, "validation_failed"],
]) {
  test(`an answer with ${description} to a ${type} question is 400`, async (t) => {
    const { app } = await createTestApp(t);
    const { client, student, question } = await createOpenQuestion(app, {
      questions: [QUESTIONS_BY_TYPE[type]],
    });

    assertError(
      await client.sendAnswer(student, question, answer),
      400,
      expectedCode,
    );
  });
}
