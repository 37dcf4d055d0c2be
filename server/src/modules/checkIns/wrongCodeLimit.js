import groupBy from "lodash-es/groupBy.js";
import { addMilliseconds, MS_PER_MINUTE } from "../../lib/time.js";
import { createRateLimitError } from "../attempts/service.js";
import * as repository from "./wrongCodeRepository.js";

const MAX_WRONG_CODES = 5;
const WINDOW_MS = MS_PER_MINUTE;

/**
 * Applies the wrong-code limit to a batch of `{ accountId, isCorrect }`, in order, and resolves with a 429 error
 * or `undefined` for each. Unlike `limitFailedAttempts`, it writes nothing for a correct code.
 */
export function countCodeAttempts({ database, clock }, attempts) {
  return database.runTransaction(async (transaction) => {
    await repository.lockWrongCodeAttempts(transaction);
    const now = clock.now();
    const windowStart = addMilliseconds(now, -WINDOW_MS);
    const failuresByAccountId = groupBy(
      await repository.findWrongCodeAttempts(transaction, {
        accountIds: attempts.map((attempt) => attempt.accountId),
        windowStart,
      }),
      "accountId",
    );

    const failedAccountIds = [];
    const results = attempts.map(({ accountId, isCorrect }) => {
      const failures = failuresByAccountId[accountId] ?? [];
      if (failures.length >= MAX_WRONG_CODES) {
        return createRateLimitError(failures[0].attemptedAt - windowStart);
      }
      if (!isCorrect) {
        failuresByAccountId[accountId] = [...failures, { attemptedAt: now }];
        failedAccountIds.push(accountId);
      }
      return undefined;
    });

    if (failedAccountIds.length > 0) {
      await repository.insertWrongCodeAttempts(transaction, {
        accountIds: failedAccountIds,
        now,
      });
    }
    return results;
  });
}

export function purgeWrongCodeAttempts({ database, clock }) {
  return repository.deleteWrongCodeAttempts(
    database,
    addMilliseconds(clock.now(), -WINDOW_MS),
  );
}
