import { CLASS_ID } from "../../../dev/jest/runFixtures";

export function buildEnrollment(overrides) {
  return {
    classId: CLASS_ID,
    className: "Biology 101",
    term: "Spring 2027",
    timeZone: "UTC",
    instructorName: "Ada Okafor",
    archived: false,
    status: "enrolled",
    initials: "A. D.",
    canUndoLink: true,
    attendedCount: 0,
    recordCount: 0,
    attendanceRate: null,
    liveSession: null,
    ...overrides,
  };
}
