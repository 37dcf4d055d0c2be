import { joinWithNewAccount } from "../../server/test/support/classFactories.js";
import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  postCurrentQr,
  startSession,
} from "../../server/test/support/sessionFactories.js";
import {
  confirmDialog,
  expectText,
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import {
  chooseClassAction,
  createClassWithHistory,
  LONG_CLASS_NAME,
  LONG_STUDENT_NAME,
  openArchivedClasses,
  openClass,
} from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";

test("class list", async ({ app, openApp }) => {
  const owner = await createAccount(app, { plan: "professor" });
  const { classRecord, students } = await createClassWithHistory(app, owner);
  const { classRecord: longClass } = await createClassWithHistory(app, owner, {
    name: LONG_CLASS_NAME,
  });
  await joinWithNewAccount(app, longClass);
  await createClass(app, owner, { name: "Genetics", term: "Spring 2027" });
  app.context.clock.advanceSeconds(-250);
  const session = await startSession(app, owner, classRecord);
  const page = await openApp("instructor", owner);
  await expectText(page, "0 / 6");
  for (const student of students) {
    await postCurrentQr(app, { session, student });
  }

  await captureWithText(page, "instructor-classes", "5 / 6");
  await captureLoadStates(page, "instructor-classes", {
    urlPattern: "**/api/v1/classes",
  });
});

test("creating a class", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await captureWithText(
    page,
    "instructor-classes-empty",
    "Create your first class",
  );
  await pressButton(page, "New class");
  await pressButton(page, "Create class");
  await captureWithText(
    page,
    "instructor-class-editor-invalid",
    "Enter a name for the class",
  );
  await fillField(page, "Class name", LONG_CLASS_NAME);
  await pressButton(page, "Create class");
  await captureWithText(page, "instructor-class-empty", "No students yet");
});

test("class screen", async ({ app, openApp }) => {
  const owner = await createAccount(app);
  await createClassWithHistory(app, owner, { joinCode: "K7M4QX" });
  const page = await openApp("instructor", owner);
  await openClass(page);
  await captureWithText(page, "instructor-class", "Amara Diallo");
  await page.getByRole("searchbox").pressSequentially("angeles");
  await expect(getVisibleText(page, "Amara Diallo")).toBeHidden();
  await captureWithText(page, "instructor-class-search", LONG_STUDENT_NAME);
  await fillField(page, "Search name or ID", "Zebedee");
  await captureWithText(page, "instructor-class-no-results", "No matches");
  await pressButton(page, "Clear search");
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "instructor-class-offline",
    "Live sessions need a connection",
  );
  await setAirplaneMode(page, false);
  await pressButton(page, "More actions");
  await captureWithText(page, "instructor-class-menu", "Export gradebook");
  await captureLoadStates(page, "instructor-class", {
    urlPattern: "**/api/v1/classes/*",
    openScreen: () => openClass(page),
  });
});

test("editing a class", async ({ app, openApp }) => {
  const owner = await createAccount(app, { plan: "instructor" });
  await createClassWithHistory(app, owner, { timeZone: "America/New_York" });
  const page = await openApp("instructor", owner);
  await openClass(page);
  await pressButton(page, "Edit class");
  await captureWithText(
    page,
    "instructor-class-editor",
    "This class uses America/New York time.",
  );
  await pressButton(page, "Get a new class code");
  await captureWithText(page, "instructor-class-new-code", "Get a new code?");
  await confirmDialog(page, "Cancel");
  await pressButton(page, "Delete class");
  await captureWithText(page, "instructor-class-delete", "Delete this class?");
  await confirmDialog(page, "Cancel");
  await pressButton(page, "Archive class");
  await captureWithText(
    page,
    "instructor-class-archive",
    "Archive this class?",
  );
});

test("archived and deleted classes", async ({ app, openApp }) => {
  const owner = await createAccount(app, { plan: "instructor" });
  await createClassWithHistory(app, owner, {
    archived: true,
    term: "Fall 2026",
  });
  await createClass(app, owner, {
    name: LONG_CLASS_NAME,
    deletedAt: app.context.clock.now(),
  });
  const page = await openApp("instructor", owner);
  await openArchivedClasses(page);
  await captureWithText(page, "instructor-archived-classes", "Biology 101");
  await openClass(page);
  await captureWithText(page, "instructor-class-archived", "Amara Diallo");
  await pressButton(page, "Restore class");
  await expectText(page, "Class code");
  await pressButton(page, "Back");
  await captureWithText(
    page,
    "instructor-archived-classes-empty",
    "Nothing archived",
  );
  await pressButton(page, "Recently deleted");
  await captureWithText(page, "instructor-deleted-classes", LONG_CLASS_NAME);
  await pressButton(page, /^Delete for good/);
  await confirmDialog(page, "Delete");
  await captureWithText(
    page,
    "instructor-deleted-classes-empty",
    "Nothing to restore",
  );
});

test("assistants", async ({ app, openApp }) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const page = await openApp("instructor", owner);
  await openClass(page);
  await chooseClassAction(page, "Assistants");
  await captureWithText(page, "instructor-assistants-empty", "Teach as a team");

  const createInvite = () =>
    requestJson(
      app,
      owner,
      `POST /classes/${classRecord.id}/assistant-invites`,
      {},
    );
  await createInvite();
  const assistant = await createAccount(app, {
    displayName: LONG_STUDENT_NAME,
    email: "mfernandez@example.edu",
  });
  await requestJson(
    app,
    assistant,
    "POST /assistant-invites/redeem",
    await createInvite(),
  );
  await captureWithText(page, "instructor-assistants", LONG_STUDENT_NAME);

  const assistantPage = await openApp("instructor", assistant);
  await captureWithText(
    assistantPage,
    "instructor-classes-assistant",
    "Assisting Ada Okafor",
  );
  await pressButton(assistantPage, "Join as an assistant");
  await fillField(assistantPage, "Invite code", "WM4QK7MW");
  await pressButton(assistantPage, "Join class");
  await captureWithText(
    assistantPage,
    "instructor-assistant-join-invalid",
    /^This code is wrong/,
  );
});
