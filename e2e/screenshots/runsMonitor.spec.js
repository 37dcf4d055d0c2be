import {
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  launchActivity,
} from "../../server/test/support/runFactories.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { endRun, openClassActivities } from "../support/runActions.js";
import { createLectureScenario } from "../support/runScenarios.js";
import { captureScreen, captureWithText } from "../support/screenshots.js";

test("live monitor", async ({ app, openApp }) => {
  const scenario = await createLectureScenario(app, {
    hasSession: true,
    checkedInOnly: true,
  });
  const { client } = await launchActivity(app, scenario);
  const page = await openApp("instructor", scenario.owner);
  await pressButton(page, "Return to the live session");
  await pressButton(page, "Back to quiz");
  await captureWithText(page, "instructor-monitor-ready", "Ready to start");

  await scenario.answerAsClass(client, await client.openQuestion(0));
  await captureWithText(page, "instructor-monitor-open", "7 · 70%");
  await pressButton(page, "Close question");
  await captureWithText(
    page,
    "instructor-monitor-extra-time",
    "Close before time is up?",
  );
  await pressButton(page, "Close now");
  await captureWithText(page, "instructor-monitor-closed", "Ask again");
  await scenario.answerAsClass(client, await client.createRound(0), [
    ...Array(9).fill(CORRECT_ANSWER),
    INCORRECT_ANSWER,
  ]);
  await client.revealQuestion(0);
  await captureWithText(page, "instructor-monitor-two-rounds", "Revealed");
  await pressButton(page, "Change scoring");
  await expect(getVisibleText(page, "Answer key")).toBeVisible();
  await pressButton(page, "Back");

  await scenario.answerAsClass(client, await client.openQuestion(3));
  await captureWithText(page, "instructor-monitor-text", "4 · 40%");
  await pressButton(page, "More actions");
  await captureWithText(page, "instructor-monitor-menu", "End quiz");
  await pressButton(page, /^How clear was/);
  await pressButton(page, "Close now");
  await expect(getVisibleText(page, "Question 5 of 5")).toBeVisible();
  await scenario.answerAsClass(client, await client.openQuestion(4));
  await captureWithText(page, "instructor-monitor-rating", "3.9");

  await pressButton(page, "Show check-in code");
  await pressButton(page, "Back to quiz");
  await expect(getVisibleText(page, "Question 5 of 5")).toBeVisible();
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "instructor-monitor-offline",
    "Live sessions need a connection",
  );
  await pressButton(page, "End quiz");
  await captureWithText(page, "instructor-monitor-end", "End this quiz?");
});

test("launch panel and anonymous poll", async ({ app, openApp }) => {
  const { owner, activity } = await createLectureScenario(app, {
    hasSession: true,
  });
  await app.context.database.execute("UPDATE sessions SET activity_id = $1", [
    activity.id,
  ]);
  const page = await openApp("instructor", owner);
  await pressButton(page, "Return to the live session");
  await pressButton(page, "Launch activity");
  await captureWithText(
    page,
    "instructor-launch-panel",
    "Planned for this session",
  );

  await pressButton(page, /^Anonymous poll/, "switch");
  await pressButton(page, /^Two-minute exit ticket/);
  await pressButton(page, "Open first question");
  await captureWithText(
    page,
    "instructor-monitor-anonymous",
    /^Anonymous results/,
  );
  await endRun(page, { kind: "poll", choice: /^End without revealing/ });
  await captureScreen(page, "instructor-run-results-anonymous");
});

test("blocked launch", async ({ app, openApp }) => {
  const { owner } = await createLectureScenario(app, { checkedInOnly: true });
  const page = await openApp("instructor", owner);
  await openClassActivities(page);
  await pressButton(page, "Launch");
  await pressButton(page, "True or false");
  await captureWithText(
    page,
    "instructor-monitor-quick-poll",
    "True or false?",
  );
  await pressButton(page, "Back");

  await pressButton(page, /Cell structure check/);
  await pressButton(page, "Run live");
  await captureWithText(
    page,
    "instructor-run-launch-blocked",
    /^Another activity is live/,
  );
  await pressButton(page, "Show it");
  await endRun(page, { kind: "poll" });
  await pressButton(page, "Back");
  await pressButton(page, "Start one");
  await expect(getVisibleText(page, "New session")).toBeVisible();
});

test("self-paced run", async ({ app, openApp }) => {
  const { owner } = await createLectureScenario(app);
  const page = await openApp("instructor", owner);
  await openClassActivities(page);
  await pressButton(page, "Past results");
  await captureWithText(page, "instructor-run-history-empty", "No results yet");
  await pressButton(page, "Choose an activity");
  await pressButton(page, /Two-minute exit ticket/);
  await pressButton(page, "Self-paced");
  await captureWithText(page, "instructor-run-launch", "Closing date");
  await pressButton(page, "Open now");
  await captureWithText(page, "instructor-self-paced", /12 not started/);

  await pressButton(page, "Change");
  await fillField(page, "Closing date", "2020-01-01");
  await pressButton(page, "Save");
  await captureWithText(
    page,
    "instructor-self-paced-time-error",
    "Choose a time in the future",
  );
  await fillField(
    page,
    "Closing date",
    `${new Date().getFullYear() + 1}-03-01`,
  );
  await pressButton(page, "Save");
  await expect(getVisibleText(page, /^Closes .*Mar\s1/)).toBeVisible();
  await pressButton(page, "Back");
  await captureWithText(page, "instructor-activity-open-run", "Run live");
  await pressButton(page, "Back");
  await captureWithText(page, "instructor-class-open-runs", "Past results");
});
