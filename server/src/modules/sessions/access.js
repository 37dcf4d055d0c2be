import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { findSession, lockSession } from "./repository.js";

/** Resolves with `{ session, classRecord }` when the account has `permission` on the session's class. */
export async function authorizeSession(
  database,
  { accountId, sessionId, permission, classLock },
) {
  const session = await findSession(database, sessionId);
  const classRecord = await authorizeClass(database, {
    accountId,
    classId: session?.classId,
    permission,
    lock: classLock,
  });
  return { session, classRecord };
}

/** Like `authorizeSession`, and blocks check-ins and other writes to the session until `transaction` ends. */
export async function authorizeSessionWrite(
  transaction,
  { accountId, sessionId, permission = "teach", classLock = "share" },
) {
  const { classRecord } = await authorizeSession(transaction, {
    accountId,
    sessionId,
    permission,
    classLock,
  });
  const session = await lockSession(transaction, sessionId);
  if (!session) throw createNotFoundError();
  return { session, classRecord };
}
