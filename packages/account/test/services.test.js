import { notificationAsync } from "expo-haptics";
import ExpoSecureStore from "expo-secure-store/build/ExpoSecureStore";
import { haptics } from "../services/haptics";
import { secureStorage } from "../services/secureStorage";
import {
  clearCredentials,
  restoreCredentials,
  saveCredentials,
  updateStoredAccount,
  useAuthStore,
} from "../stores/authStore";

// Only the native module is replaced, so the library's own key and value validation runs.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const values = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: jest.fn(async (key) => values.get(key) ?? null),
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: jest.fn(async (key) => values.delete(key)),
  };
});
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const account = {
  id: "account-1",
  email: "a.okafor@example.edu",
  displayName: "Ada Okafor",
};
const credentials = { authToken: "token", account };

async function getCredentialsAfterRestart() {
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreCredentials(secureStorage);
  return useAuthStore.getState().credentials;
}

describe("secureStorage", () => {
  beforeEach(() => saveCredentials(secureStorage, credentials));

  test("saved credentials survive a restart", async () => {
    expect(await getCredentialsAfterRestart()).toEqual(credentials);
  });

  test("a changed display name survives a restart", async () => {
    await updateStoredAccount(secureStorage, {
      ...account,
      displayName: "Ada Weber",
    });

    expect((await getCredentialsAfterRestart()).account.displayName).toBe(
      "Ada Weber",
    );
  });

  test("cleared credentials are absent after a restart", async () => {
    await clearCredentials(secureStorage, account.id);

    expect(await getCredentialsAfterRestart()).toBeNull();
  });

  test("a read error starts the app signed out", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(
      new Error("Could not decrypt the value"),
    );

    await getCredentialsAfterRestart();

    expect(useAuthStore.getState()).toMatchObject({
      isRestored: true,
      credentials: null,
    });
  });

  test("the keychain item is restricted to this device", () => {
    expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      "credentials",
      {
        keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      },
    );
  });
});

test.each([
  ["notifySuccess", "success"],
  ["notifyError", "error"],
])("haptics.%s requests feedback type %s", async (methodName, feedbackType) => {
  await haptics[methodName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});
