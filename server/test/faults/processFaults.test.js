import assert from "node:assert/strict";
import { test } from "node:test";
import difference from "lodash-es/difference.js";
import { sendBurst } from "../support/httpClient.js";
import { waitUntil } from "../support/waitUntil.js";
import { createFaultFixture, sendBurstWithFault } from "./faultFixture.js";

for (const burstName of ["check-in", "answer"]) {
  test(`SIGKILL loses no acknowledged ${burstName}`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];

    const { acknowledgedIds } = await sendBurstWithFault(fixture, burst, () =>
      fixture.server.stop("SIGKILL"),
    );

    assert.ok(acknowledgedIds.length > 0);
    assert.deepEqual(
      difference(acknowledgedIds, await burst.findStoredIds()),
      [],
    );
  });

  test(`retrying every ${burstName} after SIGKILL stores one row per student`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];
    const { client } = await fixture.startAnotherServer();
    await sendBurstWithFault(fixture, burst, () =>
      fixture.server.stop("SIGKILL"),
    );

    await sendBurst(fixture.students, (student) =>
      client.sendRequest(student, burst.route, burst.body),
    );

    assert.deepEqual(
      await burst.findStoredIds(),
      fixture.students.map((student) => student.id).sort(),
    );
  });

  test(`SIGTERM acknowledges every queued ${burstName} and exits with status 0`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];

    const { acknowledgedIds, faultResult: exitCode } = await sendBurstWithFault(
      fixture,
      burst,
      () => fixture.server.stop("SIGTERM"),
    );

    assert.equal(exitCode, 0);
    assert.deepEqual(await burst.findStoredIds(), acknowledgedIds);
  });
}

test("a deadline that passes while the server is down closes the question after a restart", async (t) => {
  const { server, database, startAnotherServer } = await createFaultFixture(t);
  await server.stop("SIGKILL");
  const closesAt = new Date();
  await database.execute("UPDATE run_questions SET closes_at = $1", [closesAt]);

  await startAnotherServer();

  const question = await waitUntil(() =>
    database.queryRow(
      "SELECT closed_at FROM run_questions WHERE closed_at IS NOT NULL",
    ),
  );
  assert.deepEqual(question.closedAt, closesAt);
});
