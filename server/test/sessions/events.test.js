import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAccount,
  createAssistant,
  createLinkedStudent,
  createOwnedClass,
} from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import {
  createLiveSession,
  endSession,
  getCurrentCodes,
  postCheckIn,
  postCurrentQr,
  postEdit,
  startSession,
} from "../support/sessionFactories.js";
import {
  connectSocket,
  subscribeSocket,
  waitForEvent,
} from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

async function connectToSession(t, app, actor, session) {
  const socket = await connectSocket(t, app, actor);
  await subscribeSocket(socket, "session", session.id);
  return socket;
}

test("a batch emits one checkin with the newest student, the count and every record", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session, student } = await createLiveSession(app);
  const classmate = await createLinkedStudent(app, classRecord, {
    name: "Bao Nguyễn",
  });
  const { qrPayload } = await getCurrentCodes(app, session);
  const nextEvent = waitForEvent(
    await connectToSession(t, app, owner, session),
    "checkin",
  );

  await Promise.all(
    [student, classmate].map((actor) => postCheckIn(app, actor, { qrPayload })),
  );

  const { studentId, status, count, records } = await nextEvent;
  assert.deepEqual(
    { studentId, status, count, names: records.map((record) => record.name) },
    {
      studentId: classmate.id,
      status: "present",
      count: 2,
      names: ["Amara Diallo", "Bao Nguyễn"],
    },
  );
});

test("a student receives session:end but no event about a classmate", async (t) => {
  const { app } = await createTestApp(t);
  const { classRecord, session, student } = await createLiveSession(app);
  const socket = await connectToSession(
    t,
    app,
    await createLinkedStudent(app, classRecord),
    session,
  );
  await subscribeSocket(socket, "class", classRecord.id);
  const eventNames = [];
  socket.onAny((eventName) => eventNames.push(eventName));
  const endEvent = waitForEvent(socket, "session:end");

  await postCurrentQr(app, { session, student });
  await postEdit(app, { session, student }, { status: "late" });
  await endSession(app, session);

  await endEvent;
  assert.deepEqual(eventNames, ["session:end"]);
});

test("session:start reaches the class's students", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const socket = await connectSocket(
    t,
    app,
    await createLinkedStudent(app, classRecord),
  );
  await subscribeSocket(socket, "class", classRecord.id);
  const nextEvent = waitForEvent(socket, "session:start");

  const session = await startSession(app, owner, classRecord);

  assert.deepEqual(await nextEvent, {
    sessionId: session.id,
    classId: classRecord.id,
  });
});

test("a mode change emits session:update to an assistant", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session } = await createLiveSession(app);
  const socket = await connectToSession(
    t,
    app,
    await createAssistant(app, classRecord),
    session,
  );
  const nextEvent = waitForEvent(socket, "session:update");

  await requestJson(app, owner, `PATCH /sessions/${session.id}`, {
    mode: "online",
  });

  assert.equal((await nextEvent).sessionId, session.id);
});

for (const recipientName of ["owner", "student"]) {
  test(`a manual mark emits attendance:update to the ${recipientName}`, async (t) => {
    const { app } = await createTestApp(t);
    const fixture = await createLiveSession(app);
    const socket = await connectToSession(
      t,
      app,
      fixture[recipientName],
      fixture.session,
    );
    const nextEvent = waitForEvent(socket, "attendance:update");

    await postEdit(app, fixture, { status: "present" });

    assert.equal((await nextEvent).studentId, fixture.student.id);
  });
}

test("an account outside the class cannot subscribe to its session", async (t) => {
  const { app } = await createTestApp(t);
  const { session } = await createLiveSession(app);
  const socket = await connectSocket(t, app, await createAccount(app));

  assert.deepEqual(await subscribeSocket(socket, "session", session.id), {
    ok: false,
    code: "not_found",
  });
});
