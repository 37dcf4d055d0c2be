import uniq from "lodash-es/uniq.js";

export const QUESTION_TYPES = [
  "single",
  "multiple",
  "true_false",
  "short_text",
  "rating",
];

export const QUESTION_LIMITS = {
  promptLength: 500,
  minChoices: 2,
  maxChoices: 8,
  answerLength: 200,
  maxAcceptedAnswers: 20,
  maxTags: 10,
  tagLength: 50,
};

const CHOICE_TYPES = ["single", "multiple", "true_false"];
const DEFAULT_TRUE_FALSE_CHOICES = ["True", "False"];

/** Commas are removed because the app and the CSV format separate tags with them. */
export function normalizeTag(tag) {
  return tag
    .normalize("NFC")
    .replace(/[\s,]+/g, " ")
    .replace(/^[ #]+/, "")
    .trim()
    .toLowerCase();
}

function normalizeChoices(type, choices) {
  if (!CHOICE_TYPES.includes(type)) return [];
  if (type === "true_false" && choices.length === 0) {
    return DEFAULT_TRUE_FALSE_CHOICES;
  }
  return choices.map((choice) => choice.trim());
}

function normalizeKey(values) {
  return values?.length > 0 ? uniq(values) : null;
}

/** Returns the stored form of a request's question: trimmed text, and `null` for a missing key. */
export function normalizeQuestion({
  type,
  prompt,
  choices,
  correct,
  acceptedAnswers,
  tags,
}) {
  return {
    type,
    prompt: prompt.trim(),
    choices: normalizeChoices(type, choices ?? []),
    correct: normalizeKey(correct?.toSorted((left, right) => left - right)),
    acceptedAnswers: normalizeKey(
      acceptedAnswers?.map((answer) => answer.trim()).filter(Boolean),
    ),
    tags: uniq((tags ?? []).map(normalizeTag).filter(Boolean)),
  };
}

// Counts code points, as the `maxLength` of JSON Schema does.
function exceedsLength(texts, maxLength) {
  return texts.some((text) => [...text].length > maxLength);
}

function findPromptViolation({ prompt }) {
  if (prompt === "") return "prompt_missing";
  if (exceedsLength([prompt], QUESTION_LIMITS.promptLength)) {
    return "prompt_too_long";
  }
}

function findChoiceViolation({ type, choices }) {
  if (!CHOICE_TYPES.includes(type)) return;
  if (choices.length < QUESTION_LIMITS.minChoices) return "too_few_choices";
  if (
    choices.length > (type === "true_false" ? 2 : QUESTION_LIMITS.maxChoices)
  ) {
    return "too_many_choices";
  }
  if (choices.includes("")) return "choice_empty";
  if (exceedsLength(choices, QUESTION_LIMITS.answerLength)) {
    return "choice_too_long";
  }
  // Case-sensitive, because "Aa" and "AA" are different genotypes.
  if (uniq(choices).length < choices.length) return "choice_repeated";
}

function findCorrectViolation({ type, choices, correct }) {
  if (correct === null) return;
  if (!CHOICE_TYPES.includes(type)) return "key_not_allowed";
  if (correct.some((index) => index >= choices.length)) {
    return "key_out_of_range";
  }
  if (type !== "multiple" && correct.length > 1) return "too_many_correct";
}

function findAcceptedAnswerViolation({ type, acceptedAnswers }) {
  if (acceptedAnswers === null) return;
  if (type !== "short_text") return "key_not_allowed";
  if (acceptedAnswers.length > QUESTION_LIMITS.maxAcceptedAnswers) {
    return "too_many_answers";
  }
  if (exceedsLength(acceptedAnswers, QUESTION_LIMITS.answerLength)) {
    return "answer_too_long";
  }
}

function findTagViolation({ tags }) {
  if (tags.length > QUESTION_LIMITS.maxTags) return "too_many_tags";
  if (exceedsLength(tags, QUESTION_LIMITS.tagLength)) return "tag_too_long";
}

/** Returns the code of the first rule that the normalized `question` violates, or `undefined`. */
export function findQuestionViolation(question) {
  return (
    findPromptViolation(question) ??
    findChoiceViolation(question) ??
    findCorrectViolation(question) ??
    findAcceptedAnswerViolation(question) ??
    findTagViolation(question)
  );
}
