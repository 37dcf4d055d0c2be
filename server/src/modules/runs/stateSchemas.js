import {
  booleanSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineNullable,
  defineObject,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { kindSchema } from "../activities/schemas.js";
import { QUESTION_TYPES } from "../questions/questionRules.js";

const nullableDateTimeSchema = defineNullable(dateTimeSchema);

export const runParamsSchema = defineObject({ runId: uuidSchema });

export const questionParamsSchema = defineObject({
  runId: uuidSchema,
  questionIndex: { ...countSchema, maximum: 99 },
});

export const runProperties = {
  id: uuidSchema,
  classId: uuidSchema,
  className: stringSchema,
  activityId: defineNullable(uuidSchema),
  sessionId: defineNullable(uuidSchema),
  kind: kindSchema,
  pacing: defineEnum(["live", "self_paced"]),
  title: stringSchema,
  questionCount: countSchema,
  secondsPerQuestion: countSchema,
  checkedInOnly: booleanSchema,
  anonymous: booleanSchema,
  startedAt: dateTimeSchema,
  closesAt: nullableDateTimeSchema,
  endedAt: nullableDateTimeSchema,
  stateVersion: countSchema,
};

export const questionProperties = {
  id: uuidSchema,
  questionIndex: countSchema,
  roundNumber: countSchema,
  type: defineEnum(QUESTION_TYPES),
  prompt: stringSchema,
  choices: defineArray(stringSchema),
  voided: booleanSchema,
  openedAt: nullableDateTimeSchema,
  closesAt: nullableDateTimeSchema,
  closedAt: nullableDateTimeSchema,
  revealedAt: nullableDateTimeSchema,
};

const keyProperties = {
  correct: defineNullable(defineArray(countSchema)),
  acceptedAnswers: defineNullable(defineArray(stringSchema)),
};

export const distributionProperties = {
  answeredCount: countSchema,
  correctCount: countSchema,
  isWithheld: {
    ...booleanSchema,
    description:
      "True in an anonymous poll until the question closes with at least 5 answers.",
  },
  counts: defineArray(countSchema, {
    description: "One count per choice, or per rating from 1 to 5.",
  }),
  textAnswers: defineArray(
    defineObject({
      text: stringSchema,
      normalizedAnswer: stringSchema,
      count: countSchema,
      isCorrect: defineNullable(booleanSchema),
    }),
  ),
  mean: defineNullable({ type: "number" }),
};

const distributionSchema = defineObject(distributionProperties);

export const staffQuestionSchema = defineObject({
  ...questionProperties,
  ...keyProperties,
});

export const questionResultSchema = defineObject({
  ...staffQuestionSchema.properties,
  distribution: distributionSchema,
  eligibleCount: countSchema,
});

/** The optional properties are present only after the question is revealed. */
export const publicQuestionSchema = defineObject(questionProperties, {
  ...keyProperties,
  normalizedKey: defineNullable(
    defineArray(stringSchema, {
      description:
        "A response is correct when this list includes its `normalizedAnswer`.",
    }),
  ),
  distribution: distributionSchema,
  previousDistribution: distributionSchema,
});

export const publicStateProperties = {
  serverTime: dateTimeSchema,
  run: defineObject(runProperties),
  question: defineNullable(publicQuestionSchema),
};

export const runDisplayStateSchema = defineObject({
  ...runProperties,
  question: defineNullable(publicQuestionSchema),
  answeredCount: countSchema,
  eligibleCount: countSchema,
});
