import assert from "node:assert/strict";
import { test } from "node:test";
import difference from "lodash-es/difference.js";
import { getAccountRoom } from "../../src/realtime/rooms.js";
import { queryCluster } from "../support/databases.js";
import { isSuccess, sendBurst } from "../support/httpClient.js";
import { openSocket } from "../support/sockets.js";
import { waitUntil } from "../support/waitUntil.js";
import {
  APPLICATION_NAME,
  createFaultFixture,
  sendBurstWithFault,
  STUDENT_COUNT,
} from "./faultFixture.js";

/** Returns functions that drop and refuse the server's database connections, and accept them again. */
async function createOutageControls({ database }) {
  const { name } = await database.queryRow("SELECT current_database() AS name");
  return {
    async startOutage() {
      await queryCluster(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await queryCluster(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND application_name = $2",
        [name, APPLICATION_NAME],
      );
    },
    endOutage: () =>
      queryCluster(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
}

async function sendBurstWithOutage(fixture, burst) {
  const { startOutage, endOutage } = await createOutageControls(fixture);
  return sendBurstWithFault(fixture, burst, startOutage).finally(endOutage);
}

for (const burstName of ["check-in", "answer"]) {
  test(`during a database outage each ${burstName} is stored or refused with 503`, async (t) => {
    const fixture = await createFaultFixture(t);
    const burst = fixture.bursts[burstName];

    const { statusCodes, acknowledgedIds } = await sendBurstWithOutage(
      fixture,
      burst,
    );

    assert.deepEqual(statusCodes, new Set([201, 503]));
    assert.deepEqual(
      difference(acknowledgedIds, await burst.findStoredIds()),
      [],
    );
  });

  test(`after a database outage the same process stores every retried ${burstName}`, async (t) => {
    const fixture = await createFaultFixture(t);
    const { client } = fixture.server;
    const burst = fixture.bursts[burstName];
    await sendBurstWithOutage(fixture, burst);
    await waitUntil(async () =>
      isSuccess(await client.sendRequest(null, "GET /ready")),
    );

    await sendBurst(fixture.students, (student) =>
      client.sendRequest(student, burst.route, burst.body),
    );

    assert.equal((await burst.findStoredIds()).length, STUDENT_COUNT);
  });
}

test("GET /ready returns 503 during a database outage", async (t) => {
  const fixture = await createFaultFixture(t);
  const { startOutage, endOutage } = await createOutageControls(fixture);
  await startOutage();

  const response = await fixture.server.client
    .sendRequest(null, "GET /ready")
    .finally(endOutage);

  assert.equal(response.statusCode, 503);
});

test("events from another process arrive again after each of two database outages", async (t) => {
  const fixture = await createFaultFixture(t);
  const { app, owner, server } = fixture;
  const { startOutage, endOutage } = await createOutageControls(fixture);
  const socket = await openSocket(server.origin, {
    authToken: owner.authToken,
  });
  t.after(() => socket.disconnect());
  const receivedOutageNumbers = new Set();
  socket.on("class:update", ({ outageNumber }) =>
    receivedOutageNumbers.add(outageNumber),
  );

  // The adapter's pool has two slots, so one leaked slot per outage would block the second recovery.
  for (const outageNumber of [1, 2]) {
    await startOutage();
    await endOutage();
    await waitUntil(() => {
      app.context.realtime.emitEvent(getAccountRoom(owner.id), "class:update", {
        outageNumber,
      });
      return receivedOutageNumbers.has(outageNumber);
    });
  }

  assert.deepEqual(receivedOutageNumbers, new Set([1, 2]));
});
