import { joinWithNewAccount } from "../../server/test/support/classFactories.js";
import {
  createAccount,
  createStudent,
} from "../../server/test/support/factories.js";
import {
  confirmDialog,
  expectText,
  fillField,
  getVisibleText,
  pickFile,
  pressButton,
} from "../support/actions.js";
import {
  chooseClassAction,
  createClassWithHistory,
  createRosterFile,
  getRosterPath,
  LONG_STUDENT_NAME,
  openClass,
} from "../support/classes.js";
import { test } from "../support/fixtures.js";
import {
  captureLoadStates,
  captureScreen,
  captureWithText,
} from "../support/screenshots.js";

async function openSampleClass({ app, openApp }) {
  const owner = await createAccount(app, { plan: "professor" });
  const { classRecord } = await createClassWithHistory(app, owner);
  const page = await openApp("instructor", owner);
  await openClass(page);
  return { page, classRecord };
}

test("roster import preview", async ({ app, openApp }) => {
  const { page } = await openSampleClass({ app, openApp });
  await pressButton(page, "Import roster");
  await captureWithText(
    page,
    "instructor-roster-import",
    "Bring your class list",
  );
  await pickFile(page, "Choose file", getRosterPath("excel_windows_1252.csv"));
  await captureWithText(
    page,
    "instructor-roster-import-invalid-file",
    "Can't read this file",
  );
  await pickFile(page, "Choose another file", createRosterFile());
  await captureWithText(page, "instructor-roster-import-preview", "Line 84");
  await pressButton(page, /Duplicate$/, "radio");
  await pressButton(page, /^See all/);
  await captureWithText(page, "instructor-roster-import-all-rows", "Line 95");
  await pressButton(page, "Back");
  await pickFile(
    page,
    "Choose another file",
    getRosterPath("excel_scientific_notation_id.csv"),
  );
  await captureWithText(
    page,
    "instructor-roster-import-rounded-ids",
    "ID was rounded",
  );
  await pickFile(
    page,
    "Choose another file",
    getRosterPath("blackboard_grade_center.csv"),
  );
  await pressButton(page, /^Remove these 6 students/, "switch");
  await captureWithText(
    page,
    "instructor-roster-import-remove-missing",
    "Import 5, remove 6",
  );
  await getVisibleText(page, "Test student").scrollIntoViewIfNeeded();
  await captureScreen(page, "instructor-roster-import-skipped");
});

test("roster import column mapping", async ({ app, openApp }) => {
  const { page } = await openSampleClass({ app, openApp });
  await pressButton(page, "Import roster");
  await pickFile(page, "Choose file", getRosterPath("excel_no_header.csv"));
  await pressButton(page, /^Student ID/);
  await page.getByLabel("Student ID column").selectOption("0");
  await pressButton(page, /^Name/);
  await captureScreen(page, "instructor-roster-import-mapping");
  await page.getByLabel("Full name or first name column").selectOption("1");
  await captureWithText(
    page,
    "instructor-roster-import-mapped",
    "Import 5 students",
  );
});

test("student detail and editor", async ({ app, openApp }) => {
  const { page, classRecord } = await openSampleClass({ app, openApp });
  await createStudent(app, classRecord, {
    name: "Aaliyah Okonkwo-Fitzgerald",
    externalId: "0041555",
    email: "aokonkwo@example.edu",
    timeMultiplier: 2,
  });
  await joinWithNewAccount(app, classRecord, {
    displayName: "Chloé Martin",
    email: "chloe.martin@example.com",
    externalId: "0041555",
  });
  await pressButton(page, /^Aaliyah/);
  await captureWithText(page, "instructor-roster-student", "Unlink account");
  await pressButton(page, "Edit student");
  await fillField(page, "Student ID", "0042017");
  await pressButton(page, "Save");
  await captureWithText(
    page,
    "instructor-roster-student-editor-invalid",
    "Chloé Martin already has this ID",
  );
  await pressButton(page, "Back");
  await confirmDialog(page, "Discard");
  await pressButton(page, "Move to another student");
  await captureWithText(
    page,
    "instructor-account-move",
    "0042017 · Not joined yet",
  );
  await pressButton(page, "Back");
  await pressButton(page, "Remove from class");
  await captureWithText(
    page,
    "instructor-roster-student-remove",
    "Remove student?",
  );
  await confirmDialog(page, "Remove");
  await chooseClassAction(page, "Removed students");
  await captureWithText(
    page,
    "instructor-removed-students",
    "Aaliyah Okonkwo-Fitzgerald",
  );
  await pressButton(page, /^Aaliyah/);
  await captureWithText(
    page,
    "instructor-roster-student-removed",
    "Restore to class",
  );
  await pressButton(page, "Restore to class");
  await expectText(page, "Remove from class");
  await pressButton(page, "Back");
  await captureWithText(
    page,
    "instructor-removed-students-empty",
    "Nobody removed",
  );
});

test("pending requests", async ({ app, openApp }) => {
  const { page, classRecord } = await openSampleClass({ app, openApp });
  await joinWithNewAccount(app, classRecord, {
    displayName: LONG_STUDENT_NAME,
    email: "mfernandez@example.com",
    externalId: "0041872",
  });
  await joinWithNewAccount(app, classRecord, {
    email: "nrahman@example.edu",
    externalId: "0049001",
  });
  await captureWithText(
    page,
    "instructor-class-pending",
    "2 students are waiting to join",
  );
  await pressButton(page, "Review");
  await captureWithText(
    page,
    "instructor-pending-requests",
    "Not on your roster",
  );
  await pressButton(page, /^Review María/);
  await captureWithText(page, "instructor-request-review", "Chloé Martin");
  await pressButton(page, /^A new student/, "radio");
  await pressButton(page, "Approve");
  await captureWithText(
    page,
    "instructor-request-review-invalid",
    "Amara Diallo already has this ID",
  );
  await fillField(page, "Student ID", "0049002");
  await pressButton(page, "Approve");
  await pressButton(page, "Decline Noor Rahman");
  await confirmDialog(page, "Decline");
  await captureWithText(
    page,
    "instructor-pending-requests-empty",
    "Nobody is waiting",
  );
});

test("roster load states", async ({ app, openApp }) => {
  const { page } = await openSampleClass({ app, openApp });
  await captureLoadStates(page, "instructor-roster", {
    urlPattern: /\/students\?/,
    openScreen: () => openClass(page),
  });
});
