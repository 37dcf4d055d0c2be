import assert from "node:assert/strict";
import { test } from "node:test";
import { getAccountRoom, getRoom } from "../../src/realtime/rooms.js";
import { ACCOUNTS } from "../operations/roles.js";
import { createTestScenario } from "../operations/testScenario.js";
import {
  connectSocket,
  openSocket,
  subscribeSocket,
  waitForEvent,
} from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

const EXPECTED_AUDIENCES = {
  owner: ["staff"],
  assistant: ["staff"],
  student: ["students"],
};

/** Subscribes `actor`, sends an event to each room of the resource, and resolves with the audiences that it reached. */
async function findAudiences(t, app, { actor, resourceType, resourceId }) {
  const { realtime } = app.context;
  const socket = await connectSocket(t, app, actor);
  await subscribeSocket(socket, resourceType, resourceId);

  const audiences = [];
  socket.on("class:update", ({ audience }) => audiences.push(audience));
  for (const audience of ["staff", "students", "displays"]) {
    realtime.emitEvent(
      getRoom(resourceType, resourceId, audience),
      "class:update",
      { audience },
    );
  }
  // Events arrive in order, so this one marks the end.
  realtime.emitEvent(
    getAccountRoom(actor.accountId ?? actor.id),
    "enrollment:update",
    {},
  );
  await waitForEvent(socket, "enrollment:update");
  return audiences;
}

for (const resourceType of ["class", "session", "run"]) {
  for (const role of ACCOUNTS) {
    const expectedAudiences = EXPECTED_AUDIENCES[role] ?? [];

    test(`subscribing to a ${resourceType} as ${role} joins rooms [${expectedAudiences}]`, async (t) => {
      const { app } = await createTestApp(t);
      const { actors, params } = await createTestScenario(app);

      const audiences = await findAudiences(t, app, {
        actor: actors[role],
        resourceType,
        resourceId: params[`${resourceType}Id`],
      });

      assert.deepEqual(audiences, expectedAudiences);
    });
  }
}

for (const role of ["anonymous", "display"]) {
  test(`the account namespace refuses a socket of role ${role}`, async (t) => {
    const { app } = await createTestApp(t);
    const { actors } = await createTestScenario(app);

    await assert.rejects(connectSocket(t, app, actors[role]), {
      message: "invalid_token",
    });
  });
}

for (const role of ["anonymous", ...ACCOUNTS]) {
  test(`the display namespace refuses a socket of role ${role}`, async (t) => {
    const { app } = await createTestApp(t);
    const { actors } = await createTestScenario(app);

    const connection = openSocket(`${app.listeningOrigin}/display`, {
      displayToken: actors[role]?.authToken,
    });

    await assert.rejects(connection, { message: /^invalid_.*token$/ });
  });
}
