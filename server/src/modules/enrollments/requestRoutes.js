import * as schemas from "./requestSchemas.js";
import * as service from "./requestService.js";

export default async function registerEnrollmentRequestRoutes(app) {
  const { context } = app;

  app.get(
    "/classes/:classId/enrollment-requests",
    { schema: schemas.listEnrollmentRequests },
    ({ accountId, params }) =>
      service.listEnrollmentRequests(context, { ...params, accountId }),
  );

  app.post(
    "/classes/:classId/enrollment-requests/approve-all",
    { schema: schemas.approveAllEnrollmentRequests },
    ({ accountId, params }) =>
      service.approveAllEnrollmentRequests(context, { ...params, accountId }),
  );

  app.post(
    "/classes/:classId/enrollment-requests/:requestId/approve",
    { schema: schemas.approveEnrollmentRequest },
    ({ accountId, params, body }) =>
      service.approveEnrollmentRequest(context, {
        ...body,
        ...params,
        accountId,
      }),
  );

  app.delete(
    "/classes/:classId/enrollment-requests/:requestId",
    { schema: schemas.declineEnrollmentRequest },
    async ({ accountId, params }, reply) => {
      await service.declineEnrollmentRequest(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );
}
