import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../support/factories.js";
import {
  assertError,
  getStatusCodes,
  requestJson,
  sendRequest,
} from "../support/requests.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t) {
  const { app, clock, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app);
  const classPath = `/classes/${classRecord.id}`;
  const invite = await requestJson(
    app,
    owner,
    `POST ${classPath}/assistant-invites`,
    {},
  );
  const account = await createAccount(app);
  const postRedeem = (actor, code = invite.code) =>
    sendRequest(app, actor, "POST /assistant-invites/redeem", { code });
  return {
    app,
    clock,
    database,
    owner,
    classPath,
    invite,
    account,
    postRedeem,
  };
}

test("redeeming a lowercase code lists the class with role assistant", async (t) => {
  const { app, owner, invite, account, postRedeem } = await createFixture(t);
  await createClass(app, owner, { name: "Genetics" });

  await postRedeem(account, invite.code.toLowerCase());

  const { items } = await requestJson(app, account, "GET /classes");
  assert.deepEqual(
    items.map(({ name, role }) => [name, role]),
    [["Biology 101", "assistant"]],
  );
});

test("a redeemed invite is replaced by the assistant in the owner's list", async (t) => {
  const { app, owner, classPath, account, postRedeem } = await createFixture(t);
  await postRedeem(account);

  const { items, invites } = await requestJson(
    app,
    owner,
    `GET ${classPath}/assistants`,
  );

  assert.deepEqual([items.map((item) => item.id), invites], [[account.id], []]);
});

test("concurrent redemptions of one invite admit one account", async (t) => {
  const { app, postRedeem } = await createFixture(t);
  const accounts = await Promise.all(
    Array.from({ length: 3 }, () => createAccount(app)),
  );

  const responses = await Promise.all(
    accounts.map((account) => postRedeem(account)),
  );

  assert.deepEqual(getStatusCodes(responses), [200, 404, 404]);
});

test("a retried redemption succeeds", async (t) => {
  const { account, postRedeem } = await createFixture(t);
  await postRedeem(account);

  assert.equal((await postRedeem(account)).statusCode, 200);
});

test("an invite expires after 7 days", async (t) => {
  const { clock, account, postRedeem } = await createFixture(t);
  clock.advanceDays(7);

  assertError(await postRedeem(account), 404, "invite_not_found");
});

test("a revoked invite is refused", async (t) => {
  const { app, owner, classPath, invite, account, postRedeem } =
    await createFixture(t);

  await requestJson(
    app,
    owner,
    `DELETE ${classPath}/assistant-invites/${invite.id}`,
  );

  assertError(await postRedeem(account), 404, "invite_not_found");
});

test("the owner cannot redeem an invite", async (t) => {
  const { owner, postRedeem } = await createFixture(t);

  assertError(await postRedeem(owner), 409, "is_class_owner");
});

test("10 wrong invite codes block the account", async (t) => {
  const { account, postRedeem } = await createFixture(t);
  await Promise.all(
    Array.from({ length: 10 }, () => postRedeem(account, "00000000")),
  );

  assertError(await postRedeem(account), 429, "too_many_attempts");
});

test("a retried invite creation with the same id returns the same code", async (t) => {
  const { app, owner, classPath, invite } = await createFixture(t);

  assert.deepEqual(
    await requestJson(app, owner, `POST ${classPath}/assistant-invites`, {
      id: invite.id,
    }),
    invite,
  );
});

test("a class has at most 20 open invites", async (t) => {
  const { app, owner, classPath } = await createFixture(t);
  const postInvite = () =>
    sendRequest(app, owner, `POST ${classPath}/assistant-invites`, {});
  await Promise.all(Array.from({ length: 19 }, postInvite));

  assertError(await postInvite(), 409, "too_many_invites");
});

test("an assistant cannot invite another assistant", async (t) => {
  const { app, classPath, account, postRedeem } = await createFixture(t);
  await postRedeem(account);

  assertError(
    await sendRequest(app, account, `POST ${classPath}/assistant-invites`, {}),
    403,
    "owner_only",
  );
});

test("a removed assistant cannot redeem the same invite again", async (t) => {
  const { app, owner, classPath, account, postRedeem } = await createFixture(t);
  await postRedeem(account);

  await requestJson(app, owner, `DELETE ${classPath}/assistants/${account.id}`);

  assertError(await postRedeem(account), 404, "invite_not_found");
});

test("removing an assistant disconnects their socket", async (t) => {
  const { app, owner, classPath, account, postRedeem } = await createFixture(t);
  await postRedeem(account);
  const disconnection = waitForEvent(
    await connectSocket(t, app, account),
    "disconnect",
  );

  await requestJson(app, owner, `DELETE ${classPath}/assistants/${account.id}`);

  assert.equal(await disconnection, "io server disconnect");
});

test("an assistant who leaves loses access to the class", async (t) => {
  const { app, classPath, account, postRedeem } = await createFixture(t);
  await postRedeem(account);

  await requestJson(app, account, `POST ${classPath}/leave`);

  assertError(
    await sendRequest(app, account, `GET ${classPath}`),
    404,
    "not_found",
  );
});

test("purgeExpiredInvites deletes only expired invites", async (t) => {
  const { app, clock, database, owner, classPath } = await createFixture(t);
  clock.advanceDays(7);
  const { id } = await requestJson(
    app,
    owner,
    `POST ${classPath}/assistant-invites`,
    {},
  );

  await app.context.scheduler.runJob("purgeExpiredInvites");

  assert.deepEqual(
    await database.queryRows("SELECT id FROM assistant_invites"),
    [{ id }],
  );
});
