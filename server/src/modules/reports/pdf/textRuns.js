import createBidi from "bidi-js";
import { findFont, getBrandFont } from "./fonts.js";

const ASCII_PATTERN = /^[ -~]*$/;
const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

export function splitGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Returns "ltr" or "rtl", from the first strong character of `text`. */
export function getTextDirection(text) {
  if (ASCII_PATTERN.test(text)) return "ltr";
  return bidi.getEmbeddingLevels(text).paragraphs[0].level % 2 === 1
    ? "rtl"
    : "ltr";
}

function splitLogicalRuns(line, fontName, levels) {
  const runs = [];
  for (const { segment, index } of graphemeSegmenter.segment(line)) {
    const level = levels[index];
    const isRightToLeft = level % 2 === 1;
    const text =
      (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    const font = findFont(fontName, text);
    const previousRun = runs.at(-1);
    if (previousRun?.font === font && previousRun.level === level) {
      previousRun.text += text;
    } else runs.push({ text, font, level, isRightToLeft, startIndex: index });
  }
  return runs;
}

/**
 * fontkit reverses a run by its script, not its bidi level. Where the two disagree (Arabic-Indic digits,
 * punctuation between Arabic words), the text is reversed beforehand.
 */
function orientRun({ text, font, isRightToLeft }) {
  const isReversedByFontkit = RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text);
  return {
    font,
    text:
      isReversedByFontkit === isRightToLeft
        ? text
        : splitGraphemes(text).reverse().join(""),
    // Without `features`, pdfkit caches the layout of each word and joins the words from left to right.
    features: isReversedByFontkit && text.includes(" ") ? [] : undefined,
  };
}

/** Splits `line` into runs of one font and one bidi level, in left-to-right drawing order. */
export function splitTextRuns(line, { fontName, direction }) {
  if (ASCII_PATTERN.test(line) && direction === "ltr") {
    return [{ text: line, font: getBrandFont(fontName) }];
  }

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return splitLogicalRuns(line, fontName, embedding.levels)
    .sort(
      (first, second) =>
        visualOrder.indexOf(first.startIndex) -
        visualOrder.indexOf(second.startIndex),
    )
    .map(orientRun);
}
