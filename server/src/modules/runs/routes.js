import { authorizeRun } from "./access.js";
import { defineRunEvents } from "./events.js";
import { addRunJobs } from "./jobs.js";
import { createQuickPoll, createRun } from "./launchService.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerRunRoutes(app) {
  const { context } = app;

  app.post(
    "/activities/:activityId/runs",
    { schema: schemas.createRun },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return createRun(context, { ...body, ...params, accountId });
    },
  );

  app.post(
    "/classes/:classId/quick-polls",
    { schema: schemas.createQuickPoll },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return createQuickPoll(context, { ...body, ...params, accountId });
    },
  );

  app.get(
    "/classes/:classId/runs",
    { schema: schemas.listRuns },
    ({ accountId, params, query }) =>
      service.listRuns(context, { ...query, ...params, accountId }),
  );

  app.get("/runs/:runId", { schema: schemas.getRun }, ({ accountId, params }) =>
    service.getRun(context, { ...params, accountId }),
  );

  app.patch(
    "/runs/:runId",
    { schema: schemas.updateRun },
    ({ accountId, params, body }) =>
      service.updateRun(context, { ...body, ...params, accountId }),
  );

  app.post(
    "/runs/:runId/end",
    { schema: schemas.endRun },
    ({ accountId, params }) =>
      service.endRun(context, { ...params, accountId }),
  );

  app.post(
    "/runs/:runId/reveal",
    { schema: schemas.revealRun },
    ({ accountId, params }) =>
      service.revealRun(context, { ...params, accountId }),
  );

  app.delete(
    "/runs/:runId",
    { schema: schemas.deleteRun },
    async ({ accountId, params }, reply) => {
      await service.deleteRun(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  context.realtime.defineSubscription(
    "run",
    async ({ accountId, resourceId }) => {
      const { classRecord } = await authorizeRun(context.database, {
        accountId,
        runId: resourceId,
        permission: "subscribe",
      });
      return classRecord;
    },
  );
  defineRunEvents(context.realtime);
  addRunJobs(context);
}
