import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import set from "lodash-es/set.js";
import { parseQrPayload } from "../../src/modules/sessions/checkInCodes.js";
import { operations } from "../operations/index.js";
import {
  createTestScenario,
  prepareTestRequest,
  sendOperation,
  standIns,
} from "../operations/testScenario.js";
import { createTestApp } from "../support/testApp.js";

const SEED = 20270111;
const RANDOM_RUN_COUNT = 20;
const OVERSIZED_TEXT = "x".repeat(2 ** 21);
const encodeCursor = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");

const MALFORMED_VALUES = [
  ...[null, true, [], [null], [[]], [-1], [2 ** 31], {}],
  ...[
    "",
    " ",
    "a\0b",
    "a\ud800",
    "%",
    "\\",
    "'); --",
    "a:* & !|(",
    "x".repeat(5000),
  ],
  ...[-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    "2027-02-30",
    "0000-01-01",
    "1000-01-01",
    "2999-12-31",
    "2027-01-01T23:59:60Z",
    "1000-01-01T00:00:00+14:00",
    "+275760-09-13T00:00:00Z",
  ],
  ...["Mars/Olympus", "+25:00", "00000000-0000-0000-0000-000000000000"],
  ...[encodeCursor([1e308, "\0"]), encodeCursor({}), encodeCursor([2 ** 53])],
];

function listSchemaPaths(schema, path) {
  const childPaths = Object.entries(schema.properties ?? {}).flatMap(
    ([name, child]) => listSchemaPaths(child, `${path}.${name}`),
  );
  return [
    path,
    ...childPaths,
    ...(schema.items ? listSchemaPaths(schema.items, `${path}[0]`) : []),
  ];
}

/** Returns a lodash path for each parameter and body field of `operation`. */
function listInputPaths({ parameters, bodySchema }) {
  return [
    ...parameters.map(
      (parameter) =>
        `${parameter.in === "path" ? "params" : "query"}.${parameter.name}`,
    ),
    ...(bodySchema ? listSchemaPaths(bodySchema, "body").slice(1) : []),
  ];
}

test("malformed input", async (t) => {
  const { app } = await createTestApp(t, standIns);
  const randomValue = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.double(),
    fc.integer(),
    fc.array(fc.nat(9)),
    fc.uuid(),
  );

  for (const operation of operations) {
    const inputPaths = listInputPaths(operation);
    if (inputPaths.length === 0) continue;

    await t.test(`${operation.operationId} returns no 5xx`, async () => {
      const scenario = await createTestScenario(app);
      const validRequest = await prepareTestRequest(app, operation, scenario);
      const examples = inputPaths.flatMap((path) =>
        MALFORMED_VALUES.map((value) => [path, value]),
      );
      if (operation.bodySchema) examples.push(["body.padding", OVERSIZED_TEXT]);

      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...inputPaths),
          randomValue,
          async (path, value) => {
            const request = set(structuredClone(validRequest), path, value);
            const response = await sendOperation(
              app,
              scenario.actors[operation.roles[0]],
              operation,
              request,
            );
            assert.ok(response.statusCode < 500, response.body);
          },
        ),
        {
          seed: SEED,
          examples,
          numRuns: examples.length + RANDOM_RUN_COUNT,
          endOnFailure: true,
        },
      );
    });
  }
});

test("parseQrPayload returns null for three arbitrary segments", () => {
  const segment = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.uuid(),
    fc.bigInt().map(String),
  );
  const invalidSignature = fc.string({ unit: "binary", maxLength: 10 });

  fc.assert(
    fc.property(segment, segment, invalidSignature, (...segments) => {
      assert.equal(parseQrPayload(segments.join(".")), null);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
