import {
  applyDeferredCheckIns,
  applyPendingCheckIns,
  moveAccountCheckIns,
} from "../attendance/linkedRecords.js";
import { moveAccountResponses } from "../runs/linkedRecords.js";
import { linkAccounts } from "../students/repository.js";
import { listRowsWithRecords } from "./repository.js";
import { deleteRequests, listLinkedRequests } from "./requestRepository.js";

/** Deletes the requests of those `accountIds` that now have an enrolled row, and counts their pending check-ins. */
export async function resolveLinkedRequests(
  transaction,
  { classId, accountIds, now },
) {
  const approvals = await listLinkedRequests(transaction, {
    classId,
    accountIds,
  });
  if (approvals.length === 0) return;
  await applyPendingCheckIns(transaction, approvals, now);
  await deleteRequests(
    transaction,
    approvals.map((approval) => approval.requestId),
  );
}

/**
 * `links` are `{ studentId, accountId }`; no account may be linked to another row of `classId`.
 * Records that an account made on other rows of the class move to its new row.
 */
export async function linkAccountsToRows(
  transaction,
  { classId, links, now, linkedAt = now },
) {
  const accountIds = links.map((link) => link.accountId);
  await linkAccounts(transaction, { links, linkedAt });

  const previousRows = await listRowsWithRecords(transaction, {
    classId,
    accountIds,
  });
  for (const { accountId, studentId: fromStudentId } of previousRows) {
    const toStudentId = links[accountIds.indexOf(accountId)].studentId;
    if (fromStudentId === toStudentId) continue;
    const move = { accountId, fromStudentId, toStudentId };
    await moveAccountCheckIns(transaction, move);
    await moveAccountResponses(transaction, move);
  }
  await applyDeferredCheckIns(transaction, classId);
  await resolveLinkedRequests(transaction, { classId, accountIds, now });
}
