import { normalizeTitle } from "../normalizeTitle.js";
import { getSingleChoiceType } from "./importRows.js";

// "Multiple choice" usually means one correct answer, so its key decides the type.
const TYPE_NAMES = {
  inferred: ["", "multiplechoice", "multichoice", "mc", "mcq"],
  single: ["single", "singlechoice"],
  multiple: [
    "multiple",
    "multipleanswer",
    "multipleanswers",
    "multiselect",
    "checkbox",
  ],
  true_false: ["truefalse", "trueorfalse", "tf"],
  short_text: ["shorttext", "shortanswer", "short", "text"],
  rating: ["rating"],
};
const TRUE_FALSE_WORDS = [
  ["true", "t"],
  ["false", "f"],
];
const NAMED_LABEL_PATTERN = /^(?:choice|option|answer) ?(\w+)$/;

export function splitCell(cell, separator) {
  return cell
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

function findIndexes(items, predicate) {
  return items.flatMap((item, index) =>
    predicate(item, index) ? [index] : [],
  );
}

/** Returns every choice index that `reference` can mean: a column label such as "B", or a choice's text. */
function resolveReference(reference, choices) {
  const lowercaseReference = reference.toLowerCase();
  const label =
    lowercaseReference.match(NAMED_LABEL_PATTERN)?.[1] ?? lowercaseReference;
  const exactIndexes = findIndexes(choices, ({ text }) => text === reference);
  const textIndexes =
    exactIndexes.length > 0
      ? exactIndexes
      : findIndexes(
          choices,
          ({ text }) => text.toLowerCase() === lowercaseReference,
        );
  return [
    ...new Set([
      ...findIndexes(choices, (choice) => choice.label === label),
      ...textIndexes,
    ]),
  ];
}

function readChoiceAnswers(type, choices, key) {
  const references =
    resolveReference(key, choices).length > 0 ? [key] : splitCell(key, /[,;|]/);
  if (references.length > choices.length) return { reason: "key_out_of_range" };
  const candidates = references.map((reference) =>
    resolveReference(reference, choices),
  );
  if (candidates.some((indexes) => indexes.length === 0)) {
    return { reason: "key_out_of_range" };
  }
  if (candidates.some((indexes) => indexes.length > 1)) {
    return { reason: "key_ambiguous" };
  }

  const texts = choices.map((choice) => choice.text);
  const correct = candidates.flat();
  const inferredType =
    correct.length > 1 ? "multiple" : getSingleChoiceType(texts);
  return {
    type: type === "inferred" ? inferredType : type,
    choices: texts,
    correct,
  };
}

/**
 * Returns the `type` and answer fields of a CSV row, or `{ reason }`.
 * `choices` are the row's non-empty choice cells as `{ label, text }`.
 */
export function readCsvAnswers({ typeName, choices, key }) {
  const type = Object.keys(TYPE_NAMES).find((name) =>
    TYPE_NAMES[name].includes(normalizeTitle(typeName)),
  );
  if (!type) return { reason: "unknown_type" };

  const acceptedAnswers = splitCell(key, /[|\n]/);
  if (type === "short_text" || type === "rating") {
    return { type, acceptedAnswers };
  }
  if (choices.length > 0) return readChoiceAnswers(type, choices, key);
  if (type === "single" || type === "multiple") {
    return { reason: "too_few_choices" };
  }

  const correct = findIndexes(TRUE_FALSE_WORDS, (words) =>
    words.includes(key.toLowerCase()),
  );
  if (type === "true_false") {
    return key !== "" && correct.length === 0
      ? { reason: "key_out_of_range" }
      : { type, correct };
  }
  if (typeName !== "") return { reason: "too_few_choices" };
  // Without a type, "F" is a short answer, such as the symbol of fluorine.
  return correct.length > 0 && key.length > 1
    ? { type: "true_false", correct }
    : { type: "short_text", acceptedAnswers };
}
