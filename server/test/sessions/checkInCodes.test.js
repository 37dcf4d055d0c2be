import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import {
  getCodeWindows,
  hasValidSignature,
  parseQrPayload,
} from "../../src/modules/sessions/checkInCodes.js";

const PROPERTY_OPTIONS = { seed: 15, numRuns: 2000 };

const session = {
  id: "7d444840-9dc0-41d1-b245-5ffdce74fad2",
  mode: "hybrid",
  qrSecret: Buffer.alloc(32, 7),
};
const now = new Date("2027-01-11T10:00:07Z");
const windows = getCodeWindows(session, now);

function isAccepted(qrPayload) {
  const qr = parseQrPayload(qrPayload);
  return (
    qr !== null &&
    qr.sessionId === session.id &&
    hasValidSignature(qr, session.qrSecret)
  );
}

test("qrPayload is sessionId.t.hmac, with the HMAC truncated to 16 bytes", () => {
  const windowIndex = Math.floor(now.getTime() / 15_000);
  const hmac = createHmac("sha256", session.qrSecret)
    .update(String(windowIndex))
    .digest();

  assert.equal(
    windows[0].qrPayload,
    `${session.id}.${windowIndex}.${hmac.subarray(0, 16).toString("base64url")}`,
  );
});

test("the windows cover now and the next 2 minutes", () => {
  assert.deepEqual(
    [windows[0].startsAt, windows.at(-1).endsAt],
    [new Date("2027-01-11T10:00:00Z"), new Date("2027-01-11T10:02:15Z")],
  );
});

test("fallbackCode changes every fourth window", () => {
  const codes = windows.map((window) => window.fallbackCode);

  assert.deepEqual(
    codes.map((code) => codes.indexOf(code)),
    [0, 0, 0, 0, 4, 4, 4, 4, 8],
  );
});

test("fallbackCode has 6 digits for every secret", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (qrSecret) => {
      assert.match(
        getCodeWindows({ ...session, qrSecret }, now)[0].fallbackCode,
        /^\d{6}$/,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

test("fallbackCode is null in mode in_class", () => {
  assert.equal(
    getCodeWindows({ ...session, mode: "in_class" }, now)[0].fallbackCode,
    null,
  );
});

test("parseQrPayload returns null for arbitrary text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200 }), (text) => {
      assert.equal(parseQrPayload(text), null);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a mutated qrPayload is never accepted", () => {
  const { qrPayload } = windows[0];
  const insertedText = fc.oneof(
    fc.string({ maxLength: 2 }),
    fc.string({ unit: "binary", maxLength: 2 }),
  );

  fc.assert(
    fc.property(
      fc.nat(qrPayload.length),
      fc.nat(2),
      insertedText,
      (index, deleteCount, text) => {
        const mutatedPayload =
          qrPayload.slice(0, index) +
          text +
          qrPayload.slice(index + deleteCount);
        assert.equal(isAccepted(mutatedPayload), mutatedPayload === qrPayload);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
