import * as service from "./passwordService.js";
import * as schemas from "./schemas.js";

export default async function registerPasswordRoutes(app) {
  const { context } = app;

  app.post(
    "/auth/password-change",
    { schema: schemas.changePassword },
    async ({ accountId, tokenHash, body }, reply) => {
      await service.changePassword(context, { ...body, accountId, tokenHash });
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password-reset/request",
    { schema: schemas.requestResetCode, config: { isPublic: true } },
    async ({ body }, reply) => {
      await service.requestResetCode(context, body);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password-reset/verify",
    { schema: schemas.verifyResetCode, config: { isPublic: true } },
    async ({ body }, reply) => {
      await service.verifyResetCode(context, body);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password-reset/commit",
    { schema: schemas.resetPassword, config: { isPublic: true } },
    ({ body }) => service.resetPassword(context, body),
  );
}
