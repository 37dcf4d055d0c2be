import sortBy from "lodash/sortBy.js";
import { FileError } from "../FileError.js";
import { readCsvRecords } from "../readCsvRecords.js";
import { readCsvAnswers, splitCell } from "./csvAnswers.js";
import { hasPromptTitle, isHeaderRow, readColumns } from "./csvColumns.js";
import {
  createTooManyQuestionsError,
  MAX_QUESTION_COUNT,
} from "./importRows.js";

function readRow({ lineNumber, cells }, columns) {
  const getCell = (field) =>
    cells[columns.findIndex((column) => column.field === field)] ?? "";
  const prompt = getCell("prompt");
  // An unquoted delimiter shifts the later cells, and with them the key.
  if (cells.slice(columns.length).some(Boolean)) {
    return { lineNumber, prompt, reason: "extra_cells" };
  }

  // A note or total below the table fills only one cell.
  const hasOnlyPrompt =
    columns.length > 1 && cells.filter(Boolean).join() === prompt;
  if (hasOnlyPrompt) return { lineNumber, prompt, reason: "type_missing" };

  const choices = columns
    .filter(({ choiceLabel, index }) => choiceLabel && cells[index])
    .map(({ choiceLabel, index }) => ({
      label: choiceLabel,
      text: cells[index],
    }));
  return {
    lineNumber,
    prompt,
    ...readCsvAnswers({
      typeName: getCell("type"),
      choices: sortBy(choices, "label.length", "label"),
      key: getCell("key"),
    }),
    tags: splitCell(getCell("tags"), /[,;|]/),
  };
}

function findHeader(records) {
  const header =
    records.find(({ cells }) => isHeaderRow(cells)) ??
    records.find(({ cells }) => hasPromptTitle(cells));
  if (header) return header;
  throw new FileError({
    code: "question_column_missing",
    message: 'No row has a column titled "Question".',
  });
}

/** Returns the `ImportRow`s of CSV `text`, and the `ignoredColumns` whose titles are unknown. */
export function parseQuestionCsv(text) {
  const records = readCsvRecords(text, {
    isHeaderRow,
    // Allows for title rows.
    maxRecordCount: 2 * MAX_QUESTION_COUNT,
    createTooManyRowsError: createTooManyQuestionsError,
  });
  const header = findHeader(records);
  const columns = readColumns(header.cells);
  const headerText = header.cells.join();
  const questionRecords = records.filter(
    ({ lineNumber, cells }) =>
      lineNumber > header.lineNumber && cells.join() !== headerText,
  );

  return {
    rows: questionRecords.map((record) => readRow(record, columns)),
    ignoredColumns: columns
      .filter(
        ({ title, field, choiceLabel }) => title && !field && !choiceLabel,
      )
      .map(({ title }) => title),
  };
}
