import { screen } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";

const WINDOW_MS = 15_000;

export const session = {
  id: "00000000-0000-4000-8000-0000000000e1",
  classId: "00000000-0000-4000-8000-0000000000c1",
  className: "Biology 101",
  timeZone: "UTC",
  activityId: null,
  mode: "hybrid",
  state: "live",
  lateAfterMin: 10,
  startedAt: "2027-01-11T10:00:00.000Z",
  lateAt: "2027-01-11T10:10:00.000Z",
  endedAt: null,
  canEdit: true,
  canReopen: false,
  canDelete: true,
};

export const record = {
  studentId: "00000000-0000-4000-8000-0000000000d1",
  externalId: "0041872",
  name: "Amara Diallo",
  status: null,
  method: null,
  checkedInAt: null,
  note: null,
  isFlagged: false,
  isRemoved: false,
  lastEditId: null,
};

const classRecord = {
  id: session.classId,
  ownerId: testAccount.id,
  ownerName: testAccount.displayName,
  name: session.className,
  term: null,
  joinCode: "K7M4QX",
  defaultMode: "hybrid",
  externalIdType: "institution",
  archived: false,
  createdAt: session.startedAt,
  role: "owner",
  hasCloudBackup: false,
  studentCount: 300,
  pendingCount: 0,
  sessionCount: 0,
  lastSessionAt: null,
  attendanceRate: null,
};

let serverClockOffsetMs = 0;

function getServerTime() {
  return new Date(Date.now() + serverClockOffsetMs).toISOString();
}

function getWindowStart(index) {
  return new Date(
    Date.parse(session.startedAt) + index * WINDOW_MS,
  ).toISOString();
}

const codeWindows = ["111111", "222222"].map((fallbackCode, index) => ({
  startsAt: getWindowStart(index),
  endsAt: getWindowStart(index + 1),
  qrPayload: `${session.id}.${index}.signature`,
  fallbackCode,
}));

/** Sets the stub's running clock, which is far from the device's, to `elapsedMs` after the session's start. */
export function setServerClock(elapsedMs) {
  serverClockOffsetMs = Date.parse(session.startedAt) + elapsedMs - Date.now();
}

export function stubLiveState(overrides) {
  stubServer.setResponse("getSessionLiveState", () => ({
    serverTime: getServerTime(),
    state: "live",
    checkedInCount: 0,
    studentCount: 300,
    pendingCount: 0,
    recentCheckIns: [],
    ...overrides,
  }));
}

export function stubSession({ isLive, timeZone = session.timeZone }) {
  const liveSession = isLive
    ? { id: session.id, startedAt: session.startedAt, checkedInCount: 0 }
    : null;
  stubServer.setResponse("listClasses", {
    items: [{ ...classRecord, timeZone, liveSession }],
  });
  stubServer.setResponse("getClass", { ...classRecord, timeZone, liveSession });
  stubServer.setResponse("getSession", session);
  stubServer.setResponse("listAttendance", {
    items: [record],
    methodTotals: { qr: 0, code: 0, manual: 0 },
  });
  stubServer.setResponse("getCheckInCodes", () => ({
    serverTime: getServerTime(),
    windows: codeWindows,
  }));
  stubLiveState();
  setServerClock(0);
}

/** Resolves with the services that the app received. */
export async function openLiveSession() {
  const services = await renderApp(App);
  await pressButton("Return to the live session");
  await screen.findByText("See all");
  return services;
}
