import {
  countSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineObject,
  defineRequiredText,
  defineText,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";

// The capacity of the largest QR code, so that any scanned text gets `invalid_qr`.
const MAX_QR_PAYLOAD_LENGTH = 7089;

const checkInStatusSchema = defineEnum(["present", "late"]);

function defineConfirmation(statusSchema) {
  return defineObject({
    status: statusSchema,
    checkedInAt: dateTimeSchema,
    sessionId: uuidSchema,
    classId: uuidSchema,
    className: stringSchema,
  });
}

export const checkInRecordSchema = defineObject({
  studentId: uuidSchema,
  name: stringSchema,
  status: checkInStatusSchema,
  method: defineEnum(["qr", "code"]),
  checkedInAt: dateTimeSchema,
});

export const checkInEventSchema = defineObject({
  sessionId: uuidSchema,
  classId: uuidSchema,
  studentId: uuidSchema,
  status: checkInStatusSchema,
  count: countSchema,
  records: defineArray(checkInRecordSchema),
});

export const createCheckIn = {
  operationId: "createCheckIn",
  summary: "Check in to a live session",
  description:
    "Send exactly one of `qrPayload` and `fallbackCode`. Status 202 means that the check-in is stored and counts once the student's enrollment request is approved.",
  tags: ["check-ins"],
  body: defineObject(
    {},
    {
      qrPayload: defineText(MAX_QR_PAYLOAD_LENGTH),
      fallbackCode: { type: "string", maxLength: 6, pattern: "^[0-9]{6}$" },
      installationId: defineRequiredText(100),
    },
  ),
  response: {
    201: defineConfirmation(checkInStatusSchema),
    202: defineConfirmation(defineEnum(["pending"])),
  },
};
