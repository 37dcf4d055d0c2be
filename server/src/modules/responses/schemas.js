import {
  countSchema,
  dateTimeSchema,
  defineArray,
  defineNullable,
  defineObject,
  defineRequiredText,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { QUESTION_LIMITS } from "../questions/questionRules.js";
import {
  distributionProperties,
  runParamsSchema,
} from "../runs/stateSchemas.js";
import { MAX_RATING } from "./grading.js";

export const choiceIndexesSchema = defineArray(
  { ...countSchema, maximum: QUESTION_LIMITS.maxChoices - 1 },
  { minItems: 1, maxItems: QUESTION_LIMITS.maxChoices, uniqueItems: true },
);

export const answerTextSchema = defineRequiredText(
  QUESTION_LIMITS.answerLength,
);

const answerSchema = defineObject(
  {},
  {
    choiceIndexes: choiceIndexesSchema,
    text: answerTextSchema,
    rating: { type: "integer", minimum: 1, maximum: MAX_RATING },
  },
);

export const responseProperties = {
  runQuestionId: uuidSchema,
  answer: answerSchema,
  normalizedAnswer: stringSchema,
  submittedAt: dateTimeSchema,
};

export const answerEventSchema = defineObject({
  runId: uuidSchema,
  runQuestionId: uuidSchema,
  questionId: defineNullable(uuidSchema),
  eligibleCount: countSchema,
  ...distributionProperties,
});

export const createResponse = {
  operationId: "createResponse",
  summary: "Answer a question; repeating the same answer stores nothing new",
  tags: ["responses"],
  params: runParamsSchema,
  body: defineObject({ runQuestionId: uuidSchema, answer: answerSchema }),
  response: { 201: defineObject(responseProperties) },
};
