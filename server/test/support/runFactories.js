import { randomBytes } from "node:crypto";
import { MS_PER_HOUR, addMilliseconds } from "../../src/lib/time.js";
import {
  createLinkedStudent,
  createOwnedClass,
  insertRow,
} from "./factories.js";
import {
  QUESTION_BODY,
  createPublishedActivity,
  createQuestion,
} from "./libraryFactories.js";
import { requestJson, sendRequest } from "./requests.js";

export const QUESTIONS_BY_TYPE = {
  single: QUESTION_BODY,
  multiple: {
    type: "multiple",
    prompt: "Which of these are found in both plant and animal cells?",
    choices: ["Nucleus", "Cell wall", "Cell membrane", "Chloroplast"],
    correct: [0, 2],
  },
  true_false: {
    type: "true_false",
    prompt: "Bacteria have a nucleus.",
    correct: [1],
  },
  short_text: {
    type: "short_text",
    prompt: "Which organelles have their own DNA in animal cells?",
    acceptedAnswers: ["mitochondria"],
  },
  rating: { type: "rating", prompt: "How clear was today's lecture?" },
};

export const CORRECT_ANSWER = { choiceIndexes: [1] };
export const INCORRECT_ANSWER = { choiceIndexes: [0] };

export async function publishQuestions(
  app,
  { owner, classRecord },
  questions,
  overrides,
) {
  const questionIds = [];
  for (const question of questions) {
    questionIds.push((await createQuestion(app, owner, question)).id);
  }
  return createPublishedActivity(app, owner, {
    classId: classRecord.id,
    secondsPerQuestion: 30,
    questionIds,
    ...overrides,
  });
}

export function insertLiveSession(app, classRecord, overrides) {
  return insertRow(app, "sessions", {
    classId: classRecord.id,
    mode: "in_class",
    lateAfterMin: 10,
    qrSecret: randomBytes(32),
    startedAt: app.context.clock.now(),
    ...overrides,
  });
}

export function insertCheckIn(app, session, student, overrides) {
  return insertRow(app, "attendance_records", {
    sessionId: session.id,
    studentId: student.id,
    accountId: student.accountId,
    status: "present",
    method: "qr",
    checkedInAt: app.context.clock.now(),
    ...overrides,
  });
}

export function createLinkedStudents(app, classRecord, studentCount) {
  return Promise.all(
    Array.from({ length: studentCount }, (_, index) =>
      createLinkedStudent(app, classRecord, { name: `Student ${index + 1}` }),
    ),
  );
}

/** Returns request helpers for `run`; the staff requests are sent as `owner`. */
export function createRunClient(app, owner, run) {
  const toRoute = (route) =>
    route.replace(/ \/?/, ` /runs/${run.id}/`).replace(/\/$/, "");
  const send = (actor, route, body) =>
    sendRequest(app, actor, toRoute(route), body);
  const request = (actor, route, body) =>
    requestJson(app, actor, toRoute(route), body);

  return {
    /** `route` is relative to the run, as in "POST /end". */
    send,
    request,
    getRun: () => request(owner, "GET /"),
    getResults: () => request(owner, "GET /results"),
    openQuestion: (index = 0) =>
      request(owner, `POST /questions/${index}/open`),
    closeQuestion: (index = 0) =>
      request(owner, `POST /questions/${index}/close`),
    revealQuestion: (index = 0) =>
      request(owner, `POST /questions/${index}/reveal`),
    createRound: (index = 0) =>
      request(owner, `POST /questions/${index}/rounds`),
    endRun: () => request(owner, "POST /end"),
    getCurrentQuestion: (student) => request(student, "GET /current-question"),
    startQuestion: (student, index = 0) =>
      request(student, `POST /questions/${index}/start`),
    sendAnswer: (student, question, answer = CORRECT_ANSWER) =>
      send(student, "POST /responses", { runQuestionId: question.id, answer }),
    submitAnswer: (student, question, answer = CORRECT_ANSWER) =>
      request(student, "POST /responses", {
        runQuestionId: question.id,
        answer,
      }),
    async getScore(student) {
      const { items } = await request(owner, "GET /results");
      return items.find((item) => item.studentId === student.id).score;
    },
  };
}

export async function launchActivity(app, { owner, activity }, body) {
  const run = await requestJson(
    app,
    owner,
    `POST /activities/${activity.id}/runs`,
    body,
  );
  return { run, client: createRunClient(app, owner, run) };
}

/** Creates a class with one linked student and a published activity, and a live session with `hasSession`. */
export async function createRunnableActivity(
  app,
  { questions = [QUESTION_BODY], hasSession = false, ...overrides } = {},
) {
  const { owner, classRecord } = await createOwnedClass(app);
  return {
    owner,
    classRecord,
    student: await createLinkedStudent(app, classRecord),
    session: hasSession ? await insertLiveSession(app, classRecord) : null,
    activity: await publishQuestions(
      app,
      { owner, classRecord },
      questions,
      overrides,
    ),
  };
}

export async function createLiveRun(app, { anonymous, ...options } = {}) {
  const fixture = await createRunnableActivity(app, options);
  return { ...fixture, ...(await launchActivity(app, fixture, { anonymous })) };
}

/** Like `createLiveRun`, with its first `question` open. */
export async function createOpenQuestion(app, options) {
  const fixture = await createLiveRun(app, options);
  return { ...fixture, question: await fixture.client.openQuestion() };
}

/** The run closes after one hour. */
export async function createSelfPacedRun(app, { anonymous, ...options } = {}) {
  const fixture = await createRunnableActivity(app, options);
  const closesAt = addMilliseconds(app.context.clock.now(), MS_PER_HOUR);
  return {
    ...fixture,
    ...(await launchActivity(app, fixture, { anonymous, closesAt })),
  };
}

export async function countResponses(app) {
  const row = await app.context.database.queryRow(
    "SELECT count(*) FROM responses",
  );
  return row.count;
}

/** A live run whose first question was closed after the student's `answer`. */
export async function createClosedQuestion(
  app,
  { answer = INCORRECT_ANSWER, ...options } = {},
) {
  const fixture = await createLiveRun(app, options);
  const { client, student } = fixture;
  await client.submitAnswer(student, await client.openQuestion(), answer);
  await client.closeQuestion();
  return fixture;
}
