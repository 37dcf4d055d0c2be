import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerGradebookRoutes(app) {
  const { context } = app;

  app.get(
    "/classes/:classId/gradebook",
    { schema: schemas.getGradebookSummary },
    ({ accountId, params }) =>
      service.getGradebookSummary(context, { ...params, accountId }),
  );

  app.get(
    "/classes/:classId/gradebook.csv",
    { schema: schemas.exportGradebook },
    async ({ accountId, params, query }, reply) => {
      const csv = await service.exportGradebook(context, {
        ...query,
        ...params,
        accountId,
      });
      return reply
        .type("text/csv; charset=utf-8")
        .header(
          "content-disposition",
          `attachment; filename="gradebook-${query.layout}.csv"`,
        )
        .header("cache-control", "no-store")
        .send(csv);
    },
  );
}
