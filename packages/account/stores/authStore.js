import { clearAccountStorage, setAuthToken } from "@rostrum/api";
import { create } from "zustand";

const STORAGE_KEY = "credentials";

/** `credentials` is `{ authToken, account: { id, email, displayName } }`, or `null` when signed out. */
export const useAuthStore = create(() => ({
  isRestored: false,
  credentials: null,
  expiredEmail: null,
}));

function applyCredentials(credentials, expiredEmail = null) {
  setAuthToken(credentials?.authToken);
  useAuthStore.setState({ isRestored: true, credentials, expiredEmail });
}

export async function restoreCredentials(secureStorage) {
  try {
    applyCredentials(JSON.parse(await secureStorage.getItem(STORAGE_KEY)));
  } catch (error) {
    console.warn("Reading the stored credentials failed", error);
    applyCredentials(null);
  }
}

export async function saveCredentials(
  secureStorage,
  { authToken, account: { id, email, displayName } },
) {
  const credentials = { authToken, account: { id, email, displayName } };
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  applyCredentials(credentials);
}

/** Stores a changed `account.displayName`. A response that arrives after sign-out is ignored. */
export async function updateStoredAccount(secureStorage, account) {
  const { credentials } = useAuthStore.getState();
  const { id, displayName } = account;
  if (
    credentials?.account.id !== id ||
    credentials.account.displayName === displayName
  ) {
    return;
  }

  const updatedCredentials = {
    ...credentials,
    account: { ...credentials.account, displayName },
  };
  applyCredentials(updatedCredentials);
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(updatedCredentials));
}

/** Handles a token that the server refused. The account's cache and queued edits stay for the next sign-in. */
export async function expireCredentials(secureStorage) {
  const { credentials } = useAuthStore.getState();
  if (!credentials) return;
  applyCredentials(null, credentials.account.email);
  await secureStorage.removeItem(STORAGE_KEY);
}

/** Removes the token and everything that the device stores for `accountId`. */
export async function clearCredentials(secureStorage, accountId) {
  await secureStorage.removeItem(STORAGE_KEY);
  applyCredentials(null);
  await clearAccountStorage(accountId);
}
