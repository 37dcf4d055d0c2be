import {
  createAccount,
  createClass,
  createOwnedClass,
  insertRow,
} from "../../server/test/support/factories.js";
import { createPendingAccount } from "../../server/test/support/sessionFactories.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { LONG_CLASS_NAME } from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr } from "../support/qr.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";
import { openLiveSession } from "../support/sessions.js";
import { createAttendedSession } from "../support/sessionScenarios.js";

test("session start without a class", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await pressButton(page, "Start a session");
  await captureWithText(
    page,
    "instructor-session-start-empty",
    "Start with a class",
  );
});

test("session start", async ({ app, openApp }) => {
  const { owner, classRecord } = await createOwnedClass(app, {
    term: "Spring 2027",
    defaultMode: "hybrid",
  });
  const { id: classId, ownerId, createdAt } = classRecord;
  await createClass(app, owner, {
    name: LONG_CLASS_NAME,
  });
  await insertRow(app, "activities", {
    classId,
    ownerId,
    createdAt,
    publishedAt: createdAt,
    kind: "quiz",
    title: "Cell structure",
  });
  const page = await openApp("instructor", owner);
  await pressButton(page, "Start a session");
  await fillField(page, "Late after (minutes)", "900");
  await pressButton(page, "Start session");
  await captureWithText(
    page,
    "instructor-session-start-invalid",
    "Choose a class",
  );
  await fillField(page, "Late after (minutes)", "10");
  await pressButton(page, /^Biology 101/, "radio");
  await pressButton(page, "No activity");
  await captureWithText(
    page,
    "instructor-session-start-activity",
    "Link an activity",
  );
  await pressButton(page, /^Cell structure/, "radio");
  await expect(getVisibleText(page, "Link an activity")).toBeHidden();
  await captureWithText(page, "instructor-session-start", "Cell structure");
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "instructor-session-start-offline",
    "Live sessions need a connection",
  );
  await setAirplaneMode(page, false);
  await pressButton(page, "Start session");
  await captureQr(page);
  await captureWithText(
    page,
    "instructor-live-session-empty",
    "Check-ins appear here as they arrive.",
  );
  await pressButton(page, "See all");
  await captureWithText(
    page,
    "instructor-live-attendance-empty",
    "No students yet",
  );
});

test("live session", async ({ app, openApp }) => {
  const { owner, classRecord } = await createAttendedSession(app);
  const page = await openLiveSession(openApp, owner);
  await captureQr(page);
  await captureWithText(page, "instructor-live-session", "See all");
  await pressButton(page, "Check-in QR code");
  await captureWithText(
    page,
    "instructor-live-session-expanded",
    "Show controls",
  );
  await pressButton(page, "Show controls");
  await pressButton(page, "End session");
  await captureWithText(page, "instructor-live-session-end", "End session?");
  await pressButton(page, "Keep going");
  await pressButton(page, "See all");
  await captureWithText(page, "instructor-live-attendance", "Athletics meet");
  await fillField(page, "Search name or ID", "zzz");
  await captureWithText(
    page,
    "instructor-live-attendance-no-results",
    "No matches",
  );
  await pressButton(page, "Back");
  await pressButton(page, "Session settings");
  await pressButton(page, "Online", "radio");
  await captureWithText(
    page,
    "instructor-session-settings",
    "Session settings",
  );
  await createPendingAccount(app, classRecord);
  await pressButton(page, "Save");
  await captureWithText(
    page,
    "instructor-live-session-online",
    "1 student is waiting to join",
  );
  await setAirplaneMode(page, true);
  await page.reload();
  await pressButton(page, "Return to the live session");
  await captureWithText(page, "instructor-live-session-offline", "Code paused");
});

test("live session load states", async ({ app, openApp }) => {
  const page = await openApp(
    "instructor",
    (await createAttendedSession(app)).owner,
  );
  await captureLoadStates(page, "instructor-live-session", {
    urlPattern: "**/api/v1/sessions/**",
    openScreen: () => pressButton(page, "Return to the live session"),
  });
});
