import { createAccount } from "../../server/test/support/factories.js";
import {
  createLiveSession,
  createPendingAccount,
  getCurrentCodes,
  postEdit,
} from "../../server/test/support/sessionFactories.js";
import { fillField, pressButton, setAirplaneMode } from "../support/actions.js";
import { LONG_CLASS_NAME } from "../support/classes.js";
import { test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";
import { captureWithText } from "../support/screenshots.js";
import { openLiveSession, openScanner } from "../support/sessions.js";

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
  await captureWithText(
    page,
    "student-scan",
    "Point at the code on the screen",
  );
  const qr = await captureQr(await openLiveSession(openApp, owner));
  await scanQr(page, qr);
  await captureWithText(page, "student-scan-not-in-class", "Not in this class");
  await pressButton(page, "Join");
  await pressButton(page, "Back");
  await setAirplaneMode(page, true);
  await scanQr(page, qr);
  await captureWithText(page, "student-scan-offline", /^No connection/);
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
    await captureWithText(page, `student-scan-camera-${state}`, actionLabel);
    await pressButton(page, actionLabel);
  }
});

test("code entry", async ({ app, openApp }) => {
  const { student } = await createLiveSession(app, { mode: "in_class" });
  const page = await openScanner(openApp, student);
  await pressButton(page, "Type the 6-digit code");
  await fillField(page, "6-digit code", "482");
  await captureWithText(page, "student-code-entry", "Type the code");
  await pressButton(page, "Check in");
  await captureWithText(
    page,
    "student-code-entry-invalid",
    "Enter all 6 digits",
  );
  await fillField(page, "6-digit code", "482916");
  await captureWithText(page, "student-code-entry-refused", /QR only/);
});

test("check-in results", async ({ app, openApp }) => {
  const { session, student } = await createLiveSession(app);
  const page = await openScanner(openApp, student);
  await typeCurrentCode(page, app, session);
  await captureWithText(page, "student-checked-in", "Checked in");
  await returnToScanner(page);
  await typeCurrentCode(page, app, session);
  await captureWithText(
    page,
    "student-checked-in-already",
    "Already checked in",
  );
  await returnToScanner(page);
  await postEdit(app, { session, student }, { status: "excused" });
  await typeCurrentCode(page, app, session);
  await captureWithText(
    page,
    "student-checked-in-marked",
    "Marked by your instructor",
  );
});

test("pending check-in", async ({ app, openApp }) => {
  const { classRecord, session } = await createLiveSession(app);
  await app.context.database.execute("UPDATE classes SET name = $1", [
    LONG_CLASS_NAME,
  ]);
  const page = await openScanner(
    openApp,
    await createPendingAccount(app, classRecord),
  );
  await typeCurrentCode(page, app, session);
  await captureWithText(
    page,
    "student-checked-in-pending",
    "Waiting for approval",
  );
});
