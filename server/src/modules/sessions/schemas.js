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
  percentSchema,
  sessionParamsSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { checkInRecordSchema } from "../checkIns/schemas.js";
import { modeSchema } from "../classes/schemas.js";

const tags = ["sessions"];

const lateAfterMinSchema = { type: "integer", minimum: 0, maximum: 720 };

const sessionProperties = {
  id: uuidSchema,
  classId: uuidSchema,
  activityId: defineNullable(uuidSchema),
  mode: modeSchema,
  state: defineEnum(["live", "ended"]),
  lateAfterMin: lateAfterMinSchema,
  startedAt: dateTimeSchema,
  lateAt: dateTimeSchema,
  endedAt: defineNullable(dateTimeSchema),
};

const sessionSchema = defineObject({
  ...sessionProperties,
  className: stringSchema,
  timeZone: stringSchema,
  canEdit: booleanSchema,
  canReopen: booleanSchema,
  canDelete: booleanSchema,
});

const codeWindowsSchema = defineArray(
  defineObject({
    startsAt: dateTimeSchema,
    endsAt: dateTimeSchema,
    qrPayload: stringSchema,
    fallbackCode: defineNullable(stringSchema),
  }),
);

export const sessionDisplayStateSchema = defineObject({
  ...sessionProperties,
  checkedInCount: countSchema,
  studentCount: countSchema,
  windows: codeWindowsSchema,
});

export const sessionEventSchema = defineObject({
  sessionId: uuidSchema,
  classId: uuidSchema,
});

export const startSession = {
  operationId: "startSession",
  summary: "Start a live session",
  description:
    "`lateAfterMin` defaults to 10. `activityId` names a published activity of the class.",
  tags,
  params: classParamsSchema,
  body: defineObject(
    { mode: modeSchema },
    {
      id: uuidSchema,
      lateAfterMin: lateAfterMinSchema,
      activityId: defineNullable(uuidSchema),
    },
  ),
  response: { 201: sessionSchema },
};

export const recordPastSession = {
  operationId: "recordPastSession",
  summary: "Record a session that has already taken place",
  tags,
  params: classParamsSchema,
  body: defineObject(
    {
      startedAt: dateTimeSchema,
      initialStatus: defineEnum(["present", "absent"]),
    },
    { id: uuidSchema },
  ),
  response: { 201: sessionSchema },
};

export const listSessions = {
  operationId: "listSessions",
  summary: "List a class's sessions, newest first",
  tags,
  params: classParamsSchema,
  response: {
    200: defineList(
      defineObject({
        ...sessionProperties,
        attendedCount: countSchema,
        recordCount: countSchema,
        attendanceRate: percentSchema,
      }),
    ),
  },
};

export const getSession = {
  operationId: "getSession",
  summary: "Get a session",
  tags,
  params: sessionParamsSchema,
  response: { 200: sessionSchema },
};

export const updateSession = {
  operationId: "updateSession",
  summary: "Change a session's mode or late threshold",
  tags,
  params: sessionParamsSchema,
  body: defineObject(
    {},
    { mode: modeSchema, lateAfterMin: lateAfterMinSchema },
  ),
  response: { 200: sessionSchema },
};

export const endSession = {
  operationId: "endSession",
  summary: "End a session and mark the students without a record absent",
  tags,
  params: sessionParamsSchema,
  response: { 200: sessionSchema },
};

export const reopenSession = {
  operationId: "reopenSession",
  summary: "Reopen a session and remove its automatic absences",
  tags,
  params: sessionParamsSchema,
  response: { 200: sessionSchema },
};

export const deleteSession = {
  operationId: "deleteSession",
  summary: "Delete a session with its records and runs",
  tags,
  params: sessionParamsSchema,
  response: { 204: noContentSchema },
};

export const getSessionLiveState = {
  operationId: "getSessionLiveState",
  summary: "Get a session's state, counts and recent check-ins",
  tags,
  params: sessionParamsSchema,
  response: {
    200: defineObject({
      serverTime: dateTimeSchema,
      state: sessionProperties.state,
      checkedInCount: countSchema,
      studentCount: countSchema,
      pendingCount: countSchema,
      recentCheckIns: defineArray(checkInRecordSchema),
    }),
  },
};

export const getCheckInCodes = {
  operationId: "getCheckInCodes",
  summary: "Get the QR payloads and fallback codes of the next 2 minutes",
  description:
    "The current window is first. `fallbackCode` is null in mode `in_class`.",
  tags,
  params: sessionParamsSchema,
  response: {
    200: defineObject({
      serverTime: dateTimeSchema,
      windows: codeWindowsSchema,
    }),
  },
};
