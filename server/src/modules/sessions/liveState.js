import { createNotFoundError } from "../../lib/errors.js";
import { authorizeSession } from "./access.js";
import { getCodeWindows } from "./checkInCodes.js";
import {
  countPendingRequests,
  findRecentCheckIns,
  findSessionCounts,
} from "./liveStateRepository.js";
import { findSession } from "./repository.js";
import { createSessionEndedError, describeSession } from "./rules.js";

export async function getLiveState({ database }, { accountId, sessionId }) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  const [counts] = await findSessionCounts(database, [sessionId]);
  if (!counts) throw createNotFoundError();
  return {
    state: describeSession(session).state,
    checkedInCount: counts.checkedInCount,
    studentCount: counts.studentCount,
    pendingCount: await countPendingRequests(database, session.classId),
    recentCheckIns: await findRecentCheckIns(database, sessionId),
  };
}

export async function getCheckInCodes(
  { database, clock },
  { accountId, sessionId },
) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "teach",
  });
  if (session.endedAt) throw createSessionEndedError();
  const serverTime = clock.now();
  return { serverTime, windows: getCodeWindows(session, serverTime) };
}

/**
 * Resolves with what a projector may show, or `undefined` for a deleted session.
 * `windows` is empty once the session has ended. The caller authorizes the request.
 */
export async function getSessionDisplayState({ database, clock }, sessionId) {
  const session = await findSession(database, sessionId);
  const [counts] = await findSessionCounts(database, [sessionId]);
  if (!session || !counts) return undefined;
  return {
    ...describeSession(session),
    checkedInCount: counts.checkedInCount,
    studentCount: counts.studentCount,
    windows: session.endedAt ? [] : getCodeWindows(session, clock.now()),
  };
}
