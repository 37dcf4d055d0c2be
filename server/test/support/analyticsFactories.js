import {
  addMilliseconds,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from "../../src/lib/time.js";
import { createOwnedClass, createStudent, insertRow } from "./factories.js";

// These factories store finished sessions and runs directly. Minutes count from the session's or run's start.

const SESSION_MINUTES = 50;
const CHOICES = ["Mitochondrion", "Ribosome", "Golgi apparatus", "Lysosome"];

export const CORRECT_CHOICE = 0;
export const WRONG_CHOICE = 1;

function addMinutes(time, minuteCount) {
  return addMilliseconds(time, minuteCount * MS_PER_MINUTE);
}

export function getPastTime(app, daysAgo) {
  return addMilliseconds(app.context.clock.now(), -daysAgo * MS_PER_DAY);
}

/** Creates a student who enrolled before any session of these factories. */
export function createEarlyStudent(app, classRecord, overrides) {
  return createStudent(app, classRecord, {
    enrolledAt: getPastTime(app, 1000),
    ...overrides,
  });
}

export async function createClassWithStudent(
  app,
  classOverrides,
  studentOverrides,
) {
  const { owner, classRecord } = await createOwnedClass(app, classOverrides);
  return {
    owner,
    classRecord,
    student: await createEarlyStudent(app, classRecord, studentOverrides),
  };
}

export function setPlan(app, account, plan) {
  return app.context.database.execute(
    "UPDATE accounts SET plan = $2 WHERE id = $1",
    [account.id, plan],
  );
}

/** Each of `records` is `[student, status, checkInMinute?]`; one without a minute is a manual mark. */
export async function createPastSession(
  app,
  classRecord,
  { daysAgo = 1, records = [], ...overrides } = {},
) {
  const startedAt = overrides.startedAt ?? getPastTime(app, daysAgo);
  const session = await insertRow(app, "sessions", {
    classId: classRecord.id,
    mode: "in_class",
    lateAfterMin: 10,
    qrSecret: Buffer.alloc(32),
    startedAt,
    endedAt: addMinutes(startedAt, SESSION_MINUTES),
    ...overrides,
  });
  await Promise.all(
    records.map(([student, status, checkInMinute]) =>
      insertRow(app, "attendance_records", {
        sessionId: session.id,
        studentId: student.id,
        status,
        ...(checkInMinute === undefined
          ? { method: "manual" }
          : {
              method: "qr",
              checkedInAt: addMinutes(startedAt, checkInMinute),
            }),
      }),
    ),
  );
  return session;
}

/** Creates one session a day, oldest first, in which `student` has each of `statuses`. */
export function createAttendanceHistory(app, student, statuses) {
  return Promise.all(
    statuses.map((status, index) =>
      createPastSession(
        app,
        { id: student.classId },
        { daysAgo: statuses.length - index, records: [[student, status]] },
      ),
    ),
  );
}

function describeResponse(question, value) {
  if (question.type === "rating") {
    return { answer: { rating: value }, normalizedAnswer: String(value) };
  }
  if (question.type === "short_text") {
    const normalizedAnswer = value.toLowerCase();
    return {
      answer: { text: value },
      normalizedAnswer,
      isCorrect: question.acceptedAnswers?.includes(normalizedAnswer),
    };
  }
  return {
    answer: { choiceIndexes: [value] },
    normalizedAnswer: String(value),
    isCorrect: question.correct?.includes(value),
  };
}

async function createPastQuestion(
  app,
  run,
  { closeMinute = 30, responses = [], ...overrides },
) {
  const question = await insertRow(app, "run_questions", {
    runId: run.id,
    prompt: "Which organelle makes most of a cell's ATP?",
    ...(!overrides.type && {
      type: "single",
      choices: CHOICES,
      correct: run.kind === "quiz" ? [CORRECT_CHOICE] : null,
    }),
    openedAt: run.startedAt,
    closedAt: addMinutes(run.startedAt, closeMinute),
    ...overrides,
  });
  await Promise.all(
    responses.map(([student, value]) =>
      insertRow(app, "responses", {
        runQuestionId: question.id,
        studentId: student.id,
        submittedAt: question.closedAt,
        ...describeResponse(question, value),
      }),
    ),
  );
}

/**
 * Each of `questions` holds run_questions columns, `closeMinute`, and `responses` as `[student, value]`,
 * where `value` is a choice index, a text or a rating.
 */
export async function createPastRun(
  app,
  classRecord,
  { session, daysAgo = 1, questions, ...overrides },
) {
  const startedAt = session?.startedAt ?? getPastTime(app, daysAgo);
  const run = await insertRow(app, "runs", {
    classId: classRecord.id,
    sessionId: session?.id,
    kind: "quiz",
    title: "Cell structure",
    secondsPerQuestion: 30,
    startedAt,
    endedAt: addMinutes(startedAt, SESSION_MINUTES),
    ...overrides,
  });
  await Promise.all(
    questions.map((question, questionIndex) =>
      createPastQuestion(app, run, { questionIndex, ...question }),
    ),
  );
  return run;
}

/** Returns one question per element of `choices`, answered by `student` unless the element is `null`. */
export function buildAnsweredQuestions(student, choices) {
  return choices.map((choice) => ({
    responses: choice === null ? [] : [[student, choice]],
  }));
}
