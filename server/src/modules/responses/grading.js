export const MAX_RATING = 5;

/** Ignores case, outer and repeated spaces and a final period. */
export function normalizeText(text) {
  // Uppercasing first also folds "ß" and the Greek final sigma.
  const foldedText = text
    .normalize("NFC")
    .toUpperCase()
    .toLowerCase()
    .normalize("NFC")
    // Phone keyboards substitute typographic quotes and dashes.
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, "-");
  const compactText = foldedText.replace(/\s+/g, " ").trim();
  return compactText.replace(/(?<=\S) ?\.$/, "");
}

function sortIndexes(choiceIndexes) {
  return choiceIndexes.toSorted((left, right) => left - right);
}

/** True when `choiceIndexes` is a possible answer to `question`, and therefore a possible key. */
export function isValidSelection(question, choiceIndexes) {
  return (
    choiceIndexes.every((index) => index < question.choices.length) &&
    (question.type === "multiple" || choiceIndexes.length === 1)
  );
}

/** Returns the `answer` and `normalizedAnswer` to store, or `null` when the answer does not fit the question. */
export function parseAnswer(question, { choiceIndexes, text, rating }) {
  if (question.type === "short_text") {
    if (text === undefined) return null;
    return {
      answer: { text: text.trim() },
      normalizedAnswer: normalizeText(text),
    };
  }
  if (question.type === "rating") {
    if (rating === undefined) return null;
    return { answer: { rating }, normalizedAnswer: String(rating) };
  }
  if (!choiceIndexes || !isValidSelection(question, choiceIndexes)) return null;
  const sortedIndexes = sortIndexes(choiceIndexes);
  return {
    answer: { choiceIndexes: sortedIndexes },
    normalizedAnswer: sortedIndexes.join(),
  };
}

/** Returns the normalized answers that are correct, or `null` for a question without a key. */
export function getNormalizedKey({ correct, acceptedAnswers }) {
  if (correct) return [sortIndexes(correct).join()];
  return acceptedAnswers?.map(normalizeText) ?? null;
}
