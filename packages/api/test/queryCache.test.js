import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import times from "lodash/times";
import { clearAccountStorage, getAccountStorageKey } from "../accountStorage";
import { chunkedStorage } from "../chunkedStorage";
import { clearPersistedQueries, createQueryClient } from "../queryClient";

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

function fetchWithNewClient(accountId, queryKey, queryFn) {
  return createQueryClient(accountId).fetchQuery({
    queryKey,
    queryFn,
    retry: false,
    gcTime: Infinity,
  });
}

async function cacheQuery(accountId, queryKey, data) {
  const keyCount = (await AsyncStorage.getAllKeys()).length;
  await fetchWithNewClient(accountId, queryKey, async () => data);
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).length).toBeGreaterThan(keyCount),
  );
}

function readQueryOffline(accountId, queryKey) {
  return fetchWithNewClient(accountId, queryKey, () =>
    Promise.reject(new Error("offline")),
  );
}

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

test("a cached query opens offline after 31 days", async () => {
  await cacheQuery("first", ["classes"], ["Biology 101"]);
  const dateSpy = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + 31 * MS_PER_DAY);

  const data = await readQueryOffline("first", ["classes"]).finally(() =>
    dateSpy.mockRestore(),
  );

  expect(data).toEqual(["Biology 101"]);
});

test("an account cannot read another account's cache", async () => {
  await cacheQuery("first", ["classes"], ["Biology 101"]);

  await expect(readQueryOffline("second", ["classes"])).rejects.toThrow(
    "offline",
  );
});

test("clearAccountStorage removes the account's cache", async () => {
  await cacheQuery("first", ["classes"], ["Biology 101"]);

  await clearAccountStorage("first");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("clearPersistedQueries keeps the account's other values", async () => {
  await AsyncStorage.setItem(getAccountStorageKey("first", "edits"), "[]");
  await cacheQuery("first", ["classes"], ["Biology 101"]);

  await clearPersistedQueries("first");

  expect(await readStoredValues()).toEqual(["[]"]);
});

test("ten rosters of 3,000 maximum-length names stay below Android's row limit per value", async () => {
  const roster = times(3000, (index) => ({
    name: "欧".repeat(200),
    externalId: String(index).padStart(254, "0"),
  }));
  for (const classIndex of times(10)) {
    await cacheQuery("first", ["classes", classIndex], roster);
  }

  const byteCounts = (await readStoredValues()).map((value) =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("chunkedStorage returns a value that spans several chunks unchanged", async () => {
  const value = times(200_000).join();

  await chunkedStorage.setItem("key", value);

  expect(await chunkedStorage.getItem("key")).toBe(value);
});

test("chunkedStorage never splits a surrogate pair", async () => {
  await chunkedStorage.setItem("key", `x${"𠮷".repeat(300_000)}`);

  expect(
    (await readStoredValues()).map((chunk) => chunk.isWellFormed()),
  ).toEqual([true, true, true]);
});

test("a 404 for a class removes its stored roster", async () => {
  await cacheQuery("first", ["classes", "class-id", "students"], ["Amara"]);

  await expect(
    fetchWithNewClient("first", ["classes", "class-id"], () =>
      Promise.reject({ status: 404 }),
    ),
  ).rejects.toEqual({ status: 404 });

  await waitFor(async () => expect(await readStoredValues()).toEqual([]));
});
