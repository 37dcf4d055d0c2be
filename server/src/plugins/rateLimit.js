import rateLimit from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { MS_PER_MINUTE } from "../lib/time.js";
import { createRateLimitError } from "../modules/attempts/service.js";

const MAX_REQUESTS_PER_ACCOUNT = 6000;
// A lecture hall shares one IP address.
const MAX_ANONYMOUS_REQUESTS_PER_ADDRESS = 20_000;

export default fastifyPlugin(
  async (app) => {
    await app.register(rateLimit, {
      timeWindow: MS_PER_MINUTE,
      keyGenerator: (request) => request.accountId ?? request.ip,
      max: (request) =>
        request.accountId
          ? MAX_REQUESTS_PER_ACCOUNT
          : MAX_ANONYMOUS_REQUESTS_PER_ADDRESS,
      addHeadersOnExceeding: {
        "x-ratelimit-limit": false,
        "x-ratelimit-remaining": false,
        "x-ratelimit-reset": false,
      },
      errorResponseBuilder: (request, { ttl }) => createRateLimitError(ttl),
    });
  },
  { name: "rateLimit", dependencies: ["authentication"] },
);
