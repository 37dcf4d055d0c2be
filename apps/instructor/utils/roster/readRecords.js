import Papa from "papaparse";
import { FileError } from "../FileError.js";
import { isHeaderRow } from "./headers.js";

const SEPARATOR_DIRECTIVE_PATTERN = /^"?sep=.*/i;
const HEADER_SEARCH_LINE_COUNT = 100;
const MAX_COLUMN_COUNT = 2000;
export const MAX_ROW_COUNT = 3000;
// Allows for title and staff rows, and stops early on a file that is far too long.
const MAX_RECORD_COUNT = 2 * MAX_ROW_COUNT;

export function createTooManyRowsError() {
  return new FileError({
    code: "too_many_rows",
    message: `The file has more than ${MAX_ROW_COUNT} student rows.`,
    details: { maxCount: MAX_ROW_COUNT },
  });
}

function assertColumnCount(cells) {
  if (cells.length <= MAX_COLUMN_COUNT) return;
  throw new FileError({
    code: "too_many_columns",
    message: `Column count ${cells.length} exceeds ${MAX_COLUMN_COUNT}.`,
    details: { maxCount: MAX_COLUMN_COUNT },
  });
}

function isHeaderLine(line) {
  const [cells = []] = Papa.parse(line).data;
  return isHeaderRow(cells.slice(0, MAX_COLUMN_COUNT));
}

/** Title rows and commas inside names mislead papaparse, so it inspects only the header line when there is one. */
function detectDelimiter(text) {
  const lines = text
    .split("\n", HEADER_SEARCH_LINE_COUNT)
    .filter((line) => line.trim() !== "");
  const sample = lines.find(isHeaderLine) ?? lines.join("\n");
  return Papa.parse(sample).meta.delimiter;
}

/** Returns the non-empty rows of CSV `text` as `{ lineNumber, cells }`; `lineNumber` is the row's first line in the file. */
export function readRecords(text) {
  const csvText = text
    .replace(/\r\n?/g, "\n")
    .replace(SEPARATOR_DIRECTIVE_PATTERN, "")
    .trimEnd();
  const records = [];
  let lineNumber = 1;

  function addRecord({ data: cells, errors }) {
    // After a stray quote, papaparse merges the following rows into one cell.
    if (errors.some((error) => error.type === "Quotes")) {
      throw new FileError({
        code: "unmatched_quote",
        message: `The row at line ${lineNumber} has an unmatched quote.`,
        details: { lineNumber },
      });
    }
    assertColumnCount(cells);
    const trimmedCells = cells.map((cell) => cell.trim());
    if (trimmedCells.some(Boolean))
      records.push({ lineNumber, cells: trimmedCells });
    if (records.length > MAX_RECORD_COUNT) throw createTooManyRowsError();
    lineNumber += cells.join("").split("\n").length;
  }

  Papa.parse(csvText, {
    delimiter: detectDelimiter(csvText),
    newline: "\n",
    step: addRecord,
  });
  return records;
}
