import {
  createAccount,
  createLinkedStudent,
  createOwnedClass,
  insertRow,
} from "./factories.js";
import { requestJson, sendRequest } from "./requests.js";

/** Starts a session through the API. The result carries `staff`, the account that the other helpers act as. */
export async function startSession(app, staff, classRecord, settings) {
  const session = await requestJson(
    app,
    staff,
    `POST /classes/${classRecord.id}/sessions`,
    {
      mode: "hybrid",
      ...settings,
    },
  );
  return { ...session, staff };
}

/** Creates an owner, a class with one linked student, and a live session. */
export async function createLiveSession(app, settings) {
  const { owner, classRecord } = await createOwnedClass(app);
  const student = await createLinkedStudent(app, classRecord);
  const session = await startSession(app, owner, classRecord, settings);
  return { owner, classRecord, student, session };
}

/** Resolves with an account and the `requestId` of its pending enrollment request. */
export async function createPendingAccount(app, classRecord, accountOverrides) {
  const account = await createAccount(app, accountOverrides);
  const request = await insertRow(app, "enrollment_requests", {
    classId: classRecord.id,
    accountId: account.id,
    createdAt: app.context.clock.now(),
  });
  return { ...account, requestId: request.id };
}

/** Resolves with the current `{ qrPayload, fallbackCode }`. */
export async function getCurrentCodes(app, session) {
  const { windows } = await requestJson(
    app,
    session.staff,
    `GET /sessions/${session.id}/check-in-codes`,
  );
  return windows[0];
}

export function postCheckIn(app, student, body) {
  return sendRequest(app, student, "POST /check-ins", body);
}

/** Sends the current QR payload as `student` and resolves with the response. */
export async function postCurrentQr(app, { session, student, installationId }) {
  const { qrPayload } = await getCurrentCodes(app, session);
  return postCheckIn(app, student, { qrPayload, installationId });
}

/** Sends a manual edit and resolves with the response. */
export function postEdit(
  app,
  { session, student, author = session.staff },
  body,
) {
  return sendRequest(
    app,
    author,
    `POST /sessions/${session.id}/attendance/${student.id}/edits`,
    body,
  );
}

export function endSession(app, session) {
  return requestJson(app, session.staff, `POST /sessions/${session.id}/end`);
}

export function getAttendance(app, session) {
  return requestJson(
    app,
    session.staff,
    `GET /sessions/${session.id}/attendance`,
  );
}

export async function getRecord(app, { session, student }) {
  const { items } = await getAttendance(app, session);
  return items.find((item) => item.studentId === student.id);
}

export function getHistory(app, { session, student }) {
  return requestJson(
    app,
    session.staff,
    `GET /sessions/${session.id}/attendance/${student.id}/history`,
  );
}
