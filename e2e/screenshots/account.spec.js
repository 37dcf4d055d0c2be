import { createTaughtClass } from "../../server/test/support/accountFactories.js";
import {
  createAccount,
  TEST_PASSWORD,
} from "../../server/test/support/factories.js";
import {
  getLatestResetCode,
  openAccount,
  submitSignIn,
} from "../support/accountActions.js";
import {
  confirmDialog,
  fillField,
  getVisibleText,
  pressButton,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import {
  captureLoadStates,
  captureScreen,
  captureWithText,
} from "../support/screenshots.js";

const LONG_NAME =
  "Maria de los Ángeles Fernández-Villanueva y Montenegro-Okafor";

for (const appName of ["instructor", "student"]) {
  test(`${appName} sign-in and sign-up`, async ({ openApp }) => {
    const page = await openApp(appName);
    await captureWithText(page, `${appName}-sign-in`, "Forgot password?");
    await pressButton(page, "Sign in");
    await captureWithText(
      page,
      `${appName}-sign-in-invalid`,
      "Enter your email",
    );
    await submitSignIn(page, "a.okafor@example.edu", TEST_PASSWORD);
    await captureWithText(
      page,
      `${appName}-sign-in-refused`,
      "Wrong email or password",
    );
    await pressButton(page, /Create an account/);
    await captureWithText(page, `${appName}-sign-up`, "Full name");
  });
}

test("password reset", async ({ app, openApp }) => {
  const { email } = await createAccount(app, { email: "a.okafor@example.edu" });
  const page = await openApp("instructor");
  await fillField(page, "Email", email);
  await pressButton(page, "Forgot password?");
  await captureWithText(page, "instructor-reset-email", "Reset password");
  await pressButton(page, "Send code");
  await fillField(page, "6-digit code", "4829");
  await pressButton(page, "Continue");
  await captureWithText(
    page,
    "instructor-reset-code-invalid",
    "Enter the 6 digits from the email",
  );
  await fillField(page, "6-digit code", getLatestResetCode(app));
  await pressButton(page, "Continue");
  await captureWithText(page, "instructor-reset-password", "Choose a password");
});

test("instructor drawer", async ({ app, openApp }) => {
  const account = await createAccount(app, { displayName: LONG_NAME });
  const page = await openApp("instructor", account);
  await pressButton(page, "Open menu");
  await expect(getVisibleText(page, "Sign out")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "instructor-drawer");
});

test("student account settings", async ({ app, openApp }) => {
  const account = await createAccount(app, {
    displayName: LONG_NAME,
    email: "m.fernandez-villanueva@students.example.edu",
  });
  const page = await openApp("student", account);
  await openAccount(page, "student");
  await captureWithText(page, "student-account", "Settings");
  await pressButton(page, "Edit name");
  await captureWithText(page, "student-edit-name", "Full name");
  await fillField(page, "Full name", "Maria Fernández");
  await pressButton(page, "Back");
  await captureScreen(page, "student-discard-changes");
  await confirmDialog(page, "Discard");
  await pressButton(page, "Sign out");
  await captureWithText(page, "student-sign-out", "Sign out?");
  await pressButton(page, "Cancel");
  await pressButton(page, "Change password");
  await fillField(page, "New password", "short");
  await pressButton(page, "Save password");
  await captureWithText(
    page,
    "student-change-password-invalid",
    "Enter a password",
  );
});

test("student account deletion", async ({ app, openApp }) => {
  const { student, client } = await createTaughtClass(app);
  // An open question would cover the tabs.
  await client.endRun();
  const page = await openApp("student", student);
  async function openScreen() {
    await openAccount(page, "student");
    await pressButton(page, "Delete account");
  }

  await openScreen();
  await captureWithText(page, "student-delete-account", "What stays");
  await captureLoadStates(page, "student-delete-account", {
    urlPattern: "**/api/v1/account/deletion",
    openScreen,
  });
});

test("instructor account deletion", async ({ app, openApp }) => {
  const { owner } = await createTaughtClass(app);
  const page = await openApp("instructor", owner);
  await openAccount(page, "instructor");
  await pressButton(page, "Delete account");
  await captureWithText(
    page,
    "instructor-delete-account",
    "Stored PDF reports",
  );
  await fillField(page, "Your password", TEST_PASSWORD);
  await pressButton(page, "Delete my account");
  await captureWithText(
    page,
    "instructor-delete-account-dialog",
    "Delete your account?",
  );
});
