import * as repository from "./linkedRecordsRepository.js";

// The callers hold the class's update lock, which keeps its sessions from ending or changing meanwhile.

/**
 * Turns the check-ins of approved requests into attendance records, or defers one whose row holds
 * another account's check-in. Call it before deleting the requests.
 *
 * @param {{ requestId: string, studentId: string }[]} approvals
 */
export async function applyPendingCheckIns(transaction, approvals, approvedAt) {
  const rows = await repository.findPendingCheckIns(transaction, approvals);
  const checkIns = rows.map((row) => ({ ...row, approvedAt }));
  await repository.insertDeferredCheckIns(transaction, checkIns);
  await repository.mergeCheckIns(transaction, checkIns);
}

/** Turns the class's deferred check-ins into attendance records where a link change has made that possible. */
export async function applyDeferredCheckIns(transaction, classId) {
  const checkIns = await repository.deleteApplicableDeferredCheckIns(
    transaction,
    classId,
  );
  if (checkIns.length > 0) {
    await repository.mergeCheckIns(transaction, checkIns);
  }
}

/**
 * Moves the account's check-ins to another roster row. Another account's check-in to the same session moves
 * the other way, so none is lost. Unlink `fromStudentId` first, which waits for a check-in in flight.
 */
export async function moveAccountCheckIns(transaction, move) {
  const { fromStudentId, toStudentId } = move;
  const checkIns = await repository.findCheckInsToExchange(transaction, move);
  await repository.removeCheckIns(transaction, checkIns);
  await repository.mergeCheckIns(
    transaction,
    checkIns.map((checkIn) => ({
      ...checkIn,
      studentId:
        checkIn.studentId === fromStudentId ? toStudentId : fromStudentId,
    })),
  );
}
