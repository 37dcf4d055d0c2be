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
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  externalIdSchema,
  studentReferenceSchema,
  studentWithAccountSchema,
} from "../students/schemas.js";
import { REQUEST_REASONS } from "./matching.js";

const tags = ["enrollments"];

const requestParamsSchema = defineObject({
  classId: uuidSchema,
  requestId: uuidSchema,
});

const requestSchema = defineObject({
  id: uuidSchema,
  accountId: uuidSchema,
  name: stringSchema,
  email: stringSchema,
  externalId: defineNullable(stringSchema),
  reason: defineEnum(REQUEST_REASONS),
  matches: defineArray(studentReferenceSchema),
  checkInCount: countSchema,
  createdAt: dateTimeSchema,
});

export const listEnrollmentRequests = {
  operationId: "listEnrollmentRequests",
  summary: "List a class's pending requests with their reasons",
  tags,
  params: classParamsSchema,
  response: { 200: defineList(requestSchema) },
};

export const approveEnrollmentRequest = {
  operationId: "approveEnrollmentRequest",
  summary: "Approve a request onto studentId, or as a new student",
  tags,
  params: requestParamsSchema,
  body: defineNullable(
    defineObject(
      {},
      {
        studentId: uuidSchema,
        replaceLink: {
          ...booleanSchema,
          description:
            "Unlinks the account that studentId already has. Owner only.",
        },
        externalId: {
          ...externalIdSchema,
          description:
            "The ID of a new student; defaults to the request's ID, then its email.",
        },
      },
    ),
  ),
  response: { 200: studentWithAccountSchema },
};

export const approveAllEnrollmentRequests = {
  operationId: "approveAllEnrollmentRequests",
  summary: "Approve every request that has no conflict",
  tags,
  params: classParamsSchema,
  response: {
    200: defineObject({
      approvedCount: countSchema,
      skippedCount: countSchema,
    }),
  },
};

export const declineEnrollmentRequest = {
  operationId: "declineEnrollmentRequest",
  summary: "Decline a request and discard its pending check-ins",
  tags,
  params: requestParamsSchema,
  response: { 204: noContentSchema },
};
