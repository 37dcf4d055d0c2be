import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerAttendanceRoutes(app) {
  const { context } = app;

  app.get(
    "/sessions/:sessionId/attendance",
    { schema: schemas.listAttendance },
    ({ accountId, params }) =>
      service.listAttendance(context, { ...params, accountId }),
  );

  app.get(
    "/sessions/:sessionId/attendance/:studentId/history",
    { schema: schemas.getAttendanceHistory },
    ({ accountId, params }) =>
      service.getAttendanceHistory(context, { ...params, accountId }),
  );

  app.post(
    "/sessions/:sessionId/attendance/:studentId/edits",
    { schema: schemas.createAttendanceEdit },
    ({ accountId, params, body }, reply) => {
      reply.code(201);
      return service.createAttendanceEdit(context, {
        ...body,
        ...params,
        accountId,
      });
    },
  );

  context.realtime.defineEvent(
    "attendance:update",
    schemas.attendanceEventSchema,
  );
}
