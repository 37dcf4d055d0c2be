import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerAnalyticsRoutes(app) {
  const { context } = app;

  app.get(
    "/classes/:classId/analytics",
    { schema: schemas.getClassAnalytics },
    ({ accountId, params, query }) =>
      service.getClassAnalytics(context, { ...query, ...params, accountId }),
  );

  app.get(
    "/classes/:classId/insights",
    { schema: schemas.getClassInsights },
    ({ accountId, params, query }) =>
      service.getClassInsights(context, { ...query, ...params, accountId }),
  );

  app.get(
    "/classes/:classId/students/:studentId/analytics",
    { schema: schemas.getStudentAnalytics },
    ({ accountId, params, query }) =>
      service.getStudentAnalytics(context, { ...query, ...params, accountId }),
  );

  app.get(
    "/sessions/:sessionId/summary",
    { schema: schemas.getSessionSummary },
    ({ accountId, params }) =>
      service.getSessionSummary(context, { ...params, accountId }),
  );
}
