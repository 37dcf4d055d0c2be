import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAccountStorageKey } from "@rostrum/api";
import { screen, waitFor } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  setOnline,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import {
  openLiveSession,
  record,
  session,
  stubSession,
} from "../sessions/sessionFixtures";

const STORAGE_KEY = getAccountStorageKey(testAccount.id, "attendanceEdits");

const storedEdit = {
  id: "00000000-0000-4000-8000-0000000000f1",
  sessionId: session.id,
  studentId: record.studentId,
  studentName: record.name,
  status: "excused",
  note: null,
  baseEditId: null,
};

const conflictDetails = {
  lastEditId: "00000000-0000-4000-8000-0000000000f2",
  status: "late",
  note: null,
  authorName: "Jonas Weber",
  createdAt: session.startedAt,
};

const getSentEdits = () =>
  stubServer.getRequests("createAttendanceEdit").map((request) => request.body);
const readStoredEdits = async () =>
  JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
const waitUntilQueueIsEmpty = () =>
  waitFor(async () => expect(await readStoredEdits()).toEqual([]));

async function startWithStoredEdit() {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([storedEdit]));
  await renderApp(App);
}

beforeEach(() => stubSession({ isLive: true }));

test("offline edits of one record replay in order, each based on the one before", async () => {
  stubServer.setResponse("createAttendanceEdit", record);
  await openLiveSession();
  await pressButton("See all");
  await screen.findByText(record.name);
  await setOnline(false);
  await pressButton("Mark present: Amara Diallo");
  await pressButton(/Unsent/);
  await pressButton("Late", "radio");
  await pressButton("Save");
  await screen.findByText("2 edits will be sent when you reconnect");

  await setOnline(true);

  await waitUntilQueueIsEmpty();
  expect(getSentEdits()).toMatchObject([
    { status: "present", baseEditId: null },
    { status: "late", baseEditId: getSentEdits()[0].id },
  ]);
});

test("an edit is retried with the same id after a 503", async () => {
  stubServer.setError("createAttendanceEdit", 503, "service_unavailable");
  await startWithStoredEdit();
  await waitFor(() => expect(getSentEdits()).not.toHaveLength(0));

  stubServer.setResponse("createAttendanceEdit", record);

  await waitUntilQueueIsEmpty();
  expect(getSentEdits().slice(-2)).toMatchObject([
    { id: storedEdit.id },
    { id: storedEdit.id },
  ]);
});

test("an expired token keeps the stored edit", async () => {
  stubServer.setError("createAttendanceEdit", 401, "invalid_token");

  await startWithStoredEdit();

  await screen.findByLabelText("Password");
  expect(await readStoredEdits()).toEqual([storedEdit]);
});

test("a refused edit is reported with its reason", async () => {
  stubServer.setError("createAttendanceEdit", 409, "class_archived");
  await startWithStoredEdit();

  await pressButton("Review");

  expect(await screen.findByText(/This class is archived/)).toBeOnTheScreen();
});

test("Keep theirs discards a conflicting edit without another request", async () => {
  stubServer.setError(
    "createAttendanceEdit",
    409,
    "edit_conflict",
    conflictDetails,
  );
  await startWithStoredEdit();
  await pressButton("Review");

  await pressButton("Keep theirs");

  await waitUntilQueueIsEmpty();
  expect(getSentEdits()).toHaveLength(1);
});

test("sign-out warns about an unsent edit", async () => {
  stubServer.setNetworkError("createAttendanceEdit");
  await startWithStoredEdit();
  await pressButton("Open menu");

  await pressButton("Sign out");

  expect(
    await screen.findByText(/1 attendance edit hasn't been sent/),
  ).toBeOnTheScreen();
});
