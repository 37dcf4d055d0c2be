import { setTimeout } from "node:timers/promises";
import groupBy from "lodash-es/groupBy.js";
import { createBatchQueue } from "../../lib/batchQueue.js";
import { getSessionRooms } from "../sessions/events.js";
import { findCheckedInCounts } from "../sessions/liveStateRepository.js";

// Each emission costs a count query, and a screen shows no more than 10 updates a second.
const MIN_EMIT_INTERVAL_MS = 100;

function toEventRecord({ target, status, method, checkedInAt }) {
  return {
    studentId: target.studentId,
    name: target.studentName,
    status,
    method,
    checkedInAt,
  };
}

/** Emits one `checkin` per session, to staff only. */
async function emitCheckIns({ database, realtime }, checkIns) {
  const checkInsBySessionId = groupBy(
    checkIns,
    ({ target }) => target.sessionId,
  );
  const sessionCounts = await findCheckedInCounts(
    database,
    Object.keys(checkInsBySessionId),
  );

  for (const { sessionId, classId, checkedInCount } of sessionCounts) {
    const records = checkInsBySessionId[sessionId].map(toEventRecord);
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

/** Reports committed check-ins from its own queue, so that counting them neither delays nor fails an acknowledgement. */
export function createCheckInEmitter(context) {
  const enqueueCheckIn = createBatchQueue(async (checkIns) => {
    try {
      await emitCheckIns(context, checkIns);
    } catch (error) {
      context.log.error({ err: error }, "Emitting checkin failed");
    }
    await setTimeout(MIN_EMIT_INTERVAL_MS);
    return checkIns;
  });
  let lastEmission;

  return {
    emitCheckIn(checkIn) {
      lastEmission = enqueueCheckIn(checkIn);
    },
    waitUntilDrained: () => lastEmission,
  };
}
