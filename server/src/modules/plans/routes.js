import { getPlan, PLAN_IDS } from "./plans.js";
import * as schemas from "./schemas.js";

export default async function registerPlanRoutes(app) {
  app.get("/plans", { schema: schemas.listPlans }, async () => ({
    items: PLAN_IDS.map(getPlan),
  }));
}
