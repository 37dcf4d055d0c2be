import assert from "node:assert/strict";
import { test } from "node:test";
import { getRunDisplayState } from "../../src/modules/runs/displayState.js";
import { createLinkedStudent } from "../support/factories.js";
import { assertError, requestJson } from "../support/requests.js";
import {
  QUESTIONS_BY_TYPE,
  createLinkedStudents,
  createLiveRun,
  insertCheckIn,
} from "../support/runFactories.js";
import { connectToRoom, recordEvents } from "../support/runSockets.js";
import { waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

const ANSWER_TEXTS = [
  "answer-e",
  "answer-b",
  "answer-d",
  "answer-a",
  "answer-c",
];
const ANONYMOUS_POLL = {
  kind: "poll",
  anonymous: true,
  questions: [QUESTIONS_BY_TYPE.short_text],
};

async function createAnsweredPoll(t, { answerCount }) {
  const { app, database } = await createTestApp(t);
  const fixture = await createLiveRun(app, {
    ...ANONYMOUS_POLL,
    hasSession: true,
  });
  const { client, owner, classRecord, session, run } = fixture;
  const students = await createLinkedStudents(app, classRecord, answerCount);
  const socket = await connectToRoom(t, app, owner, "run", run.id);
  const events = recordEvents(socket);
  const question = await client.openQuestion();
  const answerEvent = waitForEvent(socket, "answer");
  for (const [index, student] of students.entries()) {
    await insertCheckIn(app, session, student);
    await client.submitAnswer(student, question, { text: ANSWER_TEXTS[index] });
  }
  await answerEvent;

  async function serializeStaffPayloads() {
    return JSON.stringify([
      await client.getRun(),
      await client.getResults(),
      await client.request(owner, "GET /questions/0/rounds"),
      await requestJson(app, owner, `GET /classes/${classRecord.id}/runs`),
      await getRunDisplayState(app.context, run.id),
      events,
    ]);
  }

  return { ...fixture, app, database, students, serializeStaffPayloads };
}

test("no staff payload has an answer while an anonymous question is open", async (t) => {
  const { serializeStaffPayloads } = await createAnsweredPoll(t, {
    answerCount: 5,
  });

  assert.doesNotMatch(await serializeStaffPayloads(), /answer-[a-e]/);
});

test("no staff payload has an answer when an anonymous question is revealed with 4 answers", async (t) => {
  const { client, serializeStaffPayloads } = await createAnsweredPoll(t, {
    answerCount: 4,
  });

  await client.revealQuestion();

  assert.doesNotMatch(await serializeStaffPayloads(), /answer-[a-e]/);
});

test("a closed anonymous question lists 5 answers in an order unrelated to submission", async (t) => {
  const { client } = await createAnsweredPoll(t, { answerCount: 5 });

  await client.closeQuestion();

  const { textAnswers } = (await client.getRun()).questions[0].distribution;
  assert.deepEqual(
    textAnswers.map(({ text }) => text),
    ANSWER_TEXTS.toSorted(),
  );
});

test("no staff payload of an anonymous poll identifies a student", async (t) => {
  const { client, students, serializeStaffPayloads } = await createAnsweredPoll(
    t,
    { answerCount: 5 },
  );

  await client.endRun();

  const identifiers = students.flatMap(
    ({ id, accountId, externalId, name }) => [id, accountId, externalId, name],
  );
  assert.doesNotMatch(
    await serializeStaffPayloads(),
    new RegExp(identifiers.join("|")),
  );
});

test("a student's responses to an anonymous poll cannot be read", async (t) => {
  const { client, owner, students } = await createAnsweredPoll(t, {
    answerCount: 1,
  });

  assertError(
    await client.send(owner, `GET /students/${students[0].id}/responses`),
    409,
    "run_anonymous",
  );
});

test("a student cannot be excused from an anonymous poll", async (t) => {
  const { client, owner, students } = await createAnsweredPoll(t, {
    answerCount: 1,
  });

  const response = await client.send(
    owner,
    `PUT /students/${students[0].id}/excusal`,
    { excused: true },
  );

  assertError(response, 409, "run_anonymous");
});

test("removing a student leaves an anonymous distribution unchanged", async (t) => {
  const { client, database, students } = await createAnsweredPoll(t, {
    answerCount: 5,
  });
  const expectedRun = await client.endRun();

  await database.execute(
    "UPDATE students SET status = 'removed' WHERE id = $1",
    [students[0].id],
  );

  assert.deepEqual((await client.getRun()).questions, expectedRun.questions);
});

test("an anonymous poll adds no per-student totals to analytics or exports", async (t) => {
  const { client, database, run } = await createAnsweredPoll(t, {
    answerCount: 5,
  });

  await client.endRun();

  assert.deepEqual(
    await database.queryRows("SELECT * FROM get_run_totals($1)", [[run.id]]),
    [],
  );
});

test("extra time does not show whether a student answered an anonymous poll", async (t) => {
  const { app } = await createTestApp(t);
  const { client, classRecord } = await createLiveRun(app, ANONYMOUS_POLL);
  const student = await createLinkedStudent(app, classRecord, {
    timeMultiplier: 2,
  });
  const question = await client.openQuestion();
  const expectedRun = await client.getRun();

  await client.submitAnswer(student, question, { text: "Too fast" });

  assert.deepEqual((await client.getRun()).extraTime, expectedRun.extraTime);
});
