import * as repository from "./linkedRecordsRepository.js";

// The callers hold the class's update lock, which keeps its sessions from ending or changing meanwhile.

/**
 * Turns the check-ins of approved requests into attendance records. Call it before deleting the requests.
 *
 * @param {{ requestId: string, studentId: string }[]} approvals
 */
export async function applyPendingCheckIns(transaction, approvals, approvedAt) {
  const checkIns = await repository.findPendingCheckIns(transaction, approvals);
  await repository.mergeCheckIns(
    transaction,
    checkIns.map((checkIn) => ({ ...checkIn, approvedAt })),
  );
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
