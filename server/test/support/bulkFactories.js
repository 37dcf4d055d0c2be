import { randomBytes, randomUUID } from "node:crypto";
import mapKeys from "lodash-es/mapKeys.js";
import snakeCase from "lodash-es/snakeCase.js";
import times from "lodash-es/times.js";
import { generateToken, hashToken } from "../../src/lib/secrets.js";
import {
  addMilliseconds,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from "../../src/lib/time.js";
import { createOwnedClass, insertRow } from "./factories.js";

/** Inserts `rows`, which all have the same camelCase keys, with one statement. */
export async function insertRows(app, tableName, rows) {
  if (rows.length === 0) return;
  const columnNamesByKey = Object.fromEntries(
    Object.keys(rows[0]).map((key) => [key, snakeCase(key)]),
  );
  const columnNames = Object.values(columnNamesByKey);
  await app.context.database.execute(
    `INSERT INTO ${tableName} (${columnNames}) SELECT ${columnNames} FROM jsonb_populate_recordset(NULL::${tableName}, $1)`,
    [
      JSON.stringify(
        rows.map((row) => mapKeys(row, (value, key) => columnNamesByKey[key])),
      ),
    ],
  );
}

/** Creates an owner and a class of `studentCount` linked students, each with an `authToken`. */
export async function createPopulatedClass(app, studentCount) {
  const now = app.context.clock.now();
  const createdAt = addMilliseconds(now, -120 * MS_PER_DAY);
  const { owner, classRecord } = await createOwnedClass(app, { createdAt });
  const students = times(studentCount, () => ({
    id: randomUUID(),
    accountId: randomUUID(),
    authToken: generateToken(),
  }));

  await insertRows(
    app,
    "accounts",
    students.map(({ accountId }, index) => ({
      id: accountId,
      email: `${accountId}@example.edu`,
      passwordHash: owner.passwordHash,
      displayName: `Student ${index}`,
      createdAt,
    })),
  );
  await insertRows(
    app,
    "auth_tokens",
    students.map(({ accountId, authToken }) => ({
      accountId,
      tokenHash: hashToken(authToken),
      expiresAt: addMilliseconds(now, MS_PER_DAY),
    })),
  );
  await insertRows(
    app,
    "students",
    students.map(({ id, accountId }, index) => ({
      id,
      accountId,
      classId: classRecord.id,
      externalId: `S${index}`,
      name: `Student ${index}`,
      linkedAt: createdAt,
      enrolledAt: createdAt,
    })),
  );
  return { owner, classRecord, students };
}

/** Inserts a record for every student of the class; about one in ten is absent. */
export function insertAttendance(app, session) {
  return app.context.database.execute(
    `INSERT INTO attendance_records (session_id, student_id, account_id, status, method, checked_in_at)
     SELECT $1::uuid, student.id, check_in.account_id, coalesce(check_in.status, 'absent'), check_in.method, check_in.time
     FROM students student
     LEFT JOIN LATERAL (
       SELECT student.account_id, 'present' AS status, 'qr' AS method, $3::timestamptz AS time
       WHERE hashtext(student.id::text || $1::text) % 10 <> 0
     ) check_in ON true
     WHERE student.class_id = $2`,
    [session.id, session.classId, session.startedAt],
  );
}

/** Inserts an answer to each opened question of `run` for every present student. The key must be choice 0 of 4. */
export function insertResponses(app, run) {
  return app.context.database.execute(
    `INSERT INTO responses (run_question_id, student_id, account_id, answer, normalized_answer, is_correct, submitted_at)
     SELECT question.id, record.student_id, record.account_id, jsonb_build_object('choiceIndexes', ARRAY[choice.index]),
            choice.index, choice.index = 0, question.opened_at
     FROM run_questions question
     JOIN attendance_records record ON record.session_id = $2 AND record.status = 'present'
     CROSS JOIN LATERAL (SELECT greatest(0, hashtext(question.id::text || record.student_id) % 4) AS index) choice
     WHERE question.run_id = $1 AND question.opened_at IS NOT NULL
     ORDER BY question.question_index`,
    [run.id, run.sessionId],
  );
}

/** Inserts a quiz run with one single-choice question per element of `questionOverrides`. */
export async function insertQuizRun(app, runValues, questionOverrides) {
  const run = await insertRow(app, "runs", {
    kind: "quiz",
    title: "Cell structure check",
    secondsPerQuestion: 600,
    ...runValues,
  });
  const questions = questionOverrides.map((overrides, questionIndex) => ({
    id: randomUUID(),
    runId: run.id,
    questionIndex,
    type: "single",
    prompt: `Which organelle is labeled ${questionIndex + 1}?`,
    choices: ["Mitochondrion", "Ribosome", "Lysosome", "Nucleus"],
    correct: [0],
    openedAt: null,
    closesAt: null,
    closedAt: null,
    ...overrides,
  }));
  await insertRows(app, "run_questions", questions);
  return { ...run, questions };
}

/** Inserts a session that ended `daysAgo` days ago, with its attendance and an answered quiz. */
export async function insertPastSession(
  app,
  classRecord,
  { daysAgo, questionCount },
) {
  const classId = classRecord.id;
  const startedAt = addMilliseconds(
    app.context.clock.now(),
    -daysAgo * MS_PER_DAY,
  );
  const closedAt = addMilliseconds(startedAt, 10 * MS_PER_MINUTE);
  const endedAt = addMilliseconds(startedAt, MS_PER_HOUR);

  const session = await insertRow(app, "sessions", {
    classId,
    mode: "hybrid",
    lateAfterMin: 10,
    qrSecret: randomBytes(32),
    startedAt,
    endedAt,
  });
  await insertAttendance(app, session);
  const run = await insertQuizRun(
    app,
    { classId, sessionId: session.id, startedAt, endedAt },
    times(questionCount, () => ({
      openedAt: startedAt,
      closesAt: closedAt,
      closedAt,
    })),
  );
  await insertResponses(app, run);
  return { session, run };
}
