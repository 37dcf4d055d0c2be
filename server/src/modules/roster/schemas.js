import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  defineArray,
  defineEnum,
  defineNullable,
  defineObject,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { studentReferenceSchema } from "../students/schemas.js";
import { DUPLICATE_REASONS } from "./importPlan.js";
import { REJECTION_REASONS } from "./rowValidation.js";

const tags = ["roster"];

const MAX_ROW_COUNT = 3000;

// Looser than a student's fields, so that one bad cell rejects its row instead of the request.
const cellSchema = { type: ["string", "null"], maxLength: 1000 };

const rowsSchema = defineArray(
  defineObject(
    { lineNumber: { type: "integer", minimum: 1, maximum: 2 ** 31 } },
    {
      externalId: cellSchema,
      name: cellSchema,
      email: cellSchema,
      username: cellSchema,
    },
  ),
  { minItems: 1, maxItems: MAX_ROW_COUNT },
);

const contactProperties = {
  email: defineNullable(stringSchema),
  username: defineNullable(stringSchema),
};

const rowProperties = {
  lineNumber: countSchema,
  externalId: defineNullable(stringSchema),
  name: defineNullable(stringSchema),
  ...contactProperties,
};

const importPlanSchema = defineObject({
  validRows: defineArray(defineObject(rowProperties)),
  duplicateRows: defineArray(
    defineObject({ ...rowProperties, reason: defineEnum(DUPLICATE_REASONS) }),
  ),
  rejectedRows: defineArray(
    defineObject({ ...rowProperties, reason: defineEnum(REJECTION_REASONS) }),
  ),
  contactUpdates: defineArray(
    defineObject({ id: uuidSchema, ...contactProperties }),
    {
      description:
        "Enrolled students whose empty email or username the file fills.",
    },
  ),
  missingStudents: defineArray(studentReferenceSchema, {
    description:
      "Enrolled students that are not in the file; empty when a row is rejected.",
  }),
});

export const previewRoster = {
  operationId: "previewRoster",
  summary: "Classify the rows of a roster file without storing them",
  tags,
  params: classParamsSchema,
  body: defineObject({ rows: rowsSchema }),
  response: { 200: importPlanSchema },
};

export const commitRoster = {
  operationId: "commitRoster",
  summary: "Import the valid rows of a roster file",
  tags,
  params: classParamsSchema,
  body: defineObject(
    { rows: rowsSchema },
    {
      removeMissing: booleanSchema,
      hasCanvasIds: {
        ...booleanSchema,
        description:
          "True when externalId is the ID column of a Canvas gradebook.",
      },
    },
  ),
  response: { 200: importPlanSchema },
};
