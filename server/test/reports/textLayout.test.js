import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import PDFDocument from "pdfkit";
import { layOutText } from "../../src/modules/reports/pdf/text.js";
import { textStyles } from "../../src/modules/reports/pdf/theme.js";

const WIDTH = 60;
// Words are measured separately, so kerning and shaping across them can add a little; cell padding absorbs it.
const WIDTH_TOLERANCE = 6;

// Latin with combining marks, Hebrew and Arabic, Devanagari, Thai, bidi controls, kana, Han, Hangul, emoji.
const CODE_POINT_RANGES = [
  [0x01, 0x36f],
  [0x590, 0x6ff],
  [0x900, 0x97f],
  [0xe00, 0xe7f],
  [0x2000, 0x206f],
  [0x3000, 0x30ff],
  [0x4e00, 0x9fff],
  [0xac00, 0xd7a3],
  [0x1f600, 0x1f64f],
];

const wordArbitrary = fc.oneof(
  ...CODE_POINT_RANGES.map(([min, max]) =>
    fc.string({
      unit: fc
        .integer({ min, max })
        .map((codePoint) => String.fromCodePoint(codePoint)),
    }),
  ),
);

function getLineTexts({ lines }) {
  return lines.map(({ runs }) => runs.map(({ text }) => text).join(""));
}

test("layOutText keeps any mixture of scripts within the width", () => {
  const document = new PDFDocument();

  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const { lines } = layOutText(document, words.join(""), {
        ...textStyles.body,
        width: WIDTH,
      });

      assert.ok(lines.every((line) => line.width <= WIDTH + WIDTH_TOLERANCE));
    }),
    { seed: 20270111, numRuns: 300 },
  );
});

test("layOutText ends the last allowed line with an ellipsis", () => {
  const block = layOutText(new PDFDocument(), "Advanced Molecular Biology", {
    ...textStyles.body,
    width: WIDTH,
    maxLines: 2,
  });

  assert.deepEqual(getLineTexts(block), ["Advanced", "Molecular…"]);
});
