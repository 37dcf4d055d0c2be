import Ajv from "ajv";
import addFormats from "ajv-formats";
import openApi from "../../server/openapi.json";

const ajv = new Ajv({
  strict: false,
  formats: { text: true, "non-blank-text": /\S/, "time-zone": true },
});
addFormats(ajv);
const queryAjv = new Ajv({
  strict: false,
  coerceTypes: true,
  formats: ajv.formats,
});

const operations = Object.entries(openApi.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
      pathPattern: new RegExp(`^${path.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`),
    })),
);

function assertValid(validator, schema, value, description) {
  if (!validator.validate(schema, value)) {
    throw new Error(
      `${description} violates openapi.json: ${validator.errorsText()}`,
    );
  }
}

export function assertOperationExists(operationId) {
  if (!operations.some((operation) => operation.operationId === operationId)) {
    throw new Error(`openapi.json has no operationId "${operationId}".`);
  }
}

/** A static path wins over a parameterized one, as in Fastify. */
export function findOperation(method, pathname) {
  const candidates = operations.filter(
    (operation) =>
      operation.method === method && operation.pathPattern.test(pathname),
  );
  const operation =
    candidates.find(({ path }) => path === pathname) ?? candidates[0];
  if (!operation) {
    throw new Error(`openapi.json has no route ${method} ${pathname}.`);
  }
  return operation;
}

export function assertValidRequest(
  { operationId, parameters = [], requestBody },
  { params, query, body },
) {
  for (const parameter of parameters) {
    const value = (parameter.in === "path" ? params : query)[parameter.name];
    if (value !== undefined || parameter.required) {
      assertValid(
        queryAjv,
        parameter.schema,
        value,
        `Parameter ${parameter.name} of ${operationId}`,
      );
    }
  }
  if (requestBody) {
    assertValid(
      ajv,
      requestBody.content["application/json"].schema,
      body ?? null,
      `The request of ${operationId}`,
    );
  }
}

export function assertValidResponse(
  { operationId, responses },
  { statusCode, body },
) {
  const schema =
    statusCode >= 400
      ? openApi.components.schemas.Error
      : responses[statusCode].content?.["application/json"]?.schema;
  if (schema) assertValid(ajv, schema, body, `The response of ${operationId}`);
}

export function assertValidEvent(eventName, payload) {
  const schema =
    openApi.components.schemas.SocketEvents.properties[eventName] ?? false;
  assertValid(ajv, schema, payload, `Event ${eventName}`);
}
