export const OWNER = ["owner"];
export const STAFF = ["owner", "assistant"];
export const STUDENT = ["student"];
export const NON_OWNERS = [
  "otherInstructor",
  "assistant",
  "student",
  "pendingStudent",
  "removedStudent",
];
export const ACCOUNTS = ["owner", ...NON_OWNERS];
export const ALL_ROLES = [...ACCOUNTS, "anonymous", "display"];
