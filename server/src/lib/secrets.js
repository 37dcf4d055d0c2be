import { hash, randomBytes, randomInt } from "node:crypto";

// Omits 0, O, 1, I and L, which are hard to distinguish.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export function generateToken() {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token) {
  return hash("sha256", token);
}

/** Returns a random uppercase code of `length` characters for a user to type. */
export function generateCode(length) {
  return Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
}

export function normalizeCode(code) {
  return code.replace(/[\s-]/g, "").toUpperCase();
}
