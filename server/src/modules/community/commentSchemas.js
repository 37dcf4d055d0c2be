import { definePage, definePageQuery } from "../../lib/pagination.js";
import {
  dateTimeSchema,
  defineNullable,
  defineObject,
  defineRequiredText,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { postParamsSchema } from "./schemas.js";

const tags = ["community"];

export const commentParamsSchema = defineObject({ commentId: uuidSchema });

const commentSchema = defineObject({
  id: uuidSchema,
  postId: uuidSchema,
  // Both are null after the author's account is deleted.
  authorId: defineNullable(uuidSchema),
  authorName: defineNullable(stringSchema),
  body: stringSchema,
  createdAt: dateTimeSchema,
});

export const listComments = {
  operationId: "listComments",
  summary: "List a post's comments, newest first",
  tags,
  params: postParamsSchema,
  querystring: definePageQuery(),
  response: { 200: definePage(commentSchema) },
};

export const createComment = {
  operationId: "createComment",
  summary: "Comment on a post",
  tags,
  params: postParamsSchema,
  body: defineObject({ body: defineRequiredText(1000) }, { id: uuidSchema }),
  response: { 201: commentSchema },
};

export const deleteComment = {
  operationId: "deleteComment",
  summary: "Delete the caller's comment",
  tags,
  params: commentParamsSchema,
  response: { 204: noContentSchema },
};
