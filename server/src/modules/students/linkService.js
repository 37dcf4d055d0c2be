import { ApiError } from "../../lib/errors.js";
import { emitRosterUpdate } from "../classes/events.js";
import { runClassTransaction } from "../classes/locks.js";
import { linkAccountsToRows } from "../enrollments/linking.js";
import { unlinkAccount } from "./repository.js";
import { requireStudent } from "./service.js";

export function createAlreadyLinkedError({ id, name }) {
  return new ApiError(
    409,
    "student_already_linked",
    `Student ${id} is linked to an account.`,
    { name },
  );
}

function assertMovable(source, target) {
  if (!source.accountId) {
    throw new ApiError(
      409,
      "student_not_linked",
      `Student ${source.id} has no linked account.`,
    );
  }
  if (target.accountId) throw createAlreadyLinkedError(target);
  if (target.status === "removed") {
    throw new ApiError(
      409,
      "target_student_removed",
      `targetStudentId ${target.id} has status "removed".`,
      { name: target.name },
    );
  }
}

/** The check-ins and responses that the account made stay on the row until the account links to another. */
export async function unlinkStudentAccount(
  context,
  { accountId, classId, studentId },
) {
  const unlinkedAccountId = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction) => {
      const student = await requireStudent(transaction, { classId, studentId });
      await unlinkAccount(transaction, student);
      return student.accountId;
    },
  );
  emitRosterUpdate(context, {
    classId,
    revokedAccountIds: [unlinkedAccountId],
  });
}

/** Moves the account of `studentId`, with the check-ins and responses that it made. Resolves with the target. */
export async function moveStudentAccount(
  context,
  { accountId, classId, studentId, targetStudentId },
) {
  const student = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction) => {
      const source = await requireStudent(transaction, { classId, studentId });
      const targetKey = { classId, studentId: targetStudentId };
      assertMovable(source, await requireStudent(transaction, targetKey));

      await unlinkAccount(transaction, source);
      await linkAccountsToRows(transaction, {
        classId,
        links: [{ studentId: targetStudentId, accountId: source.accountId }],
        now: context.clock.now(),
        linkedAt: source.linkedAt,
      });
      return requireStudent(transaction, targetKey);
    },
  );
  emitRosterUpdate(context, { classId, accountIds: [student.accountId] });
  return student;
}
