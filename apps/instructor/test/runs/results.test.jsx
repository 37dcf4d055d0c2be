import { fireEvent, screen } from "@testing-library/react-native";
import {
  CLASS_ID,
  RUN_ID,
  SERVER_TIME,
  buildResponse,
  buildRun,
} from "../../../../dev/jest/runFixtures";
import { pressButton, stubServer } from "../../../../dev/jest/screenTest";
import { classRecord } from "../classes/classFixtures";
import { buildQuestionResult, renderRunScreen } from "./renderRunScreen";

const run = buildRun({ endedAt: SERVER_TIME });
const question = buildQuestionResult({ closedAt: SERVER_TIME });
const studentResult = {
  studentId: "00000000-0000-4000-8000-0000000000f1",
  externalId: "S1",
  name: "Amara Diallo",
  excused: false,
  score: 0,
  responseCount: 1,
  correctCount: 0,
  scoredCount: 1,
};

async function renderResults(overrides) {
  stubServer.setResponse("getRunResults", {
    run,
    role: "owner",
    isReadOnly: false,
    questions: [question],
    items: [studentResult],
    respondentCount: 1,
    averageScore: 0,
    ...overrides,
  });
  await renderRunScreen("RunResults", { runId: RUN_ID });
  await screen.findByText("Took part");
}

test("a student's row opens their answers", async () => {
  stubServer.setResponse("listStudentResponses", {
    items: [{ ...buildResponse(0), questionIndex: 0, isCorrect: false }],
  });
  await renderResults();

  await fireEvent.press(
    await screen.findByRole("button", { name: /Amara Diallo/ }),
  );

  expect(await screen.findByText("Incorrect")).toBeOnTheScreen();
});

test("a student search does not hide the summary of the Questions view", async () => {
  await renderResults();
  await fireEvent.changeText(screen.getByLabelText("Search name or ID"), "Ama");

  await pressButton("Questions", "radio");

  expect(screen.queryAllByText("Took part")).toHaveLength(1);
});

test("the header shows the start time in the class's time zone", async () => {
  stubServer.setResponse("getClass", {
    ...classRecord,
    timeZone: "Pacific/Marquesas",
  });

  await renderResults();

  expect(await screen.findByText(/12:30.*Biology 101/)).toBeOnTheScreen();
});

test("an assistant has no delete action", async () => {
  await renderResults({ role: "assistant" });

  expect(screen.queryByRole("button", { name: "Delete results" })).toBeNull();
});

test("an archived class has no reveal action", async () => {
  await renderResults({ isReadOnly: true });

  expect(screen.queryByRole("button", { name: "Reveal" })).toBeNull();
});

test("an anonymous poll has no view by student", async () => {
  await renderResults({
    run: { ...run, kind: "poll", anonymous: true },
    items: [],
    respondentCount: null,
  });

  expect(screen.queryByRole("radio", { name: "Students" })).toBeNull();
});

test("a failed void leaves the switch off", async () => {
  stubServer.setResponse("listQuestionRounds", {
    run,
    isReadOnly: false,
    normalizedKey: ["1"],
    items: [question],
  });
  stubServer.setNetworkError("correctRunQuestion");
  await renderRunScreen("RunQuestion", { runId: RUN_ID, questionIndex: 0 });

  await fireEvent.press(
    await screen.findByRole("switch", { name: /^Void this question/ }),
  );

  await screen.findByText("Can't reach server");
  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("the history lists an ended run with its average score", async () => {
  stubServer.setResponse("listRuns", {
    items: [{ ...run, respondentCount: 4, averageScore: 74.6 }],
  });

  await renderRunScreen("RunHistory", { classId: CLASS_ID });

  expect(await screen.findByText("75")).toBeOnTheScreen();
});
