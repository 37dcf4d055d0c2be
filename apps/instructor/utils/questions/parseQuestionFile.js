import { decodeUtf8 } from "../decodeUtf8.js";
import { FileError } from "../FileError.js";
import {
  createTooManyQuestionsError,
  MAX_QUESTION_COUNT,
} from "./importRows.js";
import { parseAiken } from "./parseAiken.js";
import { parseGift } from "./parseGift.js";
import { parseQuestionCsv } from "./parseQuestionCsv.js";

const AIKEN_ANSWER_PATTERN = /^[ \t]*answer\s*:\s*[a-z]\b/im;
// An answer block: a line that ends in "}", or "{" followed by an answer marker.
const GIFT_ANSWER_PATTERN = /\}[^\S\n]*$|\{[=~#]/m;

/** Aiken and GIFT files both end in .txt, so their content decides. */
function parseText(text, fileName) {
  if (text.trim() === "") return { rows: [] };
  if (/\.[ct]sv$/i.test(fileName)) return parseQuestionCsv(text);
  const hasGiftName = /\.gift$/i.test(fileName);
  if (!hasGiftName && AIKEN_ANSWER_PATTERN.test(text))
    return { rows: parseAiken(text) };
  if (hasGiftName || GIFT_ANSWER_PATTERN.test(text))
    return { rows: parseGift(text) };
  return parseQuestionCsv(text);
}

/**
 * Reads a CSV, Aiken or GIFT file, or throws a `FileError`. `rows` go to the server, which applies
 * the question rules; `unsupportedRows` could not be expressed as questions.
 */
export function parseQuestionFile({ name, bytes }) {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) {
    throw new FileError({
      code: "question_file_not_text",
      message: "The file contains a NUL byte.",
    });
  }

  const { rows, ignoredColumns = [] } = parseText(text, name);
  if (rows.length > MAX_QUESTION_COUNT) throw createTooManyQuestionsError();
  if (rows.length === 0)
    throw new FileError({
      code: "no_questions_found",
      message: "The file has no questions.",
    });
  return {
    ignoredColumns,
    rows: rows.filter((row) => !row.reason),
    unsupportedRows: rows.filter((row) => row.reason),
  };
}
