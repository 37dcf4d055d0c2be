import { createHmac, randomInt } from "node:crypto";
import { MS_PER_MINUTE } from "../../lib/time.js";

const DIGIT_COUNT = 6;
const LIFETIME_MINUTES = 15;

export const RESET_CODE_LIFETIME_MS = LIFETIME_MINUTES * MS_PER_MINUTE;

export function generateResetCode() {
  return String(randomInt(10 ** DIGIT_COUNT)).padStart(DIGIT_COUNT, "0");
}

/** Keyed, because an unkeyed hash of six digits is reversible by enumeration. */
export function hashResetCode(signingSecret, code) {
  return createHmac("sha256", signingSecret)
    .update(`password-reset:${code}`)
    .digest("hex");
}

export function composeResetMail(code) {
  return {
    subject: "Your Rostrum password reset code",
    text: [
      "Enter this code in the app to choose a new password:",
      code,
      `It works once, for ${LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, ignore this email. Your password is unchanged.",
    ].join("\n\n"),
  };
}
