/** Logs route patterns instead of URLs and omits driver error fields, since both can contain secrets. */
export function getLoggerOptions(level) {
  return {
    level,
    serializers: {
      req: (request) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack,
      }),
    },
  };
}

/** An `onResponse` hook. Successful requests log at `debug`, so a check-in burst writes nothing by default. */
export function logResponse(request, reply, done) {
  const { statusCode, elapsedTime } = reply;
  const level = statusCode < 400 ? "debug" : "info";
  request.log[level](
    { req: request, statusCode, durationMs: Math.round(elapsedTime) },
    "Request completed",
  );
  done();
}
