import {
  booleanSchema,
  countSchema,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
} from "../../lib/schemas.js";
import { PLAN_IDS } from "./plans.js";

export const planIdSchema = defineEnum(PLAN_IDS);

export const planSchema = defineObject({
  id: planIdSchema,
  maxClasses: defineNullable(countSchema),
  maxStudents: countSchema,
  analyticsMonths: defineNullable(countSchema),
  hasPdfExport: booleanSchema,
  hasCloudBackup: booleanSchema,
});

export const listPlans = {
  operationId: "listPlans",
  summary: "List the plans in ascending order; a null limit means unlimited",
  tags: ["billing"],
  response: { 200: defineList(planSchema) },
};
