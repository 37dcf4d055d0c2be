import assert from "node:assert/strict";
import { test } from "node:test";
import countBy from "lodash-es/countBy.js";
import pg from "pg";
import { operations } from "../operations/index.js";
import {
  createTestScenario,
  prepareTestRequest,
  sendOperation,
  standIns,
} from "../operations/testScenario.js";
import { createTestApp } from "../support/testApp.js";

// The number of students and of past sessions in the class.
const ROW_COUNT = 6;

/** Resolves with the number of executions of each SQL text. A total would include unrelated background queries. */
async function countStatements(t, app, operation) {
  const scenario = await createTestScenario(app, {
    studentCount: ROW_COUNT,
    sessionCount: ROW_COUNT,
  });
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
  // The Socket.IO adapter passes SQL strings, one per event.
  const queries = mock.calls
    .map((call) => call.arguments[0])
    .filter((query) => typeof query !== "string");
  return countBy(queries, "text");
}

test("query counts", async (t) => {
  const { app } = await createTestApp(t, standIns);

  for (const operation of operations) {
    await t.test(
      `${operation.operationId} issues no query per student or session`,
      async (t) => {
        const countsByText = await countStatements(t, app, operation);

        assert.deepEqual(
          Object.entries(countsByText).filter(
            ([, count]) => count >= ROW_COUNT,
          ),
          [],
        );
      },
    );
  }
});
