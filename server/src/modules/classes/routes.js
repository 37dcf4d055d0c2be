import { defineClassEvents } from "./events.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerClassRoutes(app) {
  const { context } = app;
  defineClassEvents(context);

  app.get("/classes", { schema: schemas.listClasses }, ({ accountId, query }) =>
    service.listClasses(context, { ...query, accountId }),
  );

  app.post(
    "/classes",
    { schema: schemas.createClass },
    async ({ accountId, body }, reply) => {
      reply.code(201);
      return service.createClass(context, { ...body, accountId });
    },
  );

  app.get(
    "/classes/:classId",
    { schema: schemas.getClass },
    ({ accountId, params }) =>
      service.getClass(context, { ...params, accountId }),
  );

  app.patch(
    "/classes/:classId",
    { schema: schemas.updateClass },
    ({ accountId, params, body }) =>
      service.updateClass(context, { ...params, accountId, changes: body }),
  );

  app.post(
    "/classes/:classId/join-code",
    { schema: schemas.regenerateJoinCode },
    ({ accountId, params }) =>
      service.regenerateJoinCode(context, { ...params, accountId }),
  );

  app.post(
    "/classes/:classId/archive",
    { schema: schemas.archiveClass },
    ({ accountId, params }) =>
      service.archiveClass(context, { ...params, accountId }),
  );

  app.post(
    "/classes/:classId/unarchive",
    { schema: schemas.unarchiveClass },
    ({ accountId, params }) =>
      service.unarchiveClass(context, { ...params, accountId }),
  );
}
