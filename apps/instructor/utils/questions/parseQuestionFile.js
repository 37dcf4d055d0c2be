import { assertFileSize } from "../assertFileSize.js";
import { decodeUtf8 } from "../decodeUtf8.js";
import { FileError } from "../FileError.js";
import {
  createTooManyQuestionsError,
  MAX_QUESTION_COUNT,
} from "./importRows.js";
import { parseAiken } from "./parseAiken.js";
import { parseGift } from "./parseGift.js";
import { parseQuestionCsv } from "./parseQuestionCsv.js";

// The server's request limit. It also bounds the time that parsing blocks the UI.
export const MAX_QUESTION_FILE_MEGABYTES = 2;

const AIKEN_ANSWER_PATTERN = /^[ \t]*answer\s*:\s*[a-z]\b/im;
// An answer block: a line that ends in "}", or "{" followed by an answer marker.
const GIFT_ANSWER_PATTERN = /\}[^\S\n]*$|\{[=~#]/m;

function readText(bytes) {
  assertFileSize(bytes.length, MAX_QUESTION_FILE_MEGABYTES);
  const text = decodeUtf8(bytes);
  if (text.includes("\0")) {
    throw new FileError({
      code: "question_file_not_text",
      message: "The file contains a NUL byte.",
    });
  }
  return text.replace(/\r\n?/g, "\n");
}

/** Aiken and GIFT files both end in .txt, so their content decides. */
function parseText(text, fileName) {
  if (text.trim() === "") return { rows: [] };
  if (/\.[ct]sv$/i.test(fileName)) return parseQuestionCsv(text);
  const hasGiftName = /\.gift$/i.test(fileName);
  if (!hasGiftName && AIKEN_ANSWER_PATTERN.test(text)) {
    return { rows: parseAiken(text) };
  }
  if (hasGiftName || GIFT_ANSWER_PATTERN.test(text)) {
    return { rows: parseGift(text) };
  }
  return parseQuestionCsv(text);
}

/**
 * Reads a CSV, Aiken or GIFT file, or throws a `FileError`. `rows` go to the server, which applies
 * the question rules; `unsupportedRows` could not be expressed as questions.
 */
export function parseQuestionFile({ name, bytes }) {
  const { rows, ignoredColumns = [] } = parseText(readText(bytes), name);
  if (rows.length > MAX_QUESTION_COUNT) throw createTooManyQuestionsError();
  if (rows.length === 0) {
    throw new FileError({
      code: "no_questions_found",
      message: "The file has no questions.",
    });
  }
  return {
    ignoredColumns,
    rows: rows.filter((row) => !row.reason),
    unsupportedRows: rows.filter((row) => row.reason),
  };
}
