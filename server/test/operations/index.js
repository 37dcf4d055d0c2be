import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { accountOperations } from "./accountOperations.js";
import { analyticsOperations } from "./analyticsOperations.js";
import { classOperations } from "./classOperations.js";
import { libraryOperations } from "./libraryOperations.js";
import { runOperations } from "./runOperations.js";
import { sessionOperations } from "./sessionOperations.js";

/**
 * How to call one operation in a scenario, and who may. The authorization, input, query count and
 * log tests, and the route benchmark, all iterate over these entries.
 *
 * @typedef {object} OperationEntry
 * @property {string[]} roles The roles whose request succeeds.
 * @property {string} [prerequisite] An operationId to call first; `getBody` receives its response.
 * @property {(scenario) => object} [getParams] Overrides `scenario.params`.
 * @property {(scenario) => object} [getQuery]
 * @property {(scenario, prerequisiteResponse) => object} [getBody]
 * @property {boolean} [deletesClass] The class does not exist afterwards.
 * @property {boolean} [requiresStandIn] Needs a mailer or a receipt verifier.
 */

/** @type {Record<string, OperationEntry>} */
export const entriesByOperationId = {
  ...accountOperations,
  ...classOperations,
  ...sessionOperations,
  ...libraryOperations,
  ...runOperations,
  ...analyticsOperations,
};

const openApi = JSON.parse(
  readFileSync(new URL("../../openapi.json", import.meta.url)),
);

/** Every operation of openapi.json, merged with its entry. */
export const operations = Object.entries(openApi.paths).flatMap(
  ([path, definitionsByMethod]) =>
    Object.entries(definitionsByMethod).map(
      ([method, { operationId, parameters = [], requestBody }]) => ({
        operationId,
        method: method.toUpperCase(),
        path: path.replace("/api/v1", ""),
        parameters,
        bodySchema: requestBody?.content["application/json"].schema,
        ...entriesByOperationId[operationId],
      }),
    ),
);

export function formatRoute({ method, path }, { params, query }) {
  const resolvedPath = path.replace(/{(\w+)}/g, (placeholder, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return `${method} ${resolvedPath}?${new URLSearchParams(query)}`;
}

/** Calls the prerequisites through `requestJson(actor, route, body)`, and resolves with a valid `{ params, query, body }`. */
export async function prepareRequest(operation, scenario, requestJson) {
  let prerequisiteResponse;
  if (operation.prerequisite) {
    const prerequisite = operations.find(
      ({ operationId }) => operationId === operation.prerequisite,
    );
    assert.ok(
      prerequisite,
      `Unknown prerequisite "${operation.prerequisite}".`,
    );
    const request = await prepareRequest(prerequisite, scenario, requestJson);
    prerequisiteResponse = await requestJson(
      scenario.actors.owner,
      formatRoute(prerequisite, request),
      request.body,
    );
  }
  return {
    params: { ...scenario.params, ...operation.getParams?.(scenario) },
    query: operation.getQuery?.(scenario) ?? {},
    body:
      operation.bodySchema &&
      ((await operation.getBody?.(scenario, prerequisiteResponse)) ?? {}),
  };
}
