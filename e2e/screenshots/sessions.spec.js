import {
  createAccount,
  createAssistant,
  createClass,
  createLinkedStudent,
  createOwnedClass,
  insertRow,
} from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  createPendingAccount,
  endSession,
  postCurrentQr,
  postEdit,
  startSession,
} from "../../server/test/support/sessionFactories.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr } from "../support/qr.js";
import { captureLoadStates, captureScreen } from "../support/screenshots.js";
import {
  getCounter,
  getStudentRow,
  markStudent,
  openLiveSession,
  openNewestResults,
  openSessionList,
} from "../support/sessions.js";

const STUDENT_NAMES = [
  "Amara Diallo",
  "Bao Nguyễn",
  "Chloé Martin",
  "Dmitri Volkov",
  "Elif Yılmaz",
  "Esperanza Guadalupe Fernández de Córdoba y Montenegro-Castro",
  "Farid Haddad",
  "Grace Mensah",
];

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `instructor-${name}`);
}

async function createAttendedSession(app) {
  const { owner, classRecord } = await createOwnedClass(app, {
    term: "Spring 2027",
  });
  const students = await Promise.all(
    STUDENT_NAMES.map((name, index) =>
      createLinkedStudent(app, classRecord, {
        name,
        externalId: `004187${index}`,
      }),
    ),
  );
  const [amara, bao, chloe, dmitri, elif, esperanza, farid] = students;
  const session = await startSession(app, owner, classRecord);
  await postCurrentQr(app, {
    session,
    student: amara,
    installationId: "shared",
  });
  await postCurrentQr(app, {
    session,
    student: farid,
    installationId: "shared",
  });
  await postCurrentQr(app, { session, student: elif });
  app.context.clock.advanceSeconds(9 * 60);
  await postCurrentQr(app, { session, student: esperanza });
  app.context.clock.advanceSeconds(3 * 60);
  await postCurrentQr(app, { session, student: bao });
  const assistant = await createAssistant(app, classRecord);
  await postEdit(
    app,
    { session, student: chloe, author: assistant },
    { status: "absent" },
  );
  await postEdit(
    app,
    { session, student: chloe },
    { status: "excused", note: "Athletics meet" },
  );
  return { owner, assistant, classRecord, session, absentStudent: dmitri };
}

async function openEndedSession({ app, openApp }) {
  const fixture = await createAttendedSession(app);
  await endSession(app, fixture.session);
  const page = await openApp("instructor", fixture.owner);
  await openNewestResults(page);
  await expect(getVisibleText(page, "Athletics meet")).toBeVisible();
  return { ...fixture, page };
}

test("session start without a class", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await pressButton(page, "Start a session");
  await captureWithText(page, "Start with a class", "session-start-empty");
});

