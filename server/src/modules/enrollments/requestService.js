import { randomUUID } from "node:crypto";
import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { emitRosterUpdate } from "../classes/events.js";
import { runClassTransaction } from "../classes/locks.js";
import { createAlreadyLinkedError } from "../students/linkService.js";
import {
  findStudentByExternalId,
  listRosterRows,
  unlinkAccount,
} from "../students/repository.js";
import {
  createExternalIdTakenError,
  enrollStudents,
  requireStudent,
} from "../students/service.js";
import { normalizeStudentFields } from "../students/studentFields.js";
import { linkAccountsToRows } from "./linking.js";
import {
  createRequestMatcher,
  selectUnambiguousRequests,
  toNewStudent,
} from "./matching.js";
import * as repository from "./requestRepository.js";

/** Reasons are derived on every read, because the roster can change while a request waits. */
async function listMatchedRequests(database, classId) {
  const requests = await repository.listRequests(database, classId);
  if (requests.length === 0) return [];
  const matchRequest = createRequestMatcher(
    await listRosterRows(database, classId),
  );
  return requests.map((request) => ({ ...request, ...matchRequest(request) }));
}

async function requireRequest(database, { classId, requestId }) {
  const request = await repository.findRequest(database, {
    classId,
    requestId,
  });
  if (!request) throw createNotFoundError();
  return request;
}

async function createTargetRow(
  transaction,
  { classRecord, request, externalId = request.externalId, now },
) {
  const student = normalizeStudentFields(
    toNewStudent({ ...request, externalId }),
  );
  const existingStudent = await findStudentByExternalId(transaction, {
    classId: classRecord.id,
    externalId: student.externalId,
  });
  if (existingStudent) throw createExternalIdTakenError(existingStudent);
  const [row] = await enrollStudents(transaction, {
    classRecord,
    students: [student],
    now,
  });
  return row;
}

/** Restores the row if it was removed. */
async function prepareTargetRow(
  transaction,
  { classRecord, request, studentId, replaceLink, now },
) {
  const student = await requireStudent(transaction, {
    classId: classRecord.id,
    studentId,
  });
  const hasOtherAccount =
    student.accountId !== null && student.accountId !== request.accountId;
  if (hasOtherAccount && !replaceLink) throw createAlreadyLinkedError(student);
  if (hasOtherAccount) await unlinkAccount(transaction, student);
  if (student.status === "removed") {
    await enrollStudents(transaction, {
      classRecord,
      students: [student],
      now,
    });
  }
  return student;
}

export async function listEnrollmentRequests(
  { database },
  { accountId, classId },
) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  return { items: await listMatchedRequests(database, classId) };
}

/** Links the account to `studentId`, or to a new row without one. `replaceLink` unlinks another account, which only the owner may do. */
export async function approveEnrollmentRequest(
  context,
  { accountId, classId, requestId, ...options },
) {
  const now = context.clock.now();
  const permission = options.replaceLink ? "edit" : "teach";
  const { student, previousAccountId } = await runClassTransaction(
    context.database,
    { accountId, classId, permission },
    async (transaction, classRecord) => {
      const request = await requireRequest(transaction, { classId, requestId });
      const getTargetRow = options.studentId
        ? prepareTargetRow
        : createTargetRow;
      const target = await getTargetRow(transaction, {
        ...options,
        classRecord,
        request,
        now,
      });
      if (target.accountId !== request.accountId) {
        // The account can still be linked to a removed row.
        await unlinkAccount(transaction, {
          classId,
          accountId: request.accountId,
        });
        await linkAccountsToRows(transaction, {
          classId,
          links: [{ studentId: target.id, accountId: request.accountId }],
          now,
        });
      }
      return {
        student: await requireStudent(transaction, {
          classId,
          studentId: target.id,
        }),
        previousAccountId: target.accountId,
      };
    },
  );
  emitRosterUpdate(context, {
    classId,
    accountIds: [student.accountId],
    revokedAccountIds:
      previousAccountId === student.accountId ? [] : [previousAccountId],
  });
  return student;
}

export async function approveAllEnrollmentRequests(
  context,
  { accountId, classId },
) {
  const now = context.clock.now();
  const { links, requestCount } = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "teach" },
    async (transaction, classRecord) => {
      const requests = await listMatchedRequests(transaction, classId);
      const links = [];
      const newStudents = [];
      for (const request of selectUnambiguousRequests(requests)) {
        const studentId = request.matches[0]?.id ?? randomUUID();
        links.push({ studentId, accountId: request.accountId });
        if (request.reason === "no_match") {
          newStudents.push({ ...toNewStudent(request), id: studentId });
        }
      }
      await enrollStudents(transaction, {
        classRecord,
        students: newStudents,
        now,
      });
      await linkAccountsToRows(transaction, { classId, links, now });
      return { links, requestCount: requests.length };
    },
  );
  emitRosterUpdate(context, {
    classId,
    accountIds: links.map((link) => link.accountId),
  });
  return {
    approvedCount: links.length,
    skippedCount: requestCount - links.length,
  };
}

export async function declineEnrollmentRequest(
  context,
  { accountId, classId, requestId },
) {
  const declinedAccountId = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "teach" },
    async (transaction) => {
      const request = await requireRequest(transaction, { classId, requestId });
      await repository.deleteRequests(transaction, [requestId]);
      return request.accountId;
    },
  );
  emitRosterUpdate(context, { classId, accountIds: [declinedAccountId] });
}
