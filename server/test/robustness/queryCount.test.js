import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { operations } from "../operations/index.js";
import {
  createTestScenario,
  prepareTestRequest,
  sendOperation,
  standIns,
} from "../operations/testScenario.js";
import { createTestApp } from "../support/testApp.js";

async function countQueries(t, app, operation, scenarioOptions) {
  const scenario = await createTestScenario(app, scenarioOptions);
  const request = await prepareTestRequest(app, operation, scenario);
  const { mock } = t.mock.method(pg.Client.prototype, "query");

  const response = await sendOperation(
    app,
    scenario.actors[operation.roles[0]],
    operation,
    request,
  );

  mock.restore();
  assert.ok(response.statusCode < 300, response.body);
  // The Socket.IO adapter passes SQL strings, and publishes after the response.
  return mock.calls.filter((call) => typeof call.arguments[0] !== "string")
    .length;
}

test("query counts", async (t) => {
  const { app } = await createTestApp(t, standIns);

  for (const operation of operations) {
    await t.test(
      `${operation.operationId} issues no query per student or session`,
      async (t) => {
        const smallCount = await countQueries(t, app, operation, {
          studentCount: 2,
          sessionCount: 1,
        });

        const largeCount = await countQueries(t, app, operation, {
          studentCount: 8,
          sessionCount: 3,
        });

        assert.ok(
          largeCount <= smallCount,
          `${smallCount} queries grew to ${largeCount}`,
        );
      },
    );
  }
});
