import deburr from "lodash/deburr";

/** Lowercases `text` and removes its diacritics, so that "nguyen" matches "Nguyễn". */
export function normalizeSearchText(text) {
  return (
    deburr(text.normalize("NFD"))
      .toLowerCase()
      // Phone keyboards substitute typographic quotes and dashes.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[–—]/g, "-")
  );
}
