import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getWrongResetCode,
  NEW_PASSWORD,
  parseResetCode,
  postSignIn,
} from "../support/accountFactories.js";
import { createAccount } from "../support/factories.js";
import {
  assertError,
  getConcurrentStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const email = "ada@example.edu";
const unknownEmail = "unknown@example.edu";

/** `step` is "request", "verify" or "commit". */
function postReset(app, step, body) {
  return sendRequest(app, null, `POST /auth/password-reset/${step}`, {
    email,
    newPassword: NEW_PASSWORD,
    ...body,
  });
}

/** Creates an account and requests its first code. */
async function startReset(t) {
  const codes = [];
  const mailer = {
    sendMail: async ({ text }) => codes.push(parseResetCode(text)),
  };
  const testApp = await createTestApp(t, { mailer });
  const account = await createAccount(testApp.app, { email });
  await postReset(testApp.app, "request");
  return { ...testApp, account, codes, code: codes[0] };
}

function guessCodes(app, code, count) {
  return getConcurrentStatusCodes(count, () =>
    postReset(app, "verify", { code: getWrongResetCode(code) }),
  );
}

test("a verified code sets the new password", async (t) => {
  const { app, account, code } = await startReset(t);
  assert.equal((await postReset(app, "verify", { code })).statusCode, 204);

  await postReset(app, "commit", { code });

  assert.equal((await postSignIn(app, account, NEW_PASSWORD)).statusCode, 200);
});

test("a reset replaces every token with the returned one", async (t) => {
  const { app, account, code } = await startReset(t);

  const credentials = (await postReset(app, "commit", { code })).json();

  assertError(
    await sendRequest(app, account, "GET /account"),
    401,
    "invalid_token",
  );
  assert.equal(
    (await requestJson(app, credentials, "GET /account")).id,
    account.id,
  );
});

test("a reset clears the sign-in attempt limit", async (t) => {
  const { app, account, code } = await startReset(t);
  await getConcurrentStatusCodes(10, () =>
    postSignIn(app, account, "wrong-password"),
  );

  await postReset(app, "commit", { code });

  assert.equal((await postSignIn(app, account, NEW_PASSWORD)).statusCode, 200);
});

test("concurrent commits consume a code once", async (t) => {
  const { app, code } = await startReset(t);

  const statusCodes = await getConcurrentStatusCodes(3, () =>
    postReset(app, "commit", { code }),
  );

  assert.deepEqual(statusCodes, [200, 403, 403]);
});

test("a code expires after 15 minutes", async (t) => {
  const { app, clock, code } = await startReset(t);
  clock.advanceMinutes(15);

  assertError(
    await postReset(app, "commit", { code }),
    403,
    "wrong_reset_code",
  );
});

test("a code does not reset another account", async (t) => {
  const { app, code } = await startReset(t);
  const otherAccount = await createAccount(app);

  assertError(
    await postReset(app, "commit", { code, email: otherAccount.email }),
    403,
    "wrong_reset_code",
  );
});

test("the correct code passes on the fifth attempt", async (t) => {
  const { app, code } = await startReset(t);
  await guessCodes(app, code, 4);
  await postReset(app, "verify", { code });

  assert.equal((await postReset(app, "commit", { code })).statusCode, 200);
});

test("the correct code is refused after 5 wrong attempts", async (t) => {
  const { app, code } = await startReset(t);
  await guessCodes(app, code, 5);

  assertError(
    await postReset(app, "commit", { code }),
    429,
    "reset_code_locked",
  );
});

test("a new code has its own attempts", async (t) => {
  const { app, code, codes } = await startReset(t);
  await guessCodes(app, code, 5);

  await postReset(app, "request");

  assert.equal(
    (await postReset(app, "verify", { code: codes[1] })).statusCode,
    204,
  );
});

test("the sixth code request in a day is refused", async (t) => {
  const { app, clock } = await startReset(t);
  await getConcurrentStatusCodes(4, () => postReset(app, "request"));
  clock.advanceMinutes(23 * 60);

  assertError(
    await postReset(app, "request", { email: email.toUpperCase() }),
    429,
    "too_many_reset_codes",
  );
});

test("an unknown address gets the same responses as a known one", async (t) => {
  const { app, clock } = await startReset(t);
  clock.advanceDays(1);
  const requestCodes = (body) =>
    getConcurrentStatusCodes(6, () => postReset(app, "request", body));

  assert.deepEqual(
    await requestCodes({ email: unknownEmail }),
    await requestCodes({ email }),
  );
});

test("an unknown address gets no mail", async (t) => {
  const { app, codes } = await startReset(t);

  await postReset(app, "request", { email: unknownEmail });

  assert.equal(codes.length, 1);
});

test("a failed delivery does not change the response", async (t) => {
  const mailer = {
    sendMail: () => Promise.reject(new Error("Connection refused")),
  };
  const { app } = await createTestApp(t, {
    mailer,
    config: { LOG_LEVEL: "silent" },
  });
  await createAccount(app, { email });

  assert.equal((await postReset(app, "request")).statusCode, 204);
});

test("a code request returns mail_not_configured without a mailer", async (t) => {
  const { app } = await createTestApp(t);

  assertError(await postReset(app, "request"), 409, "mail_not_configured");
});

test("the purge job deletes expired codes and counters", async (t) => {
  const { app, clock, database } = await startReset(t);
  clock.advanceDays(1);

  await app.context.scheduler.runJob("purgeExpiredCredentials");

  assert.deepEqual(
    await database.queryRows("SELECT * FROM password_reset_codes"),
    [],
  );
  assert.deepEqual(
    await database.queryRows("SELECT * FROM attempt_counters"),
    [],
  );
});
