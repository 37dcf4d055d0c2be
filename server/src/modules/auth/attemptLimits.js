import { hashToken } from "../../lib/secrets.js";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../lib/time.js";
import { RESET_CODE_LIFETIME_MS } from "./resetCodes.js";

// Keyed by email so that unknown addresses behave alike; hashed because a counter outlives a deleted account.
function getCounterKey(prefix, email) {
  return `${prefix}:${hashToken(email.toLowerCase())}`;
}

export function getPasswordGuessLimit(email) {
  return {
    key: getCounterKey("password", email),
    maxAttempts: 10,
    windowMs: 15 * MS_PER_MINUTE,
  };
}

export function getResetRequestLimit(email) {
  return {
    key: getCounterKey("reset-request", email),
    maxAttempts: 5,
    windowMs: MS_PER_DAY,
    errorCode: "too_many_reset_codes",
  };
}

/** The window starts at the first guess, so it always outlasts the code. */
export function getResetGuessLimit(email) {
  return {
    key: getCounterKey("reset-guess", email),
    maxAttempts: 5,
    windowMs: RESET_CODE_LIFETIME_MS,
    errorCode: "reset_code_locked",
  };
}
