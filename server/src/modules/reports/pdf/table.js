import clamp from "lodash-es/clamp.js";
import max from "lodash-es/max.js";
import sumBy from "lodash-es/sumBy.js";
import {
  allocateHeight,
  drawHeading,
  drawRule,
  ensureHeight,
} from "./pageFrame.js";
import { drawBlock, layOutText, measureText } from "./text.js";
import { colors, page, textStyles } from "./theme.js";

const CELL_PADDING_X = 6;
const CELL_PADDING_Y = 3.5;
const BADGE_PADDING_X = 5;
// Keeps the tallest row within one page.
const MAX_CELL_LINES = 40;
const HEADER_STYLE = {
  ...textStyles.strong,
  size: 8,
  color: colors.background,
};

function layOutRow(document, columns, getCell) {
  const cells = columns.map((column) => {
    const { text, style = textStyles.body, tone } = getCell(column);
    const block = layOutText(document, text, {
      ...(tone ? { ...textStyles.strong, size: 8, color: tone.color } : style),
      width: column.width - 2 * CELL_PADDING_X,
      align: column.align,
      maxLines: MAX_CELL_LINES,
    });
    return { block, tone };
  });
  return {
    cells,
    height: max(cells.map(({ block }) => block.height)) + 2 * CELL_PADDING_Y,
  };
}

function drawRow(document, { cells, height }, fill) {
  const top = allocateHeight(document, height);
  if (fill) document.rect(page.left, top, page.contentWidth, height).fill(fill);
  const y = top + CELL_PADDING_Y;
  let x = page.left + CELL_PADDING_X;
  for (const { block, tone } of cells) {
    if (tone) {
      const badgeWidth = block.lines[0].width + 2 * BADGE_PADDING_X;
      document
        .roundedRect(x, y, badgeWidth, block.height, block.height / 2)
        .fill(tone.fill);
    }
    drawBlock(document, block, { x: tone ? x + BADGE_PADDING_X : x, y });
    x += block.width + 2 * CELL_PADDING_X;
  }
  drawRule(document, top + height);
}

/**
 * Draws a titled table whose header repeats on every page; nothing when `items` is empty.
 * A column is `{ title, getCell, width?, align? }`, and the one without `width` takes the remaining space.
 * `getCell(item)` returns `{ text, tone? }`; a `tone` draws the text as a badge.
 */
export function drawTable(document, { title, columns, items }) {
  if (items.length === 0) return;
  const remainingWidth = page.contentWidth - sumBy(columns, "width");
  const sizedColumns = columns.map((column) => ({
    width: remainingWidth,
    ...column,
  }));
  const header = layOutRow(document, sizedColumns, (column) => ({
    text: column.title,
    style: HEADER_STYLE,
  }));

  items.forEach((item, index) => {
    const row = layOutRow(document, sizedColumns, (column) =>
      column.getCell(item),
    );
    if (index === 0) drawHeading(document, title, header.height + row.height);
    const isNewPage = ensureHeight(document, row.height);
    if (index === 0 || isNewPage) drawRow(document, header, colors.brand);
    drawRow(document, row);
  });
}

/** Draws one row per student: ID and name, then `columns`. */
export function drawStudentTable(document, students, columns) {
  const longestIdWidth = max(
    students.map(({ externalId }) =>
      measureText(document, externalId, textStyles.body),
    ),
  );
  drawTable(document, {
    title: "Students",
    items: students,
    columns: [
      {
        title: "Student ID",
        width: clamp(Math.ceil(longestIdWidth), 50, 125) + 2 * CELL_PADDING_X,
        getCell: ({ externalId }) => ({ text: externalId }),
      },
      { title: "Name", getCell: ({ name }) => ({ text: name }) },
      ...columns,
    ],
  });
}
