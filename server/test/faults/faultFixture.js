import { createPopulatedClass } from "../support/bulkFactories.js";
import {
  createHttpClient,
  isSuccess,
  sendBurst,
} from "../support/httpClient.js";
import { launchQuiz, startLecture } from "../support/lecture.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestApp } from "../support/testApp.js";

export const STUDENT_COUNT = 400;
export const APPLICATION_NAME = "rostrum_fault_test";

const CONCURRENCY = 20;
const FAULT_REQUEST_INDEX = 100;

async function startServer(t, databaseUrl) {
  const server = await startServerProcess({
    DATABASE_URL: databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
  });
  const client = createHttpClient(server.origin);
  t.after(() => Promise.all([client.close(), server.stop("SIGKILL")]));
  return { ...server, client };
}

/** Starts a server process with a live session and an open question, and describes the two kinds of burst. */
export async function createFaultFixture(t) {
  const { app, clock, database } = await createTestApp(t);
  clock.setTime(Date.now());
  const populatedClass = await createPopulatedClass(app, STUDENT_COUNT);
  const startAnotherServer = () =>
    startServer(t, app.context.config.DATABASE_URL);
  const server = await startAnotherServer();
  const lecture = await startLecture(server.client, populatedClass);
  const quiz = await launchQuiz(server.client, populatedClass);
  const { qrPayload } = await lecture.getCodes();

  async function findStudentIds(statement) {
    return (await database.queryRows(statement))
      .map((row) => row.studentId)
      .sort();
  }

  return {
    ...populatedClass,
    ...lecture,
    ...quiz,
    app,
    database,
    server,
    startAnotherServer,
    bursts: {
      "check-in": {
        route: "POST /check-ins",
        body: { qrPayload },
        findStoredIds: () =>
          findStudentIds(
            "SELECT student_id FROM attendance_records WHERE status = 'present'",
          ),
      },
      answer: {
        route: quiz.answerRoute,
        body: await quiz.openQuestion(0),
        findStoredIds: () => findStudentIds("SELECT student_id FROM responses"),
      },
    },
  };
}

/** Sends `burst` for every student and calls `injectFault` while requests are in flight. */
export async function sendBurstWithFault(
  { server, students },
  { route, body },
  injectFault,
) {
  let fault;
  const responses = await sendBurst(
    students,
    async (student, index) => {
      if (index === FAULT_REQUEST_INDEX) fault = injectFault();
      // At least one request follows the fault, however fast the burst is.
      if (index === STUDENT_COUNT - 1) await fault;
      return server.client.sendRequest(student, route, body);
    },
    CONCURRENCY,
  );
  const acknowledgedIds = students
    .filter((student, index) => isSuccess(responses[index]))
    .map((student) => student.id);
  return {
    faultResult: await fault,
    acknowledgedIds: acknowledgedIds.sort(),
    statusCodes: new Set(responses.map((response) => response.statusCode)),
  };
}
