import {
  classParamsSchema,
  dateTimeSchema,
  defineArray,
  defineList,
  defineNullable,
  defineObject,
  defineRequiredText,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";
import { runDisplayStateSchema } from "../runs/stateSchemas.js";
import { sessionDisplayStateSchema } from "../sessions/schemas.js";

const tags = ["displays"];

const displaySchema = defineObject({
  id: uuidSchema,
  pairedAt: dateTimeSchema,
});

const sessionSchema = defineObject({
  ...sessionDisplayStateSchema.properties,
  windows: defineArray(
    defineObject({
      startsAt: dateTimeSchema,
      endsAt: dateTimeSchema,
      qrSvg: stringSchema,
      fallbackCode: defineNullable(stringSchema),
    }),
  ),
});

export const createDisplay = {
  operationId: "createDisplay",
  summary: "Create an unpaired display",
  tags,
  response: {
    201: defineObject({
      displayToken: stringSchema,
      pairingCode: stringSchema,
    }),
  },
};

export const getDisplayState = {
  operationId: "getDisplayState",
  summary: "Get everything that the display shows",
  description:
    "An unpaired display gets `pairingCode`; a paired one gets `classRecord`, `session` and `run`.",
  tags,
  security: [{ displayToken: [] }],
  response: {
    200: defineObject(
      { serverTime: dateTimeSchema },
      {
        pairingCode: stringSchema,
        classRecord: defineObject({
          name: stringSchema,
          joinCode: stringSchema,
          timeZone: stringSchema,
        }),
        session: defineNullable(sessionSchema),
        run: defineNullable(runDisplayStateSchema),
      },
    ),
  },
};

export const listDisplays = {
  operationId: "listDisplays",
  summary: "List a class's paired displays",
  tags,
  params: classParamsSchema,
  response: { 200: defineList(displaySchema) },
};

export const pairDisplay = {
  operationId: "pairDisplay",
  summary: "Pair a display with the class's live session, or else its live run",
  tags,
  params: classParamsSchema,
  body: defineObject({ pairingCode: defineRequiredText(20) }),
  response: { 201: displaySchema },
};

export const unpairDisplay = {
  operationId: "unpairDisplay",
  summary: "Revoke a display's token",
  tags,
  params: defineObject({ classId: uuidSchema, displayId: uuidSchema }),
  response: { 204: noContentSchema },
};
