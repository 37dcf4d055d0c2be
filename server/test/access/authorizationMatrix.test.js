import assert from "node:assert/strict";
import { test } from "node:test";
import difference from "lodash-es/difference.js";
import { entriesByOperationId, operations } from "../operations/index.js";
import { ALL_ROLES } from "../operations/roles.js";
import {
  createTestScenario,
  prepareTestRequest,
  sendOperation,
  standIns,
} from "../operations/testScenario.js";
import { createTestApp } from "../support/testApp.js";

const NON_MEMBER_ROLES = ["anonymous", "otherInstructor"];
const REFUSAL_STATUS_CODES = [401, 403, 404];
// The owner is also refused actions on their own resources, such as following their own profile.
const OWNER_REFUSAL_STATUS_CODES = [...REFUSAL_STATUS_CODES, 400, 409];

/** Resolves with `sendAs(role)` for a new scenario. */
async function prepareOperation(app, operation) {
  const scenario = await createTestScenario(app);
  const request = await prepareTestRequest(app, operation, scenario);
  return (role) =>
    sendOperation(app, scenario.actors[role], operation, request);
}

test("every operation of openapi.json has an entry", () => {
  assert.deepEqual(
    new Set(Object.keys(entriesByOperationId)),
    new Set(operations.map(({ operationId }) => operationId)),
  );
});

test("authorization matrix", async (t) => {
  const { app } = await createTestApp(t, standIns);

  for (const operation of operations) {
    await t.test(
      `${operation.operationId} allows only ${operation.roles?.join(", ")}`,
      async () => {
        let sendAs = await prepareOperation(app, operation);

        for (const role of difference(ALL_ROLES, operation.roles)) {
          const { statusCode } = await sendAs(role);
          const expectedCodes =
            role === "owner"
              ? OWNER_REFUSAL_STATUS_CODES
              : REFUSAL_STATUS_CODES;
          assert.ok(
            expectedCodes.includes(statusCode),
            `${role} received ${statusCode}`,
          );
        }

        for (const [index, role] of operation.roles.entries()) {
          // A successful write changes the scenario.
          if (index > 0 && operation.method !== "GET") {
            sendAs = await prepareOperation(app, operation);
          }
          const { statusCode, body } = await sendAs(role);
          assert.ok(
            statusCode < 300,
            `${role} received ${statusCode}: ${body}`,
          );
        }
      },
    );
  }
});

test("no GET response to a non-member contains an identifier of the class", async (t) => {
  const { app } = await createTestApp(t);
  const scenario = await createTestScenario(app);
  const { classId, sessionId, runId, studentId, fileKey } = scenario.params;
  const privatePattern = new RegExp(
    [
      classId,
      sessionId,
      runId,
      studentId,
      fileKey,
      scenario.classRecord.joinCode,
    ].join("|"),
  );

  for (const operation of operations.filter(
    ({ method, prerequisite }) => method === "GET" && !prerequisite,
  )) {
    const request = await prepareTestRequest(app, operation, scenario);
    for (const role of NON_MEMBER_ROLES) {
      const { body } = await sendOperation(
        app,
        scenario.actors[role],
        operation,
        request,
      );
      assert.doesNotMatch(
        body,
        privatePattern,
        `${operation.operationId} as ${role}: ${body}`,
      );
    }
  }
});
