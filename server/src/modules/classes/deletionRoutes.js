import { MS_PER_HOUR } from "../../lib/time.js";
import * as service from "./deletionService.js";
import * as schemas from "./schemas.js";

export default async function registerClassDeletionRoutes(app) {
  const { context } = app;

  app.delete(
    "/classes/:classId",
    { schema: schemas.deleteClass },
    async ({ accountId, params }, reply) => {
      await service.deleteClass(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.get(
    "/deleted-classes",
    { schema: schemas.listDeletedClasses },
    ({ accountId }) => service.listDeletedClasses(context, { accountId }),
  );

  app.post(
    "/deleted-classes/:classId/restore",
    { schema: schemas.restoreDeletedClass },
    ({ accountId, params }) =>
      service.restoreDeletedClass(context, { ...params, accountId }),
  );

  app.delete(
    "/deleted-classes/:classId",
    { schema: schemas.purgeDeletedClass },
    async ({ accountId, params }, reply) => {
      await service.purgeDeletedClass(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  context.scheduler.addJob({
    name: "purgeExpiredClasses",
    intervalMs: MS_PER_HOUR,
    run: () => service.purgeExpiredClasses(context),
  });
}
