import { TAB_ROLE } from "@rostrum/ui";
import App from "@rostrum/instructor/App";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";

const createId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const classRecord = {
  id: createId(1),
  ownerId: testAccount.id,
  ownerName: testAccount.displayName,
  name: "Biology 101",
  term: null,
  joinCode: "K7M4QX",
  defaultMode: "in_class",
  timeZone: "UTC",
  externalIdType: "institution",
  archived: false,
  createdAt: "2027-01-04T09:00:00.000Z",
  role: "owner",
  hasCloudBackup: true,
  studentCount: 1,
  pendingCount: 0,
  sessionCount: 2,
  lastSessionAt: "2027-01-08T10:00:00.000Z",
  attendanceRate: 50,
  liveSession: null,
};

const rates = {
  attendanceRate: 50,
  participationRate: null,
  averageScore: 74.5,
};

export const student = {
  studentId: createId(2),
  externalId: "0041872",
  name: "Amara Diallo",
  segment: "at_risk",
  ...rates,
};

export const sessions = [
  { sessionId: createId(3), startedAt: "2027-01-06T10:00:00.000Z" },
  { sessionId: createId(4), startedAt: "2027-01-08T10:00:00.000Z" },
];

export const report = {
  id: createId(5),
  ownerId: testAccount.id,
  classId: classRecord.id,
  className: classRecord.name,
  timeZone: "UTC",
  sessionStartedAt: null,
  range: { from: "2027-01-06", to: "2027-01-11" },
  fileKey: createId(6),
  byteCount: 48_000,
  createdAt: "2027-01-11T10:00:00.000Z",
};

const analytics = {
  ...rates,
  range: { from: null, to: null },
  timeZone: "UTC",
  firstDate: "2027-01-06",
  absentStudentCount: 0,
  segmentCounts: { engaged: 0, steady: 0, quiet_attendee: 0, at_risk: 1 },
  sessions: [
    { ...sessions[0], attendanceRate: 100, attendedCount: 1, recordCount: 1 },
    { ...sessions[1], attendanceRate: 0, attendedCount: 0, recordCount: 1 },
  ],
  students: [student],
};

/** Opens the Analytics tab of a class with one student, and resolves with the app's services. */
export async function renderAnalyticsTab(serviceOverrides) {
  stubServer.setResponse("listClasses", ({ query }) => ({
    items: query.archived ? [] : [classRecord],
  }));
  stubServer.setResponse("getClass", classRecord);
  stubServer.setResponse("getClassAnalytics", analytics);
  const services = await renderApp(App, {
    services: {
      files: {
        downloadFile: jest.fn(
          async ({ fileName }) => `file:///cache/${fileName}`,
        ),
      },
      sharing: { shareFile: jest.fn() },
      ...serviceOverrides,
    },
  });
  await pressButton("Analytics", TAB_ROLE);
  return services;
}
