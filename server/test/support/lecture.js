import times from "lodash-es/times.js";
import { QUESTION } from "../operations/scenario.js";

// Requests to a server process. `client` comes from `createHttpClient`.

/** Starts a hybrid session. `getCodes()` resolves with its current `{ qrPayload, fallbackCode }`. */
export async function startLecture(client, { owner, classRecord }) {
  const { id } = await client.requestJson(
    owner,
    `POST /classes/${classRecord.id}/sessions`,
    { mode: "hybrid" },
  );
  return {
    sessionId: id,
    getCodes: async () =>
      (await client.requestJson(owner, `GET /sessions/${id}/check-in-codes`))
        .windows[0],
    endSession: () => client.requestJson(owner, `POST /sessions/${id}/end`),
  };
}

/** Launches a quiz. `openQuestion(index)` resolves with the request body of an answer to that question. */
export async function launchQuiz(
  client,
  { owner, classRecord },
  { questionCount = 1, secondsPerQuestion = 600 } = {},
) {
  const questions = await Promise.all(
    times(questionCount, () =>
      client.requestJson(owner, "POST /questions", QUESTION),
    ),
  );
  const activity = await client.requestJson(owner, "POST /activities", {
    kind: "quiz",
    title: "Cell structure check",
    classId: classRecord.id,
    questionIds: questions.map((question) => question.id),
    secondsPerQuestion,
  });
  await client.requestJson(owner, `POST /activities/${activity.id}/publish`);
  const { id } = await client.requestJson(
    owner,
    `POST /activities/${activity.id}/runs`,
    {},
  );

  return {
    runId: id,
    answerRoute: `POST /runs/${id}/responses`,
    async openQuestion(index) {
      const runQuestion = await client.requestJson(
        owner,
        `POST /runs/${id}/questions/${index}/open`,
      );
      return { runQuestionId: runQuestion.id, answer: { choiceIndexes: [0] } };
    },
  };
}
