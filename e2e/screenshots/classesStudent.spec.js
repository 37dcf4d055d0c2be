import { joinClass } from "../../server/test/support/classFactories.js";
import {
  createAccount,
  createClass,
  createStudent,
} from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import { startSession } from "../../server/test/support/sessionFactories.js";
import {
  confirmDialog,
  expectText,
  fillField,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import {
  createClassWithHistory,
  LONG_CLASS_NAME,
  openClass,
} from "../support/classes.js";
import { test } from "../support/fixtures.js";
import {
  captureLoadStates,
  captureScreen,
  captureWithText,
} from "../support/screenshots.js";

test("student class list and class screen", async ({ app, openApp }) => {
  const owner = await createAccount(app, { plan: "professor" });
  const {
    students: [student],
  } = await createClassWithHistory(app, owner);
  const liveClass = await createClass(app, owner, { name: "Genetics" });
  await joinClass(
    app,
    student,
    liveClass,
    (await createStudent(app, liveClass)).externalId,
  );
  await joinClass(
    app,
    student,
    await createClass(app, owner, { name: "Statistics 210" }),
  );
  await createStudent(
    app,
    await createClass(app, owner, { name: LONG_CLASS_NAME, archived: true }),
    { accountId: student.accountId, linkedAt: student.linkedAt },
  );
  const page = await openApp("student", student);
  await expectText(page, "Genetics");
  await startSession(app, owner, liveClass);

  await captureWithText(page, "student-classes", "Live now");
  await pressButton(page, /^Genetics/);
  await captureWithText(page, "student-class-new", "No attendance yet");
  await pressButton(page, "Not you?");
  await captureWithText(page, "student-class-not-you", "Leave class");
  await confirmDialog(page, "Cancel");
  await pressButton(page, "Back");
  await pressButton(page, /^Statistics 210/);
  await captureWithText(page, "student-class-pending", "Waiting for approval");
  await pressButton(page, "Back");
  await openClass(page);
  await captureWithText(page, "student-class", "No check-in");
  await requestJson(
    app,
    owner,
    `DELETE /classes/${student.classId}/students/${student.id}`,
  );
  await captureWithText(page, "student-class-removed", "Not in this class");
  await pressButton(page, "My classes");
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    "student-classes-offline",
    "You're offline. Saved data only.",
  );
});

test("joining a class", async ({ app, openApp }) => {
  const page = await openApp(
    "student",
    await createAccount(app, { email: "nrahman@example.edu" }),
  );
  await captureWithText(page, "student-classes-empty", "Join your first class");
  await pressButton(page, "Enter class code");
  await fillField(page, "Class code", "K7M4QX");
  await captureScreen(page, "student-join-class");
  await pressButton(page, "Join class");
  await captureWithText(
    page,
    "student-join-class-invalid",
    /^No class has this code/,
  );
  await captureLoadStates(page, "student-classes", {
    urlPattern: "**/api/v1/enrollments",
  });
});
