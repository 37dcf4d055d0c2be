import {
  booleanSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineNullable,
  defineObject,
  defineText,
  sessionParamsSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";

const tags = ["attendance"];

const MAX_NOTE_LENGTH = 200;

export const attendanceStatusSchema = defineEnum([
  "present",
  "late",
  "absent",
  "excused",
]);
export const attendanceMethodSchema = defineEnum(["qr", "code", "manual"]);
const statusSchema = defineNullable(attendanceStatusSchema);
const recordParamsSchema = defineObject({
  sessionId: uuidSchema,
  studentId: uuidSchema,
});

const recordSchema = defineObject({
  studentId: uuidSchema,
  externalId: stringSchema,
  name: stringSchema,
  status: statusSchema,
  method: defineNullable(attendanceMethodSchema),
  checkedInAt: defineNullable(dateTimeSchema),
  note: defineNullable(stringSchema),
  isFlagged: booleanSchema,
  isRemoved: booleanSchema,
  lastEditId: defineNullable(uuidSchema),
});

export const attendanceEventSchema = defineObject({
  sessionId: uuidSchema,
  classId: uuidSchema,
  studentId: uuidSchema,
});

export const listAttendance = {
  operationId: "listAttendance",
  summary: "List a session's attendance, by student name",
  description:
    "`status` is null for an enrolled student without a record. `isFlagged` marks check-ins that share an `installationId`.",
  tags,
  params: sessionParamsSchema,
  response: {
    200: defineObject({
      items: defineArray(recordSchema),
      methodTotals: defineObject({
        qr: countSchema,
        code: countSchema,
        manual: countSchema,
      }),
    }),
  },
};

export const getAttendanceHistory = {
  operationId: "getAttendanceHistory",
  summary:
    "Get a record's edits, newest first, and the students who checked in from the same installation",
  tags,
  params: recordParamsSchema,
  response: {
    200: defineObject({
      edits: defineArray(
        defineObject({
          id: uuidSchema,
          authorName: defineNullable(stringSchema),
          oldStatus: statusSchema,
          newStatus: statusSchema,
          isCleared: booleanSchema,
          note: defineNullable(stringSchema),
          createdAt: dateTimeSchema,
        }),
      ),
      sameInstallationStudents: defineArray(
        defineObject({ studentId: uuidSchema, name: stringSchema }),
      ),
    }),
  },
};

export const createAttendanceEdit = {
  operationId: "createAttendanceEdit",
  summary: "Set or clear a manual mark",
  description:
    "A null `status` clears the mark. `baseEditId` is the record's `lastEditId` as the client saw it; when it is sent and another edit has since set a different mark, the response is 409 `edit_conflict`.",
  tags,
  params: recordParamsSchema,
  body: defineObject(
    { status: statusSchema },
    {
      id: uuidSchema,
      note: defineNullable(defineText(MAX_NOTE_LENGTH)),
      baseEditId: defineNullable(uuidSchema),
    },
  ),
  response: { 201: recordSchema },
};
