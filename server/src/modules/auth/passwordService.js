import { ApiError } from "../../lib/errors.js";
import { addMilliseconds } from "../../lib/time.js";
import {
  findAccountByEmail,
  lockAccount,
  updatePasswordHash,
} from "../account/repository.js";
import { getAccount } from "../account/service.js";
import { deleteCounter } from "../attempts/repository.js";
import { countAttempt, limitFailedAttempts } from "../attempts/service.js";
import {
  getPasswordGuessLimit,
  getResetGuessLimit,
  getResetRequestLimit,
} from "./attemptLimits.js";
import { hashPassword } from "./passwords.js";
import * as repository from "./repository.js";
import {
  composeResetMail,
  generateResetCode,
  hashResetCode,
  RESET_CODE_LIFETIME_MS,
} from "./resetCodes.js";
import { findAccountByPassword, issueCredentials } from "./service.js";

function createWrongPasswordError() {
  return new ApiError(403, "wrong_password", "The password is incorrect.");
}

/** Resolves with the signed-in account when `password` is its password, and throws 403 otherwise. */
export async function confirmPassword(context, { accountId, password }) {
  const { email } = await getAccount(context, { accountId });
  const account = await findAccountByPassword(context, { email, password });
  if (!account) throw createWrongPasswordError();
  return account;
}

/**
 * Stores `passwordHash`, clears the sign-in limit, and revokes the reset code and every token
 * except `keptTokenHash`. Resolves with the hashes of the revoked tokens.
 */
export async function replacePassword(
  transaction,
  { account, passwordHash, keptTokenHash },
) {
  const accountId = account.id;
  await updatePasswordHash(transaction, { accountId, passwordHash });
  await deleteCounter(transaction, getPasswordGuessLimit(account.email).key);
  await repository.deleteResetCode(transaction, accountId);
  const tokens = await repository.expireOtherAuthTokens(transaction, {
    accountId,
    keptTokenHash,
  });
  return tokens.map((token) => token.tokenHash);
}

export async function changePassword(
  context,
  { accountId, tokenHash, currentPassword, newPassword },
) {
  const account = await confirmPassword(context, {
    accountId,
    password: currentPassword,
  });
  const passwordHash = await hashPassword(newPassword);
  const revokedTokenHashes = await context.database.runTransaction(
    async (transaction) => {
      // A reset during the verification has invalidated `currentPassword`.
      const lockedAccount = await lockAccount(transaction, accountId);
      if (lockedAccount?.passwordHash !== account.passwordHash) {
        throw createWrongPasswordError();
      }
      return replacePassword(transaction, {
        account,
        passwordHash,
        keptTokenHash: tokenHash,
      });
    },
  );
  context.realtime.disconnectTokens(revokedTokenHashes);
}

export async function requestResetCode(context, { email }) {
  const { config, database, clock, mailer, log } = context;
  if (!mailer) {
    throw new ApiError(
      409,
      "mail_not_configured",
      "Password reset requires the SMTP_URL setting.",
    );
  }

  await countAttempt(context, getResetRequestLimit(email));
  await deleteCounter(database, getResetGuessLimit(email).key);
  const account = await findAccountByEmail(database, email);
  if (!account) return;

  const code = generateResetCode();
  await repository.upsertResetCode(database, {
    accountId: account.id,
    codeHash: hashResetCode(config.SIGNING_SECRET, code),
    expiresAt: addMilliseconds(clock.now(), RESET_CODE_LIFETIME_MS),
  });
  // Not awaited: the delay or failure of the delivery would reveal that the account exists.
  mailer
    .sendMail({
      from: config.MAIL_FROM,
      to: account.email,
      ...composeResetMail(code),
    })
    .catch((error) => log.error({ err: error }, "Sending a reset code failed"));
}

function findAccountByCode({ config, clock }, database, { email, code }) {
  return repository.findAccountByResetCode(database, {
    email,
    codeHash: hashResetCode(config.SIGNING_SECRET, code),
    now: clock.now(),
  });
}

function createResetCodeError() {
  return new ApiError(
    403,
    "wrong_reset_code",
    "The reset code is incorrect, consumed or expired.",
  );
}

/** Resolves with the account that `code` was sent to. */
export async function verifyResetCode(context, { email, code }) {
  const account = await limitFailedAttempts(
    context,
    getResetGuessLimit(email),
    () => findAccountByCode(context, context.database, { email, code }),
  );
  if (!account) throw createResetCodeError();
  return account;
}

export async function resetPassword(context, { email, code, newPassword }) {
  const { database, clock, realtime } = context;
  const account = await verifyResetCode(context, { email, code });
  const passwordHash = await hashPassword(newPassword);

  const { revokedTokenHashes, credentials } = await database.runTransaction(
    async (transaction) => {
      // Checked again under the lock, so that only one of two concurrent requests consumes the code.
      await lockAccount(transaction, account.id);
      if (!(await findAccountByCode(context, transaction, { email, code }))) {
        throw createResetCodeError();
      }
      return {
        revokedTokenHashes: await replacePassword(transaction, {
          account,
          passwordHash,
        }),
        credentials: await issueCredentials(transaction, {
          account,
          now: clock.now(),
        }),
      };
    },
  );
  realtime.disconnectTokens(revokedTokenHashes);
  return credentials;
}
