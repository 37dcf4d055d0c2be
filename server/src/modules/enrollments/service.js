import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { normalizeCode } from "../../lib/secrets.js";
import { MS_PER_MINUTE } from "../../lib/time.js";
import { authorizeClass } from "../access/service.js";
import { lockExistingAccount } from "../account/service.js";
import { limitFailedAttempts } from "../attempts/service.js";
import {
  emitClassUpdate,
  emitEnrollmentUpdate,
  emitRosterUpdate,
} from "../classes/events.js";
import { findClassByJoinCode } from "../classes/repository.js";
import { lockJoinableClass, runClassTransaction } from "../classes/locks.js";
import { unlinkAccount } from "../students/repository.js";
import { normalizeField } from "../students/studentFields.js";
import { linkAccountsToRows } from "./linking.js";
import { createRequestMatcher } from "./matching.js";
import * as repository from "./repository.js";
import {
  deleteAccountRequest,
  hasAccountRequest,
  upsertRequest,
} from "./requestRepository.js";

const JOIN_CODE_ATTEMPT_LIMIT = {
  maxAttempts: 10,
  windowMs: 10 * MS_PER_MINUTE,
};

/** Returns "A. D." for "Amara Diallo" and for "Diallo, Amara". */
function getInitials(name) {
  const words =
    name
      .replace(/\(.*\)/, "")
      .split(",")
      .reverse()
      .join(" ")
      .match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([letter]) => `${letter.toUpperCase()}.`).join(" ");
}

function toEnrollment({
  studentName,
  liveSessionId,
  liveMode,
  lateAt,
  liveStatus,
  hasPendingCheckIn,
  ...enrollment
}) {
  return {
    ...enrollment,
    initials: studentName && getInitials(studentName),
    liveSession: liveSessionId && {
      id: liveSessionId,
      mode: liveMode,
      lateAt,
      status: liveStatus,
      hasPendingCheckIn,
    },
  };
}

async function resolveJoinCode(context, { accountId, joinCode }) {
  const classRecord = await limitFailedAttempts(
    context,
    { ...JOIN_CODE_ATTEMPT_LIMIT, key: `join-code:${accountId}` },
    () => findClassByJoinCode(context.database, normalizeCode(joinCode)),
  );
  if (!classRecord || classRecord.deletedAt) {
    throw new ApiError(
      404,
      "join_code_not_found",
      "No class has this joinCode.",
    );
  }
  return classRecord.id;
}

export async function listEnrollments({ database }, { accountId }) {
  const rows = await repository.listEnrollments(database, accountId);
  return { items: rows.map(toEnrollment) };
}

async function getEnrollment(context, { accountId, classId }) {
  const { items } = await listEnrollments(context, { accountId });
  const enrollment = items.find((item) => item.classId === classId);
  if (!enrollment) throw createNotFoundError();
  return enrollment;
}

/** Repeating the request changes nothing for an enrolled account, and matches a pending one again. */
export async function joinClass(context, { accountId, joinCode, externalId }) {
  const now = context.clock.now();
  const classId = await resolveJoinCode(context, { accountId, joinCode });

  await context.database.runTransaction(async (transaction) => {
    const { displayName, email } = await lockExistingAccount(
      transaction,
      accountId,
    );
    // First joins run in parallel. Resolving an earlier request or link writes attendance, which needs the exclusive lock.
    const previousRows = await repository.listRowsWithRecords(transaction, {
      classId,
      accountIds: [accountId],
    });
    const isExclusive =
      previousRows.length > 0 ||
      (await hasAccountRequest(transaction, { classId, accountId }));
    await lockJoinableClass(transaction, { classId, isExclusive });
    const request = {
      classId,
      accountId,
      externalId: normalizeField(externalId),
      name: displayName,
      email,
    };
    const candidateRows = await repository.lockCandidateRows(
      transaction,
      request,
    );
    const isEnrolled = candidateRows.some(
      (row) => row.accountId === accountId && row.status === "enrolled",
    );
    const { reason, matches } = createRequestMatcher(candidateRows)(request);

    if (reason === "roster_match") {
      await linkAccountsToRows(transaction, {
        classId,
        links: [{ studentId: matches[0].id, accountId }],
        now,
      });
    } else if (!isEnrolled) {
      await upsertRequest(transaction, { ...request, now });
    }
  });
  emitClassUpdate(context, classId);
  emitEnrollmentUpdate(context, { classId, accountIds: [accountId] });
  return getEnrollment(context, { accountId, classId });
}

export async function listOwnAttendance({ database }, { accountId, classId }) {
  const { studentId } = await authorizeClass(database, {
    accountId,
    classId,
    permission: "attend",
  });
  return { items: await repository.listVisibleRecords(database, studentId) };
}

export async function withdrawEnrollmentRequest(
  context,
  { accountId, classId },
) {
  const deletedCount = await deleteAccountRequest(context.database, {
    classId,
    accountId,
  });
  if (deletedCount === 0) throw createNotFoundError();
  emitRosterUpdate(context, { classId, accountIds: [accountId] });
}

export async function undoEnrollmentLink(context, { accountId, classId }) {
  await runClassTransaction(
    context.database,
    { accountId, classId, permission: "attend" },
    async (transaction, { studentId }) => {
      if (!(await repository.canUndoLink(transaction, studentId))) {
        throw new ApiError(
          409,
          "link_in_use",
          "The account has a check-in, response or started question in this class.",
        );
      }
      await unlinkAccount(transaction, { classId, accountId });
    },
  );
  emitRosterUpdate(context, { classId, revokedAccountIds: [accountId] });
}
