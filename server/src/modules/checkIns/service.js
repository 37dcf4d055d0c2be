import { createBatchQueue } from "../../lib/batchQueue.js";
import {
  acceptsFallbackCode,
  hasValidSignature,
  isQrExpired,
  isValidFallbackCode,
  parseQrPayload,
} from "../sessions/checkInCodes.js";
import { createSessionEndedError } from "../sessions/rules.js";
import { findAccountTargets, findSessionTargets } from "./targetRepository.js";
import { createRefusal } from "./refusals.js";
import { storeCheckIns, storePendingCheckIns } from "./storage.js";
import { countCodeAttempts } from "./wrongCodeLimit.js";

/** Every database step has its own batch queue, so a burst costs a few statements per batch and none per request. */
export function createCheckInService(context, emitCheckIn) {
  const { database } = context;
  const findSessionTarget = createBatchQueue((lookups) =>
    findSessionTargets(database, lookups),
  );
  const findTargetsOfAccount = createBatchQueue((accountIds) =>
    findAccountTargets(database, accountIds),
  );
  const countCodeAttempt = createBatchQueue((attempts) =>
    countCodeAttempts(context, attempts),
  );
  const storeCheckIn = createBatchQueue((checkIns) =>
    storeCheckIns(database, checkIns),
  );
  const storePendingCheckIn = createBatchQueue((checkIns) =>
    storePendingCheckIns(database, checkIns),
  );

  async function verifyQrPayload({ accountId, qrPayload, receivedAt }) {
    const qr = parseQrPayload(qrPayload);
    if (!qr) throw createRefusal("invalid_qr");

    const target = await findSessionTarget({
      accountId,
      sessionId: qr.sessionId,
    });
    if (!target) throw createSessionEndedError();
    if (!hasValidSignature(qr, target.qrSecret)) {
      throw createRefusal("invalid_qr");
    }
    if (!target.studentId && !target.requestId) {
      throw createRefusal("not_in_class");
    }
    if (isQrExpired(qr, receivedAt)) throw createRefusal("qr_expired");
    return target;
  }

  async function verifyFallbackCode({ accountId, fallbackCode, receivedAt }) {
    const liveTargets = await findTargetsOfAccount(accountId);
    if (liveTargets.length === 0) throw createRefusal("no_live_session");
    const codeTargets = liveTargets.filter(acceptsFallbackCode);
    if (codeTargets.length === 0) throw createRefusal("qr_only");

    const target = codeTargets.find(({ qrSecret }) =>
      isValidFallbackCode({ fallbackCode, qrSecret, receivedAt }),
    );
    await countCodeAttempt({ accountId, isCorrect: Boolean(target) });
    if (!target) throw createRefusal("wrong_code");
    return target;
  }

  /** Resolves with `undefined` when the session or the enrollment changed between the lookup and the insert. */
  async function attemptCheckIn(request) {
    const method = request.qrPayload === undefined ? "code" : "qr";
    const target = await (method === "qr"
      ? verifyQrPayload(request)
      : verifyFallbackCode(request));
    const { sessionId, classId, className } = target;
    const checkIn = {
      target,
      method,
      accountId: request.accountId,
      checkedInAt: request.receivedAt.toISOString(),
      installationId: request.installationId,
    };
    const record = await (target.studentId
      ? storeCheckIn(checkIn)
      : storePendingCheckIn(checkIn));
    if (!record) return undefined;
    if (target.studentId) emitCheckIn(record);
    const { status, checkedInAt } = record;
    return { status, checkedInAt, sessionId, classId, className };
  }

  async function createCheckIn(request) {
    if (
      (request.qrPayload === undefined) ===
      (request.fallbackCode === undefined)
    ) {
      throw createRefusal("validation_failed");
    }
    // The second lookup sees the change, and either refuses the request or finds the new roster row.
    const confirmation =
      (await attemptCheckIn(request)) ?? (await attemptCheckIn(request));
    if (!confirmation) throw createSessionEndedError();
    return confirmation;
  }

  return { createCheckIn };
}
