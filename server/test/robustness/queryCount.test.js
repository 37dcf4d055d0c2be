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

// One query per student or per session would exceed MAX_QUERY_COUNT.
const ROW_COUNT = 30;
const MAX_QUERY_COUNT = 24;

test(`query counts with ${ROW_COUNT} students`, async (t) => {
  const { app } = await createTestApp(t, standIns);
  const readScenario = await createTestScenario(app, {
    studentCount: ROW_COUNT,
    sessionCount: ROW_COUNT,
  });

  for (const operation of operations) {
    await t.test(
      `${operation.operationId} issues no query per row`,
      async (t) => {
        const isReadOnly =
          operation.method === "GET" && !operation.prerequisite;
        const scenario = isReadOnly
          ? readScenario
          : await createTestScenario(app, { studentCount: ROW_COUNT });
        const request = await prepareTestRequest(app, operation, scenario);
        const { mock } = t.mock.method(pg.Client.prototype, "query");

        const response = await sendOperation(
          app,
          scenario.actors[operation.roles[0]],
          operation,
          request,
        );

        assert.ok(response.statusCode < 300, response.body);
        assert.ok(
          mock.callCount() <= MAX_QUERY_COUNT,
          `${mock.callCount()} queries`,
        );
      },
    );
  }
});
