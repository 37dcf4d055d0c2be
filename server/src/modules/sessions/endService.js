import { addMilliseconds, MS_PER_HOUR } from "../../lib/time.js";
import { insertAutomaticAbsences } from "../attendance/sessionRecordsRepository.js";
import { emitRunsEnded, endSessionRuns } from "../runs/sessionRuns.js";
import { authorizeSessionWrite } from "./access.js";
import { emitSessionEvent } from "./events.js";
import * as repository from "./repository.js";
import { describeStaffSession } from "./rules.js";

const MAX_LIVE_MS = 12 * MS_PER_HOUR;

/** Updating the session row first waits for the check-in batch in flight, so no check-in becomes an absence. */
async function finalizeSession(transaction, { sessionId, now }) {
  const session = await repository.markSessionEnded(transaction, {
    sessionId,
    now,
  });
  const endedRuns = await endSessionRuns(transaction, { sessionId, now });
  await insertAutomaticAbsences(transaction, session);
  return { session, endedRuns };
}

/** Ends the live session of a class that the caller has locked; resolves with `undefined` when it has none. */
export async function endClassSession(transaction, { classId, now }) {
  const session = await repository.findLiveSession(transaction, classId);
  return (
    session && finalizeSession(transaction, { sessionId: session.id, now })
  );
}

/** Call it after the commit with the result of `endClassSession`; it ignores `undefined`. */
export function emitSessionEnded(context, result) {
  if (!result) return;
  emitRunsEnded(context, result.endedRuns);
  emitSessionEvent(context, "session:end", result.session);
}

export async function endSession(context, { accountId, sessionId }) {
  const now = context.clock.now();
  const result = await context.database.runTransaction(async (transaction) => {
    const { session, classRecord } = await authorizeSessionWrite(transaction, {
      accountId,
      sessionId,
    });
    if (session.endedAt) return { classRecord, session, endedRuns: [] };
    return {
      classRecord,
      ...(await finalizeSession(transaction, { sessionId, now })),
    };
  });
  emitSessionEnded(context, result);
  return describeStaffSession(result.session, result.classRecord, now);
}

/** Deletes the session with its records and runs. Clients receive `session:end`, and their refetch gives 404. */
export async function deleteSession(context, { accountId, sessionId }) {
  const result = await context.database.runTransaction(async (transaction) => {
    const { session } = await authorizeSessionWrite(transaction, {
      accountId,
      sessionId,
      permission: "edit",
    });
    const endedRuns = await endSessionRuns(transaction, {
      sessionId,
      now: context.clock.now(),
    });
    await repository.deleteSession(transaction, sessionId);
    return { session, endedRuns };
  });
  emitSessionEnded(context, result);
}

function endNextStaleSession({ database, clock }) {
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const session = await repository.lockStaleSession(
      transaction,
      addMilliseconds(now, -MAX_LIVE_MS),
    );
    return (
      session && finalizeSession(transaction, { sessionId: session.id, now })
    );
  });
}

/** Ends every session that has been live for 12 hours, each in its own transaction. */
export async function endStaleSessions(context) {
  for (;;) {
    const result = await endNextStaleSession(context);
    if (!result) return;
    emitSessionEnded(context, result);
  }
}
