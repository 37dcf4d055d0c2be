import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateTimeSchema,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  defineRequiredText,
  defineText,
  noContentSchema,
  percentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  attendanceMethodSchema,
  attendanceStatusSchema,
} from "../attendance/schemas.js";
import { modeSchema } from "../classes/schemas.js";
import { MAX_EXTERNAL_ID_LENGTH } from "../students/studentFields.js";

const tags = ["enrollments"];

const enrollmentSchema = defineObject({
  classId: uuidSchema,
  className: stringSchema,
  term: defineNullable(stringSchema),
  timeZone: stringSchema,
  instructorName: stringSchema,
  archived: booleanSchema,
  status: defineEnum(["enrolled", "pending"]),
  initials: {
    ...defineNullable(stringSchema),
    description: "Of the linked roster row, whose name is never sent.",
  },
  canUndoLink: booleanSchema,
  attendedCount: countSchema,
  recordCount: countSchema,
  attendanceRate: percentSchema,
  liveSession: defineNullable(
    defineObject({
      id: uuidSchema,
      mode: modeSchema,
      lateAt: dateTimeSchema,
      status: defineNullable(attendanceStatusSchema),
      hasPendingCheckIn: booleanSchema,
    }),
  ),
});

export const listEnrollments = {
  operationId: "listEnrollments",
  summary:
    "List the classes that the account is enrolled in or has asked to join",
  tags,
  response: { 200: defineList(enrollmentSchema) },
};

export const joinClass = {
  operationId: "joinClass",
  summary: "Join a class by its code, or ask for approval",
  tags,
  body: defineObject(
    { joinCode: defineRequiredText(32) },
    { externalId: defineNullable(defineText(MAX_EXTERNAL_ID_LENGTH)) },
  ),
  response: { 201: enrollmentSchema },
};

export const listOwnAttendance = {
  operationId: "listOwnAttendance",
  summary:
    "List the student's attendance records made since the account was linked",
  tags,
  params: classParamsSchema,
  response: {
    200: defineList(
      defineObject({
        sessionId: uuidSchema,
        startedAt: dateTimeSchema,
        status: attendanceStatusSchema,
        method: defineNullable(attendanceMethodSchema),
        checkedInAt: defineNullable(dateTimeSchema),
      }),
    ),
  },
};

export const withdrawEnrollmentRequest = {
  operationId: "withdrawEnrollmentRequest",
  summary: "Withdraw the account's pending request",
  tags,
  params: classParamsSchema,
  response: { 204: noContentSchema },
};

export const undoEnrollmentLink = {
  operationId: "undoEnrollmentLink",
  summary:
    "Unlink the account from its roster row, before its first check-in or response",
  tags,
  params: classParamsSchema,
  response: { 204: noContentSchema },
};
