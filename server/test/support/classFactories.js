import { addMilliseconds, MS_PER_DAY } from "../../src/lib/time.js";
import { createAccount, insertRow } from "./factories.js";
import { requestJson } from "./requests.js";

/** Returns `rowCount` valid rows of a roster request, with the IDs S1, S2, ... */
export function createRosterRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    lineNumber: index + 2,
    externalId: `S${index + 1}`,
    name: `Student ${index + 1}`,
    email: `s${index + 1}@example.edu`,
  }));
}

export function importRoster(app, owner, classRecord, rows) {
  return requestJson(
    app,
    owner,
    `POST /classes/${classRecord.id}/roster/commit`,
    { rows },
  );
}

export async function listStudents(
  app,
  staff,
  classRecord,
  status = "enrolled",
) {
  const { items } = await requestJson(
    app,
    staff,
    `GET /classes/${classRecord.id}/students?status=${status}`,
  );
  return items;
}

export async function listEnrollments(app, account) {
  const { items } = await requestJson(app, account, "GET /enrollments");
  return items;
}

export async function listRequests(app, staff, classRecord) {
  const { items } = await requestJson(
    app,
    staff,
    `GET /classes/${classRecord.id}/enrollment-requests`,
  );
  return items;
}

export function joinClass(app, account, classRecord, externalId) {
  return requestJson(app, account, "POST /enrollments", {
    joinCode: classRecord.joinCode,
    externalId,
  });
}

/** Creates an account that joins with the class code. Resolves with the account and its `enrollment`. */
export async function joinWithNewAccount(
  app,
  classRecord,
  { externalId, ...accountOverrides } = {},
) {
  const account = await createAccount(app, {
    displayName: "Noor Rahman",
    ...accountOverrides,
  });
  return {
    ...account,
    enrollment: await joinClass(app, account, classRecord, externalId),
  };
}

/** Inserts an open run without questions. */
export function insertEmptyRun(app, classRecord) {
  const now = app.context.clock.now();
  return insertRow(app, "runs", {
    classId: classRecord.id,
    kind: "poll",
    title: "Lab feedback",
    secondsPerQuestion: 30,
    startedAt: now,
    closesAt: addMilliseconds(now, MS_PER_DAY),
  });
}

/** Inserts a run with one question, and the response of the linked `student` to it. */
export async function insertResponse(app, classRecord, student) {
  const run = await insertEmptyRun(app, classRecord);
  const question = await insertRow(app, "run_questions", {
    runId: run.id,
    questionIndex: 0,
    type: "rating",
    prompt: "How clear was the lab?",
    openedAt: run.startedAt,
  });
  return insertRow(app, "responses", {
    runQuestionId: question.id,
    studentId: student.id,
    accountId: student.accountId,
    answer: { rating: 4 },
    normalizedAnswer: "4",
    submittedAt: run.startedAt,
  });
}

export async function listClasses(app, account, queryString = "") {
  const { items } = await requestJson(
    app,
    account,
    `GET /classes${queryString}`,
  );
  return items;
}
