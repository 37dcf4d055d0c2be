import { FileError } from "../FileError.js";
import { normalizeTitle } from "../normalizeTitle.js";

const TITLES_BY_FIELD = {
  prompt: ["question", "questions", "prompt", "questiontext"],
  type: ["type", "questiontype"],
  key: [
    "correct",
    "answer",
    "answers",
    "correctanswer",
    "correctanswers",
    "key",
    "answerkey",
  ],
  tags: ["tags", "tag"],
};
const CHOICE_TITLE_PATTERN = /^(?:choice|option|answer)?([a-z]|\d{1,2})$/;

/** Returns `{ field }` for a known title, `{ choiceLabel }` for "Choice A" or "Option 1", otherwise `{}`. */
function classifyTitle(title) {
  const normalizedTitle = normalizeTitle(title);
  const field = Object.keys(TITLES_BY_FIELD).find((name) =>
    TITLES_BY_FIELD[name].includes(normalizedTitle),
  );
  return field
    ? { field }
    : { choiceLabel: normalizedTitle.match(CHOICE_TITLE_PATTERN)?.[1] };
}

function getColumnName({ field, choiceLabel }) {
  return field ?? choiceLabel;
}

export function hasPromptTitle(cells) {
  return cells.some((cell) => classifyTitle(cell).field === "prompt");
}

/** A second known title distinguishes the header from a title row that only says "Questions". */
export function isHeaderRow(cells) {
  return (
    hasPromptTitle(cells) &&
    cells.map(classifyTitle).filter(getColumnName).length > 1
  );
}

/** Returns `{ index, title, field, choiceLabel }` for each header cell. */
export function readColumns(headerCells) {
  const columns = headerCells.map((title, index) => ({
    index,
    title,
    ...classifyTitle(title),
  }));
  const names = columns.map(getColumnName);
  const repeatedColumn = columns.find(
    ({ index }) => names[index] && names.indexOf(names[index]) < index,
  );
  if (repeatedColumn) {
    throw new FileError({
      code: "question_column_repeated",
      message: `Column "${repeatedColumn.title}" repeats an earlier column.`,
      details: { title: repeatedColumn.title },
    });
  }
  return columns;
}
