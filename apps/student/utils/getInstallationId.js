import { randomUUID } from "expo-crypto";

const STORAGE_KEY = "installationId";

/**
 * Resolves with a random ID that all accounts on this phone share, since sign-out does not remove it.
 * Resolves with `undefined` when the storage fails, which must not block a check-in.
 */
export async function getInstallationId(secureStorage) {
  try {
    const storedId = await secureStorage.getItem(STORAGE_KEY);
    if (storedId) return storedId;
    const installationId = randomUUID();
    await secureStorage.setItem(STORAGE_KEY, installationId);
    return installationId;
  } catch (error) {
    console.warn("Accessing the stored installationId failed", error);
    return undefined;
  }
}
