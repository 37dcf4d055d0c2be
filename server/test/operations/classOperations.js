import times from "lodash-es/times.js";
import { ACCOUNTS, NON_OWNERS, OWNER, STAFF, STUDENT } from "./roles.js";

function getRosterBody({ rosterRowCount = 2 }) {
  return {
    rows: times(rosterRowCount, (index) => ({
      lineNumber: index + 2,
      externalId: `S${index}`,
      name: `Student ${index}`,
      email: `s${index}@example.edu`,
    })),
  };
}

export const classOperations = {
  listClasses: { roles: ACCOUNTS },
  createClass: {
    roles: ACCOUNTS,
    getBody: () => ({ name: "Genetics", timeZone: "Europe/Oslo" }),
  },
  getClass: { roles: STAFF },
  updateClass: { roles: OWNER, getBody: () => ({ term: "Spring 2027" }) },
  regenerateJoinCode: { roles: OWNER },
  archiveClass: { roles: OWNER, prerequisite: "endSession" },
  unarchiveClass: { roles: OWNER, prerequisite: "archiveClass" },
  deleteClass: { roles: OWNER },
  listDeletedClasses: { roles: ACCOUNTS, prerequisite: "deleteClass" },
  restoreDeletedClass: { roles: OWNER, prerequisite: "deleteClass" },
  purgeDeletedClass: {
    roles: OWNER,
    prerequisite: "deleteClass",
    deletesClass: true,
  },

  previewRoster: { roles: OWNER, getBody: getRosterBody },
  commitRoster: { roles: OWNER, getBody: getRosterBody },
  listStudents: { roles: STAFF },
  addStudent: {
    roles: OWNER,
    getBody: () => ({ externalId: "N1", name: "Bao Nguyen" }),
  },
  getStudent: { roles: STAFF },
  updateStudent: { roles: OWNER, getBody: () => ({ name: "Bao Nguyen" }) },
  removeStudent: { roles: OWNER },
  restoreStudent: { roles: OWNER, prerequisite: "removeStudent" },
  unlinkStudentAccount: { roles: OWNER },
  moveStudentAccount: {
    roles: OWNER,
    getBody: ({ unlinkedStudent }) => ({ targetStudentId: unlinkedStudent.id }),
  },

  listEnrollments: { roles: ACCOUNTS },
  joinClass: {
    roles: ACCOUNTS,
    getBody: ({ classRecord }) => ({ joinCode: classRecord.joinCode }),
  },
  listOwnAttendance: { roles: STUDENT },
  undoEnrollmentLink: { roles: STUDENT },
  withdrawEnrollmentRequest: { roles: ["pendingStudent"] },
  listEnrollmentRequests: { roles: STAFF },
  approveEnrollmentRequest: {
    roles: STAFF,
    getBody: () => ({ externalId: "N2" }),
  },
  approveAllEnrollmentRequests: { roles: STAFF },
  declineEnrollmentRequest: { roles: STAFF },

  listAssistants: { roles: OWNER },
  removeAssistant: { roles: OWNER },
  leaveClass: { roles: ["assistant"] },
  createAssistantInvite: { roles: OWNER },
  revokeAssistantInvite: { roles: OWNER },
  redeemAssistantInvite: {
    roles: NON_OWNERS,
    getBody: ({ invite }) => ({ code: invite.code }),
  },
};
