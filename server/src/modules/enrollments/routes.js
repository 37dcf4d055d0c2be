import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerEnrollmentRoutes(app) {
  const { context } = app;

  app.get(
    "/enrollments",
    { schema: schemas.listEnrollments },
    ({ accountId }) => service.listEnrollments(context, { accountId }),
  );

  app.post(
    "/enrollments",
    { schema: schemas.joinClass },
    async ({ accountId, body }, reply) => {
      reply.code(201);
      return service.joinClass(context, { ...body, accountId });
    },
  );

  app.get(
    "/enrollments/:classId/attendance",
    { schema: schemas.listOwnAttendance },
    ({ accountId, params }) =>
      service.listOwnAttendance(context, { ...params, accountId }),
  );

  app.delete(
    "/enrollments/:classId/request",
    { schema: schemas.withdrawEnrollmentRequest },
    async ({ accountId, params }, reply) => {
      await service.withdrawEnrollmentRequest(context, {
        ...params,
        accountId,
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    "/enrollments/:classId/link",
    { schema: schemas.undoEnrollmentLink },
    async ({ accountId, params }, reply) => {
      await service.undoEnrollmentLink(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );
}