test("session start", async ({ app, openApp }) => {
  const { owner, classRecord } = await createOwnedClass(app, {
    term: "Spring 2027",
    defaultMode: "hybrid",
  });
  const { id: classId, ownerId, createdAt } = classRecord;
  await createClass(app, owner, {
    name: "Advanced Topics in Molecular and Developmental Neurobiology 2",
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
  await captureWithText(page, "Choose a class", "session-start-invalid");
  await fillField(page, "Late after (minutes)", "10");
  await pressButton(page, /^Biology 101/, "radio");
  await pressButton(page, "No activity");
  await captureWithText(page, "Link an activity", "session-start-activity");
  await pressButton(page, /^Cell structure/, "radio");
  await expect(getVisibleText(page, "Link an activity")).toBeHidden();
  await captureWithText(page, "Cell structure", "session-start");
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "Live sessions need a connection",
    "session-start-offline",
  );
  await setAirplaneMode(page, false);
  await pressButton(page, "Start session");
  await captureQr(page);
  await captureWithText(
    page,
    "Check-ins appear here as they arrive.",
    "live-session-empty",
  );
  await pressButton(page, "See all");
  await captureWithText(page, "No students yet", "live-attendance-empty");
});

test("live session", async ({ app, openApp }) => {
  const { owner, classRecord } = await createAttendedSession(app);
  const page = await openLiveSession(openApp, owner);
  await captureQr(page);
  await captureWithText(page, "See all", "live-session");
  await pressButton(page, "Check-in QR code");
  await captureWithText(page, "Show controls", "live-session-expanded");
  await pressButton(page, "Show controls");
  await pressButton(page, "End session");
  await captureWithText(page, "End session?", "live-session-end");
  await pressButton(page, "Keep going");
  await pressButton(page, "See all");
  await captureWithText(page, "Athletics meet", "live-attendance");
  await fillField(page, "Search name or ID", "zzz");
  await captureWithText(page, "No matches", "live-attendance-no-results");
  await pressButton(page, "Back");
  await pressButton(page, "Session settings");
  await pressButton(page, "Online", "radio");
  await captureWithText(page, "Session settings", "session-settings");
  await createPendingAccount(app, classRecord);
  await pressButton(page, "Save");
  await captureWithText(page, "1 student asked to join", "live-session-online");
  await setAirplaneMode(page, true);
  await page.reload();
  await pressButton(page, "Return to the live session");
  await captureWithText(page, "Code paused", "live-session-offline");
});

test("session results and records", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await captureWithText(page, "71%", "session-results");
  await getStudentRow(page, "Amara Diallo").click();
  await captureWithText(
    page,
    /same phone as Farid Haddad/,
    "attendance-record-flagged",
  );
  await pressButton(page, "Back");
  await getStudentRow(page, "Chloé Martin").click();
  await captureWithText(
    page,
    "Changed from Absent to Excused",
    "attendance-record",
  );
  await pressButton(page, "Clear manual mark");
  await captureWithText(
    page,
    "Mark cleared, back to Absent",
    "attendance-record-cleared",
  );
  await pressButton(page, "Back");
  await pressButton(page, "More actions");
  await captureWithText(page, "Reopen session", "session-results-menu");
  await pressButton(page, /^Reopen session/);
  await expect(getCounter(page, 5, 8)).toBeVisible();
});

test("unsent and refused edits", async ({ app, openApp }) => {
  const { page, owner, assistant, session, absentStudent } =
    await openEndedSession({ app, openApp });
  await setAirplaneMode(page, true);
  await markStudent(page, absentStudent.name, "Excused");
  await captureWithText(page, "Unsent", "session-results-offline");
  await postEdit(
    app,
    { session, student: absentStudent, author: assistant },
    { status: "late", note: "Came at half past" },
  );
  await setAirplaneMode(page, false);
  await page.getByRole("button", { name: "Review" }).first().click();
  await captureWithText(page, "Use mine", "refused-edits-conflict");
  await requestJson(app, owner, `DELETE /sessions/${session.id}`);
  await pressButton(page, "Use mine");
  await captureWithText(page, "Discard", "refused-edits");
  await pressButton(page, "Discard");
  await captureWithText(page, "All reviewed", "refused-edits-empty");
});

test("session list and past session", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await pressButton(page, "Back");
  await pressButton(page, "Record a past session");
  await captureWithText(page, "When was it?", "past-session");
  await pressButton(page, "Record session");
  await expect(getVisibleText(page, "8 present")).toBeVisible();
  await pressButton(page, "Back");
  await captureWithText(page, "100%", "session-list");
  await pressButton(page, /8 of 8 attended/);
  await pressButton(page, "More actions");
  await pressButton(page, "Delete session");
  await captureWithText(page, "Delete session?", "session-delete");
  await pressButton(page, "Delete");
  await expect(page.getByRole("button", { name: /attended/ })).toHaveCount(1);
});

test("empty session list", async ({ app, openApp }) => {
  const page = await openApp("instructor", (await createOwnedClass(app)).owner);
  await openSessionList(page);
  await captureWithText(
    page,
    "Each session appears here with its attendance.",
    "session-list-empty",
  );
});

test("session results load states", async ({ app, openApp }) => {
  const { page } = await openEndedSession({ app, openApp });
  await captureLoadStates(page, "instructor-session-results", {
    urlPattern: "**/api/v1/sessions/**",
    openScreen: () => openNewestResults(page),
  });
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
