import * as service from "./questionService.js";
import * as schemas from "./schemas.js";

const QUESTION_PATH = "/runs/:runId/questions/:questionIndex";

export default async function registerRunQuestionRoutes(app) {
  const { context } = app;

  app.post(
    `${QUESTION_PATH}/open`,
    { schema: schemas.openQuestion },
    ({ accountId, params }) =>
      service.openQuestion(context, { ...params, accountId }),
  );

  app.post(
    `${QUESTION_PATH}/close`,
    { schema: schemas.closeQuestion },
    ({ accountId, params }) =>
      service.closeQuestion(context, { ...params, accountId }),
  );

  app.post(
    `${QUESTION_PATH}/reveal`,
    { schema: schemas.revealQuestion },
    ({ accountId, params }) =>
      service.revealQuestion(context, { ...params, accountId }),
  );

  app.post(
    `${QUESTION_PATH}/rounds`,
    { schema: schemas.createRound },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.createRound(context, { ...body, ...params, accountId });
    },
  );
}
