import { createHmac, timingSafeEqual } from "node:crypto";
import { LRUCache } from "lru-cache";
import { isUuid } from "../../lib/formats.js";
import { MS_PER_MINUTE, MS_PER_SECOND } from "../../lib/time.js";

const QR_WINDOW_MS = 15 * MS_PER_SECOND;
const QR_SIGNATURE_BYTES = 16;
const QR_PAYLOAD_PATTERN = /^([^.]{36})\.([1-9]\d{0,11})\.([\w-]{22})$/;
const FALLBACK_WINDOW_MS = MS_PER_MINUTE;
const FALLBACK_GRACE_MS = 15 * MS_PER_SECOND;
const FALLBACK_CODE_LENGTH = 6;
const PREFETCH_MS = 2 * MS_PER_MINUTE;

// Every student of a burst presents the same code.
const hmacCache = new LRUCache({ max: 2000 });

function computeHmac(qrSecret, message) {
  const cacheKey = `${qrSecret.toString("base64")} ${message}`;
  if (!hmacCache.has(cacheKey)) {
    hmacCache.set(
      cacheKey,
      createHmac("sha256", qrSecret).update(message).digest(),
    );
  }
  return hmacCache.get(cacheKey);
}

/** Compares two strings of equal byte length in constant time. */
function isSameSecret(actual, expected) {
  return timingSafeEqual(Buffer.from(actual), Buffer.from(expected));
}

function getQrWindowIndex(time) {
  return Math.floor(time / QR_WINDOW_MS);
}

function getQrSignature(qrSecret, windowIndex) {
  return computeHmac(qrSecret, String(windowIndex))
    .subarray(0, QR_SIGNATURE_BYTES)
    .toString("base64url");
}

/** The message prefix makes the code independent of every QR signature. */
function getFallbackCode(qrSecret, time) {
  const windowIndex = Math.floor(time / FALLBACK_WINDOW_MS);
  const value = computeHmac(qrSecret, `fallback:${windowIndex}`).readUIntBE(
    0,
    6,
  );
  return String(value % 10 ** FALLBACK_CODE_LENGTH).padStart(
    FALLBACK_CODE_LENGTH,
    "0",
  );
}

export function acceptsFallbackCode({ mode }) {
  return mode !== "in_class";
}

/** Returns the QR window that contains `now`, then the windows of the next 2 minutes. */
export function getCodeWindows(session, now) {
  const { id, qrSecret } = session;
  return Array.from({ length: 1 + PREFETCH_MS / QR_WINDOW_MS }, (_, offset) => {
    const windowIndex = getQrWindowIndex(now) + offset;
    const startsAt = new Date(windowIndex * QR_WINDOW_MS);
    return {
      startsAt,
      endsAt: new Date((windowIndex + 1) * QR_WINDOW_MS),
      qrPayload: `${id}.${windowIndex}.${getQrSignature(qrSecret, windowIndex)}`,
      fallbackCode: acceptsFallbackCode(session)
        ? getFallbackCode(qrSecret, startsAt)
        : null,
    };
  });
}

/** Returns `{ sessionId, windowIndex, signature }`, or `null` when `qrPayload` is malformed. */
export function parseQrPayload(qrPayload) {
  const match = QR_PAYLOAD_PATTERN.exec(qrPayload);
  if (!match || !isUuid(match[1])) return null;
  return {
    sessionId: match[1],
    windowIndex: Number(match[2]),
    signature: match[3],
  };
}

export function hasValidSignature({ windowIndex, signature }, qrSecret) {
  return isSameSecret(signature, getQrSignature(qrSecret, windowIndex));
}

/** Only the window that contains `receivedAt` and the one before it are unexpired. */
export function isQrExpired({ windowIndex }, receivedAt) {
  const currentIndex = getQrWindowIndex(receivedAt);
  return windowIndex !== currentIndex && windowIndex !== currentIndex - 1;
}

/** Accepts the current code, and the previous one for 15 seconds after it rotates. */
export function isValidFallbackCode({ fallbackCode, qrSecret, receivedAt }) {
  return [receivedAt, receivedAt - FALLBACK_GRACE_MS].some((time) =>
    isSameSecret(fallbackCode, getFallbackCode(qrSecret, time)),
  );
}
