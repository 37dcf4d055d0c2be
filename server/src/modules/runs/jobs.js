import { MS_PER_HOUR, MS_PER_SECOND, addMilliseconds } from "../../lib/time.js";
import { emitRunEvents, getRunRooms } from "./events.js";
import { getPendingExtraTime } from "./extraTime.js";
import {
  findRecentLiveRuns,
  lockExpiredRuns,
  lockRunsWithExpiredQuestion,
} from "./jobRepository.js";
import { applyQuestionClose, applyRunEnd } from "./transitions.js";

const CLOSE_INTERVAL_MS = 500;
// Lets an answer that was received just before the deadline leave the queue.
const CLOSE_DELAY_MS = 500;
const MAX_LIVE_RUN_MS = 12 * MS_PER_HOUR;
const HEARTBEAT_INTERVAL_MS = 2 * MS_PER_SECOND;
const HEARTBEAT_AFTER_END_MS = 10 * MS_PER_SECOND;

async function endExpiredRuns(transaction, { now, cutoffTime }) {
  const startedBefore = addMilliseconds(now, -MAX_LIVE_RUN_MS);
  const events = [];
  for (const run of await lockExpiredRuns(transaction, {
    cutoffTime,
    startedBefore,
  })) {
    events.push(...(await applyRunEnd(transaction, { run, now })));
  }
  return events;
}

async function closeExpiredQuestions(transaction, { now, cutoffTime }) {
  const rows = await lockRunsWithExpiredQuestion(transaction, cutoffTime);
  const events = [];
  for (const { runQuestionId, openedAt, ...run } of rows) {
    const extraTime = await getPendingExtraTime(transaction, {
      run,
      question: { id: runQuestionId, openedAt },
      now: cutoffTime,
    });
    if (extraTime.length === 0) {
      events.push(...(await applyQuestionClose(transaction, { run, now })));
    }
  }
  return events;
}

async function closeExpiredRuns(context) {
  const now = context.clock.now();
  const times = { now, cutoffTime: addMilliseconds(now, -CLOSE_DELAY_MS) };
  const events = await context.database.runTransaction(async (transaction) => [
    ...(await endExpiredRuns(transaction, times)),
    ...(await closeExpiredQuestions(transaction, times)),
  ]);
  emitRunEvents(context, events);
}

/** A phone that holds an older `stateVersion` missed an event and refetches, so none has to poll. */
async function emitRunHeartbeats({ database, realtime, clock }) {
  const endedAfter = addMilliseconds(clock.now(), -HEARTBEAT_AFTER_END_MS);
  for (const run of await findRecentLiveRuns(database, endedAfter)) {
    realtime.emitLocalEvent(getRunRooms(run), "run:heartbeat", {
      runId: run.id,
      classId: run.classId,
      stateVersion: run.stateVersion,
    });
  }
}

export function addRunJobs(context) {
  context.scheduler.addJob({
    name: "closeExpiredRuns",
    intervalMs: CLOSE_INTERVAL_MS,
    run: () => closeExpiredRuns(context),
  });
  context.scheduler.addJob({
    name: "emitRunHeartbeats",
    intervalMs: HEARTBEAT_INTERVAL_MS,
    run: () => emitRunHeartbeats(context),
  });
}
