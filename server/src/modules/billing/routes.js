import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerBillingRoutes(app) {
  const { context } = app;

  app.get(
    "/billing/subscription",
    { schema: schemas.getSubscription },
    ({ accountId }) => service.getSubscription(context, { accountId }),
  );

  app.post(
    "/billing/receipts",
    { schema: schemas.submitReceipt },
    ({ accountId, body }) =>
      service.submitReceipt(context, { ...body, accountId }),
  );
}
