import { screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import {
  ACTIVITY_ID,
  CLASS_ID,
  PROMPT,
  RUN_ID,
  SERVER_TIME,
  buildDistribution,
  buildQuestion,
  buildResponse,
  buildRun,
  buildRunEvent,
  buildStudentState,
} from "../../../../dev/jest/runFixtures";
import {
  emitEvent,
  pressButton,
  renderApp,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { buildEnrollment } from "../buildEnrollment";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(() => null),
}));

const OTHER_RUN_ID = "00000000-0000-4000-8000-0000000000d2";
const OTHER_PROMPT = "Which organelle makes proteins?";

function setOpenRuns(runs) {
  stubServer.setResponse("listOpenRuns", {
    serverTime: SERVER_TIME,
    items: runs.map((run) => ({ ...run, startedCount: 0, responseCount: 0 })),
  });
}

async function renderOpenQuestion(stateOverrides) {
  setOpenRuns([buildRun()]);
  stubServer.setResponse(
    "getCurrentQuestion",
    buildStudentState(stateOverrides),
  );
  const services = await renderApp(App);
  await screen.findByText(PROMPT);
  return services;
}

async function submitChoice() {
  await pressButton(/Mitochondrion/, "radio");
  await pressButton("Submit answer");
}

/** Makes the app start from a link to the activity of `run`. */
function setInitialLink(run) {
  Linking.getLinkingURL.mockReturnValueOnce(
    `rostrum-student://activities/${ACTIVITY_ID}`,
  );
  stubServer.setResponse("getActivityLink", {
    classId: CLASS_ID,
    runId: RUN_ID,
  });
  stubServer.setResponse("getCurrentQuestion", buildStudentState({ run }));
}

async function openQuestionOfOtherRun() {
  const run = buildRun({ id: OTHER_RUN_ID });
  const question = buildQuestion({ questionIndex: 1, prompt: OTHER_PROMPT });
  stubServer.setResponse(
    "getCurrentQuestion",
    buildStudentState({ run, question }),
  );
  await emitEvent(CLASS_ID, "question:open", {
    ...buildRunEvent(run.stateVersion, question),
    runId: OTHER_RUN_ID,
    run,
  });
  await screen.findByText(OTHER_PROMPT);
}

beforeEach(() => {
  stubServer.setResponse("listEnrollments", { items: [buildEnrollment()] });
  setOpenRuns([]);
});

test("question:open shows the question without waiting for a request", async () => {
  stubServer.setResponse("getCurrentQuestion", () => new Promise(() => {}));
  await renderApp(App);

  await emitEvent(CLASS_ID, "question:open", buildRunEvent(2, buildQuestion()));

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

test("a heartbeat with a newer stateVersion recovers a missed question", async () => {
  await renderOpenQuestion();
  const { run, question } = buildRunEvent(
    4,
    buildQuestion({ questionIndex: 1 }),
  );
  stubServer.setResponse(
    "getCurrentQuestion",
    buildStudentState({ run, question }),
  );

  await emitEvent(CLASS_ID, "run:heartbeat", {
    runId: RUN_ID,
    classId: CLASS_ID,
    stateVersion: 4,
  });

  expect(await screen.findByText("Question 2 of 2")).toBeOnTheScreen();
});

test("the timer follows the server's clock", async () => {
  await renderOpenQuestion();

  expect(screen.getByRole("timer")).toHaveAccessibleName(
    /^(300|2\d\d) seconds left$/,
  );
});

test("an open question keeps the screen awake", async () => {
  const { useKeepAwake } = await renderOpenQuestion();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a stored answer triggers the success haptic", async () => {
  stubServer.setResponse("createResponse", buildResponse(1));
  const { haptics } = await renderOpenQuestion();

  await submitChoice();

  await screen.findByText("Answer submitted");
  expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test("a rating question submits the chosen rating", async () => {
  stubServer.setResponse("createResponse", buildResponse(1));
  await renderOpenQuestion({
    question: buildQuestion({ type: "rating", choices: [] }),
  });

  await pressButton("4 out of 5", "radio");
  await pressButton("Submit answer");

  await screen.findByText("Answer submitted");
  expect(stubServer.getRequests("createResponse")[0].body.answer).toEqual({
    rating: 4,
  });
});

test("a self-paced run shows its first question after Start quiz", async () => {
  const run = buildRun({
    pacing: "self_paced",
    closesAt: "2031-03-04T10:00:00.000Z",
  });
  setInitialLink(run);
  stubServer.setResponse(
    "getCurrentQuestion",
    buildStudentState({
      run,
      question: null,
      deadline: null,
      nextQuestionIndex: 0,
    }),
  );
  stubServer.setResponse("startRunQuestion", () => {
    const state = buildStudentState({ run });
    stubServer.setResponse("getCurrentQuestion", state);
    return state;
  });
  await renderApp(App);

  await pressButton("Start quiz");

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});

test("a network error keeps the selected choice", async () => {
  stubServer.setNetworkError("createResponse");
  await renderOpenQuestion();

  await submitChoice();

  await screen.findByText("Can't reach server");
  expect(screen.getByRole("radio", { name: /Mitochondrion/ })).toBeChecked();
});

test("a late answer shows the refusal", async () => {
  stubServer.setError("createResponse", 409, "question_closed");
  await renderOpenQuestion();

  await submitChoice();

  expect(
    await screen.findByText("This question closed before your answer arrived."),
  ).toBeOnTheScreen();
});

test("question:reveal marks a wrong answer from the event alone", async () => {
  await renderOpenQuestion({ response: buildResponse(0) });
  const question = buildQuestion({
    closedAt: SERVER_TIME,
    revealedAt: SERVER_TIME,
    correct: [1],
    acceptedAnswers: null,
    normalizedKey: ["1"],
    distribution: buildDistribution(),
  });

  await emitEvent(CLASS_ID, "question:reveal", buildRunEvent(3, question));

  expect(await screen.findByText("Not correct")).toBeOnTheScreen();
});

test("a link to an ended activity opens the student's score", async () => {
  const run = buildRun({ endedAt: SERVER_TIME });
  setInitialLink(run);
  stubServer.setResponse("getRunReview", {
    run,
    result: { score: 50, correctCount: 1, scoredCount: 2, excused: false },
    items: [{ question: buildQuestion(), response: buildResponse(1) }],
  });

  await renderApp(App);

  expect(await screen.findByText("1 of 2 correct")).toBeOnTheScreen();
});

test("a question of another live run reuses the open Run screen", async () => {
  await renderOpenQuestion();
  await openQuestionOfOtherRun();

  await pressButton("Back");

  expect(await screen.findByText("My classes")).toBeOnTheScreen();
});

test("a live question keeps the draft answer of a self-paced run", async () => {
  setInitialLink(buildRun({ pacing: "self_paced" }));
  await renderApp(App);
  await pressButton(/Mitochondrion/, "radio");
  await openQuestionOfOtherRun();

  await pressButton("Back");

  expect(screen.getByRole("radio", { name: /Mitochondrion/ })).toBeChecked();
});
