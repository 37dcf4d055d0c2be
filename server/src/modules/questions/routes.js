import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerQuestionRoutes(app) {
  const { context } = app;

  app.get(
    "/questions",
    { schema: schemas.listQuestions },
    ({ accountId, query }) =>
      service.listQuestions(context, { ...query, accountId }),
  );

  app.get(
    "/question-tags",
    { schema: schemas.listQuestionTags },
    ({ accountId }) => service.listQuestionTags(context, { accountId }),
  );

  app.post(
    "/questions",
    { schema: schemas.createQuestion },
    async ({ accountId, body }, reply) => {
      reply.code(201);
      return service.createQuestion(context, { ...body, accountId });
    },
  );

  app.get(
    "/questions/:questionId",
    { schema: schemas.getQuestion },
    ({ accountId, params }) =>
      service.getQuestion(context, { ...params, accountId }),
  );

  app.put(
    "/questions/:questionId",
    { schema: schemas.updateQuestion },
    ({ accountId, params, body }) =>
      service.updateQuestion(context, { ...body, ...params, accountId }),
  );

  app.post(
    "/questions/:questionId/duplicate",
    { schema: schemas.duplicateQuestion },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.duplicateQuestion(context, {
        ...body,
        ...params,
        accountId,
      });
    },
  );

  app.delete(
    "/questions/:questionId",
    { schema: schemas.deleteQuestion },
    async ({ accountId, params }, reply) => {
      await service.deleteQuestion(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );
}
