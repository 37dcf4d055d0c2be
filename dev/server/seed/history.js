import { randomBytes, randomUUID } from "node:crypto";
import {
  addMilliseconds,
  MS_PER_MINUTE,
} from "../../../server/src/lib/time.js";
import {
  getNormalizedKey,
  parseAnswer,
} from "../../../server/src/modules/responses/grading.js";
import { insertRows } from "../../../server/test/support/bulkFactories.js";
import { insertRow } from "../../../server/test/support/factories.js";
import { getRandomFraction, pickRandomItem } from "./random.js";

const LATE_RATE = 0.05;
const EXCUSED_RATE = 0.12;

function getSessionTime(session, minutes) {
  return addMilliseconds(session.startedAt, minutes * MS_PER_MINUTE);
}

function createRecord(session, student) {
  const getFraction = (purpose) =>
    getRandomFraction(purpose, session.randomKey, student.externalId);
  const record = {
    sessionId: session.id,
    studentId: student.id,
    accountId: null,
    status: "absent",
    method: null,
    checkedInAt: null,
    note: null,
  };

  if (getFraction("attendance") < student.attendanceRate) {
    const isLate = getFraction("late") < LATE_RATE;
    const checkedInAt = getSessionTime(
      session,
      (isLate ? 11 : 0) + 6 * getFraction("minute"),
    );
    return {
      ...record,
      accountId: student.accountId,
      status: isLate ? "late" : "present",
      method: "qr",
      checkedInAt,
    };
  }
  return getFraction("excused") < EXCUSED_RATE
    ? { ...record, status: "excused", method: "manual", note: "Athletics meet" }
    : record;
}

function chooseAnswer(question, student, randomKey) {
  const isCorrect =
    getRandomFraction("correct", randomKey) < student.correctRate;
  if (question.type === "rating") {
    return { rating: pickRandomItem([2, 3, 4, 4, 4, 5, 5], randomKey) };
  }
  if (question.type === "short_text") {
    return {
      text: isCorrect
        ? question.acceptedAnswers[0]
        : pickRandomItem(["diffusion", "active transport"], randomKey),
    };
  }
  if (isCorrect && question.correct) return { choiceIndexes: question.correct };
  return {
    choiceIndexes: [pickRandomItem([...question.choices.keys()], randomKey)],
  };
}

function createResponses(session, question, students) {
  return students.flatMap((student) => {
    const randomKey = [
      session.randomKey,
      question.questionIndex,
      student.externalId,
    ].join();
    if (getRandomFraction("answer", randomKey) >= student.answerRate) return [];
    const { answer, normalizedAnswer } = parseAnswer(
      question,
      chooseAnswer(question, student, randomKey),
    );
    return {
      runQuestionId: question.id,
      studentId: student.id,
      accountId: student.accountId,
      answer,
      normalizedAnswer,
      isCorrect: getNormalizedKey(question)?.includes(normalizedAnswer) ?? null,
      submittedAt: question.openedAt,
    };
  });
}

async function insertRun(app, { session, activity, students }) {
  const endedAt = getSessionTime(session, 45);
  const run = await insertRow(app, "runs", {
    classId: session.classId,
    sessionId: session.id,
    activityId: activity.id,
    kind: activity.kind,
    title: activity.title,
    secondsPerQuestion: activity.secondsPerQuestion,
    currentQuestionIndex: activity.questions.length - 1,
    startedAt: getSessionTime(session, 30),
    endedAt,
  });
  const questions = activity.questions.map(
    (
      { id, type, prompt, choices, correct, acceptedAnswers },
      questionIndex,
    ) => {
      const closedAt = getSessionTime(session, 30.5 + questionIndex);
      return {
        id: randomUUID(),
        runId: run.id,
        questionId: id,
        questionIndex,
        type,
        prompt,
        choices,
        correct,
        acceptedAnswers,
        openedAt: getSessionTime(session, 30 + questionIndex),
        closesAt: closedAt,
        closedAt,
        revealedAt: endedAt,
      };
    },
  );
  await insertRows(app, "run_questions", questions);
  await insertRows(
    app,
    "responses",
    questions.flatMap((question) =>
      createResponses(session, question, students),
    ),
  );
}

/** Inserts an ended session with its attendance and, when `activity` is given, an answered run. */
export async function insertSession(
  app,
  { classRecord, students, startedAt, randomKey, activity },
) {
  const row = await insertRow(app, "sessions", {
    classId: classRecord.id,
    mode: classRecord.defaultMode,
    lateAfterMin: 10,
    qrSecret: randomBytes(32),
    startedAt,
    endedAt: getSessionTime({ startedAt }, 50),
  });
  const session = { ...row, randomKey };
  const records = students.map((student) => createRecord(session, student));
  await insertRows(app, "attendance_records", records);
  if (activity) {
    await insertRun(app, {
      session,
      activity,
      students: students.filter((student, index) => records[index].checkedInAt),
    });
  }
}
