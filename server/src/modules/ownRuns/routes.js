import { getActivityLink, listOpenRuns, listOwnRuns } from "./listService.js";
import * as schemas from "./schemas.js";
import { createSharedLoaders } from "./sharedLoaders.js";
import {
  getCurrentQuestion,
  getRunReview,
  startQuestion,
} from "./stateService.js";

export default async function registerOwnRunRoutes(app) {
  const context = {
    ...app.context,
    ...createSharedLoaders(app.context.database),
  };

  app.get(
    "/runs/:runId/current-question",
    { schema: schemas.getCurrentQuestion },
    ({ accountId, params }) =>
      getCurrentQuestion(context, { ...params, accountId }),
  );

  app.post(
    "/runs/:runId/questions/:questionIndex/start",
    { schema: schemas.startQuestion },
    ({ accountId, params }) => startQuestion(context, { ...params, accountId }),
  );

  app.get(
    "/runs/:runId/review",
    { schema: schemas.getRunReview },
    ({ accountId, params }) => getRunReview(context, { ...params, accountId }),
  );

  app.get("/open-runs", { schema: schemas.listOpenRuns }, ({ accountId }) =>
    listOpenRuns(context, { accountId }),
  );

  app.get(
    "/classes/:classId/own-runs",
    { schema: schemas.listOwnRuns },
    ({ accountId, params }) => listOwnRuns(context, { ...params, accountId }),
  );

  app.get(
    "/activities/:activityId/link",
    { schema: schemas.getActivityLink },
    ({ accountId, params }) =>
      getActivityLink(context, { ...params, accountId }),
  );
}
