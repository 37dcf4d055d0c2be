import AsyncStorage from "@react-native-async-storage/async-storage";

/** Every AsyncStorage key of an account comes from here, so that sign-out can remove them all. */
export function getAccountStorageKey(accountId, name) {
  return `account:${accountId}:${name}`;
}

/** Removes the account's values whose name starts with `namePrefix`; all of them by default. */
export async function clearAccountStorage(accountId, namePrefix = "") {
  const keyPrefix = getAccountStorageKey(accountId, namePrefix);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(keyPrefix)),
  );
}
