// 50 code points are at most 200 bytes, within the 255-byte limit of both platforms.
const MAX_CLASS_NAME_LENGTH = 50;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;

/** Returns a name such as "Biology-101-gradebook.csv". Only letters and digits of `className` are kept. */
export function buildFileName(className, suffix) {
  const words = Array.from(className)
    .slice(0, MAX_CLASS_NAME_LENGTH)
    .join("")
    .split(UNSAFE_CHARACTERS_PATTERN)
    .filter(Boolean);
  return [...words, suffix].join("-");
}
