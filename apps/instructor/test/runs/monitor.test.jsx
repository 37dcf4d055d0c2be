import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  ACTIVITY_ID,
  CLASS_ID,
  PROMPT,
  RUN_ID,
  SERVER_TIME,
  buildDistribution,
  buildRun,
} from "../../../../dev/jest/runFixtures";
import {
  emitEvent,
  pressButton,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import { buildQuestionResult, renderRunScreen } from "./renderRunScreen";

function buildMonitoredRun(overrides) {
  return buildRun({
    serverTime: SERVER_TIME,
    role: "owner",
    isReadOnly: false,
    currentQuestionIndex: 0,
    questions: [buildQuestionResult()],
    extraTime: [],
    progress: null,
    ...overrides,
  });
}

async function renderMonitor(overrides) {
  stubServer.setResponse("getRun", buildMonitoredRun(overrides));
  await renderRunScreen("RunMonitor", { runId: RUN_ID });
  await screen.findByText(PROMPT);
}

test("the monitor hides the key of an open question", async () => {
  await renderMonitor();

  expect(screen.getByLabelText("Mitochondrion, 3 · 75%")).toBeOnTheScreen();
});

test("the monitor marks the key of a closed question", async () => {
  await renderMonitor({
    questions: [buildQuestionResult({ closedAt: SERVER_TIME })],
  });

  expect(
    screen.getByLabelText("Mitochondrion, Correct, 3 · 75%"),
  ).toBeOnTheScreen();
});

test("the menu has no link to the open question's results, which show its key", async () => {
  await renderMonitor();

  await pressButton("More actions");

  await waitFor(() => expect(screen.getAllByText("End quiz")).toHaveLength(2));
  expect(screen.queryAllByText("Question 1 · Open")).toHaveLength(0);
});

test("a question of the overview opens when it is pressed", async () => {
  const unopenedTimes = { openedAt: null, closesAt: null };
  await renderMonitor({
    currentQuestionIndex: null,
    questions: [
      buildQuestionResult(unopenedTimes),
      buildQuestionResult({
        ...unopenedTimes,
        questionIndex: 1,
        prompt: "Which makes proteins?",
      }),
    ],
  });

  await pressButton(/Which makes proteins/);

  await waitFor(() =>
    expect(stubServer.getRequests("openRunQuestion")).toMatchObject([
      { params: { questionIndex: "1" } },
    ]),
  );
});

test("an answer event updates the counter without a request", async () => {
  await renderMonitor();
  stubServer.setResponse("getRun", () => new Promise(() => {}));

  await emitEvent(RUN_ID, "answer", {
    runId: RUN_ID,
    runQuestionId: buildQuestionResult().id,
    questionId: null,
    eligibleCount: 10,
    ...buildDistribution({ answeredCount: 5, counts: [1, 4] }),
  });

  expect(await screen.findByLabelText("5 / 10 answered")).toBeOnTheScreen();
});

test("declining the extra-time confirmation leaves the question open", async () => {
  await renderMonitor({
    extraTime: [{ studentCount: 1, deadline: "2031-03-03T10:07:30.000Z" }],
  });

  await fireEvent.press(screen.getByRole("button", { name: "Close question" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Wait" }));

  expect(screen.getByRole("button", { name: "Close question" })).not.toBeBusy();
  expect(stubServer.getRequests("closeRunQuestion")).toEqual([]);
});

test("a self-paced poll launches with closesAt and anonymous", async () => {
  stubServer.setResponse("getActivity", {
    id: ACTIVITY_ID,
    ownerId: testAccount.id,
    classId: CLASS_ID,
    className: "Biology 101",
    classArchived: false,
    kind: "poll",
    title: "Exit ticket",
    questionIds: [],
    questions: [],
    secondsPerQuestion: 30,
    checkedInOnly: false,
    visibility: "class",
    category: null,
    state: "published",
    runCount: 0,
    postId: null,
    isPostOutdated: false,
    role: "owner",
    createdAt: SERVER_TIME,
  });
  const run = buildMonitoredRun({
    pacing: "self_paced",
    closesAt: SERVER_TIME,
    progress: { startedCount: 0, finishedCount: 0 },
  });
  stubServer.setResponse("createRun", run);
  stubServer.setResponse("getRun", run);
  await renderRunScreen("RunLaunch", {
    activityId: ACTIVITY_ID,
    pacing: "self_paced",
  });

  await fireEvent.press(
    await screen.findByRole("switch", { name: /^Anonymous poll/ }),
  );
  await fireEvent.press(screen.getByRole("button", { name: "Open now" }));

  await screen.findByLabelText("0 / 10 finished");
  expect(stubServer.getRequests("createRun")[0].body).toMatchObject({
    anonymous: true,
    closesAt: expect.any(String),
  });
});
