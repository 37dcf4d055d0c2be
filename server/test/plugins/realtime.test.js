import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount, createOwnedClass } from "../support/factories.js";
import { requestJson } from "../support/requests.js";
import {
  connectSocket,
  subscribeSocket,
  waitForEvent,
} from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

test("a socket without a token is refused", async (t) => {
  const { app } = await createTestApp(t);

  await assert.rejects(connectSocket(t, app, null), {
    message: "invalid_token",
  });
});

test("subscribe accepts the owner of a class", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const socket = await connectSocket(t, app, owner);

  assert.deepEqual(await subscribeSocket(socket, "class", classRecord.id), {
    ok: true,
  });
});

test("subscribe refuses a resourceId that is not a UUID", async (t) => {
  const { app } = await createTestApp(t);
  const socket = await connectSocket(t, app, await createAccount(app));

  assert.deepEqual(await subscribeSocket(socket, "class", { toString: 1 }), {
    ok: false,
    code: "not_found",
  });
});

test("sign-out on another app instance disconnects the token's socket", async (t) => {
  const { app } = await createTestApp(t);
  const { app: otherApp } = await createTestApp(t, {});
  const account = await createAccount(app);
  const socket = await connectSocket(t, app, account);
  const disconnection = waitForEvent(socket, "disconnect");

  await requestJson(otherApp, account, "POST /auth/sign-out");

  assert.equal(await disconnection, "io server disconnect");
});

test("an app closes immediately after it starts listening", async (t) => {
  const { app } = await createTestApp(t, {});

  await app.close();

  assert.equal(app.server.listening, false);
});
