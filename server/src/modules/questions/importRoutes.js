import * as schemas from "./importSchemas.js";
import * as service from "./importService.js";

export default async function registerQuestionImportRoutes(app) {
  const { context } = app;

  app.post(
    "/question-imports/preview",
    { schema: schemas.previewQuestionImport },
    ({ accountId, body }) =>
      service.previewQuestionImport(context, { ...body, accountId }),
  );

  app.post(
    "/question-imports/commit",
    { schema: schemas.commitQuestionImport },
    ({ accountId, body }) =>
      service.commitQuestionImport(context, { ...body, accountId }),
  );
}
