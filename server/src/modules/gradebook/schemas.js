import {
  classParamsSchema,
  countSchema,
  defineEnum,
  defineObject,
  stringSchema,
} from "../../lib/schemas.js";
import { externalIdTypeSchema } from "../classes/schemas.js";
import { TABLE_BUILDERS_BY_LAYOUT } from "./layouts.js";

const tags = ["gradebook"];

export const getGradebookSummary = {
  operationId: "getGradebookSummary",
  summary: "Count what a gradebook export contains",
  tags,
  params: classParamsSchema,
  response: {
    200: defineObject({
      className: stringSchema,
      externalIdType: externalIdTypeSchema,
      studentCount: countSchema,
      sessionCount: countSchema,
      quizCount: countSchema,
      missingUsernameCount: countSchema,
    }),
  },
};

export const exportGradebook = {
  operationId: "exportGradebook",
  summary: "Export attendance and quiz scores as CSV",
  tags,
  params: classParamsSchema,
  querystring: defineObject(
    {},
    {
      layout: {
        ...defineEnum(Object.keys(TABLE_BUILDERS_BY_LAYOUT)),
        default: "spreadsheet",
      },
      missedQuiz: { ...defineEnum(["blank", "zero"]), default: "blank" },
    },
  ),
  response: {
    200: {
      description: "The gradebook",
      content: { "text/csv": { schema: stringSchema } },
    },
  },
};
