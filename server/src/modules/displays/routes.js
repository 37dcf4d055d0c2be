import { classParamsSchema, defineObject } from "../../lib/schemas.js";
import { MS_PER_MINUTE } from "../../lib/time.js";
import { getBearerToken } from "../auth/authenticator.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";
import { acceptDisplayConnections } from "./sockets.js";
import { getDisplayState } from "./state.js";

// Per minute. Each request stores a row, and all lecture halls of a campus can share one IP address.
const MAX_NEW_DISPLAYS_PER_ADDRESS = 600;

export default async function registerDisplayRoutes(app) {
  const { context } = app;

  app.post(
    "/displays",
    {
      schema: schemas.createDisplay,
      config: {
        isPublic: true,
        rateLimit: { max: MAX_NEW_DISPLAYS_PER_ADDRESS },
      },
    },
    async (request, reply) => {
      reply.code(201);
      return service.createDisplay(context);
    },
  );

  app.get(
    "/displays/state",
    { schema: schemas.getDisplayState, config: { isPublic: true } },
    (request) =>
      getDisplayState(context, { displayToken: getBearerToken(request) }),
  );

  app.get(
    "/classes/:classId/displays",
    { schema: schemas.listDisplays },
    ({ accountId, params }) =>
      service.listDisplays(context, { ...params, accountId }),
  );

  app.post(
    "/classes/:classId/displays",
    { schema: schemas.pairDisplay },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.pairDisplay(context, { ...params, ...body, accountId });
    },
  );

  app.delete(
    "/classes/:classId/displays/:displayId",
    { schema: schemas.unpairDisplay },
    async ({ accountId, params }, reply) => {
      await service.unpairDisplay(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  context.realtime.defineEvent("display:refresh", defineObject({}));
  context.realtime.defineEvent("display:update", classParamsSchema);
  acceptDisplayConnections(context);

  context.scheduler.addJob({
    name: "purgeExpiredDisplays",
    intervalMs: MS_PER_MINUTE,
    run: () => service.purgeExpiredDisplays(context),
  });
}
