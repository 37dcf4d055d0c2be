import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { getAccountStorageKey } from "@rostrum/api";
import { TAB_ROLE } from "@rostrum/ui";
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";

const STORAGE_KEY = getAccountStorageKey(testAccount.id, "unsent");

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openSetting(name) {
  await renderApp(App);
  await pressButton("Account", TAB_ROLE);
  await pressButton(name);
}

async function requestResetCode() {
  await renderApp(App, { isSignedIn: false });
  await fillField("Email", testAccount.email);
  await pressButton("Forgot password?");
  await pressButton("Send code");
}

test("a saved name appears on the Account tab", async () => {
  stubServer.setResponse("updateAccount", ({ body }) => ({
    ...testAccount,
    ...body,
  }));
  await openSetting("Edit name");

  await fillField("Full name", "Ada Weber");
  await pressButton("Save");

  expect(await screen.findByText("Ada Weber")).toBeOnTheScreen();
});

test("a wrong current password shows a field error", async () => {
  stubServer.setError("changePassword", 403, "wrong_password");
  await openSetting("Change password");

  await fillField("Current password", "wrong-password");
  await fillField("New password", "staple-lantern-orbit");
  await pressButton("Save password");

  expect(
    await screen.findByText("That isn't your current password"),
  ).toBeOnTheScreen();
});

test("the deletion screen warns about a store subscription that keeps renewing", async () => {
  stubServer.setResponse("getDeletionSummary", {
    classCount: 2,
    studentCount: 120,
    sessionCount: 30,
    runCount: 8,
    reportCount: 3,
    activityCount: 5,
    questionCount: 40,
    postCount: 0,
    commentCount: 0,
    enrollmentCount: 1,
    hasStoreSubscription: true,
  });

  await openSetting("Delete account");

  expect(
    await screen.findByText(/^Your subscription keeps renewing/),
  ).toBeOnTheScreen();
});

test("sign-out clears the account's storage although the server is unreachable", async () => {
  stubServer.setNetworkError("signOut");
  await AsyncStorage.setItem(STORAGE_KEY, "[]");
  await openSetting("Sign out");

  await fireEvent.press(
    within(await screen.findByLabelText("Sign out?")).getByRole("button", {
      name: "Sign out",
    }),
  );

  await waitFor(async () =>
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull(),
  );
});

test("an expired token keeps the account's storage", async () => {
  stubServer.setError("getAccount", 401, "invalid_token");
  await AsyncStorage.setItem(STORAGE_KEY, "[]");

  await renderApp(App);

  await screen.findByText(/^Your sign-in expired/);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe("[]");
});

test("a taken email shows a field error on sign-up", async () => {
  stubServer.setError("signUp", 409, "email_taken");
  await renderApp(App, { isSignedIn: false });
  await pressButton(/Create an account/);

  await fillField("Full name", testAccount.displayName);
  await fillField("Email", testAccount.email);
  await fillField("Password", "correct-horse");
  await pressButton("Create account");

  expect(
    await screen.findByText("An account with this email already exists"),
  ).toBeOnTheScreen();
});

test("a server without mail refers the user to the operator", async () => {
  stubServer.setError("requestResetCode", 409, "mail_not_configured");

  await requestResetCode();

  expect(
    await screen.findByText(/Ask your Rostrum administrator/),
  ).toBeOnTheScreen();
});

test("a reset code is verified without its whitespace", async () => {
  stubServer.setResponse("requestResetCode");
  stubServer.setResponse("verifyResetCode");
  await requestResetCode();

  await fillField("6-digit code", " 048 291\n");
  await pressButton("Continue");

  await screen.findByText("Choose a password");
  expect(stubServer.getRequests("verifyResetCode")[0].body).toEqual({
    email: testAccount.email,
    code: "048291",
  });
});

test("a remounted app configures NetInfo before it adds a listener", async () => {
  await renderApp(App);
  await screen.findByText("My classes");
  await screen.unmount();
  NetInfo.configure.mockClear();
  NetInfo.addEventListener.mockClear();

  await renderApp(App);

  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
