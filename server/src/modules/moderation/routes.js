import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerModerationRoutes(app) {
  const { context } = app;

  app.put(
    "/community/posts/:postId/report",
    { schema: schemas.reportPost },
    async ({ accountId, params, body }, reply) => {
      await service.reportPost(context, { ...body, ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.put(
    "/community/comments/:commentId/report",
    { schema: schemas.reportComment },
    async ({ accountId, params, body }, reply) => {
      await service.reportComment(context, { ...body, ...params, accountId });
      return reply.code(204).send();
    },
  );
}
