import { createBatchQueue } from "../../lib/batchQueue.js";
import { ApiError } from "../../lib/errors.js";
import { hashToken } from "../../lib/secrets.js";
import { findValidAuthTokens } from "./repository.js";

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

/** Returns `authenticateToken(authToken)`, which resolves with `{ accountId, tokenHash }` or throws 401. */
export function createAuthenticator({ database, clock }) {
  const enqueueLookup = createBatchQueue(async (tokenHashes) => {
    const tokens = await findValidAuthTokens(database, {
      tokenHashes,
      now: clock.now(),
    });
    const tokensByHash = new Map(
      tokens.map((token) => [token.tokenHash, token]),
    );
    return tokenHashes.map((tokenHash) => tokensByHash.get(tokenHash));
  });

  return async function authenticateToken(authToken) {
    const token =
      typeof authToken === "string" &&
      (await enqueueLookup(hashToken(authToken)));
    if (!token) {
      throw new ApiError(
        401,
        "invalid_token",
        "The bearer token is missing, revoked or expired.",
      );
    }
    return token;
  };
}
