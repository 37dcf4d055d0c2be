import { applyPendingCheckIns } from "../attendance/linkedRecords.js";
import { linkAccounts } from "../students/repository.js";
import { deleteRequests, listLinkedRequests } from "./requestRepository.js";

/** Deletes the requests of those `accountIds` that now have an enrolled row, and counts their pending check-ins. */
export async function resolveLinkedRequests(
  transaction,
  { classId, accountIds },
) {
  const approvals = await listLinkedRequests(transaction, {
    classId,
    accountIds,
  });
  if (approvals.length === 0) return;
  await applyPendingCheckIns(transaction, approvals);
  await deleteRequests(
    transaction,
    approvals.map((approval) => approval.requestId),
  );
}

/** `links` are `{ studentId, accountId }`; no account may be linked to another row of `classId`. */
export async function linkAccountsToRows(
  transaction,
  { classId, links, linkedAt },
) {
  await linkAccounts(transaction, { links, linkedAt });
  await resolveLinkedRequests(transaction, {
    classId,
    accountIds: links.map((link) => link.accountId),
  });
}
