import { definePage, definePageQuery } from "../../lib/pagination.js";
import {
  booleanSchema,
  classParamsSchema,
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineNullable,
  defineObject,
  noContentSchema,
  percentSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { staffRoleSchema } from "../classes/schemas.js";
import { QUICK_POLL_QUESTIONS } from "./quickPolls.js";
import {
  questionParamsSchema,
  questionResultSchema,
  runParamsSchema,
  runProperties,
  staffQuestionSchema,
} from "./stateSchemas.js";

const tags = ["runs"];

export const staffViewProperties = {
  role: staffRoleSchema,
  isReadOnly: booleanSchema,
  questions: defineArray(questionResultSchema, {
    description: "Every round of every question, in order.",
  }),
};

export const scoreSummaryProperties = {
  respondentCount: defineNullable(countSchema),
  averageScore: percentSchema,
};

const runSchema = defineObject({
  ...runProperties,
  ...staffViewProperties,
  serverTime: dateTimeSchema,
  currentQuestionIndex: defineNullable(countSchema),
  extraTime: defineArray(
    defineObject({ studentCount: countSchema, deadline: dateTimeSchema }),
  ),
  progress: defineNullable(
    defineObject({ startedCount: countSchema, finishedCount: countSchema }),
  ),
});

const runSummarySchema = defineObject({
  ...runProperties,
  ...scoreSummaryProperties,
});

function defineRunOperation(operationId, summary) {
  return {
    operationId,
    summary,
    tags,
    params: runParamsSchema,
    response: { 200: runSchema },
  };
}

function defineQuestionOperation(operationId, summary) {
  return {
    operationId,
    summary,
    tags,
    params: questionParamsSchema,
    response: { 200: staffQuestionSchema },
  };
}

export const createRun = {
  operationId: "createRun",
  summary: "Launch an activity; `closesAt` makes the run self-paced",
  tags,
  params: defineObject({ activityId: uuidSchema }),
  body: defineNullable(
    defineObject(
      {},
      {
        id: uuidSchema,
        sessionId: defineNullable(uuidSchema),
        closesAt: defineNullable(dateTimeSchema),
        anonymous: booleanSchema,
      },
    ),
  ),
  response: { 201: runSchema },
};

export const createQuickPoll = {
  operationId: "createQuickPoll",
  summary: "Launch a one-question poll and open its question",
  tags,
  params: classParamsSchema,
  body: defineObject(
    { type: defineEnum(Object.keys(QUICK_POLL_QUESTIONS)) },
    { id: uuidSchema, anonymous: booleanSchema },
  ),
  response: { 201: runSchema },
};

export const listRuns = {
  operationId: "listRuns",
  summary: "List the runs of a class, newest first",
  tags,
  params: classParamsSchema,
  querystring: definePageQuery({
    sessionId: uuidSchema,
    activityId: uuidSchema,
    state: defineEnum(["open", "ended"]),
  }),
  response: { 200: definePage(runSummarySchema) },
};

export const getRun = defineRunOperation(
  "getRun",
  "Get a run with its questions and distributions",
);

export const updateRun = {
  ...defineRunOperation(
    "updateRun",
    "Change the closing time of a self-paced run",
  ),
  body: defineObject({ closesAt: dateTimeSchema }),
};

export const endRun = defineRunOperation("endRun", "End a run");

export const revealRun = defineRunOperation(
  "revealRun",
  "End a run if it is open, and reveal every opened question",
);

export const deleteRun = {
  ...defineRunOperation("deleteRun", "Delete an ended run and its responses"),
  response: { 204: noContentSchema },
};

export const openQuestion = defineQuestionOperation(
  "openRunQuestion",
  "Open a question of a live run and close the previous one",
);

export const closeQuestion = defineQuestionOperation(
  "closeRunQuestion",
  "Close a question of a live run",
);

export const revealQuestion = defineQuestionOperation(
  "revealRunQuestion",
  "Close a question and show its key and distribution to students",
);

export const createRound = {
  ...defineQuestionOperation(
    "createRound",
    "Ask a closed, unrevealed question again",
  ),
  body: defineNullable(defineObject({}, { id: uuidSchema })),
  response: { 201: staffQuestionSchema },
};
