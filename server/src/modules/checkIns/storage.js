import { getSessionRooms } from "../sessions/events.js";
import { findSessionCounts } from "../sessions/liveStateRepository.js";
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

/** Resolves with a Map from each accepted check-in to its record. Of duplicates in the batch, the first is accepted. */
async function insertRecords(database, checkIns) {
  const rowsByKey = indexRows(
    await insertCheckIns(database, checkIns),
    "accountId",
  );
  const recordsByCheckIn = new Map();
  for (const checkIn of checkIns) {
    const { target, accountId, method, checkedInAt } = checkIn;
    const key = getKey(target.sessionId, accountId);
    const row = rowsByKey.get(key);
    if (!row) continue;
    rowsByKey.delete(key);
    recordsByCheckIn.set(checkIn, {
      studentId: target.studentId,
      name: target.studentName,
      status: row.status,
      method,
      checkedInAt,
    });
  }
  return recordsByCheckIn;
}

/** Resolves with a Map from each of `checkIns` that collides with a record to its refusal. */
async function findRefusals(database, checkIns) {
  const refusalsByCheckIn = new Map();
  if (checkIns.length === 0) return refusalsByCheckIn;

  const recordsByKey = indexRows(
    await findConflictingRecords(database, checkIns),
    "accountId",
  );
  for (const checkIn of checkIns) {
    const { sessionId, className } = checkIn.target;
    const record = recordsByKey.get(getKey(sessionId, checkIn.accountId));
    if (!record) continue;
    const code =
      record.method === "manual"
        ? "marked_by_instructor"
        : "already_checked_in";
    refusalsByCheckIn.set(
      checkIn,
      createRefusal(code, {
        status: record.status,
        checkedInAt: record.checkedInAt,
        className,
      }),
    );
  }
  return refusalsByCheckIn;
}

/** Emits one `checkin` per session, to staff only. */
async function emitCheckIns({ database, realtime }, recordsByCheckIn) {
  const recordsBySessionId = new Map();
  for (const [{ target }, record] of recordsByCheckIn) {
    if (!recordsBySessionId.has(target.sessionId)) {
      recordsBySessionId.set(target.sessionId, []);
    }
    recordsBySessionId.get(target.sessionId).push(record);
  }

  const sessionCounts = await findSessionCounts(database, [
    ...recordsBySessionId.keys(),
  ]);
  for (const { sessionId, classId, checkedInCount } of sessionCounts) {
    const records = recordsBySessionId.get(sessionId);
    const { studentId, status } = records.at(-1);
    realtime.emitEvent(
      getSessionRooms({ sessionId, classId }, "staff"),
      "checkin",
      {
        sessionId,
        classId,
        studentId,
        status,
        count: checkedInCount,
        records,
      },
    );
    realtime.notifyDisplays(classId);
  }
}

/** Resolves after the commit with a record, a refusal, or `undefined` (the target changed) for each check-in. */
export async function storeCheckIns(context, checkIns) {
  const recordsByCheckIn = await insertRecords(context.database, checkIns);
  if (recordsByCheckIn.size > 0) await emitCheckIns(context, recordsByCheckIn);
  const refusalsByCheckIn = await findRefusals(
    context.database,
    checkIns.filter((checkIn) => !recordsByCheckIn.has(checkIn)),
  );
  return checkIns.map(
    (checkIn) =>
      recordsByCheckIn.get(checkIn) ?? refusalsByCheckIn.get(checkIn),
  );
}

/** Like `storeCheckIns`, for accounts whose enrollment request is pending. */
export async function storePendingCheckIns({ database }, checkIns) {
  const rowsByKey = indexRows(
    await upsertPendingCheckIns(database, checkIns),
    "requestId",
  );
  return checkIns.map(({ target }) => {
    const row = rowsByKey.get(getKey(target.sessionId, target.requestId));
    return row && { status: "pending", checkedInAt: row.checkedInAt };
  });
}
