import { createActivityFromPost, importPost } from "./importService.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerPostRoutes(app) {
  const { context } = app;

  app.get(
    "/community/posts",
    { schema: schemas.listPosts },
    ({ accountId, query }) =>
      service.listPosts(context, { ...query, accountId }),
  );

  app.post(
    "/community/posts",
    { schema: schemas.createPost },
    async ({ accountId, body }, reply) => {
      reply.code(201);
      return service.createPost(context, { ...body, accountId });
    },
  );

  app.get(
    "/community/posts/:postId",
    { schema: schemas.getPost },
    ({ accountId, params }) =>
      service.getPost(context, { ...params, accountId }),
  );

  app.delete(
    "/community/posts/:postId",
    { schema: schemas.deletePost },
    async ({ accountId, params }, reply) => {
      await service.deletePost(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.put(
    "/community/posts/:postId/like",
    { schema: schemas.likePost },
    ({ accountId, params }) =>
      service.setLike(context, { ...params, accountId, isLiked: true }),
  );

  app.delete(
    "/community/posts/:postId/like",
    { schema: schemas.unlikePost },
    ({ accountId, params }) =>
      service.setLike(context, { ...params, accountId, isLiked: false }),
  );

  app.post(
    "/community/posts/:postId/import",
    { schema: schemas.importPost },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return importPost(context, { ...body, ...params, accountId });
    },
  );

  app.post(
    "/community/posts/:postId/activities",
    { schema: schemas.createActivityFromPost },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return createActivityFromPost(context, { ...body, ...params, accountId });
    },
  );
}
