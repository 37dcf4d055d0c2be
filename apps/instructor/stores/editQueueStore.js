import AsyncStorage from "@react-native-async-storage/async-storage";
import { clearPersistedQueries, getAccountStorageKey } from "@rostrum/api";
import { create } from "zustand";

const STORAGE_NAME = "attendanceEdits";

/**
 * The account's unsent manual edits, oldest first: `{ id, sessionId, studentId, studentName, status, note, baseEditId }`.
 * An edit that the server refused has `refusal: { code, details }` and stays until the user decides.
 */
export const useEditQueueStore = create(() => ({ accountId: null, edits: [] }));

let previousOperation = Promise.resolve();

/** Serializes storage access, so that a write cannot run before the load or an earlier write. */
function runInOrder(operation) {
  const result = previousOperation.then(operation);
  previousOperation = Promise.allSettled([result]);
  return result;
}

/** When the storage is full, the query cache is discarded: it can be fetched again, and the edits cannot. */
async function writeEdits(accountId, edits) {
  const key = getAccountStorageKey(accountId, STORAGE_NAME);
  try {
    await AsyncStorage.setItem(key, JSON.stringify(edits));
  } catch {
    await clearPersistedQueries(accountId);
    await AsyncStorage.setItem(key, JSON.stringify(edits));
  }
}

/** Stores the edits before the screens show them, so that a visible edit always survives a restart. */
function updateEdits(getUpdatedEdits) {
  return runInOrder(async () => {
    const { accountId, edits } = useEditQueueStore.getState();
    if (!accountId) throw new Error("The edit queue is not loaded.");
    const updatedEdits = getUpdatedEdits(edits);
    await writeEdits(accountId, updatedEdits);
    useEditQueueStore.setState({ edits: updatedEdits });
  });
}

export function loadEditQueue(accountId) {
  return runInOrder(async () => {
    const storedEdits = await AsyncStorage.getItem(
      getAccountStorageKey(accountId, STORAGE_NAME),
    );
    useEditQueueStore.setState({
      accountId,
      edits: JSON.parse(storedEdits) ?? [],
    });
  });
}

/** Leaves the stored edits for the account's next sign-in. */
export function unloadEditQueue() {
  return runInOrder(() =>
    useEditQueueStore.setState({ accountId: null, edits: [] }),
  );
}

function isSameRecord(first, second) {
  return (
    first.sessionId === second.sessionId && first.studentId === second.studentId
  );
}

/** `newEdit` replaces a refused edit of the same record. */
export function enqueueEdit(newEdit) {
  return updateEdits((edits) => [
    ...edits.filter((edit) => !(edit.refusal && isSameRecord(edit, newEdit))),
    newEdit,
  ]);
}

export function removeEdit(editId) {
  return updateEdits((edits) => edits.filter((edit) => edit.id !== editId));
}

/** Keeps only the newest edit of the refused edit's record, so that the user is asked once, about their last choice. */
export function markEditRefused(refusedEdit, refusal) {
  return updateEdits((edits) => {
    const newestEdit = edits
      .filter((edit) => isSameRecord(edit, refusedEdit))
      .at(-1);
    if (!newestEdit) return edits;
    return [
      ...edits.filter((edit) => !isSameRecord(edit, refusedEdit)),
      { ...newestEdit, refusal },
    ];
  });
}

/** Queues a refused edit again. After a conflict, it then replaces the other device's edit. */
export function requeueEdit({ refusal, ...edit }) {
  return enqueueEdit({
    ...edit,
    baseEditId: refusal.details?.lastEditId ?? edit.baseEditId,
  });
}

export function countRefusedEdits({ edits }) {
  return edits.filter((edit) => edit.refusal).length;
}
