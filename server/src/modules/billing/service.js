import { ApiError } from "../../lib/errors.js";
import { updatePlan } from "../account/repository.js";
import { getAccount, lockExistingAccount } from "../account/service.js";
import { getEffectivePlan, getPlan, PLAN_IDS } from "../plans/plans.js";
import * as repository from "./repository.js";

export async function getSubscription(context, { accountId }) {
  const account = await getAccount(context, { accountId });
  return {
    plan: getPlan(account.plan),
    expiresAt: account.planExpiresAt,
    ...(await repository.getUsage(context.database, accountId)),
  };
}

/**
 * `context.receiptVerifier.verifyReceipt(receipt)` resolves with the current state of the store
 * subscription, `{ subscriptionId, plan, expiresAt }`, or with `null` for an invalid receipt.
 * A server without a verifier refuses every receipt.
 */
export async function submitReceipt(context, { accountId, receipt }) {
  const { database, clock, receiptVerifier } = context;
  const subscription = await receiptVerifier?.verifyReceipt(receipt);
  if (!subscription) {
    throw new ApiError(
      422,
      "invalid_receipt",
      "The receipt could not be verified.",
    );
  }
  const { subscriptionId, plan, expiresAt } = subscription;

  await database.runTransaction(async (transaction) => {
    const account = await lockExistingAccount(transaction, accountId);
    const isClaimed = await repository.claimSubscription(transaction, {
      subscriptionId,
      accountId,
    });
    if (!isClaimed) {
      throw new ApiError(
        409,
        "receipt_in_use",
        "The receipt belongs to another account.",
      );
    }

    // An expired subscription ends only the plan that it set, not one from another source.
    if (expiresAt < clock.now() && account.subscriptionId !== subscriptionId) {
      throw new ApiError(
        410,
        "receipt_expired",
        `The subscription expired at ${expiresAt.toISOString()}.`,
      );
    }
    // A subscription never lowers a plan that an operator set.
    const isLowerPlan =
      PLAN_IDS.indexOf(plan) <
      PLAN_IDS.indexOf(getEffectivePlan(account, clock.now()));
    if (isLowerPlan && account.subscriptionId === null) return;

    await updatePlan(transaction, {
      accountId,
      plan,
      expiresAt,
      subscriptionId,
    });
  });
  return getAccount(context, { accountId });
}
