import {
  countSchema,
  dateTimeSchema,
  defineNullable,
  defineObject,
  defineRequiredText,
} from "../../lib/schemas.js";
import { accountSchema } from "../account/schemas.js";
import { planSchema } from "../plans/schemas.js";

const tags = ["billing"];

export const getSubscription = {
  operationId: "getSubscription",
  summary: "Get the effective plan and the usage that counts against it",
  tags,
  response: {
    200: defineObject({
      plan: planSchema,
      expiresAt: {
        ...defineNullable(dateTimeSchema),
        description:
          "On the free plan, the time at which the last paid plan expired.",
      },
      classCount: countSchema,
      largestClassSize: countSchema,
    }),
  },
};

export const submitReceipt = {
  operationId: "submitReceipt",
  summary: "Verify a store receipt and record its plan",
  tags,
  body: defineObject({ receipt: defineRequiredText(100_000) }),
  response: { 200: accountSchema },
};
