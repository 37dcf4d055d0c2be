import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount, TEST_PASSWORD } from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const signUpBody = {
  email: "Ada@Example.edu",
  password: TEST_PASSWORD,
  displayName: "Ada Okafor",
};

test("POST /auth/sign-up returns a token that authenticates the new account", async (t) => {
  const { app } = await createTestApp(t);

  const credentials = await requestJson(
    app,
    null,
    "POST /auth/sign-up",
    signUpBody,
  );

  assert.deepEqual(
    await requestJson(app, credentials, "GET /account"),
    credentials.account,
  );
});

test("POST /auth/sign-up rejects an email that differs only in case", async (t) => {
  const { app } = await createTestApp(t);
  await createAccount(app, { email: "ada@example.edu" });

  const response = await sendRequest(
    app,
    null,
    "POST /auth/sign-up",
    signUpBody,
  );

  assertError(response, 409, "email_taken");
});
