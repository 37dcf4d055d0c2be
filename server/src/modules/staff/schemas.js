import {
  classParamsSchema,
  dateTimeSchema,
  defineArray,
  defineNullable,
  defineObject,
  defineRequiredText,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { classSchema } from "../classes/schemas.js";

const tags = ["staff"];

const assistantSchema = defineObject({
  id: uuidSchema,
  displayName: stringSchema,
  email: stringSchema,
  createdAt: dateTimeSchema,
});

const inviteSchema = defineObject({
  id: uuidSchema,
  code: stringSchema,
  expiresAt: dateTimeSchema,
});

export const listAssistants = {
  operationId: "listAssistants",
  summary: "List a class's assistants and open invites",
  tags,
  params: classParamsSchema,
  response: {
    200: defineObject({
      items: defineArray(assistantSchema),
      invites: defineArray(inviteSchema),
    }),
  },
};

export const removeAssistant = {
  operationId: "removeAssistant",
  summary: "Remove an assistant from a class",
  tags,
  params: defineObject({ classId: uuidSchema, assistantId: uuidSchema }),
  response: { 204: noContentSchema },
};

export const leaveClass = {
  operationId: "leaveClass",
  summary: "Stop assisting a class",
  tags,
  params: classParamsSchema,
  response: { 204: noContentSchema },
};

export const createAssistantInvite = {
  operationId: "createAssistantInvite",
  summary: "Create a single-use invite code, valid for 7 days",
  tags,
  params: classParamsSchema,
  body: defineNullable(defineObject({}, { id: uuidSchema })),
  response: { 201: inviteSchema },
};

export const revokeAssistantInvite = {
  operationId: "revokeAssistantInvite",
  summary: "Revoke an invite code",
  tags,
  params: defineObject({ classId: uuidSchema, inviteId: uuidSchema }),
  response: { 204: noContentSchema },
};

export const redeemAssistantInvite = {
  operationId: "redeemAssistantInvite",
  summary: "Join a class as an assistant",
  tags,
  body: defineObject({ code: defineRequiredText(32) }),
  response: { 200: classSchema },
};
