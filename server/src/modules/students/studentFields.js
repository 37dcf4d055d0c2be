export const MAX_EXTERNAL_ID_LENGTH = 254;
export const MAX_USERNAME_LENGTH = 254;

/** Collapses whitespace and applies NFC. Returns `null` for a missing or blank `text`. */
export function normalizeField(text) {
  return text?.replace(/\s+/g, " ").trim().normalize("NFC") || null;
}

export function normalizeStudentFields(student) {
  return {
    ...student,
    externalId: normalizeField(student.externalId),
    name: normalizeField(student.name),
    email: normalizeField(student.email?.toLowerCase()),
    username: normalizeField(student.username),
  };
}

/** Two student IDs are the same when their keys are equal. */
export function getExternalIdKey({ externalId }) {
  return externalId?.toLowerCase();
}
