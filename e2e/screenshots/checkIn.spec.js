import { createAccount } from "../../server/test/support/factories.js";
import {
  createLiveSession,
  createPendingAccount,
  getCurrentCodes,
  postEdit,
} from "../../server/test/support/sessionFactories.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";
import { captureScreen } from "../support/screenshots.js";
import { openLiveSession, openScanner } from "../support/sessions.js";

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `student-${name}`);
}

async function typeCurrentCode(page, app, session) {
  await pressButton(page, "Type the 6-digit code");
  await fillField(
    page,
    "6-digit code",
    (await getCurrentCodes(app, session)).fallbackCode,
  );
}

async function returnToScanner(page) {
  await pressButton(page, "Done");
  await pressButton(page, "Scan");
}

test("scanner and its refusals", async ({ app, openApp }) => {
  const { owner } = await createLiveSession(app);
  const page = await openScanner(openApp, await createAccount(app));
  await pressButton(page, "Zoom in");
  await captureWithText(page, "Point at the code on the screen", "scan");
  const qr = await captureQr(await openLiveSession(openApp, owner));
  await scanQr(page, qr);
  await captureWithText(page, "Not in this class", "scan-not-in-class");
  await pressButton(page, "Join");
  await pressButton(page, "Back");
  await setAirplaneMode(page, true);
  await scanQr(page, qr);
  await captureWithText(page, /^No connection/, "scan-offline");
});

test("camera states", async ({ app, openApp }) => {
  const page = await openScanner(openApp, await createAccount(app));
  page.on("dialog", (dialog) => dialog.accept());
  for (const [state, actionLabel] of [
    ["blocked", "Turn on the camera in Settings"],
    ["denied", "Allow the camera"],
    ["failed", "Try the camera again"],
  ]) {
    await page.getByLabel("Simulated camera state").selectOption(state);
    await captureWithText(page, actionLabel, `scan-camera-${state}`);
    await pressButton(page, actionLabel);
  }
});

test("code entry", async ({ app, openApp }) => {
  const { student } = await createLiveSession(app, { mode: "in_class" });
  const page = await openScanner(openApp, student);
  await pressButton(page, "Type the 6-digit code");
  await fillField(page, "6-digit code", "482");
  await captureWithText(page, "Type the code", "code-entry");
  await pressButton(page, "Check in");
  await captureWithText(page, "Enter all 6 digits", "code-entry-invalid");
  await fillField(page, "6-digit code", "482916");
  await captureWithText(page, /QR only/, "code-entry-refused");
});

test("check-in results", async ({ app, openApp }) => {
  const { session, student } = await createLiveSession(app);
  const page = await openScanner(openApp, student);
  await typeCurrentCode(page, app, session);
  await captureWithText(page, "Checked in", "checked-in");
  await returnToScanner(page);
  await typeCurrentCode(page, app, session);
  await captureWithText(page, "Already checked in", "checked-in-already");
  await returnToScanner(page);
  await postEdit(app, { session, student }, { status: "excused" });
  await typeCurrentCode(page, app, session);
  await captureWithText(page, "Marked by your instructor", "checked-in-marked");
});

test("pending check-in", async ({ app, openApp }) => {
  const { classRecord, session } = await createLiveSession(app);
  await app.context.database.execute("UPDATE classes SET name = $1", [
    "Advanced Topics in Molecular and Developmental Neurobiology 2",
  ]);
  const page = await openScanner(
    openApp,
    await createPendingAccount(app, classRecord),
  );
  await typeCurrentCode(page, app, session);
  await captureWithText(page, "Waiting for approval", "checked-in-pending");
});
