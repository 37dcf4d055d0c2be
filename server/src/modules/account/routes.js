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
}
