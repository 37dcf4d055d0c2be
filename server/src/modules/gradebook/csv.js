import { setImmediate } from "node:timers/promises";
import chunk from "lodash-es/chunk.js";
import Papa from "papaparse";

// papaparse's default pattern does not match a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NEWLINE = "\r\n";
const STUDENTS_PER_CHUNK = 50;

/** Yields to the event loop between chunks of `students`, so that a large class does not delay check-ins. */
export async function formatCsv(table, students) {
  const {
    columns,
    extraHeaderRows = [],
    isQuoted = false,
    hasByteOrderMark = false,
  } = table;
  const formatRows = (rows) =>
    Papa.unparse(rows, {
      escapeFormulae: FORMULA_PATTERN,
      newline: NEWLINE,
      quotes: isQuoted,
    });
  const getCells = (student) =>
    columns.map((column) => column.getCell(student) ?? "");

  const parts = [
    formatRows([columns.map((column) => column.title), ...extraHeaderRows]),
  ];
  for (const studentChunk of chunk(students, STUDENTS_PER_CHUNK)) {
    parts.push(formatRows(studentChunk.map(getCells)));
    await setImmediate();
  }
  return (hasByteOrderMark ? Papa.BYTE_ORDER_MARK : "") + parts.join(NEWLINE);
}
