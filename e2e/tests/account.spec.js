import {
  createTaughtClass,
  findTablesContaining,
  NEW_PASSWORD,
  postSignIn,
} from "../../server/test/support/accountFactories.js";
import {
  createAccount,
  createOwnedClass,
  TEST_PASSWORD,
} from "../../server/test/support/factories.js";
import {
  getLatestResetCode,
  openAccount,
  submitSignIn,
} from "../support/accountActions.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";

const TOKEN_LIFETIME_SECONDS = 180 * 24 * 60 * 60;

for (const appName of ["instructor", "student"]) {
  test(`an account created in the ${appName} app signs in again after sign-out`, async ({
    openApp,
  }) => {
    const page = await openApp(appName);
    await pressButton(page, /Create an account/);
    await fillField(page, "Full name", "Ada Okafor");
    await fillField(page, "Email", "A.Okafor@example.edu");
    await fillField(page, "Password", TEST_PASSWORD);
    await pressButton(page, "Create account");
    await openAccount(page, appName);
    await pressButton(page, "Sign out");
    await pressButton(page.getByRole("alertdialog"), "Sign out");

    await submitSignIn(page, "a.okafor@example.edu", TEST_PASSWORD);

    await expect(page.getByRole("tab", { name: "Classes" })).toBeVisible();
  });
}

test("a forgotten password is reset by emailed code", async ({
  app,
  openApp,
}) => {
  const account = await createAccount(app);
  const page = await openApp("instructor");

  await fillField(page, "Email", account.email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");
  await expect(getVisibleText(page, "Check your email")).toBeVisible();
  await fillField(page, "6-digit code", getLatestResetCode(app));
  await pressButton(page, "Continue");
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save and sign in");

  await expect(page.getByRole("tab", { name: "Classes" })).toBeVisible();
  expect((await postSignIn(app, account, NEW_PASSWORD)).statusCode).toBe(200);
});

test("a password change in one app signs out the other", async ({
  app,
  openApp,
}) => {
  const account = await createAccount(app);
  const otherPage = await openApp(
    "instructor",
    (await postSignIn(app, account)).json(),
  );
  const page = await openApp("student", account);

  await openAccount(page, "student");
  await pressButton(page, "Change password");
  await fillField(page, "Current password", TEST_PASSWORD);
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save password");

  await expect(
    getVisibleText(otherPage, /your password changed/),
  ).toBeVisible();
  await expect(getVisibleText(page, "Settings")).toBeVisible();
});

test("an expired token leads to sign-in with an explanation and the email filled in", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const page = await openApp("instructor", owner);
  await expect(getVisibleText(page, classRecord.name)).toBeVisible();

  app.context.clock.advanceSeconds(TOKEN_LIFETIME_SECONDS);
  await app.context.scheduler.runJob("purgeExpiredCredentials");

  await expect(getVisibleText(page, /^Your sign-in expired/)).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue(owner.email);
});

test("after account deletion no table holds the instructor's classes, rosters or responses", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord, student } = await createTaughtClass(app);
  const findTables = () =>
    findTablesContaining(app.context.database, [
      owner.id,
      classRecord.id,
      student.id,
    ]);
  expect(await findTables()).toEqual(
    expect.arrayContaining(["classes", "students", "responses"]),
  );
  const page = await openApp("instructor", owner);

  await openAccount(page, "instructor");
  await pressButton(page, "Delete account");
  await fillField(page, "Your password", TEST_PASSWORD);
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete for good");

  await expect(getVisibleText(page, "Your account was deleted")).toBeVisible();
  expect(await findTables()).toEqual([]);
});
