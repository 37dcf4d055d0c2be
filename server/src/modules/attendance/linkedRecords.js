import * as repository from "./linkedRecordsRepository.js";

// The callers hold the class's update lock, which keeps its sessions from ending or changing meanwhile.

/**
 * Turns the check-ins of approved requests into attendance records. Call it before deleting the requests.
 *
 * @param {{ requestId: string, studentId: string }[]} approvals
 */
export async function applyPendingCheckIns(transaction, approvals) {
  const checkIns = await repository.findPendingCheckIns(transaction, approvals);
  await repository.mergeCheckIns(transaction, checkIns);
}

/** Moves the account's check-ins to another roster row. Unlink `fromStudentId` first, which waits for a check-in in flight. */
export async function moveAccountCheckIns(
  transaction,
  { accountId, fromStudentId, toStudentId },
) {
  const source = { accountId, studentId: fromStudentId };
  const checkIns = await repository.findAccountCheckIns(transaction, source);
  await repository.removeAccountCheckIns(transaction, source);
  await repository.mergeCheckIns(
    transaction,
    checkIns.map((checkIn) => ({ ...checkIn, studentId: toStudentId })),
  );
}
