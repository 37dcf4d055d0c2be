import {
  booleanSchema,
  countSchema,
  defineArray,
  defineList,
  defineNullable,
  defineObject,
  noContentSchema,
  percentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  answerTextSchema,
  choiceIndexesSchema,
  responseProperties,
} from "../responses/schemas.js";
import {
  scoreSummaryProperties,
  staffViewProperties,
} from "../runs/schemas.js";
import {
  questionParamsSchema,
  questionResultSchema,
  runParamsSchema,
  runProperties,
  staffQuestionSchema,
} from "../runs/stateSchemas.js";
import { MAX_ACCEPTED_ANSWERS } from "./corrections.js";

const tags = ["results"];

const studentParamsSchema = defineObject({
  runId: uuidSchema,
  studentId: uuidSchema,
});

const studentResultSchema = defineObject({
  studentId: uuidSchema,
  externalId: stringSchema,
  name: stringSchema,
  excused: booleanSchema,
  score: percentSchema,
  responseCount: defineNullable(countSchema),
  correctCount: defineNullable(countSchema),
  scoredCount: defineNullable(countSchema),
});

export const getRunResults = {
  operationId: "getRunResults",
  summary: "Get a run's results by student (`items`) and by question",
  tags,
  params: runParamsSchema,
  response: {
    200: defineObject({
      run: defineObject(runProperties),
      ...staffViewProperties,
      ...scoreSummaryProperties,
      items: defineArray(studentResultSchema),
    }),
  },
};

export const listQuestionRounds = {
  operationId: "listQuestionRounds",
  summary: "List the rounds of a question with every distinct text answer",
  tags,
  params: questionParamsSchema,
  response: {
    200: defineObject({
      run: defineObject(runProperties),
      isReadOnly: booleanSchema,
      normalizedKey: defineNullable(defineArray(stringSchema)),
      items: defineArray(questionResultSchema),
    }),
  },
};

export const correctQuestion = {
  operationId: "correctRunQuestion",
  summary: "Correct the key of a closed question, or void it",
  tags,
  params: questionParamsSchema,
  body: defineObject(
    {},
    {
      correct: defineNullable(choiceIndexesSchema),
      acceptedAnswers: defineNullable(
        defineArray(answerTextSchema, {
          minItems: 1,
          maxItems: MAX_ACCEPTED_ANSWERS,
        }),
      ),
      voided: booleanSchema,
    },
  ),
  response: { 200: staffQuestionSchema },
};

export const gradeTextAnswer = {
  operationId: "gradeTextAnswer",
  summary: "Accept a text answer to a closed question, or stop accepting it",
  tags,
  params: questionParamsSchema,
  body: defineObject({ text: answerTextSchema, isAccepted: booleanSchema }),
  response: { 200: staffQuestionSchema },
};

export const listStudentResponses = {
  operationId: "listStudentResponses",
  summary: "List a student's scored response to each question of a run",
  tags,
  params: studentParamsSchema,
  response: {
    200: defineList(
      defineObject({
        ...responseProperties,
        questionIndex: countSchema,
        isCorrect: defineNullable(booleanSchema),
      }),
    ),
  },
};

export const setExcusal = {
  operationId: "setRunExcusal",
  summary: "Excuse a student from a run, or count the run again",
  tags,
  params: studentParamsSchema,
  body: defineObject({ excused: booleanSchema }),
  response: { 204: noContentSchema },
};
