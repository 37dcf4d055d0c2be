import {
  booleanSchema,
  countSchema,
  dateTimeSchema,
  defineNullable,
  defineObject,
  defineText,
  nameSchema,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { planIdSchema } from "../plans/schemas.js";

const tags = ["account"];

export const passwordSchema = defineText(128);

export const accountSchema = defineObject({
  id: uuidSchema,
  email: stringSchema,
  displayName: stringSchema,
  institution: defineNullable(stringSchema),
  bio: defineNullable(stringSchema),
  plan: planIdSchema,
  createdAt: dateTimeSchema,
});

export const getAccount = {
  operationId: "getAccount",
  summary: "Get the signed-in account",
  tags,
  response: { 200: accountSchema },
};

export const updateAccount = {
  operationId: "updateAccount",
  summary: "Edit the account's name, institution or bio",
  tags,
  body: defineObject(
    {},
    {
      displayName: nameSchema,
      institution: defineNullable(defineText(200)),
      bio: defineNullable(defineText(500)),
    },
  ),
  response: { 200: accountSchema },
};

export const getDeletionSummary = {
  operationId: "getDeletionSummary",
  summary: "Count what deleting the account removes or unlinks",
  tags,
  response: {
    200: defineObject({
      classCount: countSchema,
      studentCount: countSchema,
      sessionCount: countSchema,
      runCount: countSchema,
      reportCount: countSchema,
      activityCount: countSchema,
      questionCount: countSchema,
      postCount: countSchema,
      commentCount: countSchema,
      enrollmentCount: countSchema,
      hasStoreSubscription: booleanSchema,
    }),
  },
};

export const deleteAccount = {
  operationId: "deleteAccount",
  summary: "Delete the account and everything that it owns",
  tags,
  body: defineObject({ password: passwordSchema }),
  response: { 204: noContentSchema },
};
