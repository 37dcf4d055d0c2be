import assert from "node:assert/strict";
import { test } from "node:test";
import { createClass, createStudent } from "../support/factories.js";
import { assertError } from "../support/requests.js";
import { createClosedQuestion } from "../support/runFactories.js";
import { createTestApp } from "../support/testApp.js";

test("an excused student has no score", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app);

  await client.request(owner, `PUT /students/${student.id}/excusal`, {
    excused: true,
  });

  const [{ excused, score }] = (await client.getResults()).items;
  assert.deepEqual([excused, score], [true, null]);
});

test("removing an excusal restores the score", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner, student } = await createClosedQuestion(app);
  const route = `PUT /students/${student.id}/excusal`;
  await client.request(owner, route, { excused: true });

  await client.request(owner, route, { excused: false });

  assert.equal(await client.getScore(student), 0);
});

test("a student of another class cannot be excused", async (t) => {
  const { app } = await createTestApp(t);
  const { client, owner } = await createClosedQuestion(app);
  const student = await createStudent(app, await createClass(app, owner));

  assertError(
    await client.send(owner, `PUT /students/${student.id}/excusal`, {
      excused: true,
    }),
    404,
    "not_found",
  );
});
