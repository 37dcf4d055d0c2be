import { authorizeSession } from "./access.js";
import { getCodeWindows } from "./checkInCodes.js";
import {
  findRecentCheckIns,
  findSessionCounts,
} from "./liveStateRepository.js";
import { findSession } from "./repository.js";
import { createSessionEndedError, describeSession } from "./rules.js";

export async function getLiveState(
  { database, clock },
  { accountId, sessionId },
) {
  const { session } = await authorizeSession(database, {
    accountId,
    sessionId,
    permission: "read",
  });
  return {
    state: describeSession(session).state,
    ...(await findSessionCounts(database, session)),
    recentCheckIns: await findRecentCheckIns(database, sessionId),
    serverTime: clock.now(),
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
  if (!session) return undefined;
  const { checkedInCount, studentCount } = await findSessionCounts(
    database,
    session,
  );
  return {
    ...describeSession(session),
    checkedInCount,
    studentCount,
    windows: session.endedAt ? [] : getCodeWindows(session, clock.now()),
  };
}
