import assert from "node:assert/strict";
import { test } from "node:test";
import { getRunDisplayState } from "../../src/modules/runs/displayState.js";
import { createLinkedStudent } from "../support/factories.js";
import { sendRequest } from "../support/requests.js";
import {
  QUESTIONS_BY_TYPE,
  createRunnableActivity,
  launchActivity,
} from "../support/runFactories.js";
import { connectToRoom, recordEvents } from "../support/runSockets.js";
import { subscribeSocket, waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

const REVEALED_PROPERTY_PATTERN =
  /"(correct|acceptedAnswers|normalizedKey|isCorrect|distribution|previousDistribution|counts|textAnswers|mean)":/;
const SCORE_PATTERN = /"(score|scoredCount)":/;
const CLASSMATE_ANSWER = "a classmate's answer";

/** Asks a question in two rounds, leaves a second question unopened, and serializes all that a student or projector received. */
async function capturePayloads(t, { finalRoute }) {
  const { app } = await createTestApp(t);
  const { short_text: textQuestion, multiple: unopenedQuestion } =
    QUESTIONS_BY_TYPE;
  const fixture = await createRunnableActivity(app, {
    questions: [textQuestion, unopenedQuestion],
  });
  const { owner, student, classRecord, activity } = fixture;
  const classmate = await createLinkedStudent(app, classRecord, {
    name: "Zoltan Classmate",
  });
  const socket = await connectToRoom(t, app, student, "class", classRecord.id);
  const payloads = recordEvents(socket);
  const { run, client } = await launchActivity(app, fixture);
  await subscribeSocket(socket, "run", run.id);
  const staffSocket = await connectToRoom(t, app, owner, "run", run.id);

  async function readEveryRoute() {
    for (const path of [
      `/runs/${run.id}/current-question`,
      `/runs/${run.id}/review`,
      "/open-runs",
      `/classes/${classRecord.id}/own-runs`,
      `/activities/${activity.id}/link`,
    ]) {
      payloads.push((await sendRequest(app, student, `GET ${path}`)).json());
    }
    payloads.push(await getRunDisplayState(app.context, run.id));
    await app.context.scheduler.runJob("emitRunHeartbeats");
  }

  await readEveryRoute();
  for (const openRound of [client.openQuestion, client.createRound]) {
    const question = await openRound();
    const answerEvent = waitForEvent(staffSocket, "answer");
    await client.submitAnswer(classmate, question, { text: CLASSMATE_ANSWER });
    for (const text of ["nucleus", "nucleus", "ribosome"]) {
      payloads.push(
        (await client.sendAnswer(student, question, { text })).json(),
      );
    }
    await answerEvent;
    await readEveryRoute();
    await client.closeQuestion();
    await readEveryRoute();
  }
  const finalEvent = waitForEvent(socket, finalRoute.eventName);
  await client.request(owner, finalRoute.route, finalRoute.body);
  await finalEvent;
  await readEveryRoute();
  return { serialized: JSON.stringify(payloads), classmate, unopenedQuestion };
}

const KEY_CORRECTION = {
  route: "PATCH /questions/0",
  body: { acceptedAnswers: ["mitochondria", "mitochondrion"] },
  eventName: "run:update",
};
const QUESTION_REVEAL = {
  route: "POST /questions/0/reveal",
  eventName: "question:reveal",
};
const RUN_END = { route: "POST /end", eventName: "run:end" };
const RUN_REVEAL = { route: "POST /reveal", eventName: "run:end" };

for (const finalRoute of [KEY_CORRECTION, RUN_END]) {
  test(`no student payload up to ${finalRoute.route} has a key, correctness or distribution`, async (t) => {
    const { serialized } = await capturePayloads(t, { finalRoute });

    assert.doesNotMatch(serialized, REVEALED_PROPERTY_PATTERN);
    assert.doesNotMatch(
      serialized,
      new RegExp(`mitochondri|${CLASSMATE_ANSWER}`),
    );
  });
}

test("a student payload has the key after the reveal", async (t) => {
  const { serialized } = await capturePayloads(t, {
    finalRoute: QUESTION_REVEAL,
  });

  assert.match(serialized, /"acceptedAnswers":\["mitochondria"\]/);
});

test("no student payload has a score before the run ends", async (t) => {
  const { serialized } = await capturePayloads(t, {
    finalRoute: QUESTION_REVEAL,
  });

  assert.doesNotMatch(serialized, SCORE_PATTERN);
});

test("no student payload has an unopened question", async (t) => {
  const { serialized, unopenedQuestion } = await capturePayloads(t, {
    finalRoute: RUN_REVEAL,
  });

  assert.equal(serialized.includes(unopenedQuestion.prompt), false);
});

test("no student payload identifies another student", async (t) => {
  const { serialized, classmate } = await capturePayloads(t, {
    finalRoute: RUN_REVEAL,
  });

  const { id, accountId, externalId, name } = classmate;
  assert.doesNotMatch(
    serialized,
    new RegExp([id, accountId, externalId, name].join("|")),
  );
});
