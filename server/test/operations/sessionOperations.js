import { ALL_ROLES, OWNER, STAFF } from "./roles.js";

export const sessionOperations = {
  startSession: {
    roles: STAFF,
    prerequisite: "endSession",
    getBody: () => ({ mode: "hybrid" }),
  },
  listSessions: { roles: STAFF },
  recordPastSession: {
    roles: STAFF,
    getBody: ({ classRecord }) => ({
      startedAt: classRecord.createdAt.toISOString(),
      initialStatus: "present",
    }),
  },
  getSession: { roles: STAFF },
  updateSession: { roles: STAFF, getBody: () => ({ lateAfterMin: 5 }) },
  deleteSession: { roles: OWNER },
  endSession: { roles: STAFF },
  reopenSession: { roles: STAFF, prerequisite: "endSession" },
  getSessionLiveState: { roles: STAFF },
  getCheckInCodes: { roles: STAFF },
  createCheckIn: {
    roles: ["student", "pendingStudent"],
    prerequisite: "getCheckInCodes",
    getBody: (scenario, { windows }) => ({ qrPayload: windows[0].qrPayload }),
  },
  listAttendance: { roles: STAFF },
  getAttendanceHistory: { roles: STAFF },
  createAttendanceEdit: {
    roles: STAFF,
    getBody: () => ({ status: "excused" }),
  },

  createDisplay: { roles: ALL_ROLES },
  getDisplayState: { roles: ["display"] },
  listDisplays: { roles: STAFF },
  pairDisplay: {
    roles: STAFF,
    getBody: ({ unpairedDisplay }) => ({
      pairingCode: unpairedDisplay.pairingCode,
    }),
  },
  unpairDisplay: { roles: STAFF },
};
