import {
  dateTimeSchema,
  defineEnum,
  defineNullable,
  defineObject,
  defineText,
  emailSchema,
  nameSchema,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { PLAN_IDS } from "../plans/plans.js";

const tags = ["auth"];

const passwordSchema = defineText(128);

const accountSchema = defineObject({
  id: uuidSchema,
  email: stringSchema,
  displayName: stringSchema,
  institution: defineNullable(stringSchema),
  bio: defineNullable(stringSchema),
  plan: defineEnum(PLAN_IDS),
  createdAt: dateTimeSchema,
});

const credentialsSchema = defineObject({
  authToken: stringSchema,
  account: accountSchema,
});

export const signUp = {
  operationId: "signUp",
  summary: "Create an account",
  tags,
  body: defineObject({
    email: emailSchema,
    password: { ...passwordSchema, minLength: 8 },
    displayName: nameSchema,
  }),
  response: { 201: credentialsSchema },
};

export const signIn = {
  operationId: "signIn",
  summary: "Exchange an email and password for a token",
  tags,
  body: defineObject({ email: emailSchema, password: passwordSchema }),
  response: { 200: credentialsSchema },
};

export const signOut = {
  operationId: "signOut",
  summary: "Revoke the request's token",
  tags,
  response: { 204: noContentSchema },
};

export const getAccount = {
  operationId: "getAccount",
  summary: "Get the signed-in account",
  tags,
  response: { 200: accountSchema },
};
