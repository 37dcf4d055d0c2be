import { definePage, definePageQuery } from "../../lib/pagination.js";
import {
  booleanSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  defineText,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  activitySchema,
  kindSchema,
  questionIdsSchema,
} from "../activities/schemas.js";
import {
  questionContentProperties,
  questionSchema,
} from "../questions/schemas.js";
import { CATEGORIES } from "./categories.js";
import { FEED_SORTS } from "./feedRepository.js";

const tags = ["community"];

export const postParamsSchema = defineObject({ postId: uuidSchema });
const params = postParamsSchema;
const categorySchema = defineEnum(CATEGORIES);

const likeProperties = { likeCount: countSchema, isLiked: booleanSchema };

const summaryProperties = {
  id: uuidSchema,
  activityId: uuidSchema,
  authorId: uuidSchema,
  authorName: stringSchema,
  kind: kindSchema,
  title: stringSchema,
  category: categorySchema,
  questionCount: countSchema,
  commentCount: countSchema,
  publishedAt: dateTimeSchema,
  ...likeProperties,
};

const postSchema = defineObject({
  ...summaryProperties,
  authorInstitution: defineNullable(stringSchema),
  secondsPerQuestion: countSchema,
  questions: defineArray(
    defineObject({
      id: uuidSchema,
      ...questionContentProperties,
      isImported: booleanSchema,
    }),
  ),
});

export const listPosts = {
  operationId: "listPosts",
  summary: "List or search the community feed",
  tags,
  querystring: definePageQuery({
    search: defineText(200),
    category: categorySchema,
    authorId: uuidSchema,
    isFollowing: booleanSchema,
    sort: { ...defineEnum(FEED_SORTS), default: "newest" },
  }),
  response: { 200: definePage(defineObject(summaryProperties)) },
};

export const createPost = {
  operationId: "createPost",
  summary: "Make an activity public, and create or update its post",
  tags,
  body: defineObject({ activityId: uuidSchema, category: categorySchema }),
  response: { 201: postSchema },
};

export const getPost = {
  operationId: "getPost",
  summary: "Get a post with its questions",
  tags,
  params,
  response: { 200: postSchema },
};

export const deletePost = {
  operationId: "deletePost",
  summary: "Withdraw the caller's post; imported copies remain",
  tags,
  params,
  response: { 204: noContentSchema },
};

export const likePost = {
  operationId: "likePost",
  summary: "Like a post",
  tags,
  params,
  response: { 200: defineObject(likeProperties) },
};

export const unlikePost = {
  ...likePost,
  operationId: "unlikePost",
  summary: "Remove the caller's like",
};

export const importPost = {
  operationId: "importPost",
  summary: "Copy all or the chosen questions of a post to the caller's bank",
  tags,
  params,
  body: defineNullable(defineObject({}, { questionIds: questionIdsSchema })),
  response: { 201: defineList(questionSchema) },
};

export const createActivityFromPost = {
  operationId: "createActivityFromPost",
  summary: "Import a post's questions and create a draft activity from them",
  tags,
  params,
  body: defineObject(
    { classId: defineNullable(uuidSchema) },
    { id: uuidSchema },
  ),
  response: { 201: activitySchema },
};
