import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import fastifyPlugin from "fastify-plugin";
import { defineObject, stringSchema } from "../lib/schemas.js";

const errorSchema = defineObject(
  { code: stringSchema, message: stringSchema },
  { details: { type: "object", additionalProperties: true } },
);

function describeOperation({ schema, url, route }) {
  if (!schema?.operationId) return { url, schema: { hide: true } };
  return {
    url,
    schema: {
      ...(route.config?.isPublic && { security: [] }),
      ...schema,
      response: {
        ...schema.response,
        default: { description: "Error", $ref: "Error#" },
      },
    },
  };
}

export default fastifyPlugin(
  async (app) => {
    app.addSchema({ $id: "Error", ...errorSchema });

    await app.register(swagger, {
      openapi: {
        openapi: "3.1.0",
        info: {
          title: "Rostrum API",
          version: "1",
          description:
            "The `SocketEvents` schema maps each Socket.IO event name to its payload.",
        },
        security: [{ authToken: [] }],
        components: {
          securitySchemes: {
            authToken: { type: "http", scheme: "bearer" },
            displayToken: { type: "http", scheme: "bearer" },
          },
        },
      },
      refResolver: { buildLocalReference: (schema) => schema.$id },
      transform: describeOperation,
      transformObject({ openapiObject }) {
        openapiObject.components.schemas.SocketEvents = defineObject(
          app.context.realtime.eventSchemas,
        );
        return openapiObject;
      },
    });

    await app.register(swaggerUi, { routePrefix: "/docs", staticCSP: true });
  },
  { name: "openApi" },
);
