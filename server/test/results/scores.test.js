import assert from "node:assert/strict";
import { test } from "node:test";
import { createStudent } from "../support/factories.js";
import { QUESTION_BODY } from "../support/libraryFactories.js";
import { requestJson } from "../support/requests.js";
import {
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  QUESTIONS_BY_TYPE,
  createLiveRun,
  insertCheckIn,
  launchActivity,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

/** Opens one question per answer, submits it unless it is null, and ends the run. */
async function completeRun({ client, student }, answers) {
  for (const [index, answer] of answers.entries()) {
    const question = await client.openQuestion(index);
    if (answer) await client.submitAnswer(student, question, answer);
  }
  await client.endRun();
}

function repeatQuestion(questionCount) {
  return { questions: Array(questionCount).fill(QUESTION_BODY) };
}

for (const [description, options, answers, expectedScore] of [
  [
    "3 of 4 correct answers",
    repeatQuestion(4),
    [CORRECT_ANSWER, CORRECT_ANSWER, INCORRECT_ANSWER, CORRECT_ANSWER],
    75,
  ],
  [
    "1 correct answer and 1 unanswered question",
    repeatQuestion(2),
    [CORRECT_ANSWER, null],
    50,
  ],
  [
    "1 correct answer and 1 unopened question",
    repeatQuestion(2),
    [CORRECT_ANSWER],
    100,
  ],
  [
    "1 correct answer and a rating",
    { questions: [QUESTION_BODY, QUESTIONS_BY_TYPE.rating] },
    [CORRECT_ANSWER, { rating: 1 }],
    100,
  ],
  [
    "1 correct answer and a question without a key",
    { questions: [QUESTION_BODY, { ...QUESTION_BODY, correct: null }] },
    [CORRECT_ANSWER, INCORRECT_ANSWER],
    100,
  ],
  [
    "the correct set in another order",
    { questions: [QUESTIONS_BY_TYPE.multiple] },
    [{ choiceIndexes: [2, 0] }],
    100,
  ],
  [
    "a subset of the correct set",
    { questions: [QUESTIONS_BY_TYPE.multiple] },
    [{ choiceIndexes: [0] }],
    0,
  ],
  [
    "a superset of the correct set",
    { questions: [QUESTIONS_BY_TYPE.multiple] },
    [{ choiceIndexes: [0, 1, 2] }],
    0,
  ],
  [
    "an equivalent text answer",
    { questions: [QUESTIONS_BY_TYPE.short_text] },
    [{ text: " Mitochondria. " }],
    100,
  ],
  ["a poll", { kind: "poll" }, [CORRECT_ANSWER], null],
  [
    "a student who neither answered nor was offered a question",
    {},
    [null],
    null,
  ],
]) {
  test(`the score for ${description} is ${expectedScore}`, async (t) => {
    const { app } = await createTestApp(t);
    const fixture = await createLiveRun(app, options);

    await completeRun(fixture, answers);

    assert.equal(await fixture.client.getScore(fixture.student), expectedScore);
  });
}

test("a checked-in student who answers nothing counts as 0 in the average", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createLiveRun(app, { hasSession: true });
  await insertCheckIn(
    app,
    fixture.session,
    await createStudent(app, fixture.classRecord),
  );
  await createStudent(app, fixture.classRecord);

  await completeRun(fixture, [CORRECT_ANSWER]);

  assert.equal((await fixture.client.getResults()).averageScore, 50);
});

test("two runs of one activity have separate results", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createLiveRun(app);
  const { student } = fixture;
  await completeRun(fixture, [INCORRECT_ANSWER]);

  const { client } = await launchActivity(app, fixture);
  await completeRun({ client, student }, [CORRECT_ANSWER]);

  assert.deepEqual(
    [await fixture.client.getScore(student), await client.getScore(student)],
    [0, 100],
  );
});

test("editing and deleting the source leaves past results unchanged", async (t) => {
  const { app } = await createTestApp(t);
  const fixture = await createLiveRun(app);
  const { owner, activity, client } = fixture;
  await completeRun(fixture, [CORRECT_ANSWER]);
  const expected = await client.getResults();
  const questionPath = `/questions/${activity.questionIds[0]}`;

  await requestJson(app, owner, `PUT ${questionPath}`, {
    ...QUESTION_BODY,
    correct: [3],
  });
  await requestJson(app, owner, `DELETE ${questionPath}`);
  await requestJson(app, owner, `DELETE /activities/${activity.id}`);

  const { items, questions } = await client.getResults();
  assert.deepEqual([items, questions], [expected.items, expected.questions]);
});

for (const [description, secondAnswer, expectedScore] of [
  ["the answer of the second round is scored", INCORRECT_ANSWER, 0],
  ["the first answer is scored when the second round is unanswered", null, 100],
]) {
  test(description, async (t) => {
    const { app } = await createTestApp(t);
    const { client, student } = await createLiveRun(app);
    await client.submitAnswer(student, await client.openQuestion());
    await client.closeQuestion();

    const secondRound = await client.createRound();
    if (secondAnswer) {
      await client.submitAnswer(student, secondRound, secondAnswer);
    }

    const [{ score, responseCount }] = (await client.getResults()).items;
    assert.deepEqual([score, responseCount], [expectedScore, 1]);
  });
}
