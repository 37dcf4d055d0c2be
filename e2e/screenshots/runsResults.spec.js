import { launchActivity } from "../../server/test/support/runFactories.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { openClassActivities } from "../support/runActions.js";
import { createLectureScenario } from "../support/runScenarios.js";
import {
  captureLoadStates,
  captureScreen,
  captureWithText,
} from "../support/screenshots.js";

async function createEndedQuiz(app) {
  const scenario = await createLectureScenario(app);
  const { client, run } = await launchActivity(app, scenario);
  for (const { questionIndex } of run.questions) {
    await scenario.answerAsClass(
      client,
      await client.openQuestion(questionIndex),
    );
  }
  await client.endRun();
  return scenario;
}

async function openResults(page) {
  await openClassActivities(page);
  await pressButton(page, "Past results");
  await pressButton(page, /^Cell structure check/);
}

test("results and corrections", async ({ app, openApp }) => {
  const { owner } = await createEndedQuiz(app);
  const page = await openApp("instructor", owner);
  await openResults(page);
  await captureWithText(page, "instructor-run-results", "Ben Carter");
  await fillField(page, "Search name or ID", "zzz");
  await captureWithText(
    page,
    "instructor-run-results-no-results",
    "No matches",
  );
  await fillField(page, "Search name or ID", "chen");
  await pressButton(page, /Chen Wei/);
  await captureWithText(page, "instructor-run-student", "Question 2");
  await pressButton(page, /^Excuse from this quiz/, "switch");
  await expect(page.getByRole("switch")).toBeChecked();
  await pressButton(page, "Back");

  await pressButton(page, "Questions", "radio");
  await captureWithText(page, "instructor-run-results-questions", "Question 1");
  await pressButton(page, /^Question 1/);
  await captureWithText(page, "instructor-run-question", "Scoring");
  await pressButton(page, /^Answer key/);
  await pressButton(page, /Ribosome$/, "radio");
  await captureScreen(page, "instructor-run-question-key");
  await pressButton(page, "Save key");
  await expect(getVisibleText(page, /10% correct/)).toBeVisible();
  await pressButton(page, /^Void this question/, "switch");
  await expect(page.getByRole("switch")).toBeChecked();
  await pressButton(page, "Back");

  for (const number of [2, 3]) {
    await getVisibleText(page, `Question ${number}`).evaluate((element) =>
      element.scrollIntoView(),
    );
  }
  await pressButton(page, /^Question 4/);
  await pressButton(page, /^mitochondrion/, "checkbox");
  await captureWithText(
    page,
    "instructor-run-question-text",
    "2 answers · Accepted",
  );
});

test("revealing and deleting results", async ({ app, openApp }) => {
  const { owner } = await createEndedQuiz(app);
  const page = await openApp("instructor", owner);
  await openResults(page);
  await pressButton(page, "Reveal");
  await pressButton(page, "Reveal all");
  await expect(getVisibleText(page, "Revealed to students")).toBeVisible();
  await pressButton(page, "Back");
  await captureWithText(page, "instructor-run-history", "average");

  await pressButton(page, /^Cell structure check/);
  await pressButton(page, "Delete results");
  await captureWithText(page, "instructor-run-delete", "Delete these results?");
  await pressButton(page, "Delete");
  await expect(getVisibleText(page, "No results yet")).toBeVisible();
});

test("results load states", async ({ app, openApp }) => {
  const { owner } = await createEndedQuiz(app);
  const page = await openApp("instructor", owner);

  await captureLoadStates(page, "instructor-run-results", {
    urlPattern: "**/runs/*/results",
    openScreen: () => openResults(page),
  });
});
