import Papa from "papaparse";
import { FileError } from "./FileError.js";

const SEPARATOR_DIRECTIVE_PATTERN = /^"?sep=.*/i;
const HEADER_SEARCH_LINE_COUNT = 100;
const DELIMITER_SAMPLE_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 2000;
const MAX_LINE_COUNT = 100_000;
const EMPTY_ROW_CHARACTERS = ",;\t \n";

/** A spreadsheet can save a million rows of bare delimiters below the data. */
function trimTrailingEmptyRows(text) {
  let endIndex = text.length;
  while (endIndex > 0 && EMPTY_ROW_CHARACTERS.includes(text[endIndex - 1])) {
    endIndex -= 1;
  }
  const lineEndIndex = text.indexOf("\n", endIndex);
  return text
    .slice(0, lineEndIndex === -1 ? undefined : lineEndIndex)
    .trimEnd();
}

function assertWellFormed({ data: cells, errors }, lineNumber) {
  // After a stray quote, papaparse merges the following rows into one cell.
  if (errors.some((error) => error.type === "Quotes")) {
    throw new FileError({
      code: "unmatched_quote",
      message: `The row at line ${lineNumber} has an unmatched quote.`,
      details: { lineNumber },
    });
  }
  if (cells.length > MAX_COLUMN_COUNT) {
    throw new FileError({
      code: "too_many_columns",
      message: `Column count ${cells.length} at line ${lineNumber} exceeds ${MAX_COLUMN_COUNT}.`,
      details: { maxCount: MAX_COLUMN_COUNT },
    });
  }
}

/** Title rows and commas inside cells mislead papaparse, so it inspects only the header line when there is one. */
function detectDelimiter(text, isHeaderRow) {
  const lines = text
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .split("\n", HEADER_SEARCH_LINE_COUNT)
    .filter((line) => line.trim() !== "");
  const headerLine = lines.find((line) =>
    isHeaderRow(Papa.parse(line).data[0]),
  );
  return Papa.parse(headerLine ?? lines.join("\n")).meta.delimiter;
}

/**
 * Returns the non-empty rows of CSV `text` as `{ lineNumber, cells }`, with trimmed cells.
 * `lineNumber` is the row's first line in the file. Reading stops with `createTooManyRowsError()`
 * beyond `maxRecordCount` rows.
 */
export function readCsvRecords(
  text,
  { isHeaderRow, maxRecordCount, createTooManyRowsError },
) {
  const csvText = trimTrailingEmptyRows(
    text.replace(/\r\n?/g, "\n").replace(SEPARATOR_DIRECTIVE_PATTERN, ""),
  );
  const records = [];
  let lineNumber = 1;

  function addRecord(result) {
    assertWellFormed(result, lineNumber);
    const cells = result.data.map((cell) => cell.trim());
    if (cells.some(Boolean)) records.push({ lineNumber, cells });
    if (records.length > maxRecordCount || lineNumber > MAX_LINE_COUNT) {
      throw createTooManyRowsError();
    }
    lineNumber += result.data.join("").split("\n").length;
  }

  Papa.parse(csvText, {
    delimiter: detectDelimiter(csvText, isHeaderRow),
    newline: "\n",
    step: addRecord,
  });
  return records;
}
