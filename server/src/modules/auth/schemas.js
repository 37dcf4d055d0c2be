import {
  defineObject,
  emailSchema,
  nameSchema,
  noContentSchema,
  stringSchema,
} from "../../lib/schemas.js";
import { accountSchema, passwordSchema } from "../account/schemas.js";

const tags = ["auth"];

const newPasswordSchema = { ...passwordSchema, minLength: 8 };
const resetCodeSchema = { type: "string", maxLength: 6, pattern: "^[0-9]{6}$" };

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
    password: newPasswordSchema,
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

export const changePassword = {
  operationId: "changePassword",
  summary: "Change the password and revoke the account's other tokens",
  tags,
  body: defineObject({
    currentPassword: passwordSchema,
    newPassword: newPasswordSchema,
  }),
  response: { 204: noContentSchema },
};

export const requestResetCode = {
  operationId: "requestResetCode",
  summary: "Email a reset code; an unknown address gets the same response",
  tags,
  body: defineObject({ email: emailSchema }),
  response: { 204: noContentSchema },
};

export const verifyResetCode = {
  operationId: "verifyResetCode",
  summary: "Check a reset code without consuming it",
  tags,
  body: defineObject({ email: emailSchema, code: resetCodeSchema }),
  response: { 204: noContentSchema },
};

export const resetPassword = {
  operationId: "resetPassword",
  summary: "Consume a reset code, set the password and replace every token",
  tags,
  body: defineObject({
    email: emailSchema,
    code: resetCodeSchema,
    newPassword: newPasswordSchema,
  }),
  response: { 200: credentialsSchema },
};
