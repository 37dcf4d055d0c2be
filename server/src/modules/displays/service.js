import { ApiError } from "../../lib/errors.js";
import {
  generateCode,
  generateToken,
  hashToken,
  normalizeCode,
} from "../../lib/secrets.js";
import { addMilliseconds, MS_PER_MINUTE } from "../../lib/time.js";
import { getRoom } from "../../realtime/rooms.js";
import { authorizeClass } from "../access/service.js";
import { limitFailedAttempts } from "../attempts/service.js";
import * as repository from "./repository.js";
import { disconnectDisplay, subscribeDisplay } from "./sockets.js";

const PAIRING_CODE_LENGTH = 6;
const PAIRING_CODE_LIFETIME_MS = 5 * MS_PER_MINUTE;
const PAIRING_GUESS_LIMIT = {
  maxAttempts: 10,
  windowMs: PAIRING_CODE_LIFETIME_MS,
};

function emitDisplayUpdate({ realtime }, classId) {
  realtime.emitEvent(getRoom("class", classId, "staff"), "display:update", {
    classId,
  });
}

export async function createDisplay({ database, clock }) {
  const displayToken = generateToken();
  let display;
  while (!display) {
    display = await repository.insertDisplay(database, {
      tokenHash: hashToken(displayToken),
      pairingCode: generateCode(PAIRING_CODE_LENGTH),
      expiresAt: addMilliseconds(clock.now(), PAIRING_CODE_LIFETIME_MS),
    });
  }
  return { displayToken, pairingCode: display.pairingCode };
}

export async function listDisplays({ database }, { accountId, classId }) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  return { items: await repository.findPairedDisplays(database, classId) };
}

async function claimPairingCode(
  transaction,
  { accountId, classId, pairingCode, now },
) {
  const { role } = await authorizeClass(transaction, {
    accountId,
    classId,
    permission: "teach",
    lock: "share",
  });
  const target = await repository.lockPairingTarget(transaction, classId);
  if (!target) {
    throw new ApiError(
      409,
      "nothing_to_display",
      `Class ${classId} has no live session or run.`,
    );
  }

  return repository.updatePairing(transaction, {
    ...target,
    pairingCode: normalizeCode(pairingCode),
    classId,
    assistantId: role === "assistant" ? accountId : null,
    now,
  });
}

export async function pairDisplay(
  context,
  { accountId, classId, pairingCode },
) {
  const { database, clock } = context;
  const display = await limitFailedAttempts(
    context,
    { ...PAIRING_GUESS_LIMIT, key: `pairing-code:${hashToken(accountId)}` },
    () =>
      database.runTransaction((transaction) =>
        claimPairingCode(transaction, {
          accountId,
          classId,
          pairingCode,
          now: clock.now(),
        }),
      ),
  );
  if (!display) {
    throw new ApiError(
      422,
      "wrong_pairing_code",
      "No unpaired display has this pairingCode.",
    );
  }

  subscribeDisplay(context, display);
  emitDisplayUpdate(context, classId);
  return display;
}

export async function unpairDisplay(
  context,
  { accountId, classId, displayId },
) {
  const { database } = context;
  await authorizeClass(database, { accountId, classId, permission: "teach" });
  const display = await repository.deleteDisplay(database, {
    classId,
    displayId,
  });
  if (!display) return;
  disconnectDisplay(context, display);
  emitDisplayUpdate(context, classId);
}

export async function purgeExpiredDisplays(context) {
  const displays = await repository.deleteExpiredDisplays(
    context.database,
    context.clock.now(),
  );
  displays.forEach((display) => disconnectDisplay(context, display));
}
