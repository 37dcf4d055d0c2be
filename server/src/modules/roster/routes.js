import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerRosterRoutes(app) {
  const { context } = app;

  app.post(
    "/classes/:classId/roster/preview",
    { schema: schemas.previewRoster },
    ({ accountId, params, body }) =>
      service.previewRoster(context, { ...body, ...params, accountId }),
  );

  app.post(
    "/classes/:classId/roster/commit",
    { schema: schemas.commitRoster },
    ({ accountId, params, body }) =>
      service.commitRoster(context, { ...body, ...params, accountId }),
  );
}
