import { publishActivity } from "./publishingService.js";
import {
  getActivity,
  listActivities,
  listClassActivities,
} from "./queryService.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerActivityRoutes(app) {
  const { context } = app;

  app.get("/activities", { schema: schemas.listActivities }, ({ accountId }) =>
    listActivities(context, { accountId }),
  );

  app.get(
    "/classes/:classId/activities",
    { schema: schemas.listClassActivities },
    ({ accountId, params }) =>
      listClassActivities(context, { ...params, accountId }),
  );

  app.post(
    "/activities",
    { schema: schemas.createActivity },
    async ({ accountId, body }, reply) => {
      reply.code(201);
      return service.createActivity(context, { ...body, accountId });
    },
  );

  app.get(
    "/activities/:activityId",
    { schema: schemas.getActivity },
    ({ accountId, params }) => getActivity(context, { ...params, accountId }),
  );

  app.put(
    "/activities/:activityId",
    { schema: schemas.updateActivity },
    ({ accountId, params, body }) =>
      service.updateActivity(context, { ...body, ...params, accountId }),
  );

  app.post(
    "/activities/:activityId/publish",
    { schema: schemas.publishActivity },
    ({ accountId, params }) =>
      publishActivity(context, { ...params, accountId }),
  );

  app.post(
    "/activities/:activityId/duplicate",
    { schema: schemas.duplicateActivity },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.duplicateActivity(context, {
        ...body,
        ...params,
        accountId,
      });
    },
  );

  app.delete(
    "/activities/:activityId",
    { schema: schemas.deleteActivity },
    async ({ accountId, params }, reply) => {
      await service.deleteActivity(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );
}
