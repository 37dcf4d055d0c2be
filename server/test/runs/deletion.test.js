import assert from "node:assert/strict";
import { test } from "node:test";
import { createAssistant } from "../support/factories.js";
import { assertError } from "../support/requests.js";
import { countResponses, createLiveRun } from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

test("deleting an ended run removes its responses", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, student, client } = await createLiveRun(app);
  await client.submitAnswer(student, await client.openQuestion());
  await client.endRun();

  await client.request(owner, "DELETE /");

  assert.equal(await countResponses(app), 0);
});

test("an open run cannot be deleted", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, client } = await createLiveRun(app);

  assertError(await client.send(owner, "DELETE /"), 409, "run_not_ended");
});

test("an assistant cannot delete a run", async (t) => {
  const { app } = await createTestApp(t);
  const { classRecord, client } = await createLiveRun(app);
  await client.endRun();

  assertError(
    await client.send(await createAssistant(app, classRecord), "DELETE /"),
    403,
    "owner_only",
  );
});
