import assert from "node:assert/strict";

/** Sends `route` ("POST /classes") as `actor`, an object with `authToken`, or anonymously for `null`. */
export function sendRequest(app, actor, route, body) {
  const [method, path] = route.split(" ");
  return app.inject({
    method,
    url: `/api/v1${path}`,
    headers: actor ? { authorization: `Bearer ${actor.authToken}` } : {},
    body,
  });
}

/** Like `sendRequest`; asserts a 2xx status and resolves with the parsed body. */
export async function requestJson(app, actor, route, body) {
  const response = await sendRequest(app, actor, route, body);
  assert.ok(
    response.statusCode < 300,
    `${route} returned ${response.statusCode}: ${response.body}`,
  );
  return response.body ? response.json() : undefined;
}

export function assertError(response, statusCode, code) {
  assert.deepEqual(
    { statusCode: response.statusCode, code: response.json().code },
    { statusCode, code },
  );
}

/** Returns the status codes of `responses` in ascending order. */
export function getStatusCodes(responses) {
  return responses.map((response) => response.statusCode).sort();
}

/** Starts `sendOne(index)` `requestCount` times at once and resolves with the status codes in ascending order. */
export async function getConcurrentStatusCodes(requestCount, sendOne) {
  return getStatusCodes(
    await Promise.all(
      Array.from({ length: requestCount }, (_, index) => sendOne(index)),
    ),
  );
}
