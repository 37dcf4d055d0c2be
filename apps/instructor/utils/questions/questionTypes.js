export const QUESTION_TYPES = [
  "single",
  "multiple",
  "true_false",
  "short_text",
  "rating",
];

/** True for the types whose choices the author writes. */
export function hasWrittenChoices(type) {
  return type === "single" || type === "multiple";
}
