import {
  createAccount,
  createOwnedClass,
  createStudent,
} from "../../server/test/support/factories.js";
import {
  confirmDialog,
  expectText,
  fillField,
  pickFile,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import {
  createClassWithHistory,
  createRosterFile,
  openArchivedClasses,
  openClass,
} from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";

test("acceptance 1: a new account creates a class that has 0 students", async ({
  app,
  openApp,
}) => {
  const page = await openApp("instructor", await createAccount(app));
  await expectText(page, "Create your first class");

  await pressButton(page, "New class");
  await fillField(page, "Class name", "Biology 101");
  await pressButton(page, "Create class");
  await expectText(page, "No students yet");
  await pressButton(page, "Back");

  await expect(
    page.getByRole("button", { name: /^Biology 101/ }),
  ).toContainText("0 students");
});

test("acceptance 2: an import previews 120 valid and 2 rejected rows and commits 120", async ({
  app,
  openApp,
}) => {
  const { owner } = await createOwnedClass(app);
  const page = await openApp("instructor", owner);
  await openClass(page);
  await pressButton(page, "Import roster");

  await pickFile(page, "Choose file", createRosterFile());
  await expect(page.getByRole("radio", { name: "120 Ready" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "2 Rejected" })).toBeVisible();
  await pressButton(page, "Import 120 students");

  await expect(page.getByRole("radio", { name: "Roster 120" })).toBeVisible();
  await expectText(page, "0041872 · Not joined yet");
});

test("acceptance 12: offline, an unopened class shows its cached roster and cannot start a session", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const { name } = await createStudent(app, classRecord);
  const page = await openApp("instructor", owner);
  await page.waitForFunction(
    ([studentName, classId]) =>
      Object.values(localStorage).some((value) =>
        value.includes(studentName),
      ) &&
      Object.keys(localStorage).some((key) => key.includes(`"${classId}"]`)),
    [name, classRecord.id],
  );

  await setAirplaneMode(page, true);
  await page.reload();
  await openClass(page);

  await expectText(page, name);
  await expectText(page, "Live sessions need a connection");
  await expect(
    page.getByRole("button", { name: "Start session" }),
  ).toBeDisabled();
});

test("a deleted class is restored with its roster and attendance", async ({
  app,
  openApp,
}) => {
  const owner = await createAccount(app, { plan: "instructor" });
  await createClassWithHistory(app, owner);
  const page = await openApp("instructor", owner);
  await openClass(page);
  await pressButton(page, "Edit class");
  await pressButton(page, "Delete class");
  await fillField(page, "Type “Biology 101” to confirm", "Biology 101");
  await confirmDialog(page, "Delete");
  await expectText(page, "Create your first class");

  await openArchivedClasses(page);
  await pressButton(page, "Recently deleted");
  await pressButton(page, "Restore Biology 101");
  await expectText(page, "Nothing to restore");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await openClass(page);

  await expect(
    page.getByRole("button", { name: /^Dmitri Volkov/ }),
  ).toContainText("50%");
});
