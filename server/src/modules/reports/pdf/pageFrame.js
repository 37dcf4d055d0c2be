import sumBy from "lodash-es/sumBy.js";
import { drawBlock, drawText, layOutText } from "./text.js";
import { colors, page, textStyles } from "./theme.js";

const SECTION_GAP = 22;
const HEADING_HEIGHT = 26;
const TITLE_HEADER_PADDING = 30;
const TITLE_HEADER_TEXT_WIDTH = 350;

/** Returns the top of the next `height` points, on a new page when they do not fit on this one. */
export function allocateHeight(document, height) {
  ensureHeight(document, height);
  const top = document.y;
  document.y += height;
  return top;
}

/** Starts a new page unless `height` points remain, and returns whether it did. */
export function ensureHeight(document, height) {
  if (document.y + height <= page.contentBottom) return false;
  document.addPage();
  document.y = page.contentTop;
  return true;
}

/** Keeps the heading on one page with the first `minContentHeight` points of its section. */
export function drawHeading(document, title, minContentHeight) {
  document.y += SECTION_GAP;
  ensureHeight(document, HEADING_HEIGHT + minContentHeight);
  drawText(document, title.toUpperCase(), {
    ...textStyles.heading,
    x: page.left,
    y: allocateHeight(document, HEADING_HEIGHT),
    width: page.contentWidth,
  });
}

function drawLogo(document, centerY) {
  document.save().translate(page.width - 86, centerY);
  document.rect(-92, -24, 150, 20).fill(colors.accent);
  document.rect(-58, 4, 150, 20).fill(colors.accent);
  document.rect(-74, -10, 148, 20).fill(colors.background);
  document.circle(0, 0, 36).fill(colors.background);
  document.circle(0, 0, 31.5).lineWidth(4.5).stroke(colors.brand);
  document.scale(1.45).translate(-12, -12).lineCap("round").lineJoin("round");
  document
    .path(
      "M2 7V5a3 3 0 0 1 3-3h2M17 2h2a3 3 0 0 1 3 3v2M22 17v2a3 3 0 0 1-3 3h-2M7 22H5a3 3 0 0 1-3-3v-2",
    )
    .lineWidth(2)
    .stroke(colors.accent);
  document.path("m7 12.5 3.5 3.5 7-7.5").lineWidth(2.4).stroke(colors.brand);
  document.restore();
}

export function drawTitleHeader(document, { reportName, className, details }) {
  const width = TITLE_HEADER_TEXT_WIDTH;
  const blocks = [
    layOutText(document, `Rostrum ${reportName}`.toUpperCase(), {
      ...textStyles.heading,
      color: colors.textOnBrandMuted,
      width,
    }),
    layOutText(document, className, {
      ...textStyles.title,
      width,
      maxLines: 4,
    }),
    layOutText(document, details, {
      ...textStyles.body,
      lineHeight: 16,
      color: colors.textOnBrandMuted,
      width,
    }),
  ];
  const height = 2 * TITLE_HEADER_PADDING + sumBy(blocks, "height");

  document.rect(0, 0, page.width, height).fill(colors.brand);
  drawLogo(document, height / 2);
  document.y = TITLE_HEADER_PADDING;
  for (const block of blocks) {
    drawBlock(document, block, {
      x: page.left,
      y: allocateHeight(document, block.height),
    });
  }
  document.y = height + SECTION_GAP;
}

export function drawRule(document, y) {
  document
    .moveTo(page.left, y)
    .lineTo(page.right, y)
    .lineWidth(0.5)
    .stroke(colors.divider);
}

function drawMarginLine(document, { y, leftText, rightText }) {
  const options = {
    ...textStyles.caption,
    y,
    width: page.contentWidth / 2,
    maxLines: 1,
  };
  drawText(document, leftText, { ...options, x: page.left });
  drawText(document, rightText, {
    ...options,
    x: page.right - options.width,
    align: "right",
  });
}

/** Adds the running header and the page numbers. Call it last, when the page count is known. */
export function drawPageMargins(
  document,
  { className, headerText, footerText },
) {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    if (pageIndex > 0) {
      drawMarginLine(document, {
        y: page.contentTop - 30,
        leftText: className,
        rightText: headerText,
      });
      drawRule(document, page.contentTop - 15);
    }
    drawMarginLine(document, {
      y: page.contentBottom + 14,
      leftText: footerText,
      rightText: `Page ${pageIndex + 1} of ${pageCount}`,
    });
  }
}
