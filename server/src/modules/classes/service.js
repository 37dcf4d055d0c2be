import { randomUUID } from "node:crypto";
import { createNotFoundError } from "../../lib/errors.js";
import { generateCode } from "../../lib/secrets.js";
import { authorizeClass } from "../access/service.js";
import { lockExistingAccount } from "../account/service.js";
import {
  assertPlanAllows,
  getEffectivePlan,
  PLAN_LIMITS,
} from "../plans/plans.js";
import { emitSessionAndRunsEnded, endSessionAndRuns } from "./endService.js";
import { emitClassAdded, emitClassUpdate, emitRosterUpdate } from "./events.js";
import { runClassTransaction } from "./locks.js";
import * as repository from "./repository.js";

const JOIN_CODE_LENGTH = 6;

function toClassSummary(
  { liveSessionId, liveStartedAt, checkedInCount, ...classRecord },
  now,
) {
  return {
    ...classRecord,
    hasCloudBackup:
      PLAN_LIMITS[getEffectivePlan(classRecord, now)].hasCloudBackup,
    liveSession: liveSessionId && {
      id: liveSessionId,
      startedAt: liveStartedAt,
      checkedInCount,
    },
  };
}

function trimClassFields(fields) {
  return {
    ...fields,
    name: fields.name.trim(),
    term: fields.term?.trim() || null,
  };
}

async function generateUnusedJoinCode(database) {
  let joinCode;
  do {
    joinCode = generateCode(JOIN_CODE_LENGTH);
  } while (await repository.findClassByJoinCode(database, joinCode));
  return joinCode;
}

/** Throws 402 unless `owner`, a result of `lockExistingAccount`, may have one more active class. */
export async function assertClassCapacity(transaction, { owner, now }) {
  assertPlanAllows({
    plan: getEffectivePlan(owner, now),
    limit: "classes",
    requestedCount:
      (await repository.countActiveClasses(transaction, owner.id)) + 1,
  });
}

export async function notifyClassMembers(context, classId) {
  const accountIds = await repository.listMemberAccountIds(
    context.database,
    classId,
  );
  emitRosterUpdate(context, { classId, accountIds });
}

export async function listClasses(
  { database, clock },
  { accountId, archived },
) {
  const rows = await repository.listClassSummaries(database, {
    accountId,
    archived,
  });
  return { items: rows.map((row) => toClassSummary(row, clock.now())) };
}

export async function getClass({ database, clock }, { accountId, classId }) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  const row = await repository.findClassSummary(database, {
    accountId,
    classId,
  });
  if (!row) throw createNotFoundError();
  return toClassSummary(row, clock.now());
}

export async function createClass(
  context,
  { accountId, id: classId = randomUUID(), ...fields },
) {
  const now = context.clock.now();
  await context.database.runTransaction(async (transaction) => {
    const owner = await lockExistingAccount(transaction, accountId);
    const existingClass = await repository.findClassSummary(transaction, {
      accountId,
      classId,
    });
    if (existingClass?.role === "owner") return;

    await assertClassCapacity(transaction, { owner, now });
    await repository.insertClass(transaction, {
      ...trimClassFields(fields),
      classId,
      ownerId: accountId,
      joinCode: await generateUnusedJoinCode(transaction),
      now,
    });
  });
  emitClassAdded(context, { classId, accountId });
  return getClass(context, { accountId, classId });
}

export async function updateClass(context, { accountId, classId, changes }) {
  await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    (transaction, classRecord) =>
      repository.updateClass(
        transaction,
        trimClassFields({ ...classRecord, ...changes }),
      ),
  );
  await notifyClassMembers(context, classId);
  return getClass(context, { accountId, classId });
}

export async function regenerateJoinCode(context, { accountId, classId }) {
  await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction, classRecord) => {
      const joinCode = await generateUnusedJoinCode(transaction);
      await repository.updateClass(transaction, { ...classRecord, joinCode });
    },
  );
  emitClassUpdate(context, classId);
  return getClass(context, { accountId, classId });
}

export async function archiveClass(context, { accountId, classId }) {
  const endResult = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "administer" },
    async (transaction, classRecord) => {
      await repository.updateClass(transaction, {
        ...classRecord,
        archived: true,
      });
      return endSessionAndRuns(transaction, {
        classId,
        now: context.clock.now(),
      });
    },
  );
  emitSessionAndRunsEnded(context, endResult);
  await notifyClassMembers(context, classId);
  return getClass(context, { accountId, classId });
}

export async function unarchiveClass(context, { accountId, classId }) {
  await context.database.runTransaction(async (transaction) => {
    const owner = await lockExistingAccount(transaction, accountId);
    const classRecord = await authorizeClass(transaction, {
      accountId,
      classId,
      permission: "administer",
      lock: "update",
    });
    if (!classRecord.archived) return;

    await assertClassCapacity(transaction, { owner, now: context.clock.now() });
    await repository.updateClass(transaction, {
      ...classRecord,
      archived: false,
    });
  });
  emitClassAdded(context, { classId, accountId });
  await notifyClassMembers(context, classId);
  return getClass(context, { accountId, classId });
}
