import { ApiError } from "../../lib/errors.js";
import { generateToken, hashToken } from "../../lib/secrets.js";
import { addMilliseconds, MS_PER_DAY } from "../../lib/time.js";
import {
  findAccountByEmail,
  insertAccount,
  lockAccount,
} from "../account/repository.js";
import { deleteExpiredCounters } from "../attempts/repository.js";
import { limitFailedAttempts } from "../attempts/service.js";
import { getEffectivePlan } from "../plans/plans.js";
import { getPasswordGuessLimit } from "./attemptLimits.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import * as repository from "./repository.js";

const AUTH_TOKEN_LIFETIME_MS = 180 * MS_PER_DAY;

function createCredentialsError() {
  return new ApiError(
    401,
    "invalid_credentials",
    "The email or password is incorrect.",
  );
}

export async function issueAuthToken(database, { accountId, now }) {
  const authToken = generateToken();
  await repository.insertAuthToken(database, {
    tokenHash: hashToken(authToken),
    accountId,
    expiresAt: addMilliseconds(now, AUTH_TOKEN_LIFETIME_MS),
  });
  return authToken;
}

export async function issueCredentials(database, { account, now }) {
  return {
    account: { ...account, plan: getEffectivePlan(account, now) },
    authToken: await issueAuthToken(database, { accountId: account.id, now }),
  };
}

/** Resolves with the account, or with `undefined` after counting a failed attempt for `email`. */
export function findAccountByPassword(context, { email, password }) {
  return limitFailedAttempts(
    context,
    getPasswordGuessLimit(email),
    async () => {
      const account = await findAccountByEmail(context.database, email);
      const isMatch =
        account && (await verifyPassword(account.passwordHash, password));
      return isMatch ? account : undefined;
    },
  );
}

export async function signUp(
  { database, clock },
  { email, password, displayName },
) {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const account = await insertAccount(transaction, {
      email,
      passwordHash,
      displayName: displayName.trim(),
      createdAt: now,
    });
    if (!account) {
      throw new ApiError(
        409,
        "email_taken",
        "An account with this email already exists.",
      );
    }
    return issueCredentials(transaction, { account, now });
  });
}

export async function signIn(context, { email, password }) {
  const { database, clock } = context;
  const verifiedAccount = await findAccountByPassword(context, {
    email,
    password,
  });
  if (!verifiedAccount) throw createCredentialsError();

  return database.runTransaction(async (transaction) => {
    // A password change during the verification must not leave a token for the old password.
    const account = await lockAccount(transaction, verifiedAccount.id);
    if (account?.passwordHash !== verifiedAccount.passwordHash) {
      throw createCredentialsError();
    }
    return issueCredentials(transaction, { account, now: clock.now() });
  });
}

export async function signOut({ database, realtime }, { tokenHash }) {
  await repository.deleteAuthToken(database, tokenHash);
  realtime.disconnectTokens([tokenHash]);
}

export async function purgeExpiredCredentials({ database, clock, realtime }) {
  const now = clock.now();
  const tokens = await repository.deleteExpiredAuthTokens(database, now);
  realtime.disconnectTokens(tokens.map((token) => token.tokenHash));
  await repository.deleteExpiredResetCodes(database, now);
  await deleteExpiredCounters(database, now);
}
