import { createHmac, timingSafeEqual } from "node:crypto";
import { ApiError } from "../../lib/errors.js";
import { MS_PER_MINUTE } from "../../lib/time.js";

const URL_LIFETIME_MS = 10 * MS_PER_MINUTE;

function computeSignature(config, { fileKey, expires }) {
  return createHmac("sha256", config.SIGNING_SECRET)
    .update(`report:${fileKey}:${expires}`)
    .digest();
}

/** `requestOrigin` is used when `PUBLIC_URL` is not set. */
export function createSignedUrl({ config, clock }, { fileKey, requestOrigin }) {
  const origin = config.PUBLIC_URL?.replace(/\/$/, "") ?? requestOrigin;
  const expires = clock.now().getTime() + URL_LIFETIME_MS;
  const signature = computeSignature(config, { fileKey, expires }).toString(
    "hex",
  );
  return `${origin}/api/v1/reports/${fileKey}/file?expires=${expires}&signature=${signature}`;
}

/** `signature` has 64 hexadecimal digits; `expires` is in milliseconds since the epoch. */
export function assertValidSignature(
  { config, clock },
  { fileKey, expires, signature },
) {
  if (
    !timingSafeEqual(
      Buffer.from(signature, "hex"),
      computeSignature(config, { fileKey, expires }),
    )
  ) {
    throw new ApiError(
      403,
      "invalid_signature",
      "The signature does not match the URL.",
    );
  }
  if (clock.now().getTime() > expires) {
    throw new ApiError(
      410,
      "url_expired",
      "The URL has expired; request a new one by fileKey.",
    );
  }
}
