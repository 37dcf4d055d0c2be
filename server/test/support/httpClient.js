import assert from "node:assert/strict";
import times from "lodash-es/times.js";
import { Pool } from "undici";

export const BURST_CONCURRENCY = 200;

/** Returns a client for a server process. With `isReusingConnections` false, each request opens a connection. */
export function createHttpClient(origin, { isReusingConnections = true } = {}) {
  const pool = new Pool(origin, { connections: BURST_CONCURRENCY });

  /** Resolves with `{ statusCode, body, durationMs }`; `statusCode` is `null` after a connection failure. */
  function sendRequest(actor, route, body) {
    const [method, path] = route.split(" ");
    const headers = {};
    if (actor) headers.authorization = `Bearer ${actor.authToken}`;
    if (body) headers["content-type"] = "application/json";
    const options = {
      method,
      path: `/api/v1${path}`,
      headers,
      body: JSON.stringify(body),
      reset: !isReusingConnections,
    };

    // `dispatch` creates no stream per response, which keeps the client faster than the server.
    return new Promise((resolve) => {
      const startMs = performance.now();
      const chunks = [];
      let statusCode;
      pool.dispatch(options, {
        onRequestStart() {},
        onResponseStart(controller, responseStatusCode) {
          statusCode = responseStatusCode;
        },
        onResponseData: (controller, chunk) => chunks.push(chunk),
        onResponseEnd: () =>
          resolve({
            statusCode,
            body: Buffer.concat(chunks),
            durationMs: performance.now() - startMs,
          }),
        onResponseError: (controller, error) =>
          resolve({ statusCode: null, body: error.message }),
      });
    });
  }

  async function requestJson(actor, route, body) {
    const response = await sendRequest(actor, route, body);
    assertSuccess([response]);
    return response.body.length > 0 ? JSON.parse(response.body) : undefined;
  }

  return { sendRequest, requestJson, close: () => pool.destroy() };
}

export function isSuccess({ statusCode }) {
  return statusCode >= 200 && statusCode < 300;
}

export function assertSuccess(responses) {
  const failure = responses.find((response) => !isSuccess(response));
  assert.ok(
    !failure,
    `A request returned ${failure?.statusCode}: ${failure?.body}`,
  );
}

/** Calls `sendItem(item, index)` for all `items`, `concurrency` at a time, and resolves with the results in order. */
export async function sendBurst(
  items,
  sendItem,
  concurrency = BURST_CONCURRENCY,
) {
  const results = [];
  // The workers share one iterator, so each item is sent once.
  const entries = items.entries();
  await Promise.all(
    times(concurrency, async () => {
      for (const [index, item] of entries) {
        results[index] = await sendItem(item, index);
      }
    }),
  );
  return results;
}
