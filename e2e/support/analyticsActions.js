import { readFile } from "node:fs/promises";
import { LOGIN_PASSWORD, LOGINS } from "../../dev/server/seed/logins.js";
import { seedDatabase } from "../../dev/server/seed/seedDatabase.js";
import { requestJson } from "../../server/test/support/requests.js";
import { fillField, pressButton } from "./actions.js";

/** Seeds the database and resolves with the paid instructor and the class Biology 101. */
export async function seedBiologyClass(app) {
  await seedDatabase(app);
  const owner = await requestJson(app, null, "POST /auth/sign-in", {
    email: LOGINS.paidInstructor.email,
    password: LOGIN_PASSWORD,
  });
  const { items } = await requestJson(app, owner, "GET /classes");
  return {
    owner,
    classRecord: items.find(({ name }) => name === "Biology 101"),
  };
}

export function openAnalyticsTab(page) {
  return pressButton(page, "Analytics", "tab");
}

export async function openReports(page) {
  await pressButton(page, "Open menu");
  await pressButton(page, "Reports");
}

export async function selectCustomRange(page, { from, to }) {
  await pressButton(page, /^Date range:/);
  await pressButton(page, /^Custom range/, "radio");
  await fillField(page, "From", from);
  await fillField(page, "To", to);
  await pressButton(page, "Show these dates");
}

/** Presses `buttonName` and resolves with the file that the app passes to the share sheet. */
export async function receiveSharedFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
