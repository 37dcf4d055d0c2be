import * as schemas from "./commentSchemas.js";
import * as service from "./commentService.js";

export default async function registerCommentRoutes(app) {
  const { context } = app;

  app.get(
    "/community/posts/:postId/comments",
    { schema: schemas.listComments },
    ({ accountId, params, query }) =>
      service.listComments(context, { ...query, ...params, accountId }),
  );

  app.post(
    "/community/posts/:postId/comments",
    { schema: schemas.createComment },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.createComment(context, { ...body, ...params, accountId });
    },
  );

  app.delete(
    "/community/comments/:commentId",
    { schema: schemas.deleteComment },
    async ({ accountId, params }, reply) => {
      await service.deleteComment(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );
}
