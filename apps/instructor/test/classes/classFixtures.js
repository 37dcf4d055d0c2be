import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";

export const classRecord = {
  id: randomUUID(),
  ownerId: testAccount.id,
  ownerName: testAccount.displayName,
  name: "Biology 101",
  term: "Spring 2027",
  joinCode: "K7M4QX",
  defaultMode: "hybrid",
  timeZone: "America/New_York",
  externalIdType: "institution",
  archived: false,
  createdAt: "2027-01-04T09:00:00.000Z",
  role: "owner",
  hasCloudBackup: true,
  studentCount: 2,
  pendingCount: 0,
  sessionCount: 0,
  lastSessionAt: null,
  attendanceRate: null,
  liveSession: null,
};

export const unlinkedStudent = {
  id: randomUUID(),
  classId: classRecord.id,
  externalId: "0041903",
  name: "Bao Nguyễn",
  email: null,
  username: null,
  status: "enrolled",
  timeMultiplier: 1,
  attendanceRate: null,
  accountId: null,
};

export const linkedStudent = {
  ...unlinkedStudent,
  id: randomUUID(),
  externalId: "0041872",
  name: "Amara Diallo",
  accountId: randomUUID(),
};

export const studentWithAccount = {
  ...linkedStudent,
  accountName: "Amara Diallo",
  accountEmail: "adiallo@example.edu",
  linkedAt: classRecord.createdAt,
};

export function stubClass(overrides) {
  stubServer.setResponse("listClasses", {
    items: [{ ...classRecord, ...overrides }],
  });
  stubServer.setResponse("getClass", { ...classRecord, ...overrides });
  stubServer.setResponse("listStudents", ({ query }) => ({
    items: query.status === "enrolled" ? [linkedStudent, unlinkedStudent] : [],
  }));
}

export async function openClass(overrides, services) {
  stubClass(overrides);
  await renderApp(App, { services });
  await pressButton(/^Biology 101/);
  await screen.findByText(linkedStudent.name);
}
