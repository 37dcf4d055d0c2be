import { LineBreaker } from "linebreak";
import memoize from "lodash-es/memoize.js";
import sumBy from "lodash-es/sumBy.js";
import { getTextDirection, splitGraphemes, splitTextRuns } from "./textRuns.js";

// pdfkit has neither font fallback nor bidirectional layout, so text is wrapped and positioned here.

const ELLIPSIS = "…";
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
// Half the cap height as a fraction of the font size, which centers capitals in their line.
const BASELINE_OFFSET = 0.35;

function layOutLine(document, text, style) {
  const runs = splitTextRuns(text, style).map((run) => ({
    ...run,
    width: document
      .font(run.font, style.size)
      .widthOfString(run.text, { features: run.features }),
  }));
  return { runs, width: sumBy(runs, "width") };
}

export function measureText(document, text, style) {
  return layOutLine(document, text, { direction: "ltr", ...style }).width;
}

function splitWords(text) {
  const breaker = new LineBreaker(text);
  const words = [];
  let startIndex = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push(text.slice(startIndex, next.position));
    startIndex = next.position;
  }
  return words;
}

function wrapText(text, { maxWidth, getWidth }) {
  if (getWidth(text) <= maxWidth) return [text];
  const tokens = splitWords(text).flatMap((word) =>
    getWidth(word.trimEnd()) <= maxWidth ? [word] : splitGraphemes(word),
  );

  const lines = [];
  let lineWidth = Infinity;
  for (const token of tokens) {
    if (lineWidth + getWidth(token.trimEnd()) > maxWidth) {
      lines.push("");
      lineWidth = 0;
    }
    lines[lines.length - 1] += token;
    lineWidth += getWidth(token);
  }
  return lines.map((line) => line.trim());
}

function truncateLines(lines, { maxWidth, maxLines, getWidth }) {
  if (lines.length <= maxLines) return lines;
  const graphemes = splitGraphemes(lines[maxLines - 1]);
  while (
    graphemes.length > 0 &&
    getWidth(graphemes.join("") + ELLIPSIS) > maxWidth
  ) {
    graphemes.pop();
  }
  return [...lines.slice(0, maxLines - 1), graphemes.join("") + ELLIPSIS];
}

/** Wraps `text` to `width` and returns a block for `drawBlock`. Lines beyond `maxLines` become an ellipsis. */
export function layOutText(
  document,
  text,
  { width, maxLines = Infinity, align = "left", ...textStyle },
) {
  const normalizedText = text
    .normalize("NFC")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
  const style = { ...textStyle, direction: getTextDirection(normalizedText) };
  const getLine = memoize((lineText) => layOutLine(document, lineText, style));
  const frame = {
    maxWidth: width,
    maxLines,
    getWidth: (lineText) => getLine(lineText).width,
  };

  const lines = truncateLines(wrapText(normalizedText, frame), frame).map(
    getLine,
  );
  return {
    lines,
    style,
    align,
    width,
    height: lines.length * style.lineHeight,
  };
}

/** Draws `block` with its top left corner at (`x`, `y`) and leaves `document.y` unchanged. */
export function drawBlock(document, { lines, style, align, width }, { x, y }) {
  const cursorY = document.y;
  document.fillColor(style.color);
  lines.forEach((line, lineIndex) => {
    const baselineY =
      y + (lineIndex + 0.5) * style.lineHeight + BASELINE_OFFSET * style.size;
    let runX = x + (width - line.width) * ALIGNMENT_FACTORS[align];
    for (const run of line.runs) {
      document.font(run.font, style.size).text(run.text, runX, baselineY, {
        features: run.features,
        baseline: "alphabetic",
        lineBreak: false,
      });
      runX += run.width;
    }
  });
  document.y = cursorY;
}

export function drawText(document, text, { x, y, ...options }) {
  drawBlock(document, layOutText(document, text, options), { x, y });
}
