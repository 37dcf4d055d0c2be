import {
  countSchema,
  dateTimeSchema,
  defineList,
  defineNullable,
  defineObject,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import {
  requestedRangeSchema,
  resolvedRangeSchema,
} from "../analytics/schemas.js";

const tags = ["reports"];

const params = defineObject({ fileKey: uuidSchema });

const reportProperties = {
  id: uuidSchema,
  ownerId: uuidSchema,
  classId: uuidSchema,
  className: stringSchema,
  timeZone: stringSchema,
  sessionStartedAt: defineNullable(dateTimeSchema),
  range: resolvedRangeSchema,
  fileKey: uuidSchema,
  byteCount: countSchema,
  createdAt: dateTimeSchema,
};

const signedReportSchema = defineObject({
  ...reportProperties,
  url: stringSchema,
});

export const createReport = {
  operationId: "createReport",
  summary: "Render and store the PDF of a session, or of a class over a range",
  tags,
  body: defineObject(
    { classId: uuidSchema },
    { id: uuidSchema, sessionId: uuidSchema, range: requestedRangeSchema },
  ),
  response: { 201: signedReportSchema },
};

export const listReports = {
  operationId: "listReports",
  summary: "List the account's stored reports",
  tags,
  response: { 200: defineList(defineObject(reportProperties)) },
};

export const getReport = {
  operationId: "getReport",
  summary: "Get a stored report with a new signed URL",
  tags,
  params,
  response: { 200: signedReportSchema },
};

export const deleteReport = {
  operationId: "deleteReport",
  summary: "Delete a stored report",
  tags,
  params,
  response: { 204: noContentSchema },
};

export const downloadReport = {
  operationId: "downloadReport",
  summary: "Download a report through its signed URL",
  tags,
  params,
  querystring: defineObject({
    expires: { ...countSchema, maximum: Number.MAX_SAFE_INTEGER },
    signature: { type: "string", pattern: "^[0-9a-f]{64}$" },
  }),
  response: {
    200: {
      description: "The PDF",
      content: {
        "application/pdf": {
          schema: { type: "string", contentMediaType: "application/pdf" },
        },
      },
    },
  },
};
