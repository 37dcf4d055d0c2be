import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAccountStorageKey } from "@rostrum/api";
import {
  enqueueEdit,
  loadEditQueue,
  markEditRefused,
  requeueEdit,
  unloadEditQueue,
  useEditQueueStore,
} from "../../stores/editQueueStore";

const conflict = { code: "edit_conflict", details: { lastEditId: "other" } };

const createEdit = (id, studentId = "amara") => ({
  id,
  sessionId: "session",
  studentId,
  baseEditId: null,
});
const getEdits = () => useEditQueueStore.getState().edits;

async function reloadEdits(accountId) {
  await unloadEditQueue();
  await loadEditQueue(accountId);
  return getEdits();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadEditQueue("ada");
});

test("concurrent edits are stored in order", async () => {
  await Promise.all([
    enqueueEdit(createEdit("1")),
    enqueueEdit(createEdit("2")),
  ]);

  expect(await reloadEdits("ada")).toEqual([createEdit("1"), createEdit("2")]);
});

test("another account does not load the edits", async () => {
  await enqueueEdit(createEdit("1"));

  expect(await reloadEdits("jonas")).toEqual([]);
});

test("a full storage discards the query cache and stores the edit", async () => {
  await AsyncStorage.setItem(
    getAccountStorageKey("ada", "query-classes"),
    "{}",
  );
  AsyncStorage.setItem.mockRejectedValueOnce(
    new Error("database or disk is full"),
  );

  await enqueueEdit(createEdit("1"));

  expect(await AsyncStorage.getAllKeys()).toEqual([
    getAccountStorageKey("ada", "attendanceEdits"),
  ]);
});

test("an edit that cannot be stored is rejected and not shown", async () => {
  const error = new Error("database or disk is full");
  AsyncStorage.setItem
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);

  await expect(enqueueEdit(createEdit("1"))).rejects.toBe(error);

  expect(getEdits()).toEqual([]);
});

test("a refusal moves to the record's newest edit and leaves other records queued", async () => {
  await Promise.all(
    [createEdit("1"), createEdit("2", "bao"), createEdit("3")].map(enqueueEdit),
  );

  await markEditRefused(createEdit("1"), conflict);

  expect(getEdits()).toEqual([
    createEdit("2", "bao"),
    { ...createEdit("3"), refusal: conflict },
  ]);
});

test("requeueEdit bases a conflicting edit on the other device's edit", async () => {
  await enqueueEdit(createEdit("1"));
  await markEditRefused(createEdit("1"), conflict);

  await requeueEdit(getEdits()[0]);

  expect(getEdits()).toEqual([{ ...createEdit("1"), baseEditId: "other" }]);
});
