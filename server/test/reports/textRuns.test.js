import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getTextDirection,
  splitTextRuns,
} from "../../src/modules/reports/pdf/textRuns.js";

const MISSING_GLYPH_ID = 0;

const NAMES_BY_SCRIPT = {
  Latin: "Zoë Łukasiewicz-Yılmaz",
  Vietnamese: "Nguyễn Thị Phương Thảo",
  Greek: "Ελένη Παπαδοπούλου",
  Cyrillic: "Дмитрий Ґалаґан",
  Arabic: "محمد عبد الله",
  Hebrew: "שרה כהן",
  Devanagari: "प्रिया श्रीवास्तव",
  Thai: "สมชาย ศรีสุวรรณ์",
  Chinese: "张伟 陳美麗",
  Japanese: "髙橋 さくら タロウ",
  Korean: "김민준",
};

function getRuns(text) {
  return splitTextRuns(text, {
    fontName: "regular",
    direction: getTextDirection(text),
  });
}

function getRunTexts(text) {
  return getRuns(text).map((run) => run.text);
}

for (const [script, name] of Object.entries(NAMES_BY_SCRIPT)) {
  test(`splitTextRuns finds a glyph for every ${script} character`, () => {
    const glyphIds = getRuns(name).flatMap(({ font, text }) =>
      font.layout(text).glyphs.map((glyph) => glyph.id),
    );

    assert.ok(glyphIds.length > 0 && !glyphIds.includes(MISSING_GLYPH_ID));
  });
}

test("splitTextRuns puts the first Arabic word on the right", () => {
  assert.deepEqual(getRunTexts("محمد علي"), ["علي", " ", "محمد"]);
});

test("splitTextRuns mirrors the parentheses around Latin text in a right-to-left line", () => {
  assert.deepEqual(getRunTexts("فاطمة (Fatima)"), [
    "(",
    "Fatima",
    ") ",
    "فاطمة",
  ]);
});

test("Arabic-Indic digits are laid out from left to right", () => {
  const [{ font, text }] = getRuns("١٢٣");

  const codePoints = font
    .layout(text)
    .glyphs.flatMap((glyph) => glyph.codePoints);

  assert.equal(String.fromCodePoint(...codePoints), "١٢٣");
});
