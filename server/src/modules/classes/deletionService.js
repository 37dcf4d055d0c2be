import { createNotFoundError } from "../../lib/errors.js";
import { addMilliseconds, MS_PER_DAY } from "../../lib/time.js";
import { lockExistingAccount } from "../account/service.js";
import { getEffectivePlan, PLAN_LIMITS } from "../plans/plans.js";
import * as repository from "./deletionRepository.js";
import { emitSessionAndRunsEnded, endSessionAndRuns } from "./endService.js";
import { emitClassAdded, emitRosterUpdate } from "./events.js";
import { listMemberAccountIds } from "./repository.js";
import { runClassTransaction } from "./locks.js";
import {
  assertClassCapacity,
  getClass,
  notifyClassMembers,
} from "./service.js";

const BACKUP_RETENTION_MS = 30 * MS_PER_DAY;

function getRetentionCutoff(now) {
  return addMilliseconds(now, -BACKUP_RETENTION_MS);
}

async function lockRestorableClass(transaction, { accountId, classId, now }) {
  const classRecord = await repository.lockDeletedClass(transaction, {
    ownerId: accountId,
    classId,
    deletedAfter: getRetentionCutoff(now),
  });
  if (!classRecord) throw createNotFoundError();
  return classRecord;
}

/** Keeps the class restorable when the owner's plan has cloud backup; otherwise deletes its rows. */
export async function deleteClass(context, { accountId, classId }) {
  const now = context.clock.now();
  const { endResult, memberAccountIds } = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "administer", lock: "delete" },
    async (transaction, classRecord) => {
      const endResult = await endSessionAndRuns(transaction, { classId, now });
      const memberAccountIds = await listMemberAccountIds(transaction, classId);
      if (PLAN_LIMITS[getEffectivePlan(classRecord, now)].hasCloudBackup) {
        await repository.setDeletedAt(transaction, { classId, deletedAt: now });
      } else {
        await repository.deleteClass(transaction, classId);
      }
      return { endResult, memberAccountIds };
    },
  );
  emitSessionAndRunsEnded(context, endResult);
  emitRosterUpdate(context, { classId, revokedAccountIds: memberAccountIds });
}

export async function listDeletedClasses({ database, clock }, { accountId }) {
  const rows = await repository.listDeletedClasses(database, {
    ownerId: accountId,
    deletedAfter: getRetentionCutoff(clock.now()),
  });
  return {
    items: rows.map((row) => ({
      ...row,
      restorableUntil: addMilliseconds(row.deletedAt, BACKUP_RETENTION_MS),
    })),
  };
}

/** A downgrade after the deletion does not revoke the backup; only the class limit applies. */
export async function restoreDeletedClass(context, { accountId, classId }) {
  const now = context.clock.now();
  await context.database.runTransaction(async (transaction) => {
    const owner = await lockExistingAccount(transaction, accountId);
    const classRecord = await lockRestorableClass(transaction, {
      accountId,
      classId,
      now,
    });
    if (!classRecord.archived) {
      await assertClassCapacity(transaction, { owner, now });
    }
    await repository.setDeletedAt(transaction, { classId, deletedAt: null });
  });
  emitClassAdded(context, { classId, accountId });
  await notifyClassMembers(context, classId);
  return getClass(context, { accountId, classId });
}

export function purgeDeletedClass({ database, clock }, { accountId, classId }) {
  return database.runTransaction(async (transaction) => {
    await lockRestorableClass(transaction, {
      accountId,
      classId,
      now: clock.now(),
    });
    await repository.deleteClass(transaction, classId);
  });
}

export function purgeExpiredClasses({ database, clock }) {
  return repository.deleteExpiredClasses(
    database,
    getRetentionCutoff(clock.now()),
  );
}
