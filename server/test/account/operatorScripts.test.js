import assert from "node:assert/strict";
import { test } from "node:test";
import { postSignIn } from "../support/accountFactories.js";
import { createAccount } from "../support/factories.js";
import { runScript } from "../support/operatorScripts.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

test("plan:set replaces an expired plan with one that does not expire", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app, {
    plan: "instructor",
    planExpiresAt: "2020-01-01T00:00:00Z",
  });

  await runScript(app, "setPlan.js", account.email.toUpperCase(), "professor");

  assert.equal(
    (await requestJson(app, account, "GET /account")).plan,
    "professor",
  );
});

test("plan:set with a date sets the expiry to the end of that day", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);

  await runScript(app, "setPlan.js", account.email, "associate", "2027-06-30");

  const { expiresAt } = await requestJson(
    app,
    account,
    "GET /billing/subscription",
  );
  assert.equal(expiresAt, "2027-06-30T23:59:59.999Z");
});

test("plan:set prints its usage for an unknown plan", async (t) => {
  const { app } = await createTestApp(t);

  await assert.rejects(
    runScript(app, "setPlan.js", "ada@example.edu", "gold"),
    { code: 1, stderr: /^Usage: / },
  );
});

test("plan:set names an unknown email", async (t) => {
  const { app } = await createTestApp(t);

  await assert.rejects(
    runScript(app, "setPlan.js", "ada@example.edu", "free"),
    {
      code: 1,
      stderr: 'No account has email "ada@example.edu".\n',
    },
  );
});

test("password:reset prints a password that signs in", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);

  const output = await runScript(app, "resetPassword.js", account.email);

  const password = output.split(" ").at(-1);
  assert.equal((await postSignIn(app, account, password)).statusCode, 200);
});

test("password:reset revokes the account's tokens", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);

  await runScript(app, "resetPassword.js", account.email);

  assertError(
    await sendRequest(app, account, "GET /account"),
    401,
    "invalid_token",
  );
});
