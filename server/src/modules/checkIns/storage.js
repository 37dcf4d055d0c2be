import { insertDeferredCheckIns } from "../attendance/linkedRecordsRepository.js";
import { createRefusal } from "./refusals.js";
import {
  findConflictingRecords,
  insertCheckIns,
  upsertPendingCheckIns,
} from "./repository.js";

function getKey(sessionId, id) {
  return `${sessionId}:${id}`;
}

function indexRows(rows, idName) {
  return new Map(rows.map((row) => [getKey(row.sessionId, row[idName]), row]));
}

function createConflictRefusal({ status, method, checkedInAt }, { className }) {
  const code =
    method === "manual" ? "marked_by_instructor" : "already_checked_in";
  return createRefusal(code, { status, checkedInAt, className });
}

/** Resolves after the commit. Each result is the check-in with its `status`, a refusal, or `undefined` (the target changed). */
export async function storeCheckIns(database, checkIns) {
  const insertedRowsByKey = indexRows(
    await insertCheckIns(database, checkIns),
    "accountId",
  );
  const storedCheckIns = checkIns.map((checkIn) => {
    const key = getKey(checkIn.target.sessionId, checkIn.accountId);
    const row = insertedRowsByKey.get(key);
    // Of duplicates in one batch, only the first is accepted.
    insertedRowsByKey.delete(key);
    return row && { status: row.status, ...checkIn };
  });

  const refusedCheckIns = checkIns.filter(
    (checkIn, index) => !storedCheckIns[index],
  );
  if (refusedCheckIns.length === 0) return storedCheckIns;

  await insertDeferredCheckIns(
    database,
    refusedCheckIns.map(({ target, ...checkIn }) => ({
      ...checkIn,
      sessionId: target.sessionId,
      studentId: target.studentId,
    })),
  );

  const recordsByKey = indexRows(
    await findConflictingRecords(database, refusedCheckIns),
    "accountId",
  );
  return checkIns.map(({ target, accountId }, index) => {
    const record = recordsByKey.get(getKey(target.sessionId, accountId));
    return (
      storedCheckIns[index] ?? (record && createConflictRefusal(record, target))
    );
  });
}

/** Like `storeCheckIns`, for accounts whose enrollment request is pending. */
export async function storePendingCheckIns(database, checkIns) {
  const rowsByKey = indexRows(
    await upsertPendingCheckIns(database, checkIns),
    "requestId",
  );
  return checkIns.map(({ target }) => {
    const row = rowsByKey.get(getKey(target.sessionId, target.requestId));
    return row && { status: "pending", checkedInAt: row.checkedInAt };
  });
}
