import { MS_PER_MINUTE } from "../../lib/time.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerAuthRoutes(app) {
  const { context } = app;

  app.post(
    "/auth/sign-up",
    { schema: schemas.signUp, config: { isPublic: true } },
    async ({ body }, reply) => {
      reply.code(201);
      return service.signUp(context, body);
    },
  );

  app.post(
    "/auth/sign-in",
    { schema: schemas.signIn, config: { isPublic: true } },
    ({ body }) => service.signIn(context, body),
  );

  app.post(
    "/auth/sign-out",
    { schema: schemas.signOut },
    async ({ tokenHash }, reply) => {
      await service.signOut(context, { tokenHash });
      return reply.code(204).send();
    },
  );

  context.scheduler.addJob({
    name: "purgeExpiredCredentials",
    intervalMs: 10 * MS_PER_MINUTE,
    run: () => service.purgeExpiredCredentials(context),
  });
}
