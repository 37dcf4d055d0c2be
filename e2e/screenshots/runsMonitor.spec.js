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
import {
  captureWithText,
  endRun,
  openClassActivities,
} from "../support/runActions.js";
import { createLectureScenario } from "../support/runScenarios.js";
import { captureScreen } from "../support/screenshots.js";

test("live monitor", async ({ app, openApp }) => {
  const scenario = await createLectureScenario(app, {
    hasSession: true,
    checkedInOnly: true,
  });
  const { client } = await launchActivity(app, scenario);
  const page = await openApp("instructor", scenario.owner);
  await pressButton(page, "Return to the live session");
  await pressButton(page, "Back to quiz");
  await captureWithText(page, "Ready to start", "instructor-monitor-ready");

  await scenario.answerAsClass(client, await client.openQuestion(0));
  await captureWithText(page, "7 · 70%", "instructor-monitor-open");
  await pressButton(page, "Close question");
  await captureWithText(
    page,
    "Close before time is up?",
    "instructor-monitor-extra-time",
  );
  await pressButton(page, "Close now");
  await captureWithText(page, "Ask again", "instructor-monitor-closed");
  await scenario.answerAsClass(client, await client.createRound(0), [
    ...Array(9).fill(CORRECT_ANSWER),
    INCORRECT_ANSWER,
  ]);
  await client.revealQuestion(0);
  await captureWithText(page, "Revealed", "instructor-monitor-two-rounds");
  await pressButton(page, "Change scoring");
  await expect(getVisibleText(page, "Answer key")).toBeVisible();
  await pressButton(page, "Back");

  await scenario.answerAsClass(client, await client.openQuestion(3));
  await captureWithText(page, "4 · 40%", "instructor-monitor-text");
  await pressButton(page, "More actions");
  await captureWithText(page, "End quiz", "instructor-monitor-menu");
  await pressButton(page, /^How clear was/);
  await pressButton(page, "Close now");
  await expect(getVisibleText(page, "Question 5 of 5")).toBeVisible();
  await scenario.answerAsClass(client, await client.openQuestion(4));
  await captureWithText(page, "3.9", "instructor-monitor-rating");

  await pressButton(page, "Show check-in code");
  await pressButton(page, "Back to quiz");
  await expect(getVisibleText(page, "Question 5 of 5")).toBeVisible();
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "Live sessions need a connection",
    "instructor-monitor-offline",
  );
  await pressButton(page, "End quiz");
  await captureWithText(page, "End this quiz?", "instructor-monitor-end");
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
    "Planned for this session",
    "instructor-launch-panel",
  );

  await pressButton(page, /^Anonymous poll/, "switch");
  await pressButton(page, /^Two-minute exit ticket/);
  await pressButton(page, "Open first question");
  await captureWithText(
    page,
    /^Anonymous results/,
    "instructor-monitor-anonymous",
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
    "True or false?",
    "instructor-monitor-quick-poll",
  );
  await pressButton(page, "Back");

  await pressButton(page, /Cell structure check/);
  await pressButton(page, "Run live");
  await captureWithText(
    page,
    /^Another activity is live/,
    "instructor-run-launch-blocked",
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
  await captureWithText(page, "No results yet", "instructor-run-history-empty");
  await pressButton(page, "Choose an activity");
  await pressButton(page, /Two-minute exit ticket/);
  await pressButton(page, "Self-paced");
  await captureWithText(page, "Closing date", "instructor-run-launch");
  await pressButton(page, "Open now");
  await captureWithText(page, /12 not started/, "instructor-self-paced");

  await pressButton(page, "Change");
  await fillField(page, "Closing date", "2020-01-01");
  await pressButton(page, "Save");
  await captureWithText(
    page,
    "Choose a time in the future",
    "instructor-self-paced-time-error",
  );
  await fillField(
    page,
    "Closing date",
    `${new Date().getFullYear() + 1}-03-01`,
  );
  await pressButton(page, "Save");
  await expect(getVisibleText(page, /^Closes .*Mar 1/)).toBeVisible();
  await pressButton(page, "Back");
  await captureWithText(page, "Run live", "instructor-activity-open-run");
  await pressButton(page, "Back");
  await captureWithText(page, "Past results", "instructor-class-open-runs");
});
