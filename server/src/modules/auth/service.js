import { ApiError } from "../../lib/errors.js";
import { generateToken, hashToken } from "../../lib/secrets.js";
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from "../../lib/time.js";
import { deleteExpiredCounters } from "../attempts/repository.js";
import { limitFailedAttempts } from "../attempts/service.js";
import { getEffectivePlan } from "../plans/plans.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import * as repository from "./repository.js";

const AUTH_TOKEN_LIFETIME_MS = 180 * MS_PER_DAY;
const PASSWORD_ATTEMPT_LIMIT = {
  maxAttempts: 10,
  windowMs: 15 * MS_PER_MINUTE,
};

function applyEffectivePlan(account, now) {
  return { ...account, plan: getEffectivePlan(account, now) };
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

export async function signUp(
  { database, clock },
  { email, password, displayName },
) {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const account = await repository.insertAccount(transaction, {
      email: email.toLowerCase(),
      passwordHash,
      displayName: displayName.trim(),
      createdAt: now,
    });
    if (!account)
      throw new ApiError(
        409,
        "email_taken",
        "An account with this email already exists.",
      );
    return {
      account,
      authToken: await issueAuthToken(transaction, {
        accountId: account.id,
        now,
      }),
    };
  });
}

export async function signIn(context, { email, password }) {
  const { database, clock } = context;
  const normalizedEmail = email.toLowerCase();
  const account = await repository.findAccountByEmail(
    database,
    normalizedEmail,
  );
  const isValid = await limitFailedAttempts(
    context,
    { ...PASSWORD_ATTEMPT_LIMIT, key: `password:${normalizedEmail}` },
    () => account && verifyPassword(account.passwordHash, password),
  );
  if (!isValid)
    throw new ApiError(
      401,
      "invalid_credentials",
      "The email or password is incorrect.",
    );

  const now = clock.now();
  return {
    account: applyEffectivePlan(account, now),
    authToken: await issueAuthToken(database, { accountId: account.id, now }),
  };
}

export async function signOut({ database, realtime }, { tokenHash }) {
  await repository.deleteAuthToken(database, tokenHash);
  realtime.disconnectTokens([tokenHash]);
}

export async function getAccount({ database, clock }, { accountId }) {
  return applyEffectivePlan(
    await repository.findAccountById(database, accountId),
    clock.now(),
  );
}

export async function purgeExpiredCredentials({ database, clock, realtime }) {
  const tokens = await repository.deleteExpiredAuthTokens(
    database,
    clock.now(),
  );
  realtime.disconnectTokens(tokens.map((token) => token.tokenHash));
  await deleteExpiredCounters(database, clock.now());
}
