import { definePage, definePageQuery } from "../../lib/pagination.js";
import {
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  defineRequiredText,
  defineText,
  noContentSchema,
  percentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { QUESTION_LIMITS, QUESTION_TYPES } from "./questionRules.js";

const tags = ["questions"];

const params = defineObject({ questionId: uuidSchema });
const typeSchema = defineEnum(QUESTION_TYPES);
const answerSchema = defineText(QUESTION_LIMITS.answerLength);
const tagSchema = defineText(QUESTION_LIMITS.tagLength);

function defineNullableArray(items, maxItems) {
  return defineNullable(defineArray(items, { maxItems }));
}

const requiredFields = {
  type: typeSchema,
  prompt: defineRequiredText(QUESTION_LIMITS.promptLength),
};
const optionalFields = {
  choices: defineNullableArray(answerSchema, QUESTION_LIMITS.maxChoices),
  correct: defineNullableArray(
    { ...countSchema, maximum: QUESTION_LIMITS.maxChoices - 1 },
    QUESTION_LIMITS.maxChoices,
  ),
  acceptedAnswers: defineNullableArray(
    answerSchema,
    QUESTION_LIMITS.maxAcceptedAnswers,
  ),
  tags: defineNullableArray(tagSchema, QUESTION_LIMITS.maxTags),
};

/** The response properties that a question has in the bank, in an activity and in a post. */
export const questionContentProperties = {
  type: typeSchema,
  prompt: stringSchema,
  choices: defineArray(stringSchema),
  correct: defineNullable(defineArray(countSchema)),
  acceptedAnswers: defineNullable(defineArray(stringSchema)),
  tags: defineArray(stringSchema),
};

const questionProperties = {
  id: uuidSchema,
  ownerId: uuidSchema,
  ...questionContentProperties,
  sourceQuestionId: defineNullable(uuidSchema),
  sourcePostId: defineNullable(uuidSchema),
  createdAt: dateTimeSchema,
  useCount: countSchema,
  correctRate: percentSchema,
};

export const questionSchema = defineObject(questionProperties);

const questionDetailSchema = defineObject({
  ...questionProperties,
  activities: defineArray(
    defineObject({ id: uuidSchema, title: stringSchema }),
  ),
  sourcePost: defineNullable(
    defineObject({
      id: uuidSchema,
      title: stringSchema,
      authorName: stringSchema,
    }),
  ),
});

export const listQuestions = {
  operationId: "listQuestions",
  summary: "List the caller's questions, newest first",
  tags,
  querystring: definePageQuery({
    search: defineText(200),
    type: typeSchema,
    tag: tagSchema,
  }),
  response: { 200: definePage(questionSchema, { totalCount: countSchema }) },
};

export const listQuestionTags = {
  operationId: "listQuestionTags",
  summary: "List the tags of the caller's questions, most used first",
  tags,
  response: {
    200: defineList(
      defineObject({ tag: stringSchema, questionCount: countSchema }),
    ),
  },
};

export const createQuestion = {
  operationId: "createQuestion",
  summary: "Add a question to the caller's bank",
  tags,
  body: defineObject(requiredFields, { id: uuidSchema, ...optionalFields }),
  response: { 201: questionDetailSchema },
};

export const getQuestion = {
  operationId: "getQuestion",
  summary: "Get a question with its source post and the activities that use it",
  tags,
  params,
  response: { 200: questionDetailSchema },
};

export const updateQuestion = {
  operationId: "updateQuestion",
  summary:
    "Replace a question; past runs, posts and imported copies are unchanged",
  tags,
  params,
  body: defineObject(requiredFields, optionalFields),
  response: { 200: questionDetailSchema },
};

export const duplicateQuestion = {
  operationId: "duplicateQuestion",
  summary: "Copy a question within the caller's bank",
  tags,
  params,
  body: defineNullable(defineObject({}, { id: uuidSchema })),
  response: { 201: questionDetailSchema },
};

export const deleteQuestion = {
  operationId: "deleteQuestion",
  summary: "Delete a question and remove it from its activities",
  tags,
  params,
  response: { 204: noContentSchema },
};
