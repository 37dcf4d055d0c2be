import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineNullable,
  defineObject,
  percentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { responseProperties } from "../responses/schemas.js";
import {
  publicQuestionSchema,
  publicStateProperties,
  questionParamsSchema,
  runParamsSchema,
  runProperties,
} from "../runs/stateSchemas.js";

const tags = ["responses"];

const ownResponseSchema = defineNullable(
  defineObject(responseProperties, {
    isCorrect: defineNullable(booleanSchema),
  }),
);

const ownResultSchema = defineNullable(
  defineObject({
    score: percentSchema,
    correctCount: defineNullable(countSchema),
    scoredCount: defineNullable(countSchema),
    excused: booleanSchema,
  }),
);

const ownRunProperties = {
  ...runProperties,
  startedCount: countSchema,
  responseCount: countSchema,
};

const currentQuestionSchema = defineObject({
  ...publicStateProperties,
  deadline: defineNullable({
    ...dateTimeSchema,
    description: "Includes the student's extra time.",
  }),
  timeMultiplier: { type: "number" },
  needsCheckIn: booleanSchema,
  response: ownResponseSchema,
  nextQuestionIndex: defineNullable({
    ...countSchema,
    description:
      "The first question of a self-paced run that the student has not started.",
  }),
});

export const getCurrentQuestion = {
  operationId: "getCurrentQuestion",
  summary: "Get the student's current question, deadline and own answer",
  tags,
  params: runParamsSchema,
  response: { 200: currentQuestionSchema },
};

export const startQuestion = {
  operationId: "startRunQuestion",
  summary: "Start the student's timer for a question of a self-paced run",
  tags,
  params: questionParamsSchema,
  response: { 200: currentQuestionSchema },
};

export const getRunReview = {
  operationId: "getRunReview",
  summary: "Get the student's own score and answers after a run ends",
  tags,
  params: runParamsSchema,
  response: {
    200: defineObject({
      run: publicStateProperties.run,
      result: ownResultSchema,
      items: defineArray(
        defineObject({
          question: publicQuestionSchema,
          response: ownResponseSchema,
        }),
      ),
    }),
  },
};

export const listOpenRuns = {
  operationId: "listOpenRuns",
  summary: "List the open runs of the classes that the account attends",
  tags,
  response: {
    200: defineObject({
      serverTime: dateTimeSchema,
      items: defineArray(defineObject(ownRunProperties)),
    }),
  },
};

export const listOwnRuns = {
  operationId: "listOwnRuns",
  summary:
    "List a class's runs with the student's own scores, and its upcoming activities",
  tags,
  params: classParamsSchema,
  response: {
    200: defineObject({
      items: defineArray(
        defineObject({ ...ownRunProperties, result: ownResultSchema }),
      ),
      upcomingActivities: defineArray(
        defineObject({
          id: uuidSchema,
          kind: runProperties.kind,
          title: stringSchema,
          questionCount: countSchema,
        }),
      ),
    }),
  },
};

export const getActivityLink = {
  operationId: "getActivityLink",
  summary: "Resolve a shared activity link to the student's class and run",
  tags,
  params: defineObject({ activityId: uuidSchema }),
  response: {
    200: defineObject({
      classId: uuidSchema,
      runId: defineNullable(uuidSchema),
    }),
  },
};
