import {
  countSchema,
  defineArray,
  defineEnum,
  defineObject,
  defineText,
  stringSchema,
} from "../../lib/schemas.js";
import { QUESTION_TYPES } from "./questionRules.js";
import { questionContentProperties } from "./schemas.js";

const MAX_IMPORT_ROWS = 1000;

// These bounds exceed the question limits, so that an oversized row is rejected alone, with its reason.
const textSchema = defineText(1_000_000);
const textsSchema = defineArray(textSchema, { maxItems: 1000 });

const body = defineObject({
  rows: defineArray(
    defineObject(
      {
        lineNumber: { type: "integer", minimum: 1, maximum: 10_000_000 },
        type: defineEnum(QUESTION_TYPES),
        prompt: textSchema,
      },
      {
        choices: textsSchema,
        correct: defineArray(
          { ...countSchema, maximum: 1000 },
          { maxItems: 1000 },
        ),
        acceptedAnswers: textsSchema,
        tags: textsSchema,
      },
    ),
    { maxItems: MAX_IMPORT_ROWS },
  ),
});

const skippedRowsSchema = defineArray(
  defineObject({
    lineNumber: countSchema,
    prompt: stringSchema,
    reason: stringSchema,
  }),
);

const resultSchema = defineObject({
  validRows: defineArray(
    defineObject({ lineNumber: countSchema, ...questionContentProperties }),
  ),
  duplicateRows: skippedRowsSchema,
  rejectedRows: skippedRowsSchema,
});

export const previewQuestionImport = {
  operationId: "previewQuestionImport",
  summary: "Classify the questions of a file as valid, duplicate or rejected",
  tags: ["questions"],
  body,
  response: { 200: resultSchema },
};

export const commitQuestionImport = {
  ...previewQuestionImport,
  operationId: "commitQuestionImport",
  summary: "Add the valid questions of a file to the caller's bank",
};
