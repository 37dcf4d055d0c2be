import { createReportRenderer } from "./renderer.js";
import * as schemas from "./schemas.js";
import * as service from "./service.js";

function getCaller({ accountId, protocol, host }) {
  return { accountId, requestOrigin: `${protocol}://${host}` };
}

export default async function registerReportRoutes(app) {
  const { context } = app;
  context.reportRenderer = createReportRenderer(app.log);
  app.addHook("onClose", () => context.reportRenderer.close());

  app.post(
    "/reports",
    { schema: schemas.createReport },
    async (request, reply) => {
      reply.code(201);
      return service.createReport(context, {
        ...request.body,
        ...getCaller(request),
      });
    },
  );

  app.get("/reports", { schema: schemas.listReports }, ({ accountId }) =>
    service.listReports(context, { accountId }),
  );

  app.get("/reports/:fileKey", { schema: schemas.getReport }, (request) =>
    service.getReport(context, { ...request.params, ...getCaller(request) }),
  );

  app.delete(
    "/reports/:fileKey",
    { schema: schemas.deleteReport },
    async ({ accountId, params }, reply) => {
      await service.deleteReport(context, { ...params, accountId });
      return reply.code(204).send();
    },
  );

  app.get(
    "/reports/:fileKey/file",
    { schema: schemas.downloadReport, config: { isPublic: true } },
    async ({ params, query }, reply) => {
      const content = await service.getReportContent(context, {
        ...query,
        ...params,
      });
      return reply
        .type("application/pdf")
        .header(
          "content-disposition",
          'attachment; filename="rostrum-report.pdf"',
        )
        .header("cache-control", "no-store")
        .send(content);
    },
  );
}
