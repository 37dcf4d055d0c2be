import fastifyPlugin from "fastify-plugin";
import { addMilliseconds } from "../lib/time.js";
import {
  createAuthenticator,
  getBearerToken,
} from "../modules/auth/authenticator.js";

/**
 * Sets `accountId` and `tokenHash` unless the route has `config.isPublic`, and `receivedAt` on every request.
 * `receivedAt` includes the wait for the body, which the client controls, and excludes the token lookup.
 */
export default fastifyPlugin(
  async (app) => {
    const { context } = app;
    context.authenticateToken = createAuthenticator(context);

    app.decorateRequest("receivedAt", null);
    app.decorateRequest("tokenLookupMs", 0);
    app.decorateRequest("accountId", null);
    app.decorateRequest("tokenHash", null);

    app.addHook("onRequest", async (request) => {
      if (request.is404 || request.routeOptions.config.isPublic) return;
      const startedAt = context.clock.now();
      const { accountId, tokenHash } = await context.authenticateToken(
        getBearerToken(request),
      );
      request.accountId = accountId;
      request.tokenHash = tokenHash;
      request.tokenLookupMs = context.clock.now() - startedAt;
    });

    app.addHook("preValidation", (request, reply, done) => {
      request.receivedAt = addMilliseconds(
        context.clock.now(),
        -request.tokenLookupMs,
      );
      done();
    });
  },
  { name: "authentication", dependencies: ["database"] },
);
