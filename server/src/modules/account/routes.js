import * as deletionService from "./deletionService.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerAccountRoutes(app) {
  const { context } = app;

  app.get("/account", { schema: schemas.getAccount }, ({ accountId }) =>
    service.getAccount(context, { accountId }),
  );

  app.patch(
    "/account",
    { schema: schemas.updateAccount },
    ({ accountId, body }) =>
      service.updateAccount(context, { ...body, accountId }),
  );

  app.get(
    "/account/deletion",
    { schema: schemas.getDeletionSummary },
    ({ accountId }) =>
      deletionService.getDeletionSummary(context, { accountId }),
  );

  // POST, because proxies can drop the body of a DELETE request.
  app.post(
    "/account/deletion",
    { schema: schemas.deleteAccount },
    async ({ accountId, body }, reply) => {
      await deletionService.deleteAccount(context, { ...body, accountId });
      return reply.code(204).send();
    },
  );
}
