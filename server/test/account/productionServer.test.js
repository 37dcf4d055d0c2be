import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { promisify } from "node:util";
import { SMTPServer } from "smtp-server";
import { parseResetCode, postSignIn } from "../support/accountFactories.js";
import { createAccount } from "../support/factories.js";
import { createHttpClient } from "../support/httpClient.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestApp } from "../support/testApp.js";
import { waitUntil } from "../support/waitUntil.js";

async function startProductionClient(t, app, settings) {
  const server = await startServerProcess({
    DATABASE_URL: app.context.config.DATABASE_URL,
    ...settings,
  });
  const client = createHttpClient(server.origin);
  t.after(async () => {
    await client.close();
    await server.stop();
  });
  return client;
}

async function startSmtpServer(t) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipient: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtpServer.close());
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
  };
}

function runScript(app, scriptName, ...scriptArguments) {
  const scriptPath = path.join(
    import.meta.dirname,
    "../../scripts",
    scriptName,
  );
  return promisify(execFile)(
    process.execPath,
    [scriptPath, ...scriptArguments],
    {
      env: { DATABASE_URL: app.context.config.DATABASE_URL },
    },
  );
}

test("the production entry point sends a valid reset code through SMTP_URL", async (t) => {
  const { app } = await createTestApp(t);
  const { email } = await createAccount(app);
  const { url, messages } = await startSmtpServer(t);
  const client = await startProductionClient(t, app, {
    SMTP_URL: url,
    MAIL_FROM: "rostrum@example.edu",
  });

  await client.requestJson(null, "POST /auth/password-reset/request", {
    email,
  });

  const { sender, recipient, source } = await waitUntil(() => messages[0]);
  const { statusCode } = await client.sendRequest(
    null,
    "POST /auth/password-reset/verify",
    { email, code: parseResetCode(source) },
  );
  assert.deepEqual(
    { sender, recipient, statusCode },
    { sender: "rostrum@example.edu", recipient: email, statusCode: 204 },
  );
});

test("the production entry point refuses a test receipt", async (t) => {
  const { app } = await createTestApp(t);
  const client = await startProductionClient(t, app);

  const { body } = await client.sendRequest(
    await createAccount(app),
    "POST /billing/receipts",
    {
      receipt: "test-receipt:professor:subscription-1",
    },
  );

  assert.equal(JSON.parse(body).code, "invalid_receipt");
});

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

  const { stdout } = await runScript(app, "resetPassword.js", account.email);

  const password = stdout.trim().split(" ").at(-1);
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
