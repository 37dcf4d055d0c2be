import { createNotFoundError } from "../../lib/errors.js";
import { getEffectivePlan } from "../plans/plans.js";
import * as repository from "./repository.js";

/** Resolves with the account row, whose `plan` is the effective plan. */
export async function getAccount({ database, clock }, { accountId }) {
  const account = await repository.findAccountById(database, accountId);
  // Another request can delete the account after this one is authenticated.
  if (!account) throw createNotFoundError();
  return { ...account, plan: getEffectivePlan(account, clock.now()) };
}

/** Locks and resolves with the account row; throws 404 when it was deleted after authentication. */
export async function lockExistingAccount(transaction, accountId) {
  const account = await repository.lockAccount(transaction, accountId);
  if (!account) throw createNotFoundError();
  return account;
}

/** For operator scripts: throws an error that names `email`. */
export async function getAccountByEmail(database, email) {
  const account = await repository.findAccountByEmail(database, email);
  if (!account) throw new Error(`No account has email "${email}".`);
  return account;
}

function trimOptionalText(text) {
  return text === null ? "" : text?.trim();
}

export async function updateAccount(
  context,
  { accountId, displayName, institution, bio },
) {
  await repository.updateProfile(context.database, {
    accountId,
    displayName: displayName?.trim(),
    institution: trimOptionalText(institution),
    bio: trimOptionalText(bio),
  });
  return getAccount(context, { accountId });
}
