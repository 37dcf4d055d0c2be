import assert from "node:assert/strict";
import { test } from "node:test";
import { hashPassword } from "../../src/modules/auth/passwords.js";
import { NEW_PASSWORD, postSignIn } from "../support/accountFactories.js";
import { createAccount, TEST_PASSWORD } from "../support/factories.js";
import {
  assertError,
  getConcurrentStatusCodes,
  sendRequest,
} from "../support/requests.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";
import { waitForBlockedStatement } from "../support/waitUntil.js";

function guessPasswords(app, account, count) {
  return getConcurrentStatusCodes(count, () =>
    postSignIn(app, account, "wrong-password"),
  );
}

function postPasswordChange(app, account, currentPassword = TEST_PASSWORD) {
  return sendRequest(app, account, "POST /auth/password-change", {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

async function isTokenValid(app, actor) {
  return (await sendRequest(app, actor, "GET /account")).statusCode === 200;
}

test("POST /auth/password-change replaces the password", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);

  await postPasswordChange(app, account);

  assert.equal((await postSignIn(app, account, TEST_PASSWORD)).statusCode, 401);
  assert.equal((await postSignIn(app, account, NEW_PASSWORD)).statusCode, 200);
});

test("POST /auth/password-change revokes every token except the request's", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);
  const otherDevice = (await postSignIn(app, account)).json();

  await postPasswordChange(app, account);

  assert.equal(await isTokenValid(app, account), true);
  assert.equal(await isTokenValid(app, otherDevice), false);
});

test("POST /auth/password-change disconnects the socket of another token", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);
  const otherDevice = (await postSignIn(app, account)).json();
  const disconnection = waitForEvent(
    await connectSocket(t, app, otherDevice),
    "disconnect",
  );

  await postPasswordChange(app, account);

  assert.equal(await disconnection, "io server disconnect");
});

test("POST /auth/password-change returns 403 for a wrong current password", async (t) => {
  const { app } = await createTestApp(t);

  const response = await postPasswordChange(
    app,
    await createAccount(app),
    "wrong-password",
  );

  assertError(response, 403, "wrong_password");
});

test("POST /auth/password-change shares the attempt limit of sign-in", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app);
  await guessPasswords(app, account, 10);

  assertError(await postPasswordChange(app, account), 429, "too_many_attempts");
});

test("POST /auth/password-change does not overwrite a password that was reset during its verification", async (t) => {
  const { app, database } = await createTestApp(t);
  const account = await createAccount(app);

  let response;
  await database.runTransaction(async (transaction) => {
    await transaction.execute("UPDATE accounts SET password_hash = $1", [
      await hashPassword("password-from-reset"),
    ]);
    response = postPasswordChange(app, account);
    await waitForBlockedStatement(database);
  });

  assertError(await response, 403, "wrong_password");
});
