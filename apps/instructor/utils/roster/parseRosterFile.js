import { decodeUtf8 } from "../decodeUtf8.js";
import { FileError } from "../FileError.js";
import { readCsvRecords } from "../readCsvRecords.js";
import { detectColumnMapping, isHeaderRow } from "./headers.js";
import { mapRecord } from "./mapRecord.js";
import { createSkipRule, findCanvasIdColumn } from "./skipRules.js";

const MAX_ROW_COUNT = 3000;
// Allows for title and staff rows, and stops early on a file that is far too long.
const MAX_RECORD_COUNT = 2 * MAX_ROW_COUNT;

/**
 * Column indexes by field. With `lastName`, `name` is the first name.
 * `hasHeader` declares a header row whose titles were not recognized.
 *
 * @typedef {{ externalId: number, name: number, lastName?: number | null, email?: number | null, username?: number | null, hasHeader?: boolean }} ColumnMapping
 */

function createTooManyRowsError() {
  return new FileError({
    code: "too_many_rows",
    message: `The file has more than ${MAX_ROW_COUNT} student rows.`,
    details: { maxCount: MAX_ROW_COUNT },
  });
}

function partitionRecords(records, { header, isCanvasGradebook }) {
  const getSkipReason = createSkipRule(header.cells, isCanvasGradebook);
  const studentRecords = [];
  const skippedRows = [];
  for (const record of records) {
    if (record === header) continue;
    const { lineNumber, cells } = record;
    const reason =
      lineNumber < header.lineNumber ? "heading" : getSkipReason(cells);
    if (reason) {
      skippedRows.push({
        lineNumber,
        reason,
        text: cells.filter(Boolean).slice(0, 2).join(" "),
      });
    } else {
      studentRecords.push(record);
    }
  }
  return { studentRecords, skippedRows };
}

/** Omits the columns that have neither a title nor a value. */
function describeColumns(headerCells, studentRecords) {
  const columnCount = Math.max(
    headerCells.length,
    ...studentRecords.map(({ cells }) => cells.length),
  );
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    title: headerCells[index] || null,
    sample:
      studentRecords.find(({ cells }) => cells[index])?.cells[index] ?? null,
  })).filter(({ title, sample }) => title !== null || sample !== null);
}

/** A declared header is the first row with several titles; a row with one cell above it is the file's title. */
function findDeclaredHeader(records, hasHeader) {
  const header =
    hasHeader && records.find(({ cells }) => cells.filter(Boolean).length > 1);
  return header || { lineNumber: 0, cells: [] };
}

/** Separates `records` into the header, the student records and the skipped rows. */
function buildRosterTable(records, hasHeader) {
  const detectedHeader = records.find(({ cells }) => isHeaderRow(cells));
  const header = detectedHeader ?? findDeclaredHeader(records, hasHeader);
  const canvasIdColumn = findCanvasIdColumn(header.cells, records);

  const { studentRecords, skippedRows } = partitionRecords(records, {
    header,
    isCanvasGradebook: canvasIdColumn !== null,
  });
  if (studentRecords.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  if (studentRecords.length === 0) {
    const hasOtherRoles = skippedRows.some(
      (row) => row.reason === "other_role",
    );
    throw new FileError({
      code: hasOtherRoles ? "no_student_roles" : "no_student_rows",
      message: "The file has no student rows.",
    });
  }

  return {
    records,
    header,
    studentRecords,
    skippedRows,
    canvasIdColumn,
    columns: describeColumns(header.cells, studentRecords),
    isHeaderDetected: Boolean(detectedHeader),
  };
}

function applyColumnMapping(table, columnMapping) {
  const { studentRecords, canvasIdColumn } = table;
  return {
    ...table,
    columnMapping,
    rows: columnMapping
      ? studentRecords.map((record) => mapRecord(record, columnMapping))
      : [],
    hasCanvasIds:
      canvasIdColumn !== null && columnMapping.externalId === canvasIdColumn,
  };
}

/**
 * Reads a CSV class list into the `rows` of the preview request, which hold only the mapped columns.
 * The result's `columnMapping` is `null`, and `rows` is empty, when the user must choose the columns.
 * Throws a `FileError`.
 *
 * @param {Uint8Array} bytes
 * @param {ColumnMapping} [chosenMapping] Replaces the mapping that the header implies.
 */
export function parseRosterFile(bytes, chosenMapping) {
  const records = readCsvRecords(decodeUtf8(bytes), {
    isHeaderRow,
    maxRecordCount: MAX_RECORD_COUNT,
    createTooManyRowsError,
  });
  const table = buildRosterTable(records, chosenMapping?.hasHeader);
  const detectedMapping = table.isHeaderDetected
    ? detectColumnMapping(table.header.cells, table.studentRecords)
    : null;
  return applyColumnMapping(table, chosenMapping ?? detectedMapping);
}

/** Applies `columnMapping` to a `parseRosterFile` result without parsing the file again. Throws a `FileError`. */
export function remapRosterFile(rosterFile, columnMapping) {
  const { hasHeader } = columnMapping;
  const table =
    hasHeader === rosterFile.columnMapping?.hasHeader
      ? rosterFile
      : buildRosterTable(rosterFile.records, hasHeader);
  return applyColumnMapping(table, columnMapping);
}
