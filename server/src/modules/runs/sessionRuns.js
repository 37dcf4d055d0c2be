import { emitRunEvents } from "./events.js";
import { lockLiveSessionRuns, lockOpenClassRuns } from "./repository.js";
import { applyRunEnd } from "./transitions.js";

async function endLockedRuns(transaction, { runs, now }) {
  const endedRuns = [];
  for (const run of runs) {
    endedRuns.push({
      ...run,
      events: await applyRunEnd(transaction, { run, now }),
    });
  }
  return endedRuns;
}

/** Ends the session's live run. Pass the result to `emitRunsEnded` after the commit. */
export async function endSessionRuns(transaction, { sessionId, now }) {
  const runs = await lockLiveSessionRuns(transaction, sessionId);
  return endLockedRuns(transaction, { runs, now });
}

/** Ends the class's live and self-paced runs. Pass the result to `emitRunsEnded` after the commit. */
export async function endClassRuns(transaction, { classId, now }) {
  const runs = await lockOpenClassRuns(transaction, classId);
  return endLockedRuns(transaction, { runs, now });
}

export function emitRunsEnded(context, endedRuns) {
  emitRunEvents(
    context,
    endedRuns.flatMap((run) => run.events),
  );
}
