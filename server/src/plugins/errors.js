import fastifyPlugin from "fastify-plugin";
import { isTransientError, isWriteConflict } from "../database/errors.js";
import { ApiError, createNotFoundError } from "../lib/errors.js";

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, keyword, params }] = error.validation;
    return new ApiError(400, "validation_failed", error.message, {
      path: instancePath,
      keyword,
      ...params,
    });
  }
  if (error.statusCode === 413) {
    const maxBytes = request.routeOptions.bodyLimit;
    return new ApiError(
      413,
      "body_too_large",
      `The request body exceeds ${maxBytes} bytes.`,
      { maxBytes },
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, "bad_request", error.message);
  }
  if (isWriteConflict(error)) {
    return new ApiError(
      409,
      "conflict",
      "The request conflicts with another write.",
    );
  }
  if (isTransientError(error)) {
    return new ApiError(
      503,
      "service_unavailable",
      "The service is unavailable; retry the request.",
    );
  }
  return new ApiError(
    500,
    "internal_error",
    "The server failed to process the request.",
  );
}

export default fastifyPlugin(
  async (app) => {
    app.setErrorHandler((error, request, reply) => {
      const { statusCode, code, message, details } = toApiError(error, request);
      if (statusCode >= 500) {
        request.log.error({ err: error, req: request }, "Request failed");
      }
      return reply.code(statusCode).send({ code, message, details });
    });

    app.setNotFoundHandler(() => {
      throw createNotFoundError();
    });
  },
  { name: "errors" },
);
