import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineNullable,
  defineObject,
  percentSchema,
  sessionParamsSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { kindSchema } from "../activities/schemas.js";
import { attendanceStatusSchema } from "../attendance/schemas.js";
import { SEGMENTS } from "./segments.js";

const tags = ["analytics"];

/** Inclusive dates in the class's time zone. */
export const requestedRangeSchema = defineObject(
  {},
  { from: dateSchema, to: dateSchema },
);

export const resolvedRangeSchema = defineObject({
  from: defineNullable(dateSchema),
  to: defineNullable(dateSchema),
});

const rateProperties = {
  attendanceRate: percentSchema,
  participationRate: percentSchema,
  averageScore: percentSchema,
};

const identityProperties = {
  studentId: uuidSchema,
  externalId: stringSchema,
  name: stringSchema,
};

const studentProperties = {
  ...identityProperties,
  ...rateProperties,
  segment: defineNullable(defineEnum(SEGMENTS)),
};

const periodSchema = defineObject({
  from: dateSchema,
  to: dateSchema,
  ...rateProperties,
});

export const getClassAnalytics = {
  operationId: "getClassAnalytics",
  summary: "Get a class's rates, attendance over time and segments",
  tags,
  params: classParamsSchema,
  querystring: requestedRangeSchema,
  response: {
    200: defineObject({
      ...rateProperties,
      range: resolvedRangeSchema,
      timeZone: stringSchema,
      firstDate: {
        ...defineNullable(dateSchema),
        description:
          "The date of the class's first session or run, in any range.",
      },
      absentStudentCount: countSchema,
      segmentCounts: defineObject(
        Object.fromEntries(SEGMENTS.map((segment) => [segment, countSchema])),
      ),
      sessions: defineArray(
        defineObject({
          sessionId: uuidSchema,
          startedAt: dateTimeSchema,
          attendanceRate: percentSchema,
          attendedCount: countSchema,
          recordCount: countSchema,
        }),
      ),
      students: defineArray(defineObject(studentProperties)),
    }),
  },
};

export const getClassInsights = {
  operationId: "getClassInsights",
  summary:
    "Get a class's absence streaks, change over time and most missed questions",
  tags,
  params: classParamsSchema,
  querystring: requestedRangeSchema,
  response: {
    200: defineObject({
      timeZone: stringSchema,
      absentStudents: defineArray(
        defineObject({
          ...identityProperties,
          lastAttendedAt: defineNullable(dateTimeSchema),
        }),
      ),
      comparison: defineNullable(
        defineObject({ current: periodSchema, previous: periodSchema }),
      ),
      missedQuestions: defineArray(
        defineObject({
          runId: uuidSchema,
          runTitle: stringSchema,
          startedAt: dateTimeSchema,
          questionIndex: countSchema,
          prompt: stringSchema,
          responseCount: countSchema,
          correctCount: countSchema,
          correctRate: percentSchema,
          correctAnswer: defineArray(stringSchema),
          wrongAnswer: defineArray(stringSchema),
          wrongAnswerCount: countSchema,
        }),
      ),
    }),
  },
};

export const getStudentAnalytics = {
  operationId: "getStudentAnalytics",
  summary: "Get a student's rates, segment and history",
  tags,
  params: defineObject({ classId: uuidSchema, studentId: uuidSchema }),
  querystring: requestedRangeSchema,
  response: {
    200: defineObject({
      ...studentProperties,
      email: defineNullable(stringSchema),
      timeZone: stringSchema,
      attendedCount: countSchema,
      recordCount: countSchema,
      answeredCount: countSchema,
      offeredCount: countSchema,
      segmentConditions: defineArray(
        defineObject({
          metric: defineEnum(["attendanceRate", "participationRate"]),
          comparison: defineEnum(["at_least", "below"]),
          threshold: countSchema,
        }),
        {
          description:
            "The conditions that the student meets; for `steady`, the unmet conditions of `engaged`.",
        },
      ),
      sessions: defineArray(
        defineObject({
          sessionId: uuidSchema,
          startedAt: dateTimeSchema,
          status: attendanceStatusSchema,
          note: defineNullable(stringSchema),
        }),
      ),
      runs: defineArray(
        defineObject({
          runId: uuidSchema,
          title: stringSchema,
          kind: kindSchema,
          startedAt: dateTimeSchema,
          score: percentSchema,
          responseCount: countSchema,
          questionCount: countSchema,
          isExcused: booleanSchema,
        }),
      ),
    }),
  },
};

export const getSessionSummary = {
  operationId: "getSessionSummary",
  summary: "Get a session's rates and each student's mean score",
  tags,
  params: sessionParamsSchema,
  response: {
    200: defineObject({
      ...rateProperties,
      students: defineArray(
        defineObject({ studentId: uuidSchema, score: percentSchema }),
      ),
    }),
  },
};
