import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateTimeSchema,
  defineEnum,
  defineList,
  defineNullable,
  defineObject,
  defineText,
  nameSchema,
  noContentSchema,
  percentSchema,
  stringSchema,
  timeZoneSchema,
  uuidSchema,
} from "../../lib/schemas.js";

const tags = ["classes"];

export const modeSchema = defineEnum(["in_class", "online", "hybrid"]);
export const externalIdTypeSchema = defineEnum([
  "institution",
  "email",
  "canvas",
]);
export const staffRoleSchema = defineEnum(["owner", "assistant"]);
const termSchema = defineNullable(defineText(200));

export const classSchema = defineObject({
  id: uuidSchema,
  ownerId: uuidSchema,
  ownerName: stringSchema,
  name: stringSchema,
  term: defineNullable(stringSchema),
  joinCode: stringSchema,
  defaultMode: modeSchema,
  timeZone: stringSchema,
  externalIdType: externalIdTypeSchema,
  archived: booleanSchema,
  createdAt: dateTimeSchema,
  role: staffRoleSchema,
  hasCloudBackup: booleanSchema,
  studentCount: countSchema,
  pendingCount: countSchema,
  sessionCount: countSchema,
  lastSessionAt: defineNullable(dateTimeSchema),
  attendanceRate: percentSchema,
  liveSession: defineNullable(
    defineObject({
      id: uuidSchema,
      startedAt: dateTimeSchema,
      checkedInCount: countSchema,
    }),
  ),
});

const deletedClassSchema = defineObject({
  id: uuidSchema,
  name: stringSchema,
  term: defineNullable(stringSchema),
  studentCount: countSchema,
  sessionCount: countSchema,
  deletedAt: dateTimeSchema,
  restorableUntil: dateTimeSchema,
});

export const listClasses = {
  operationId: "listClasses",
  summary: "List the classes that the account owns or assists",
  tags,
  querystring: defineObject(
    {},
    { archived: { ...booleanSchema, default: false } },
  ),
  response: { 200: defineList(classSchema) },
};

export const createClass = {
  operationId: "createClass",
  summary: "Create a class",
  tags,
  body: defineObject(
    { name: nameSchema, timeZone: timeZoneSchema },
    {
      id: uuidSchema,
      term: termSchema,
      defaultMode: { ...modeSchema, default: "in_class" },
    },
  ),
  response: { 201: classSchema },
};

export const getClass = {
  operationId: "getClass",
  summary: "Get a class",
  tags,
  params: classParamsSchema,
  response: { 200: classSchema },
};

export const updateClass = {
  operationId: "updateClass",
  summary: "Change a class's settings",
  tags,
  params: classParamsSchema,
  body: defineObject(
    {},
    {
      name: nameSchema,
      term: termSchema,
      defaultMode: modeSchema,
      timeZone: timeZoneSchema,
    },
  ),
  response: { 200: classSchema },
};

export const regenerateJoinCode = {
  operationId: "regenerateJoinCode",
  summary: "Replace a class's join code",
  tags,
  params: classParamsSchema,
  response: { 200: classSchema },
};

export const archiveClass = {
  operationId: "archiveClass",
  summary: "Make a class read-only, ending its live session and open runs",
  tags,
  params: classParamsSchema,
  response: { 200: classSchema },
};

export const unarchiveClass = {
  operationId: "unarchiveClass",
  summary: "Make an archived class active again",
  tags,
  params: classParamsSchema,
  response: { 200: classSchema },
};

export const deleteClass = {
  operationId: "deleteClass",
  summary: "Delete a class; with cloud backup it stays restorable for 30 days",
  tags,
  params: classParamsSchema,
  response: { 204: noContentSchema },
};

export const listDeletedClasses = {
  operationId: "listDeletedClasses",
  summary: "List the account's restorable classes",
  tags,
  response: { 200: defineList(deletedClassSchema) },
};

export const restoreDeletedClass = {
  operationId: "restoreDeletedClass",
  summary: "Restore a deleted class with all of its records",
  tags,
  params: classParamsSchema,
  response: { 200: classSchema },
};

export const purgeDeletedClass = {
  operationId: "purgeDeletedClass",
  summary: "Permanently delete a restorable class",
  tags,
  params: classParamsSchema,
  response: { 204: noContentSchema },
};
