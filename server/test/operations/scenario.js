import {
  generateCode,
  generateToken,
  hashToken,
} from "../../src/lib/secrets.js";
import { addMilliseconds, MS_PER_MINUTE } from "../../src/lib/time.js";
import { createSignedUrl } from "../../src/modules/reports/signedUrls.js";
import {
  insertAttendance,
  insertQuizRun,
  insertResponses,
} from "../support/bulkFactories.js";
import {
  createAccount,
  createAssistant,
  createLinkedStudent,
  createStudent,
  insertRow,
} from "../support/factories.js";
import { insertCheckIn, insertLiveSession } from "../support/runFactories.js";
import { createPendingAccount } from "../support/sessionFactories.js";

export const QUESTION = {
  type: "single",
  prompt: "Which organelle makes ATP?",
  choices: ["Mitochondrion", "Ribosome"],
  correct: [0],
};

async function createLibrary(app, { owner, classRecord, now }) {
  const question = await insertRow(app, "questions", {
    ...QUESTION,
    ownerId: owner.id,
    createdAt: now,
  });
  const summary = {
    kind: "quiz",
    title: "Cell structure",
    category: "biology",
    secondsPerQuestion: 600,
    publishedAt: now,
  };
  const activity = await insertRow(app, "activities", {
    ...summary,
    ownerId: owner.id,
    classId: classRecord.id,
    visibility: "public",
    createdAt: now,
  });
  await insertRow(app, "activity_questions", {
    activityId: activity.id,
    questionId: question.id,
    questionIndex: 0,
  });
  const post = await insertRow(app, "posts", {
    ...summary,
    activityId: activity.id,
    authorId: owner.id,
    questions: JSON.stringify([
      { ...QUESTION, id: question.id, acceptedAnswers: null, tags: [] },
    ]),
  });
  const comment = await insertRow(app, "post_comments", {
    postId: post.id,
    authorId: owner.id,
    body: "Takes five minutes.",
    createdAt: now,
  });
  return {
    questionId: question.id,
    activityId: activity.id,
    postId: post.id,
    commentId: comment.id,
  };
}

/** In the live run, question 0 is closed, 1 is open, 2 is unopened, and 3 is a closed text question. */
async function createLecture(app, { classRecord, now, expiresAt }) {
  const runValues = { classId: classRecord.id, startedAt: now };
  const session = await insertLiveSession(app, classRecord, { mode: "hybrid" });
  await insertAttendance(app, session);
  await app.context.database.execute(
    "DELETE FROM attendance_records WHERE session_id = $1 AND status = 'absent'",
    [session.id],
  );
  const liveRun = await insertQuizRun(
    app,
    { ...runValues, sessionId: session.id, currentQuestionIndex: 1 },
    [
      { openedAt: now, closesAt: now, closedAt: now },
      { openedAt: now, closesAt: expiresAt },
      {},
    ],
  );
  await insertResponses(app, liveRun);
  await insertRow(app, "run_questions", {
    runId: liveRun.id,
    questionIndex: 3,
    type: "short_text",
    prompt: QUESTION.prompt,
    acceptedAnswers: ["mitochondrion"],
    openedAt: now,
    closesAt: now,
    closedAt: now,
  });
  const selfPacedRun = await insertQuizRun(
    app,
    { ...runValues, closesAt: expiresAt },
    [{ openedAt: now }],
  );
  return { session, liveRun, selfPacedRun };
}

async function insertDisplay(app, values) {
  const authToken = generateToken();
  const display = await insertRow(app, "displays", {
    tokenHash: hashToken(authToken),
    pairingCode: generateCode(6),
    ...values,
  });
  return { ...display, authToken };
}

/**
 * Adds one of every resource to a class from `createPopulatedClass`. Resolves with `actors` by role,
 * `params` (a value for every path parameter of the API) and the records that request bodies refer to.
 */
export async function createScenario(app, { owner, classRecord }) {
  const classId = classRecord.id;
  const now = app.context.clock.now();
  const expiresAt = addMilliseconds(now, 10 * MS_PER_MINUTE);
  const libraryIds = await createLibrary(app, { owner, classRecord, now });
  const { session, liveRun, selfPacedRun } = await createLecture(app, {
    classRecord,
    now,
    expiresAt,
  });

  const actors = {
    anonymous: null,
    display: await insertDisplay(app, {
      classId,
      sessionId: session.id,
      pairedAt: now,
    }),
    owner,
    assistant: await createAssistant(app, classRecord),
    otherInstructor: await createAccount(app, { plan: "professor" }),
    student: await createLinkedStudent(app, classRecord),
    pendingStudent: await createPendingAccount(app, classRecord),
    removedStudent: await createLinkedStudent(app, classRecord, {
      status: "removed",
    }),
  };
  const presentStudent = await createLinkedStudent(app, classRecord);
  await insertCheckIn(app, session, presentStudent);
  const invite = await insertRow(app, "assistant_invites", {
    classId,
    code: generateCode(8),
    expiresAt,
  });
  const { fileKey } = await insertRow(app, "reports", {
    ownerId: owner.id,
    classId,
    content: Buffer.from("%PDF"),
    createdAt: now,
  });

  return {
    actors,
    classRecord,
    liveRun,
    selfPacedRun,
    invite,
    unlinkedStudent: await createStudent(app, classRecord),
    unpairedDisplay: await insertDisplay(app, { expiresAt }),
    reportUrl: new URL(
      createSignedUrl(app.context, {
        fileKey,
        requestOrigin: "http://localhost",
      }),
    ),
    params: {
      ...libraryIds,
      classId,
      fileKey,
      sessionId: session.id,
      runId: liveRun.id,
      questionIndex: 0,
      studentId: presentStudent.id,
      requestId: actors.pendingStudent.requestId,
      assistantId: actors.assistant.id,
      inviteId: invite.id,
      displayId: actors.display.id,
      profileId: owner.id,
    },
  };
}
