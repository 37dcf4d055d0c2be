import { TEST_PASSWORD } from "./factories.js";
import { sendRequest } from "./requests.js";

export const NEW_PASSWORD = "staple-lantern-orbit";

export function postSignIn(app, { email }, password = TEST_PASSWORD) {
  return sendRequest(app, null, "POST /auth/sign-in", { email, password });
}

/** Starts `sendOne` `count` times at once and resolves with the status codes in ascending order. */
export async function getConcurrentStatusCodes(count, sendOne) {
  const responses = await Promise.all(
    Array.from({ length: count }, (value, index) => sendOne(index)),
  );
  return responses.map((response) => response.statusCode).sort();
}

export function parseResetCode(mailText) {
  return mailText.match(/^\d{6}$/m)[0];
}

export function getWrongResetCode(code) {
  return code === "000000" ? "000001" : "000000";
}
