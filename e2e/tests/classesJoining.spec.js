import {
  createAccount,
  createOwnedClass,
  createStudent,
} from "../../server/test/support/factories.js";
import { startSession } from "../../server/test/support/sessionFactories.js";
import {
  expectText,
  fillField,
  getVisibleText,
  pressButton,
} from "../support/actions.js";
import { chooseClassAction, openClass } from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";

async function submitJoinForm(page, { joinCode, externalId }) {
  await pressButton(page, "Join a class");
  await fillField(page, "Class code", joinCode);
  await fillField(page, "Student ID", externalId);
  await pressButton(page, "Join class");
}

test("a student joins with a lowercase class code, and the open roster updates", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const { externalId } = await createStudent(app, classRecord);
  const instructorPage = await openApp("instructor", owner);
  await openClass(instructorPage);
  await expectText(instructorPage, `${externalId} · Not joined yet`);
  const studentPage = await openApp("student", await createAccount(app));

  await submitJoinForm(studentPage, {
    joinCode: classRecord.joinCode.toLowerCase(),
    externalId,
  });

  await expectText(studentPage, "You're on the class list as A. D.");
  await expectText(instructorPage, externalId);
});

test("a pending student's scan counts once the instructor approves them", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  await startSession(app, owner, classRecord);
  const instructorPage = await openApp("instructor", owner);
  await pressButton(instructorPage, /Resume Biology 101/);
  const studentPage = await openApp(
    "student",
    await createAccount(app, { displayName: "Noor Rahman" }),
  );
  await submitJoinForm(studentPage, {
    joinCode: classRecord.joinCode,
    externalId: "0049001",
  });
  await pressButton(studentPage, "Check in");
  await scanQr(studentPage, await captureQr(instructorPage));
  await pressButton(studentPage, "Done");
  await expectText(studentPage, "Your check-in counts once you're approved");

  await pressButton(instructorPage, "Review");
  await pressButton(instructorPage, "Approve Noor Rahman");

  await expectText(studentPage, "You're checked in");
});

test("an assistant joins with an invite code and can teach but not edit", async ({
  app,
  openApp,
}) => {
  const { owner } = await createOwnedClass(app);
  const ownerPage = await openApp("instructor", owner);
  await openClass(ownerPage);
  await chooseClassAction(ownerPage, "Assistants");
  await pressButton(ownerPage, "Invite an assistant");
  const code = await getVisibleText(ownerPage, /^[A-Z2-9]{8}$/).textContent();
  const assistantPage = await openApp(
    "instructor",
    await createAccount(app, { displayName: "Jonas Weber" }),
  );

  await pressButton(assistantPage, "Join as an assistant");
  await fillField(assistantPage, "Invite code", code);
  await pressButton(assistantPage, "Join class");

  await expect(
    assistantPage.getByRole("button", { name: "Start session" }),
  ).toBeEnabled();
  await expect(
    assistantPage.getByRole("button", { name: "Edit class" }),
  ).toBeHidden();
  await expectText(ownerPage, "Jonas Weber");
});
