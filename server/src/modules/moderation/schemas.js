import {
  defineEnum,
  defineObject,
  noContentSchema,
} from "../../lib/schemas.js";
import { commentParamsSchema } from "../community/commentSchemas.js";
import { postParamsSchema } from "../community/schemas.js";

export const reportPost = {
  operationId: "reportPost",
  summary: "Report a post to the operator",
  tags: ["community"],
  params: postParamsSchema,
  body: defineObject({
    reason: defineEnum(["spam", "abuse", "copyright", "privacy", "other"]),
  }),
  response: { 204: noContentSchema },
};

export const reportComment = {
  ...reportPost,
  operationId: "reportComment",
  summary: "Report a comment to the operator",
  params: commentParamsSchema,
};
