import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount, TEST_PASSWORD } from "../support/factories.js";
import {
  assertError,
  getConcurrentStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

function postSignUp(app, overrides) {
  return sendRequest(app, null, "POST /auth/sign-up", {
    email: "Ada@Example.edu",
    password: TEST_PASSWORD,
    displayName: "Ada Okafor",
    ...overrides,
  });
}

test("POST /auth/sign-up returns a token that authenticates the new account", async (t) => {
  const { app } = await createTestApp(t);

  const credentials = (await postSignUp(app)).json();

  assert.deepEqual(
    await requestJson(app, credentials, "GET /account"),
    credentials.account,
  );
});

test("POST /auth/sign-up ignores a plan in the body", async (t) => {
  const { app } = await createTestApp(t);

  const response = await postSignUp(app, { plan: "professor" });

  assert.equal(response.json().account.plan, "free");
});

test("POST /auth/sign-up rejects an email that differs only in case", async (t) => {
  const { app } = await createTestApp(t);
  await createAccount(app, { email: "ada@example.edu" });

  assertError(await postSignUp(app), 409, "email_taken");
});

test("concurrent sign-ups with one email create one account", async (t) => {
  const { app } = await createTestApp(t);

  const statusCodes = await getConcurrentStatusCodes(3, () => postSignUp(app));

  assert.deepEqual(statusCodes, [201, 409, 409]);
});

for (const [length, statusCode] of [
  [7, 400],
  [8, 201],
  [128, 201],
  [129, 400],
]) {
  test(`POST /auth/sign-up returns ${statusCode} for a password of ${length} characters`, async (t) => {
    const { app } = await createTestApp(t);

    const response = await postSignUp(app, { password: "p".repeat(length) });

    assert.equal(response.statusCode, statusCode);
  });
}

test("the password is stored as argon2id with 19 MiB, t=2 and p=1", async (t) => {
  const { app, database } = await createTestApp(t);
  await postSignUp(app);

  const { passwordHash } = await database.queryRow(
    "SELECT password_hash FROM accounts",
  );

  const [, algorithm, , parameters] = passwordHash.split("$");
  assert.deepEqual(
    [algorithm, ...parameters.split(",").sort()],
    ["argon2id", "m=19456", "p=1", "t=2"],
  );
});

test("sign-up request 3,001 from one address is not rate limited", async (t) => {
  const { app } = await createTestApp(t);
  // The limiter counts a request before validation, so these count without hashing a password.
  await getConcurrentStatusCodes(3000, () => postSignUp(app, { password: "" }));

  const response = await postSignUp(app);

  assert.equal(response.statusCode, 201);
});
