import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createFaultFixture,
  sendBurstWithFault,
  STUDENT_COUNT,
} from "./faultFixture.js";

/** Sends the owner's `route` during the burst, and asserts that no request fails with 5xx. */
async function sendBurstWithWrite(fixture, burst, route) {
  const result = await sendBurstWithFault(fixture, burst, () =>
    fixture.server.client.requestJson(fixture.owner, route),
  );
  assert.ok(
    Math.max(...result.statusCodes) < 500,
    `Status codes: ${[...result.statusCodes]}`,
  );
  return result;
}

test("ending a session during a burst marks exactly the unacknowledged students absent", async (t) => {
  const fixture = await createFaultFixture(t);
  const burst = fixture.bursts["check-in"];

  const { acknowledgedIds } = await sendBurstWithWrite(
    fixture,
    burst,
    `POST /sessions/${fixture.sessionId}/end`,
  );

  const absentCount = await fixture.database.execute(
    "SELECT FROM attendance_records WHERE status = 'absent'",
  );
  assert.deepEqual(await burst.findStoredIds(), acknowledgedIds);
  assert.equal(absentCount, STUDENT_COUNT - acknowledgedIds.length);
});

test("closing a question during a burst stores exactly the acknowledged answers", async (t) => {
  const fixture = await createFaultFixture(t);
  const burst = fixture.bursts.answer;

  const { acknowledgedIds } = await sendBurstWithWrite(
    fixture,
    burst,
    `POST /runs/${fixture.runId}/questions/0/close`,
  );

  assert.deepEqual(await burst.findStoredIds(), acknowledgedIds);
});

for (const burstName of ["check-in", "answer"]) {
  test(`a class deleted during a burst keeps every acknowledged ${burstName} in its backup`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];

    const { acknowledgedIds } = await sendBurstWithWrite(
      fixture,
      burst,
      `DELETE /classes/${fixture.classRecord.id}`,
    );

    assert.deepEqual(await burst.findStoredIds(), acknowledgedIds);
  });

  test(`a class deleted without backup during a burst leaves no ${burstName}`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];
    await fixture.database.execute(
      "UPDATE accounts SET plan = 'free' WHERE id = $1",
      [fixture.owner.id],
    );

    await sendBurstWithWrite(
      fixture,
      burst,
      `DELETE /classes/${fixture.classRecord.id}`,
    );

    assert.deepEqual(await burst.findStoredIds(), []);
  });
}
