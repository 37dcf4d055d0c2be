import { MS_PER_MINUTE } from "../../lib/time.js";
import { authorizeSession } from "./access.js";
import { deleteSession, endSession, endStaleSessions } from "./endService.js";
import { getCheckInCodes, getLiveState } from "./liveState.js";
import * as schemas from "./schemas.js";
import { getSession, listSessions, updateSession } from "./service.js";
import {
  recordPastSession,
  reopenSession,
  startSession,
} from "./startService.js";

export default async function registerSessionRoutes(app) {
  const { context } = app;
  const { database, realtime, scheduler } = context;

  app.post(
    "/classes/:classId/sessions",
    { schema: schemas.startSession },
    ({ accountId, params, body }, reply) => {
      reply.code(201);
      return startSession(context, { ...body, ...params, accountId });
    },
  );

  app.post(
    "/classes/:classId/past-sessions",
    { schema: schemas.recordPastSession },
    ({ accountId, params, body }, reply) => {
      reply.code(201);
      return recordPastSession(context, { ...body, ...params, accountId });
    },
  );

  app.get(
    "/classes/:classId/sessions",
    { schema: schemas.listSessions },
    ({ accountId, params }) => listSessions(context, { ...params, accountId }),
  );

  app.get(
    "/sessions/:sessionId",
    { schema: schemas.getSession },
    ({ accountId, params }) => getSession(context, { ...params, accountId }),
  );

  app.patch(
    "/sessions/:sessionId",
    { schema: schemas.updateSession },
    ({ accountId, params, body }) =>
      updateSession(context, { ...body, ...params, accountId }),
  );

  app.delete(
    "/sessions/:sessionId",
    { schema: schemas.deleteSession },
    async ({ accountId, params }, reply) => {
      await deleteSession(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/sessions/:sessionId/end",
    { schema: schemas.endSession },
    ({ accountId, params }) => endSession(context, { ...params, accountId }),
  );

  app.post(
    "/sessions/:sessionId/reopen",
    { schema: schemas.reopenSession },
    ({ accountId, params }) => reopenSession(context, { ...params, accountId }),
  );

  app.get(
    "/sessions/:sessionId/live-state",
    { schema: schemas.getSessionLiveState },
    ({ accountId, params }) => getLiveState(context, { ...params, accountId }),
  );

  app.get(
    "/sessions/:sessionId/check-in-codes",
    { schema: schemas.getCheckInCodes },
    ({ accountId, params }) =>
      getCheckInCodes(context, { ...params, accountId }),
  );

  realtime.defineEvent("session:start", schemas.sessionEventSchema);
  realtime.defineEvent("session:update", schemas.sessionEventSchema);
  realtime.defineEvent("session:end", schemas.sessionEventSchema);

  realtime.defineSubscription("session", async ({ accountId, resourceId }) => {
    const { classRecord } = await authorizeSession(database, {
      accountId,
      sessionId: resourceId,
      permission: "subscribe",
    });
    return classRecord;
  });

  scheduler.addJob({
    name: "endStaleSessions",
    intervalMs: MS_PER_MINUTE,
    run: () => endStaleSessions(context),
  });
}
