import { MS_PER_MINUTE } from "../../lib/time.js";
import { createCheckInEmitter } from "./events.js";
import * as schemas from "./schemas.js";
import { createCheckInService } from "./service.js";
import { purgeWrongCodeAttempts } from "./wrongCodeLimit.js";

export default async function registerCheckInRoutes(app) {
  const { context } = app;
  const emitter = createCheckInEmitter(context);
  const { createCheckIn } = createCheckInService(context, emitter.emitCheckIn);
  app.addHook("onClose", async () => emitter.waitUntilDrained());

  app.post(
    "/check-ins",
    { schema: schemas.createCheckIn },
    async ({ accountId, receivedAt, body }, reply) => {
      const confirmation = await createCheckIn({
        accountId,
        receivedAt,
        ...body,
      });
      reply.code(confirmation.status === "pending" ? 202 : 201);
      return confirmation;
    },
  );

  context.realtime.defineEvent("checkin", schemas.checkInEventSchema);

  context.scheduler.addJob({
    name: "purgeWrongCodeAttempts",
    intervalMs: MS_PER_MINUTE,
    run: () => purgeWrongCodeAttempts(context),
  });
}
