import { TEST_PASSWORD } from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  countResponses,
  createLiveRun,
  createSelfPacedRun,
} from "../../server/test/support/runFactories.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";
import { submitAnswer } from "../support/runActions.js";

const RECOVERY_TIMEOUT_MS = 5000;

test("a latecomer returns to the open question after checking in", async ({
  app,
  openApp,
}) => {
  const { owner, student, client } = await createLiveRun(app, {
    hasSession: true,
    checkedInOnly: true,
    secondsPerQuestion: 120,
  });
  await client.openQuestion();
  const instructorPage = await openApp("instructor", owner);
  const studentPage = await openApp("student", student);
  await pressButton(instructorPage, "Return to the live session");
  await expect(
    getVisibleText(studentPage, "Only checked-in students can answer."),
  ).toBeVisible();

  await pressButton(studentPage, "Check in");
  await scanQr(studentPage, await captureQr(instructorPage));
  await submitAnswer(studentPage, { choice: "Mitochondrion" });

  expect(await countResponses(app)).toBe(1);
});

test("a round that opens while the socket is disconnected appears within 5 s", async ({
  app,
  openApp,
}) => {
  const { student, client } = await createLiveRun(app);
  const page = await openApp("student", student);
  await client.openQuestion();
  await expect(page.getByRole("timer")).toBeVisible();
  await client.closeQuestion();
  await expect(getVisibleText(page, "Time's up")).toBeVisible();

  app.context.realtime.disconnectAccounts([student.accountId]);
  await expect(
    getVisibleText(page, "Live sessions need a connection"),
  ).toBeVisible();
  await client.createRound();

  await expect(getVisibleText(page, "Round 2")).toBeVisible({
    timeout: RECOVERY_TIMEOUT_MS,
  });
});

test("the question, its timer and the student's answer are back within 5 s of an app restart", async ({
  app,
  openApp,
}) => {
  const { student, client } = await createLiveRun(app, {
    secondsPerQuestion: 120,
  });
  const page = await openApp("student", student);
  await client.openQuestion();
  await submitAnswer(page, { choice: "Ribosome" });

  await page.reload();

  await expect(getVisibleText(page, "You answered: Ribosome")).toBeVisible({
    timeout: RECOVERY_TIMEOUT_MS,
  });
  await expect(page.getByRole("timer")).toBeVisible();
});

test("an activity link that arrives while signed out opens after sign-in", async ({
  app,
  openApp,
}) => {
  const { student, activity } = await createSelfPacedRun(app);
  const { email } = await requestJson(app, student, "GET /account");
  const page = await openApp("student");
  await page.goto(`${page.url()}#/activities/${activity.id}`);

  await fillField(page, "Email", email);
  await fillField(page, "Password", TEST_PASSWORD);
  await pressButton(page, "Sign in");

  await expect(page.getByRole("button", { name: "Start quiz" })).toBeVisible();
});
