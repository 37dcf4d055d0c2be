import { fileURLToPath } from "node:url";
import * as fontkit from "fontkit";
import memoize from "lodash-es/memoize.js";

// Arimo covers Latin, Vietnamese, Greek, Cyrillic and Hebrew.
const BRAND_FONT_URLS = {
  display: import.meta
    .resolve("../../../../assets/fonts/SquadaOne-Regular.ttf"),
  regular: import.meta.resolve("../../../../assets/fonts/Arimo-Regular.ttf"),
  bold: import.meta.resolve("../../../../assets/fonts/Arimo-Bold.ttf"),
};

// The largest files come last, since a font is loaded only when the ones before it lack a glyph.
const FALLBACK_FONT_URLS = [
  BRAND_FONT_URLS.regular,
  import.meta
    .resolve("@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf"),
  import.meta
    .resolve("@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf"),
  import.meta
    .resolve("@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf"),
  // Hangul.
  import.meta
    .resolve("@expo-google-fonts/nanum-gothic/400Regular/NanumGothic_400Regular.ttf"),
  // Simplified and traditional Chinese, kanji and kana.
  import.meta
    .resolve("@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf"),
];

const loadFont = memoize((url) => fontkit.openSync(fileURLToPath(url)));

export function getBrandFont(fontName) {
  return loadFont(BRAND_FONT_URLS[fontName]);
}

/** Returns the first font with glyphs for all of `grapheme`; otherwise the brand font, which draws a box. */
export function findFont(fontName, grapheme) {
  const codePoints = Array.from(
    grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, ""),
    (character) => character.codePointAt(0),
  );
  const url = [BRAND_FONT_URLS[fontName], ...FALLBACK_FONT_URLS].find(
    (candidateUrl) =>
      codePoints.every((codePoint) =>
        loadFont(candidateUrl).hasGlyphForCodePoint(codePoint),
      ),
  );
  return url ? loadFont(url) : getBrandFont(fontName);
}
