import { randomUUID } from "node:crypto";
import { ApiError } from "../../lib/errors.js";
import { generateCode, normalizeCode } from "../../lib/secrets.js";
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from "../../lib/time.js";
import { authorizeClass } from "../access/service.js";
import { limitFailedAttempts } from "../attempts/service.js";
import { emitClassAdded, emitClassUpdate } from "../classes/events.js";
import { lockJoinableClass, runClassTransaction } from "../classes/locks.js";
import { getClass } from "../classes/service.js";
import * as repository from "./repository.js";

const INVITE_CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 7 * MS_PER_DAY;
const MAX_OPEN_INVITE_COUNT = 20;
const INVITE_ATTEMPT_LIMIT = { maxAttempts: 10, windowMs: 10 * MS_PER_MINUTE };

function createInviteNotFoundError() {
  return new ApiError(
    404,
    "invite_not_found",
    "The code is unknown, expired or already redeemed.",
  );
}

function createIsOwnerError(classId) {
  return new ApiError(
    409,
    "is_class_owner",
    `The account owns class ${classId} and cannot be its assistant.`,
  );
}

async function revokeAssistant(context, { classId, assistantId }) {
  const deletedCount = await repository.deleteAssistant(context.database, {
    classId,
    assistantId,
  });
  if (deletedCount === 0) return;
  emitClassUpdate(context, classId);
  context.realtime.notifyDisplays(classId);
  context.realtime.disconnectAccounts([assistantId]);
}

export async function listAssistants(
  { database, clock },
  { accountId, classId },
) {
  await authorizeClass(database, {
    accountId,
    classId,
    permission: "administer",
  });
  return {
    items: await repository.listAssistants(database, classId),
    invites: await repository.listOpenInvites(database, {
      classId,
      now: clock.now(),
    }),
  };
}

/** Works on an archived class too, where an assistant can still read results. */
export async function removeAssistant(
  context,
  { accountId, classId, assistantId },
) {
  await authorizeClass(context.database, {
    accountId,
    classId,
    permission: "administer",
  });
  await revokeAssistant(context, { classId, assistantId });
}

export async function leaveClass(context, { accountId, classId }) {
  const { role } = await authorizeClass(context.database, {
    accountId,
    classId,
    permission: "read",
  });
  if (role === "owner") throw createIsOwnerError(classId);
  await revokeAssistant(context, { classId, assistantId: accountId });
}

export function createAssistantInvite(
  { database, clock },
  { accountId, classId, id: inviteId = randomUUID() },
) {
  const now = clock.now();
  return runClassTransaction(
    database,
    { accountId, classId, permission: "edit" },
    async (transaction) => {
      const openInvites = await repository.listOpenInvites(transaction, {
        classId,
        now,
      });
      const createdInvite = openInvites.find(
        (invite) => invite.id === inviteId,
      );
      if (createdInvite) return createdInvite;
      if (openInvites.length >= MAX_OPEN_INVITE_COUNT) {
        throw new ApiError(
          409,
          "too_many_invites",
          `A class has at most ${MAX_OPEN_INVITE_COUNT} open invites.`,
          { maxCount: MAX_OPEN_INVITE_COUNT },
        );
      }
      return repository.insertInvite(transaction, {
        inviteId,
        classId,
        code: generateCode(INVITE_CODE_LENGTH),
        expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
      });
    },
  );
}

export async function revokeAssistantInvite(
  { database },
  { accountId, classId, inviteId },
) {
  await authorizeClass(database, {
    accountId,
    classId,
    permission: "administer",
  });
  await repository.deleteInvite(database, { classId, inviteId });
}

/** An account that already assists the class succeeds without redeeming the invite. */
export async function redeemAssistantInvite(context, { accountId, code }) {
  const now = context.clock.now();
  const invite = await limitFailedAttempts(
    context,
    { ...INVITE_ATTEMPT_LIMIT, key: `assistant-invite:${accountId}` },
    () =>
      repository.findRedeemableInvite(context.database, {
        code: normalizeCode(code),
        accountId,
        now,
      }),
  );
  if (!invite) throw createInviteNotFoundError();
  const { classId } = invite;

  await context.database.runTransaction(async (transaction) => {
    const { ownerId } = await lockJoinableClass(transaction, { classId });
    if (ownerId === accountId) throw createIsOwnerError(classId);
    const insertedCount = await repository.insertAssistant(transaction, {
      classId,
      accountId,
      now,
    });
    if (insertedCount === 0) return;
    const redeemedCount = await repository.markInviteRedeemed(transaction, {
      inviteId: invite.id,
      accountId,
    });
    if (redeemedCount === 0) throw createInviteNotFoundError();
  });
  emitClassUpdate(context, classId);
  emitClassAdded(context, { classId, accountId });
  return getClass(context, { accountId, classId });
}

export function purgeExpiredInvites({ database, clock }) {
  return repository.deleteExpiredInvites(database, clock.now());
}
