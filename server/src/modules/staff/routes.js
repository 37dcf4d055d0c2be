import { MS_PER_HOUR } from "../../lib/time.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerStaffRoutes(app) {
  const { context } = app;

  app.get(
    "/classes/:classId/assistants",
    { schema: schemas.listAssistants },
    ({ accountId, params }) =>
      service.listAssistants(context, { ...params, accountId }),
  );

  app.delete(
    "/classes/:classId/assistants/:assistantId",
    { schema: schemas.removeAssistant },
    async ({ accountId, params }, reply) => {
      await service.removeAssistant(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/classes/:classId/leave",
    { schema: schemas.leaveClass },
    async ({ accountId, params }, reply) => {
      await service.leaveClass(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/classes/:classId/assistant-invites",
    { schema: schemas.createAssistantInvite },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.createAssistantInvite(context, {
        ...body,
        ...params,
        accountId,
      });
    },
  );

  app.delete(
    "/classes/:classId/assistant-invites/:inviteId",
    { schema: schemas.revokeAssistantInvite },
    async ({ accountId, params }, reply) => {
      await service.revokeAssistantInvite(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/assistant-invites/redeem",
    { schema: schemas.redeemAssistantInvite },
    ({ accountId, body }) =>
      service.redeemAssistantInvite(context, { ...body, accountId }),
  );

  context.scheduler.addJob({
    name: "purgeExpiredInvites",
    intervalMs: MS_PER_HOUR,
    run: () => service.purgeExpiredInvites(context),
  });
}
