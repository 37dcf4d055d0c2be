import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  nameSchema,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { staffRoleSchema } from "../classes/schemas.js";
import { CATEGORIES } from "../community/categories.js";
import { questionContentProperties } from "../questions/schemas.js";

const MAX_QUESTIONS = 100;

const tags = ["activities"];

const params = defineObject({ activityId: uuidSchema });
export const kindSchema = defineEnum(["quiz", "poll"]);
const visibilitySchema = defineEnum(["private", "class", "public"]);
const categorySchema = defineNullable(defineEnum(CATEGORIES));
export const questionIdsSchema = defineArray(uuidSchema, {
  maxItems: MAX_QUESTIONS,
  uniqueItems: true,
});
const classIdSchema = defineNullable(uuidSchema);

const requiredFields = {
  kind: kindSchema,
  title: nameSchema,
  questionIds: questionIdsSchema,
};
const optionalFields = {
  classId: classIdSchema,
  secondsPerQuestion: {
    type: "integer",
    minimum: 10,
    maximum: 600,
    default: 30,
  },
  checkedInOnly: { ...booleanSchema, default: false },
  visibility: visibilitySchema,
  category: categorySchema,
};

const summaryProperties = {
  id: uuidSchema,
  ownerId: uuidSchema,
  classId: classIdSchema,
  className: defineNullable(stringSchema),
  classArchived: booleanSchema,
  kind: kindSchema,
  title: stringSchema,
  questionIds: defineArray(uuidSchema),
  secondsPerQuestion: countSchema,
  checkedInOnly: booleanSchema,
  visibility: visibilitySchema,
  category: categorySchema,
  state: defineEnum(["draft", "published", "live", "closed"]),
  runCount: countSchema,
  postId: defineNullable(uuidSchema),
  createdAt: dateTimeSchema,
};

const activityListSchema = defineList(defineObject(summaryProperties));

export const activitySchema = defineObject({
  ...summaryProperties,
  role: staffRoleSchema,
  isPostOutdated: booleanSchema,
  questions: defineArray(
    defineObject({ id: uuidSchema, ...questionContentProperties }),
  ),
});

export const listActivities = {
  operationId: "listActivities",
  summary: "List the caller's activities, newest first",
  tags,
  response: { 200: activityListSchema },
};

export const listClassActivities = {
  operationId: "listClassActivities",
  summary: "List a class's activities; an assistant gets no drafts",
  tags,
  params: classParamsSchema,
  response: { 200: activityListSchema },
};

export const createActivity = {
  operationId: "createActivity",
  summary: "Create a draft quiz or poll",
  tags,
  body: defineObject(requiredFields, { id: uuidSchema, ...optionalFields }),
  response: { 201: activitySchema },
};

export const getActivity = {
  operationId: "getActivity",
  summary: "Get an activity with its questions",
  tags,
  params,
  response: { 200: activitySchema },
};

export const updateActivity = {
  operationId: "updateActivity",
  summary:
    "Replace an activity; a visibility other than public withdraws its post",
  tags,
  params,
  body: defineObject(requiredFields, optionalFields),
  response: { 200: activitySchema },
};

export const publishActivity = {
  operationId: "publishActivity",
  summary:
    "List an activity for its class; a public one also creates or updates its post",
  tags,
  params,
  response: { 200: activitySchema },
};

export const duplicateActivity = {
  operationId: "duplicateActivity",
  summary: "Create a draft with the same questions and settings",
  tags,
  params,
  body: defineObject({ classId: classIdSchema }, { id: uuidSchema }),
  response: { 201: activitySchema },
};

export const deleteActivity = {
  operationId: "deleteActivity",
  summary: "Delete an activity and its post; its questions and runs remain",
  tags,
  params,
  response: { 204: noContentSchema },
};
