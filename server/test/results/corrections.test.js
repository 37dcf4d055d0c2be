import assert from "node:assert/strict";
import { test } from "node:test";
import { QUESTION_BODY } from "../support/libraryFactories.js";
import { assertError } from "../support/requests.js";
import {
  INCORRECT_ANSWER,
  QUESTIONS_BY_TYPE,
  createClosedQuestion,
  createLiveRun,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

const TEXT_QUESTION = {
  questions: [QUESTIONS_BY_TYPE.short_text],
  answer: { text: "Mitochondrion" },
};

test("correcting a key regrades the responses", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app);

  await client.request(owner, "PATCH /questions/0", { correct: [0] });

  assert.equal(await client.getScore(student), 100);
});

test("correcting a key regrades an earlier round", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app);
  await client.createRound();
  await client.closeQuestion();

  await client.request(owner, "PATCH /questions/0", { correct: [0] });

  assert.equal(await client.getScore(student), 100);
});

test("the key of an open question cannot be corrected", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner } = await createLiveRun(app);
  await client.openQuestion();

  assertError(
    await client.send(owner, "PATCH /questions/0", { correct: [0] }),
    409,
    "question_not_closed",
  );
});

for (const body of [
  { correct: [0, 1] },
  { correct: [4] },
  { acceptedAnswers: ["Ribosome"] },
]) {
  test(`${JSON.stringify(body)} is not a key for a single-choice question`, async (t) => {
    const { app } = await createTestApp(t);
    const { client, owner } = await createClosedQuestion(app);

    assertError(
      await client.send(owner, "PATCH /questions/0", body),
      400,
      "invalid_key",
    );
  });
}

test("a poll cannot be given a key", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner } = await createClosedQuestion(app, { kind: "poll" });

  assertError(
    await client.send(owner, "PATCH /questions/0", { correct: [0] }),
    409,
    "poll_unscored",
  );
});

test("accepting a text answer regrades its equivalents", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(
    app,
    TEXT_QUESTION,
  );

  await client.request(owner, "PATCH /questions/0/accepted-answers", {
    text: "mitochondrion.",
    isAccepted: true,
  });

  assert.equal(await client.getScore(student), 100);
});

test("rejecting an accepted text answer restores the score", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(
    app,
    TEXT_QUESTION,
  );
  const route = "PATCH /questions/0/accepted-answers";
  await client.request(owner, route, {
    text: "mitochondrion",
    isAccepted: true,
  });

  await client.request(owner, route, {
    text: "Mitochondrion",
    isAccepted: false,
  });

  assert.equal(await client.getScore(student), 0);
});

test("voiding a question removes it from the score", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app, {
    questions: [QUESTION_BODY, QUESTION_BODY],
  });
  await client.submitAnswer(student, await client.openQuestion(1));

  await client.request(owner, "PATCH /questions/0", { voided: true });

  assert.equal(await client.getScore(student), 100);
});

test("staff read a student's graded responses", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app);

  const { items } = await client.request(
    owner,
    `GET /students/${student.id}/responses`,
  );

  assert.deepEqual(
    [items[0].answer, items[0].isCorrect],
    [INCORRECT_ANSWER, false],
  );
});
