import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount } from "../support/factories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const profile = { institution: "Lakeside University", bio: "Cell biologist" };

test("PATCH /account changes only the given field, trimmed", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app, profile);
  const original = await requestJson(app, account, "GET /account");

  const updated = await requestJson(app, account, "PATCH /account", {
    displayName: " Ada Weber ",
  });

  assert.deepEqual(updated, { ...original, displayName: "Ada Weber" });
});

test("PATCH /account clears a field that is null or blank", async (t) => {
  const { app } = await createTestApp(t);
  const account = await createAccount(app, profile);

  const { institution, bio } = await requestJson(
    app,
    account,
    "PATCH /account",
    { institution: null, bio: " " },
  );

  assert.deepEqual([institution, bio], [null, null]);
});

test("PATCH /account rejects a blank name", async (t) => {
  const { app } = await createTestApp(t);

  const response = await sendRequest(
    app,
    await createAccount(app),
    "PATCH /account",
    { displayName: " " },
  );

  assertError(response, 400, "validation_failed");
});

test("PATCH /account ignores a plan in the body", async (t) => {
  const { app } = await createTestApp(t);

  const { plan } = await requestJson(
    app,
    await createAccount(app),
    "PATCH /account",
    { plan: "professor" },
  );

  assert.equal(plan, "free");
});
