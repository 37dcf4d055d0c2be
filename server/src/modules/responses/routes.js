import { createAnswerEmitter } from "./answerEvents.js";
import { createResponseQueue } from "./queue.js";
import * as schemas from "./schemas.js";

export default async function registerResponseRoutes(app) {
  const { context } = app;
  const answerEmitter = createAnswerEmitter(context);
  const submitResponse = createResponseQueue(
    context,
    answerEmitter.scheduleEvent,
  );

  app.post(
    "/runs/:runId/responses",
    { schema: schemas.createResponse },
    ({ accountId, receivedAt, params, body }, reply) => {
      reply.code(201);
      return submitResponse({
        accountId,
        receivedAt,
        runId: params.runId,
        runQuestionId: body.runQuestionId,
        answer: body.answer,
      });
    },
  );

  context.realtime.defineEvent("answer", schemas.answerEventSchema);
  app.addHook("onClose", answerEmitter.stop);
}
