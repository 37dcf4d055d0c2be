import * as linkService from "./linkService.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerStudentRoutes(app) {
  const { context } = app;

  app.get(
    "/classes/:classId/students",
    { schema: schemas.listStudents },
    ({ accountId, params, query }) =>
      service.listStudents(context, { ...query, ...params, accountId }),
  );

  app.post(
    "/classes/:classId/students",
    { schema: schemas.addStudent },
    async ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.addStudent(context, { ...body, ...params, accountId });
    },
  );

  app.get(
    "/classes/:classId/students/:studentId",
    { schema: schemas.getStudent },
    ({ accountId, params }) =>
      service.getStudent(context, { ...params, accountId }),
  );

  app.patch(
    "/classes/:classId/students/:studentId",
    { schema: schemas.updateStudent },
    ({ accountId, params, body }) =>
      service.updateStudent(context, { ...params, accountId, changes: body }),
  );

  app.delete(
    "/classes/:classId/students/:studentId",
    { schema: schemas.removeStudent },
    async ({ accountId, params }, reply) => {
      await service.removeStudent(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/classes/:classId/students/:studentId/restore",
    { schema: schemas.restoreStudent },
    ({ accountId, params }) =>
      service.restoreStudent(context, { ...params, accountId }),
  );

  app.delete(
    "/classes/:classId/students/:studentId/account",
    { schema: schemas.unlinkStudentAccount },
    async ({ accountId, params }, reply) => {
      await linkService.unlinkStudentAccount(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.post(
    "/classes/:classId/students/:studentId/account/move",
    { schema: schemas.moveStudentAccount },
    ({ accountId, params, body }) =>
      linkService.moveStudentAccount(context, {
        ...body,
        ...params,
        accountId,
      }),
  );
}
