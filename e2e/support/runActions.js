import { fillField, getVisibleText, pressButton } from "./actions.js";
import { expect } from "./fixtures.js";

/** Opens the Activities view of Biology 101, in either app. */
export async function openClassActivities(page) {
  await pressButton(page, /^(Open class )?Biology 101/);
  await pressButton(page, "Activities", "radio");
}

export async function launchFromLiveSession(page, activityName) {
  await pressButton(page, "Launch activity");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: activityName })
    .click();
}

export async function endRun(
  page,
  { kind = "quiz", choice = /^End and reveal/ } = {},
) {
  await pressButton(page, `End ${kind}`);
  await pressButton(page, choice);
  await expect(page.getByLabel(/^Took part/)).toBeVisible();
}

/** Fills in an answer: `choice` and `choices` are option labels. */
export async function enterAnswer(page, { choice, choices = [], text }) {
  if (choice) await pressButton(page, new RegExp(`${choice}$`), "radio");
  for (const label of choices) {
    await pressButton(page, new RegExp(`${label}$`), "checkbox");
  }
  if (text) await fillField(page, "Your answer", text);
}

export async function submitAnswer(page, answer) {
  await enterAnswer(page, answer);
  await pressButton(page, "Submit answer");
  await expect(getVisibleText(page, "Answer submitted")).toBeVisible();
}
