import countBy from "lodash-es/countBy.js";
import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { getAccountRoom } from "../../realtime/rooms.js";
import { authorizeSession, authorizeSessionWrite } from "../sessions/access.js";
import { getSessionRooms } from "../sessions/events.js";
import { wasEnrolledAt } from "../students/enrollmentPeriod.js";
import * as repository from "./repository.js";

async function getRecord(database, { session, studentId }) {
  const [record] = await repository.findAttendance(database, {
    session,
    studentId,
  });
  if (!record) throw createNotFoundError();
  return record;
}

export async function listAttendance({ database }, { accountId, sessionId }) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  const items = await repository.findAttendance(database, { session });
  const enrolledItems = items.filter((item) => !item.isRemoved);
  const { qr = 0, code = 0, manual = 0 } = countBy(enrolledItems, "method");
  return { items, methodTotals: { qr, code, manual } };
}

export async function getAttendanceHistory(
  { database },
  { accountId, sessionId, studentId },
) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  await getRecord(database, { session, studentId });
  return {
    edits: await repository.findEdits(database, { sessionId, studentId }),
    sameInstallationStudents: await repository.findSameInstallationStudents(
      database,
      { sessionId, studentId },
    ),
  };
}

/** An edit conflicts when its author had not seen `lastEdit` and the two disagree. */
function assertNoConflict({ baseEditId, status, note }, lastEdit) {
  if (baseEditId === undefined || !lastEdit || lastEdit.id === baseEditId) {
    return;
  }
  const lastStatus = lastEdit.isCleared ? null : lastEdit.newStatus;
  if (lastStatus === status && lastEdit.note === note) return;

  throw new ApiError(
    409,
    "edit_conflict",
    `baseEditId ${baseEditId} is not the record's last edit, ${lastEdit.id}.`,
    {
      lastEditId: lastEdit.id,
      status: lastStatus,
      note: lastEdit.note,
      authorName: lastEdit.authorName,
      createdAt: lastEdit.createdAt,
    },
  );
}

/** True when the student was on the roster at the time the session's automatic absences were written. */
function wasEnrolledAtSessionEnd({ endedAt, recordedAt }, student) {
  return (
    endedAt !== null &&
    [endedAt, recordedAt].some(
      (time) => time !== null && wasEnrolledAt(student, time),
    )
  );
}

/** Returns `record` to the state that it would have without a manual mark. */
async function clearManualMark(transaction, { session, record }) {
  if (record.method !== "manual") return;
  const key = { session, studentId: record.studentId };
  if (record.overriddenMethod) {
    await repository.restoreOverriddenCheckIn(transaction, key);
  } else if (wasEnrolledAtSessionEnd(session, record)) {
    await repository.restoreAutomaticAbsence(transaction, key);
  } else await repository.deleteRecord(transaction, key);
}

async function applyEdit(transaction, { session, edit }) {
  const { id, sessionId, studentId, status } = edit;
  const record = await getRecord(transaction, { session, studentId });
  const previousEdits = await repository.findEdits(transaction, {
    sessionId,
    studentId,
  });
  if (previousEdits.some((previousEdit) => previousEdit.id === id)) {
    return record;
  }
  assertNoConflict(edit, previousEdits[0]);

  if (status === null) await clearManualMark(transaction, { session, record });
  else await repository.upsertManualMark(transaction, edit);

  const updatedRecord = await getRecord(transaction, { session, studentId });
  const storedEdit = await repository.insertEdit(transaction, {
    ...edit,
    oldStatus: record.status,
    newStatus: updatedRecord.status,
    isCleared: status === null,
  });
  return { ...updatedRecord, lastEditId: storedEdit.id };
}

/** Sets a manual mark, or clears it when `status` is `null`. An edit whose `id` is already logged changes nothing. */
export async function createAttendanceEdit(
  { database, clock, realtime },
  { accountId, note, ...request },
) {
  const { sessionId, studentId, status } = request;
  const edit = {
    ...request,
    note: (status && note?.trim()) || null,
    authorId: accountId,
    createdAt: clock.now(),
  };
  const { classId, record } = await database.runTransaction(
    async (transaction) => {
      const { session } = await authorizeSessionWrite(transaction, {
        accountId,
        sessionId,
      });
      return {
        classId: session.classId,
        record: await applyEdit(transaction, { session, edit }),
      };
    },
  );

  const rooms = getSessionRooms({ sessionId, classId }, "staff");
  if (record.linkedAccountId && !record.isRemoved) {
    rooms.push(getAccountRoom(record.linkedAccountId));
  }
  realtime.emitEvent(rooms, "attendance:update", {
    sessionId,
    classId,
    studentId,
  });
  realtime.notifyDisplays(classId);
  return record;
}
