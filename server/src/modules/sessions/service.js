import { authorizeClass } from "../access/service.js";
import { recomputeCheckInStatuses } from "../attendance/sessionRecordsRepository.js";
import { authorizeSession, authorizeSessionWrite } from "./access.js";
import { emitSessionEvent } from "./events.js";
import * as repository from "./repository.js";
import {
  createSessionEndedError,
  describeSession,
  describeStaffSession,
} from "./rules.js";

export async function listSessions({ database }, { accountId, classId }) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  const sessions = await repository.findSessionsWithTotals(database, classId);
  return {
    items: sessions.map((session) => ({
      ...describeSession(session),
      attendedCount: session.attendedCount,
      recordCount: session.recordCount,
      attendanceRate: session.attendanceRate,
    })),
  };
}

export async function getSession(
  { database, clock },
  { accountId, sessionId },
) {
  const { session, classRecord } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  return describeStaffSession(session, classRecord, clock.now());
}

/** `mode` can change only while the session is live; `lateAfterMin` at any time. */
export async function updateSession(
  context,
  { accountId, sessionId, mode, lateAfterMin },
) {
  const updatedSession = await context.database.runTransaction(
    async (transaction) => {
      const { session, classRecord } = await authorizeSessionWrite(
        transaction,
        { accountId, sessionId },
      );
      if (session.endedAt && mode && mode !== session.mode) {
        throw createSessionEndedError();
      }

      const updatedRow = await repository.updateSessionSettings(transaction, {
        sessionId,
        mode,
        lateAfterMin,
      });
      await recomputeCheckInStatuses(transaction, updatedRow);
      return describeStaffSession(updatedRow, classRecord, context.clock.now());
    },
  );
  emitSessionEvent(context, "session:update", updatedSession);
  return updatedSession;
}
