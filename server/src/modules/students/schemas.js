import {
  classParamsSchema,
  dateTimeSchema,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  defineRequiredText,
  defineText,
  emailSchema,
  nameSchema,
  noContentSchema,
  percentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  MAX_EXTERNAL_ID_LENGTH,
  MAX_USERNAME_LENGTH,
} from "./studentFields.js";

const tags = ["students"];

export const externalIdSchema = defineRequiredText(MAX_EXTERNAL_ID_LENGTH);

const statusSchema = defineEnum(["enrolled", "removed"]);
const timeMultiplierSchema = { type: "number", enum: [1, 1.5, 2] };
const studentParamsSchema = defineObject({
  classId: uuidSchema,
  studentId: uuidSchema,
});

const requiredFields = { externalId: externalIdSchema, name: nameSchema };
const optionalFields = {
  email: defineNullable(emailSchema),
  username: defineNullable(defineText(MAX_USERNAME_LENGTH)),
  timeMultiplier: timeMultiplierSchema,
};

export const studentReferenceSchema = defineObject({
  id: uuidSchema,
  externalId: stringSchema,
  name: stringSchema,
  status: statusSchema,
  accountId: defineNullable(uuidSchema),
});

const studentSchema = defineObject({
  ...studentReferenceSchema.properties,
  classId: uuidSchema,
  email: defineNullable(stringSchema),
  username: defineNullable(stringSchema),
  timeMultiplier: timeMultiplierSchema,
  attendanceRate: percentSchema,
});

export const studentWithAccountSchema = defineObject({
  ...studentSchema.properties,
  accountName: defineNullable(stringSchema),
  accountEmail: defineNullable(stringSchema),
  linkedAt: defineNullable(dateTimeSchema),
});

export const listStudents = {
  operationId: "listStudents",
  summary: "List a class's enrolled or removed students",
  tags,
  params: classParamsSchema,
  querystring: defineObject(
    {},
    { status: { ...statusSchema, default: "enrolled" } },
  ),
  response: { 200: defineList(studentSchema) },
};

export const addStudent = {
  operationId: "addStudent",
  summary: "Add a student, or restore the removed one with the same externalId",
  tags,
  params: classParamsSchema,
  body: defineObject(requiredFields, { id: uuidSchema, ...optionalFields }),
  response: { 201: studentWithAccountSchema },
};

export const getStudent = {
  operationId: "getStudent",
  summary: "Get a student and the linked account",
  tags,
  params: studentParamsSchema,
  response: { 200: studentWithAccountSchema },
};

export const updateStudent = {
  operationId: "updateStudent",
  summary: "Change a student's fields or extra time",
  tags,
  params: studentParamsSchema,
  body: defineObject({}, { ...requiredFields, ...optionalFields }),
  response: { 200: studentWithAccountSchema },
};

export const removeStudent = {
  operationId: "removeStudent",
  summary: "Remove a student, keeping their records",
  tags,
  params: studentParamsSchema,
  response: { 204: noContentSchema },
};

export const restoreStudent = {
  operationId: "restoreStudent",
  summary: "Enroll a removed student again",
  tags,
  params: studentParamsSchema,
  response: { 200: studentWithAccountSchema },
};

export const unlinkStudentAccount = {
  operationId: "unlinkStudentAccount",
  summary: "Unlink the account from a student",
  tags,
  params: studentParamsSchema,
  response: { 204: noContentSchema },
};

export const moveStudentAccount = {
  operationId: "moveStudentAccount",
  summary:
    "Move an account, its check-ins and its responses to another student",
  tags,
  params: studentParamsSchema,
  body: defineObject({ targetStudentId: uuidSchema }),
  response: { 200: studentWithAccountSchema },
};
