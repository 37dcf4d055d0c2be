import groupBy from "lodash-es/groupBy.js";
import { confirmPassword } from "../auth/passwordService.js";
import { emitRosterUpdate } from "../classes/events.js";
import * as repository from "./deletionRepository.js";
import { lockAccount } from "./repository.js";
import { getAccount } from "./service.js";

export async function getDeletionSummary(context, { accountId }) {
  const { plan, subscriptionId } = await getAccount(context, { accountId });
  return {
    ...(await repository.getDeletionCounts(context.database, accountId)),
    hasStoreSubscription: plan !== "free" && subscriptionId !== null,
  };
}

export async function deleteAccount(context, { accountId, password }) {
  await confirmPassword(context, { accountId, password });

  const memberships = await context.database.runTransaction(
    async (transaction) => {
      await lockAccount(transaction, accountId);
      const rows = await repository.findAffectedMemberships(
        transaction,
        accountId,
      );
      await repository.deleteAccount(transaction, accountId);
      return rows;
    },
  );

  for (const [classId, members] of Object.entries(
    groupBy(memberships, "classId"),
  )) {
    emitRosterUpdate(context, {
      classId,
      revokedAccountIds: members.map((member) => member.accountId),
    });
  }
  context.realtime.disconnectAccounts([accountId]);
}
