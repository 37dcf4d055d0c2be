/**
 * Normalizes a CSV column title: ignores case, accents, spaces and punctuation.
 * "#" reads as "number", so "Student #" is not a name column.
 */
export function normalizeTitle(title) {
  return title
    .normalize("NFKD")
    .toLowerCase()
    .replace(/#\s*$/, "number")
    .replace(/[^a-z0-9]/g, "");
}
