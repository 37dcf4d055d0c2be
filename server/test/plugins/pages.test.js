import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { assertError } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

test("the activity page links to the student app", async (t) => {
  const { app } = await createTestApp(t);
  const activityId = randomUUID();

  const { body } = await app.inject(`/activities/${activityId}`);

  assert.ok(body.includes(`href="rostrum-student://activities/${activityId}"`));
});

test("the activity page refuses an activityId that is not a UUID", async (t) => {
  const { app } = await createTestApp(t);

  assertError(await app.inject("/activities/%22%3E"), 400, "validation_failed");
});

test("GET /display serves the page with a policy that allows only its own origin", async (t) => {
  const { app } = await createTestApp(t);

  const response = await app.inject("/display");

  assert.match(response.body, /<title>Rostrum display<\/title>/);
  assert.match(
    response.headers["content-security-policy"],
    /^default-src 'self';/,
  );
});
