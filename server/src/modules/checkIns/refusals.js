import { ApiError } from "../../lib/errors.js";

const REFUSALS = {
  validation_failed: [
    400,
    "The body must have exactly one of qrPayload and fallbackCode.",
  ],
  invalid_qr: [400, "qrPayload is malformed or has an invalid signature."],
  wrong_code: [
    400,
    "fallbackCode matches no live session of the account's classes.",
  ],
  not_in_class: [403, "The account is not enrolled in the session's class."],
  qr_only: [403, 'A session in mode "in_class" accepts only qrPayload.'],
  already_checked_in: [
    409,
    "The student or the account has already checked in to this session.",
  ],
  marked_by_instructor: [409, "The student has a manual mark in this session."],
  qr_expired: [410, "qrPayload is not of the current or the previous window."],
  no_live_session: [410, "None of the account's classes has a live session."],
};

/** @param {keyof typeof REFUSALS} code */
export function createRefusal(code, details) {
  const [statusCode, message] = REFUSALS[code];
  return new ApiError(statusCode, code, message, details);
}
