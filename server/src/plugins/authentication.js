import fastifyPlugin from "fastify-plugin";
import {
  createAuthenticator,
  getBearerToken,
} from "../modules/auth/authenticator.js";

/** Sets `receivedAt` on every request, and `accountId` and `tokenHash` unless the route has `config.isPublic`. */
export default fastifyPlugin(
  async (app) => {
    const { context } = app;
    context.authenticateToken = createAuthenticator(context);

    app.decorateRequest("receivedAt", null);
    app.decorateRequest("accountId", null);
    app.decorateRequest("tokenHash", null);

    app.addHook("onRequest", async (request) => {
      request.receivedAt = context.clock.now();
      if (request.is404 || request.routeOptions.config.isPublic) return;
      const { accountId, tokenHash } = await context.authenticateToken(
        getBearerToken(request),
      );
      request.accountId = accountId;
      request.tokenHash = tokenHash;
    });
  },
  { name: "authentication", dependencies: ["database"] },
);
