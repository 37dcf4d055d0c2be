import { randomBytes } from "node:crypto";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import {
  deleteAutomaticAbsences,
  insertAutomaticAbsences,
  insertPresentMarks,
} from "../attendance/sessionRecordsRepository.js";
import { linkLiveRun } from "../runs/repository.js";
import { authorizeSessionWrite } from "./access.js";
import { emitSessionEvent } from "./events.js";
import * as repository from "./repository.js";
import { describeStaffSession, isReopenable } from "./rules.js";

const QR_SECRET_BYTES = 32;
const DEFAULT_LATE_AFTER_MIN = 10;

/** The caller holds the class's update lock, so the result stays true until it commits. */
async function assertNoLiveSession(transaction, classId) {
  const liveSession = await repository.findLiveSession(transaction, classId);
  if (liveSession) {
    throw new ApiError(
      409,
      "session_already_live",
      `Class ${classId} already has a live session.`,
      {
        sessionId: liveSession.id,
      },
    );
  }
}

/** Resolves with the class's session `id` when it exists, otherwise with the row of `insertRows(transaction, defaults)`. */
function createSessionOnce(
  { database, clock },
  { accountId, classId, id },
  insertRows,
) {
  return database.runTransaction(async (transaction) => {
    const classRecord = await authorizeClass(transaction, {
      accountId,
      classId,
      permission: "teach",
      lock: "update",
    });
    const existingSession = await repository.findSession(transaction, id);
    const session =
      existingSession?.classId === classId
        ? existingSession
        : await insertRows(transaction, {
            id,
            classId,
            mode: classRecord.defaultMode,
            lateAfterMin: DEFAULT_LATE_AFTER_MIN,
            qrSecret: randomBytes(QR_SECRET_BYTES),
          });
    return describeStaffSession(session, classRecord, clock.now());
  });
}

export async function startSession(
  context,
  { accountId, classId, id, ...settings },
) {
  const { activityId } = settings;
  const session = await createSessionOnce(
    context,
    { accountId, classId, id },
    async (transaction, defaults) => {
      await assertNoLiveSession(transaction, classId);
      if (
        activityId &&
        !(await repository.findPublishedActivity(transaction, {
          classId,
          activityId,
        }))
      ) {
        throw createNotFoundError();
      }
      const liveSession = await repository.insertSession(transaction, {
        ...defaults,
        ...settings,
        startedAt: context.clock.now(),
      });
      await linkLiveRun(transaction, liveSession);
      return liveSession;
    },
  );
  emitSessionEvent(context, "session:start", session);
  return session;
}

/** Creates an ended session in which every enrolled student has `initialStatus`. */
export async function recordPastSession(
  context,
  { accountId, classId, id, startedAt, initialStatus },
) {
  const now = context.clock.now();
  const session = await createSessionOnce(
    context,
    { accountId, classId, id },
    async (transaction, defaults) => {
      if (new Date(startedAt) > now) {
        throw new ApiError(
          400,
          "start_in_future",
          `startedAt ${startedAt} is in the future.`,
        );
      }
      const pastSession = await repository.insertSession(transaction, {
        ...defaults,
        startedAt,
        endedAt: startedAt,
        recordedAt: now,
      });
      if (initialStatus === "present") {
        await insertPresentMarks(transaction, pastSession, {
          authorId: accountId,
          now,
        });
      } else await insertAutomaticAbsences(transaction, pastSession);
      return pastSession;
    },
  );
  emitSessionEvent(context, "session:update", session);
  return session;
}

export async function reopenSession(context, { accountId, sessionId }) {
  const now = context.clock.now();
  const liveSession = await context.database.runTransaction(
    async (transaction) => {
      const { session, classRecord } = await authorizeSessionWrite(
        transaction,
        {
          accountId,
          sessionId,
          classLock: "update",
        },
      );
      if (!session.endedAt) {
        return describeStaffSession(session, classRecord, now);
      }
      if (!isReopenable(session, classRecord, now)) {
        throw new ApiError(
          409,
          "reopen_expired",
          `Session ${sessionId} can be reopened only on the day it started or ended.`,
        );
      }
      await assertNoLiveSession(transaction, session.classId);

      const reopenedRow = await repository.markSessionReopened(transaction, {
        sessionId,
        now,
      });
      await deleteAutomaticAbsences(transaction, sessionId);
      await linkLiveRun(transaction, session);
      return describeStaffSession(reopenedRow, classRecord, now);
    },
  );
  emitSessionEvent(context, "session:start", liveSession);
  return liveSession;
}
