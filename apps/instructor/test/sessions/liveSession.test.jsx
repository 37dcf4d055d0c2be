import { screen, waitFor } from "@testing-library/react-native";
import { QrCodeSvg } from "react-native-qr-svg";
import {
  emitEvent,
  pressButton,
  stubServer,
} from "../../../../dev/jest/screenTest";
import CheckInPanel from "../../components/sessions/CheckInPanel";
import {
  openLiveSession,
  record,
  session,
  setServerClock,
  stubLiveState,
  stubSession,
} from "./sessionFixtures";

// Both mocks render the real component and count its renders.
jest.mock("react-native-qr-svg", () => {
  const library = jest.requireActual("react-native-qr-svg");
  return { ...library, QrCodeSvg: jest.fn(library.QrCodeSvg) };
});
jest.mock("../../components/sessions/CheckInPanel", () =>
  jest.fn(jest.requireActual("../../components/sessions/CheckInPanel").default),
);

const BURST_EVENT_COUNT = 100;

const eventIds = { sessionId: session.id, classId: session.classId };

async function emitCheckInBurst() {
  const { studentId, name } = record;
  const records = [
    {
      studentId,
      name,
      status: "present",
      method: "qr",
      checkedInAt: session.startedAt,
    },
  ];
  await waitFor(() => expect(stubServer.hasSubscriber(session.id)).toBe(true));
  stubLiveState({ checkedInCount: BURST_EVENT_COUNT });
  for (let count = 1; count <= BURST_EVENT_COUNT; count += 1) {
    stubServer.emitEvent(session.id, "checkin", {
      ...eventIds,
      studentId,
      status: "present",
      count,
      records,
    });
  }
  await screen.findByLabelText(`${BURST_EVENT_COUNT} / 300 checked in`);
}

beforeEach(() => stubSession({ isLive: true }));

test("the live screen keeps the device awake", async () => {
  const { useKeepAwake } = await openLiveSession();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("the codes rotate by server time", async () => {
  setServerClock(12_000);

  await openLiveSession();

  await screen.findByText("222 222");
  expect(QrCodeSvg.mock.lastCall[0].value).toBe(`${session.id}.1.signature`);
});

test("no QR shows after the last fetched window", async () => {
  await openLiveSession();
  await screen.findByLabelText("Check-in QR code");
  stubServer.setNetworkError("getCheckInCodes");
  setServerClock(30_000);

  await emitEvent(session.id, "session:update", eventIds);

  await screen.findByText("Code paused");
  expect(screen.queryByLabelText("Check-in QR code")).toBeNull();
});

test("a burst of 100 check-in events renders the screen at most 10 times", async () => {
  await openLiveSession();
  CheckInPanel.mockClear();

  await emitCheckInBurst();

  expect(CheckInPanel.mock.calls.length).toBeLessThanOrEqual(10);
});

test("a burst of check-ins encodes each QR payload once", async () => {
  QrCodeSvg.mockClear();
  await openLiveSession();
  await screen.findByText("111 111");

  await emitCheckInBurst();

  const payloads = QrCodeSvg.mock.calls.map(([props]) => props.value);
  expect(payloads).toEqual([...new Set(payloads)]);
});

test("pressing the QR hides the controls", async () => {
  await openLiveSession();

  await pressButton("Check-in QR code");

  expect(screen.queryByText("End session")).toBeNull();
});

test("session:end from another device opens the results", async () => {
  await openLiveSession();
  stubLiveState({ state: "ended" });

  await emitEvent(session.id, "session:end", eventIds);

  expect(await screen.findByText("Session results")).toBeOnTheScreen();
});
