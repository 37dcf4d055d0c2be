import { emitRunsEnded, endClassRuns } from "../runs/sessionRuns.js";
import { emitSessionEnded, endClassSession } from "../sessions/endService.js";

/** Nothing stays live in an archived or deleted class. Pass the result to `emitSessionAndRunsEnded` after the commit. */
export async function endSessionAndRuns(transaction, { classId, now }) {
  return {
    endedSession: await endClassSession(transaction, { classId, now }),
    endedRuns: await endClassRuns(transaction, { classId, now }),
  };
}

export function emitSessionAndRunsEnded(context, { endedSession, endedRuns }) {
  emitSessionEnded(context, endedSession);
  emitRunsEnded(context, endedRuns);
}
