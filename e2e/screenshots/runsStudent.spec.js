import { MS_PER_DAY, addMilliseconds } from "../../server/src/lib/time.js";
import {
  createLinkedStudent,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createSelfPacedRun,
  launchActivity,
} from "../../server/test/support/runFactories.js";
import { pressButton, setAirplaneMode } from "../support/actions.js";
import { test } from "../support/fixtures.js";
import {
  enterAnswer,
  openClassActivities,
  submitAnswer,
} from "../support/runActions.js";
import { createLectureScenario } from "../support/runScenarios.js";
import {
  captureLoadStates,
  captureScreen,
  captureWithText,
} from "../support/screenshots.js";

test("live answer", async ({ app, openApp }) => {
  const scenario = await createLectureScenario(app);
  const { client } = await launchActivity(app, scenario);
  const page = await openApp("student", scenario.student);
  await openClassActivities(page);
  await captureWithText(page, "student-activities-live", "Live now");
  await pressButton(page, /Cell structure check/);
  await captureWithText(page, "student-run-waiting", "Get ready");

  await scenario.answerAsClass(client, await client.openQuestion(0));
  await enterAnswer(page, { choice: "Mitochondrion" });
  await captureScreen(page, "student-run-single");
  await pressButton(page, "Submit answer");
  await captureWithText(page, "student-run-submitted", "Answer submitted");
  await client.revealQuestion(0);
  await captureWithText(page, "student-run-correct", "That's correct");

  await scenario.answerAsClass(client, await client.openQuestion(1));
  await enterAnswer(page, { choices: ["Nucleus", "Cell wall"] });
  await captureScreen(page, "student-run-multiple");
  await submitAnswer(page, {});
  await client.revealQuestion(1);
  await captureWithText(page, "student-run-incorrect", "Not correct");

  await client.openQuestion(3);
  await enterAnswer(page, { text: "mitochondria" });
  await captureScreen(page, "student-run-text");
  await client.closeQuestion(3);
  await captureWithText(page, "student-run-time-up", "Time's up");

  await client.endRun();
  await captureWithText(page, "student-run-score", "Your score");
  await pressButton(page, "Back");
  await captureWithText(page, "student-activities", "Your results");
  await pressButton(page, /^Cell structure check/);
  await setAirplaneMode(page, true);
  await captureWithText(page, "student-run-score-offline", /^You're offline/);
});

test("refused answer", async ({ app, openApp }) => {
  const scenario = await createLectureScenario(app, {
    hasSession: true,
    checkedInOnly: true,
  });
  const { client } = await launchActivity(app, scenario);
  await client.openQuestion(2);
  const page = await openApp("student", scenario.student);
  await enterAnswer(page, { choice: "False" });
  await pressButton(page, "Submit answer");
  await captureWithText(page, "student-run-refused", /^You aren't checked in/);

  await setAirplaneMode(page, true);
  await pressButton(page, "Submit answer");
  await captureWithText(
    page,
    "student-run-offline",
    /^This needs a connection/,
  );
});

test("self-paced anonymous poll", async ({ app, openApp }) => {
  const { owner, student, poll } = await createLectureScenario(app);
  const closesAt = addMilliseconds(app.context.clock.now(), MS_PER_DAY);
  const { client } = await launchActivity(
    app,
    { owner, activity: poll },
    { closesAt, anonymous: true },
  );
  const page = await openApp("student", student);
  await openClassActivities(page);
  await captureWithText(page, "student-activities-open", "To answer");
  await pressButton(page, /Two-minute exit ticket/);
  await captureWithText(page, "student-run-self-paced", "Ready when you are");

  await pressButton(page, "Start poll");
  await enterAnswer(page, { choice: "4 out of 5" });
  await captureScreen(page, "student-run-rating");
  await pressButton(page, "Submit answer");
  await captureWithText(page, "student-run-self-paced-done", "Done");
  await client.endRun();
  await captureWithText(page, "student-run-poll-ended", "Poll ended");
});

test("empty activity list", async ({ app, openApp }) => {
  const { classRecord } = await createOwnedClass(app);
  const page = await openApp(
    "student",
    await createLinkedStudent(app, classRecord),
  );

  await openClassActivities(page);

  await captureWithText(page, "student-activities-empty", "No activities yet");
});

test("run load states", async ({ app, openApp }) => {
  const { student } = await createSelfPacedRun(app);
  const page = await openApp("student", student);

  await captureLoadStates(page, "student-run", {
    urlPattern: "**/current-question",
    async openScreen() {
      await openClassActivities(page);
      await pressButton(page, /Cell structure check/);
    },
  });
});
