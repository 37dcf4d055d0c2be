import { createOwnedClass } from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  endSession,
  postEdit,
} from "../../server/test/support/sessionFactories.js";
import {
  getToast,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";
import {
  getCounter,
  getStudentRow,
  markStudent,
  openNewestResults,
  openSessionList,
} from "../support/sessions.js";
import { createAttendedSession } from "../support/sessionScenarios.js";

async function openEndedSession({ app, openApp }) {
  const fixture = await createAttendedSession(app);
  await endSession(app, fixture.session);
  const page = await openApp("instructor", fixture.owner);
  await openNewestResults(page);
  await expect(getVisibleText(page, "Athletics meet")).toBeVisible();
  return { ...fixture, page };
}

test("session results and records", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await captureWithText(page, "instructor-session-results", "71%");
  await getStudentRow(page, "Amara Diallo").click();
  await captureWithText(
    page,
    "instructor-attendance-record-flagged",
    /same phone as Farid Haddad/,
  );
  await pressButton(page, "Back");
  await getStudentRow(page, "Chloé Martin").click();
  await captureWithText(
    page,
    "instructor-attendance-record",
    "Changed from Absent to Excused",
  );
  await pressButton(page, "Clear manual mark");
  await captureWithText(
    page,
    "instructor-attendance-record-cleared",
    "Mark cleared, back to Absent",
  );
  await pressButton(page, "Back");
  await pressButton(page, "More actions");
  await captureWithText(
    page,
    "instructor-session-results-menu",
    "Reopen session",
  );
  await pressButton(page, /^Reopen session/);
  await expect(getCounter(page, 5, 8)).toBeVisible();
});

test("unsent and refused edits", async ({ app, openApp }) => {
  const { page, owner, assistant, session, absentStudent } =
    await openEndedSession({ app, openApp });
  await setAirplaneMode(page, true);
  await markStudent(page, absentStudent.name, "Excused");
  await captureWithText(page, "instructor-session-results-offline", "Unsent");
  await postEdit(
    app,
    { session, student: absentStudent, author: assistant },
    { status: "late", note: "Came at half past" },
  );
  await setAirplaneMode(page, false);
  await pressButton(getToast(page), "Review");
  await captureWithText(page, "instructor-refused-edits-conflict", "Use mine");
  await requestJson(app, owner, `DELETE /sessions/${session.id}`);
  await pressButton(page, "Use mine");
  await captureWithText(page, "instructor-refused-edits", "Discard");
  await pressButton(page, "Discard");
  await captureWithText(page, "instructor-refused-edits-empty", "All reviewed");
});

test("session list and past session", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await pressButton(page, "Back");
  await pressButton(page, "Record a past session");
  await captureWithText(page, "instructor-past-session", "When was it?");
  await pressButton(page, "Record session");
  await expect(getVisibleText(page, "8 present")).toBeVisible();
  await pressButton(page, "Back");
  await captureWithText(page, "instructor-session-list", "100%");
  await pressButton(page, /8 of 8 attended/);
  await pressButton(page, "More actions");
  await pressButton(page, "Delete session");
  await captureWithText(page, "instructor-session-delete", "Delete session?");
  await pressButton(page, "Delete");
  await expect(page.getByRole("button", { name: /attended/ })).toHaveCount(1);
});

test("empty session list", async ({ app, openApp }) => {
  const page = await openApp("instructor", (await createOwnedClass(app)).owner);
  await openSessionList(page);
  await captureWithText(
    page,
    "instructor-session-list-empty",
    "Each session appears here with its attendance.",
  );
});

test("session results load states", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await captureLoadStates(page, "instructor-session-results", {
    urlPattern: "**/api/v1/sessions/**",
    openScreen: () => openNewestResults(page),
  });
});
