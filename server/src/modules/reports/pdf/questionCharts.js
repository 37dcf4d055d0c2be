import sumBy from "lodash-es/sumBy.js";
import { formatNumber, formatPercent, joinDetails } from "./format.js";
import { allocateHeight, drawHeading, ensureHeight } from "./pageFrame.js";
import { drawBlock, drawText, layOutText } from "./text.js";
import { colors, page, textStyles, tones } from "./theme.js";

const LABEL_WIDTH = 230;
const VALUE_WIDTH = 66;
const BAR_LEFT = page.left + LABEL_WIDTH + 10;
const BAR_WIDTH = page.right - VALUE_WIDTH - BAR_LEFT;
const BAR_HEIGHT = 8;
const ROW_GAP = 3;
const CHART_GAP = 12;

function layOutChart(document, { prompt, details, answeredCount, answers }) {
  const width = page.contentWidth;
  const headerBlocks = [
    layOutText(document, prompt, {
      ...textStyles.subtitle,
      width,
      maxLines: 14,
    }),
    layOutText(document, details, {
      ...textStyles.caption,
      lineHeight: 13,
      width,
      maxLines: 5,
    }),
  ];
  const rows = answers.map((answer) => ({
    ...answer,
    percent: answeredCount === 0 ? 0 : (100 * answer.count) / answeredCount,
    label: layOutText(
      document,
      answer.isCorrect ? `${answer.text} (correct)` : answer.text,
      {
        ...(answer.isCorrect
          ? { ...textStyles.strong, color: tones.success.color }
          : textStyles.body),
        width: LABEL_WIDTH,
        maxLines: 10,
      },
    ),
  }));
  const height =
    sumBy(headerBlocks, "height") +
    sumBy(rows, (row) => row.label.height + ROW_GAP);
  return { headerBlocks, rows, height };
}

function drawAnswerRow(document, { label, count, percent, isCorrect }) {
  const y = allocateHeight(document, label.height + ROW_GAP) + ROW_GAP;
  const barY = y + (label.style.lineHeight - BAR_HEIGHT) / 2;
  drawBlock(document, label, { x: page.left, y });

  document.save().roundedRect(BAR_LEFT, barY, BAR_WIDTH, BAR_HEIGHT, 2).clip();
  document.rect(BAR_LEFT, barY, BAR_WIDTH, BAR_HEIGHT).fill(colors.brandTint);
  if (count > 0) {
    document
      .rect(BAR_LEFT, barY, (BAR_WIDTH * percent) / 100, BAR_HEIGHT)
      .fill(isCorrect ? tones.success.color : colors.brand);
  }
  document.restore();

  drawText(document, joinDetails(formatNumber(count), formatPercent(percent)), {
    ...textStyles.body,
    x: page.right - VALUE_WIDTH,
    y,
    width: VALUE_WIDTH,
    align: "right",
  });
}

/**
 * Draws a titled section with one bar chart per question; nothing when `questions` is empty.
 * A question is `{ prompt, details, answeredCount, answers: [{ text, count, isCorrect }] }`.
 */
export function drawQuestionCharts(document, title, questions) {
  questions.forEach((question, index) => {
    const { headerBlocks, rows, height } = layOutChart(document, question);
    // A chart taller than half a page may break between its rows.
    const unbrokenHeight = Math.min(height, page.height / 2);
    if (index === 0) drawHeading(document, title, unbrokenHeight);
    else document.y += CHART_GAP;

    ensureHeight(document, unbrokenHeight);
    for (const block of headerBlocks) {
      drawBlock(document, block, {
        x: page.left,
        y: allocateHeight(document, block.height),
      });
    }
    for (const row of rows) drawAnswerRow(document, row);
  });
}
