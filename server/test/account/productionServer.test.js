import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { parseResetCode } from "../support/accountFactories.js";
import { createAccount } from "../support/factories.js";
import { createHttpClient } from "../support/httpClient.js";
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
