import assert from "node:assert/strict";
import { test } from "node:test";
import {
  QUESTIONS_BY_TYPE,
  createLinkedStudents,
  createLiveRun,
  insertCheckIn,
} from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

async function getDistribution(app, type, answers) {
  const { client, classRecord } = await createLiveRun(app, {
    questions: [QUESTIONS_BY_TYPE[type]],
  });
  const students = await createLinkedStudents(app, classRecord, answers.length);
  const question = await client.openQuestion();
  await Promise.all(
    students.map((student, index) =>
      client.submitAnswer(student, question, answers[index]),
    ),
  );
  return (await client.getRun()).questions[0].distribution;
}

test("a multiple-choice distribution counts each selected choice", async (t) => {
  const { app } = await createTestApp(t);

  const { counts } = await getDistribution(app, "multiple", [
    { choiceIndexes: [0, 2] },
    { choiceIndexes: [2] },
  ]);

  assert.deepEqual(counts, [1, 0, 2, 0]);
});

test("a text distribution groups equivalent answers under their commonest spelling", async (t) => {
  const { app } = await createTestApp(t);
  const answers = [
    "Nucleus",
    "MITOCHONDRIA.",
    "Mitochondria",
    "Mitochondria",
  ].map((text) => ({ text }));

  const { textAnswers } = await getDistribution(app, "short_text", answers);

  assert.deepEqual(textAnswers, [
    {
      text: "Mitochondria",
      normalizedAnswer: "mitochondria",
      count: 3,
      isCorrect: true,
    },
    {
      text: "Nucleus",
      normalizedAnswer: "nucleus",
      count: 1,
      isCorrect: false,
    },
  ]);
});

test("a rating distribution has the mean", async (t) => {
  const { app } = await createTestApp(t);

  const { mean } = await getDistribution(app, "rating", [
    { rating: 5 },
    { rating: 2 },
  ]);

  assert.equal(mean, 3.5);
});

for (const [
  description,
  { hasSession, checkInCount, answerCount },
  expectedCount,
] of [
  [
    "the enrolled count without a session",
    { hasSession: false, checkInCount: 0, answerCount: 0 },
    4,
  ],
  [
    "the checked-in count in a session",
    { hasSession: true, checkInCount: 2, answerCount: 1 },
    2,
  ],
  [
    "never below the answer count",
    { hasSession: true, checkInCount: 1, answerCount: 3 },
    3,
  ],
]) {
  test(`eligibleCount is ${description}`, async (t) => {
    const { app } = await createTestApp(t);
    const { client, classRecord, session } = await createLiveRun(app, {
      hasSession,
    });
    const students = await createLinkedStudents(app, classRecord, 3);
    const question = await client.openQuestion();
    for (const student of students.slice(0, checkInCount)) {
      await insertCheckIn(app, session, student);
    }
    for (const student of students.slice(0, answerCount)) {
      await client.submitAnswer(student, question);
    }

    assert.equal(
      (await client.getRun()).questions[0].eligibleCount,
      expectedCount,
    );
  });
}
