import sumBy from "lodash-es/sumBy.js";
import { formatNumber, formatPercent, formatScore } from "./format.js";
import { allocateHeight, drawHeading } from "./pageFrame.js";
import { drawText } from "./text.js";
import { CARD_RADIUS, colors, page, textStyles } from "./theme.js";

const TILE_GAP = 8;
const TILE_PADDING = 10;
const BAR_HEIGHT = 10;

/** A tile is `{ value, label, captionLines, color, fill, borderColor? }`. */
function drawTiles(document, tiles) {
  const { figure, strong, caption } = textStyles;
  const height = getTileHeight(tiles);
  const width = (page.contentWidth + TILE_GAP) / tiles.length - TILE_GAP;
  const top = allocateHeight(document, height);

  tiles.forEach(
    (
      { value, label, captionLines, color, fill, borderColor = fill },
      index,
    ) => {
      const left = page.left + index * (width + TILE_GAP);
      document
        .roundedRect(left, top, width, height, CARD_RADIUS)
        .lineWidth(1.5)
        .fillAndStroke(fill, borderColor);
      const lines = [
        { text: value, style: { ...figure, color } },
        { text: label, style: { ...strong, color } },
        ...captionLines.map((text) => ({
          text,
          style: { ...caption, color: colors.text },
        })),
      ];
      let y = top + TILE_PADDING;
      for (const { text, style } of lines) {
        drawText(document, text, {
          ...style,
          x: left + TILE_PADDING,
          y,
          width: width - 2 * TILE_PADDING,
          maxLines: 1,
        });
        y += style.lineHeight;
      }
    },
  );
}

function getTileHeight(tiles) {
  const { figure, strong, caption } = textStyles;
  const captionLineCount = Math.max(
    ...tiles.map((tile) => tile.captionLines.length),
  );
  return (
    2 * TILE_PADDING +
    figure.lineHeight +
    strong.lineHeight +
    captionLineCount * caption.lineHeight
  );
}

export function drawSummaryFigures(document, figures) {
  const appearance = {
    color: colors.brand,
    fill: colors.surface,
    borderColor: colors.brand,
  };
  drawTiles(document, [
    {
      ...appearance,
      label: "Attendance",
      value: formatPercent(figures.attendanceRate),
      captionLines: [
        `${formatNumber(figures.attendedCount)} of ${formatNumber(figures.recordCount)} present or late`,
      ],
    },
    {
      ...appearance,
      label: "Participation",
      value: formatPercent(figures.participationRate),
      captionLines: [
        `${formatNumber(figures.answeredCount)} of ${formatNumber(figures.offeredCount)} answered`,
      ],
    },
    {
      ...appearance,
      label: "Average score",
      value: formatScore(figures.averageScore),
      captionLines: ["Mean of quiz scores, out of 100"],
    },
  ]);
}

/** Draws a stacked bar above one tile per part. A part is `{ text, count, tone, captionLines }`. */
export function drawBreakdown(document, title, parts) {
  const tiles = parts.map((part) => ({
    ...part,
    ...part.tone,
    label: part.text,
    value: formatNumber(part.count),
  }));
  drawHeading(document, title, BAR_HEIGHT + TILE_GAP + getTileHeight(tiles));

  const totalCount = sumBy(parts, "count");
  const y = allocateHeight(document, BAR_HEIGHT + TILE_GAP);
  document
    .save()
    .roundedRect(page.left, y, page.contentWidth, BAR_HEIGHT, BAR_HEIGHT / 2)
    .clip();
  document
    .rect(page.left, y, page.contentWidth, BAR_HEIGHT)
    .fill(colors.divider);
  let x = page.left;
  for (const { count, tone } of parts.filter((part) => part.count > 0)) {
    const width = (page.contentWidth * count) / totalCount;
    document.rect(x, y, width, BAR_HEIGHT).fill(tone.chartColor ?? tone.color);
    x += width;
  }
  document.restore();

  drawTiles(document, tiles);
}
