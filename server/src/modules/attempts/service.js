import { ApiError } from "../../lib/errors.js";
import { addMilliseconds, MS_PER_SECOND } from "../../lib/time.js";
import { decrementCounter, incrementCounter } from "./repository.js";

export function createRateLimitError(retryAfterMs, code = "too_many_attempts") {
  const retryAfterSeconds = Math.ceil(retryAfterMs / MS_PER_SECOND);
  return new ApiError(
    429,
    code,
    `Rate limit exceeded; retry after ${retryAfterSeconds} s.`,
    { retryAfterSeconds },
  );
}

/** Counts one attempt for `key`, and throws 429 beyond `maxAttempts` within `windowMs`. */
export async function countAttempt(
  { database, clock },
  { key, maxAttempts, windowMs, errorCode },
) {
  const now = clock.now();
  const counter = await incrementCounter(database, {
    key,
    now,
    expiresAt: addMilliseconds(now, windowMs),
  });
  if (counter.attemptCount > maxAttempts) {
    throw createRateLimitError(counter.expiresAt - now, errorCode);
  }
}

/**
 * Resolves with the result of `verifySecret()`; only a falsy result counts against `limit`.
 * The counter is incremented first and decremented afterwards, so concurrent guesses cannot exceed the limit.
 * Call it outside a transaction.
 */
export async function limitFailedAttempts(context, limit, verifySecret) {
  await countAttempt(context, limit);
  let isWrongSecret = false;
  try {
    const result = await verifySecret();
    isWrongSecret = !result;
    return result;
  } finally {
    if (!isWrongSecret) await decrementCounter(context.database, limit.key);
  }
}
