import { isEmail } from "../../lib/formats.js";
import { emailSchema, nameSchema } from "../../lib/schemas.js";
import {
  MAX_EXTERNAL_ID_LENGTH,
  MAX_USERNAME_LENGTH,
} from "../students/studentFields.js";

// The plus sign distinguishes a spreadsheet's 1.23457E+11 from an ID such as 27E1042.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
// Control characters, lone surrogates and the replacement character.
const INVALID_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\uFFFD]/u;

function isLongerThan(text, maxLength) {
  return text !== null && [...text].length > maxLength;
}

/** In the order in which they are reported. */
const CHECKS_BY_REASON = {
  missing_id: (row) => row.externalId === null,
  missing_name: (row) => row.name === null,
  invalid_characters: (row) =>
    INVALID_CHARACTER_PATTERN.test(
      [row.externalId, row.name, row.email, row.username].join(" "),
    ),
  scientific_notation_id: (row) =>
    SCIENTIFIC_NOTATION_PATTERN.test(row.externalId),
  id_too_long: (row) => isLongerThan(row.externalId, MAX_EXTERNAL_ID_LENGTH),
  name_too_long: (row) => isLongerThan(row.name, nameSchema.maxLength),
  username_too_long: (row) => isLongerThan(row.username, MAX_USERNAME_LENGTH),
  invalid_email: ({ email }) =>
    email !== null &&
    (isLongerThan(email, emailSchema.maxLength) || !isEmail(email)),
};

export const REJECTION_REASONS = Object.keys(CHECKS_BY_REASON);

/** Returns `undefined` for a valid `row`, whose fields must be normalized. */
export function getRejectionReason(row) {
  return REJECTION_REASONS.find((reason) => CHECKS_BY_REASON[reason](row));
}
