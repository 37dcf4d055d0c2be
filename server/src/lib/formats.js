import { DateTime, IANAZone } from "luxon";

// Lowercase only, so that identifiers compare as strings.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;
const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const DATE_TIME_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isStorableText(value) {
  return value.isWellFormed() && !value.includes("\0");
}

export function isUuid(value) {
  return UUID_PATTERN.test(value);
}

export function isEmail(value) {
  return isStorableText(value) && EMAIL_PATTERN.test(value);
}

/** The string formats of request schemas. */
export const formats = {
  uuid: isUuid,
  email: isEmail,
  text: isStorableText,
  "non-blank-text": (value) => isStorableText(value) && value.trim() !== "",
  date: (value) => DATE_PATTERN.test(value) && DateTime.fromISO(value).isValid,
  "date-time": (value) =>
    DATE_TIME_PATTERN.test(value) && DateTime.fromISO(value).isValid,
  "time-zone": (value) => IANAZone.isValidZone(value),
};
