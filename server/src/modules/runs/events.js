import { countSchema, defineObject, uuidSchema } from "../../lib/schemas.js";
import { getRoom } from "../../realtime/rooms.js";
import { getPublicRunState } from "./publicState.js";
import { incrementStateVersion } from "./repository.js";
import { publicStateProperties } from "./stateSchemas.js";

// Each carries the run's whole public state, so a phone needs no request to apply it.
const STATE_EVENT_NAMES = [
  "run:start",
  "run:update",
  "run:end",
  "run:delete",
  "question:open",
  "question:close",
  "question:reveal",
];

export function defineRunEvents(realtime) {
  const idProperties = { runId: uuidSchema, classId: uuidSchema };
  for (const eventName of STATE_EVENT_NAMES) {
    realtime.defineEvent(
      eventName,
      defineObject({ ...idProperties, ...publicStateProperties }),
    );
  }
  realtime.defineEvent(
    "run:heartbeat",
    defineObject({ ...idProperties, stateVersion: countSchema }),
  );
}

/** Increments the run's `stateVersion` and resolves with an event to pass to `emitRunEvents` after the commit. */
export async function recordRunEvent(transaction, runId, eventName) {
  await incrementStateVersion(transaction, runId);
  return { eventName, ...(await getPublicRunState(transaction, runId)) };
}

export function getRunRooms(run) {
  return ["staff", "students"].flatMap((audience) => [
    getRoom("class", run.classId, audience),
    getRoom("run", run.id, audience),
  ]);
}

export function emitRunEvents({ realtime, clock }, events) {
  for (const { eventName, run, question } of events) {
    realtime.emitEvent(getRunRooms(run), eventName, {
      runId: run.id,
      classId: run.classId,
      serverTime: clock.now(),
      run,
      question,
    });
    realtime.notifyDisplays(run.classId);
  }
}
