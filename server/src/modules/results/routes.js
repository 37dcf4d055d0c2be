import { correctQuestion, gradeTextAnswer } from "./corrections.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

const QUESTION_PATH = "/runs/:runId/questions/:questionIndex";
const STUDENT_PATH = "/runs/:runId/students/:studentId";

export default async function registerResultRoutes(app) {
  const { context } = app;

  app.get(
    "/runs/:runId/results",
    { schema: schemas.getRunResults },
    ({ accountId, params }) =>
      service.getRunResults(context, { ...params, accountId }),
  );

  app.get(
    `${QUESTION_PATH}/rounds`,
    { schema: schemas.listQuestionRounds },
    ({ accountId, params }) =>
      service.listQuestionRounds(context, { ...params, accountId }),
  );

  app.patch(
    QUESTION_PATH,
    { schema: schemas.correctQuestion },
    ({ accountId, params, body }) =>
      correctQuestion(context, { ...params, accountId, changes: body }),
  );

  app.patch(
    `${QUESTION_PATH}/accepted-answers`,
    { schema: schemas.gradeTextAnswer },
    ({ accountId, params, body }) =>
      gradeTextAnswer(context, { ...body, ...params, accountId }),
  );

  app.get(
    `${STUDENT_PATH}/responses`,
    { schema: schemas.listStudentResponses },
    ({ accountId, params }) =>
      service.listStudentResponses(context, { ...params, accountId }),
  );

  app.put(
    `${STUDENT_PATH}/excusal`,
    { schema: schemas.setExcusal },
    async ({ accountId, params, body }, reply) => {
      await service.setExcusal(context, { ...body, ...params, accountId });
      return reply.code(204).send();
    },
  );
}
