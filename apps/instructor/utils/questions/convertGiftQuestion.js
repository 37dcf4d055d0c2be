import { convertHtmlToText } from "./convertHtmlToText.js";

function getPlainText({ format, text }) {
  return format === "html" ? convertHtmlToText(text) : text;
}

// Rostrum has no partial credit, so only answers worth full credit are correct.
function hasFullCredit({ isCorrect, weight }) {
  return weight === null ? isCorrect : weight === 100;
}

function convertChoices(choices) {
  // Moodle writes "select all that apply" as weights that add up to 100.
  const isMultiple =
    !choices.some(hasFullCredit) && choices.some(({ weight }) => weight > 0);
  const isKey = isMultiple ? ({ weight }) => weight > 0 : hasFullCredit;
  return {
    type: isMultiple ? "multiple" : "single",
    choices: choices.map((choice) => getPlainText(choice.text)),
    correct: choices.flatMap((choice, index) => (isKey(choice) ? [index] : [])),
  };
}

function createShortText(acceptedAnswers) {
  return acceptedAnswers.length > 0
    ? { type: "short_text", acceptedAnswers }
    : { reason: "partial_credit" };
}

function convertShortAnswers(choices) {
  const answers = choices
    .filter(hasFullCredit)
    .map((choice) => getPlainText(choice.text));
  return answers.some((answer) => answer.includes("*"))
    ? { reason: "wildcard" }
    : createShortText(answers);
}

function convertNumbers(choices) {
  const answers = Array.isArray(choices)
    ? choices.filter(hasFullCredit).map((choice) => choice.text)
    : [choices];
  const isExact = answers.every(
    ({ type, range }) => type === "simple" || range === 0,
  );
  return isExact
    ? createShortText(answers.map(({ number }) => String(number)))
    : { reason: "numeric_range" };
}

function convertAnswers({ type, choices, isTrue }) {
  switch (type) {
    case "MC":
      return convertChoices(choices);
    case "TF":
      return { type: "true_false", correct: [isTrue ? 0 : 1] };
    case "Short":
      return convertShortAnswers(choices);
    case "Numerical":
      return convertNumbers(choices);
    case "Essay":
      return { reason: "essay" };
    case "Matching":
      return { reason: "matching" };
    default:
      return { reason: "not_a_question" };
  }
}

/** Converts a question parsed by gift-pegjs to the fields of an `ImportRow`. */
export function convertGiftQuestion(question) {
  return {
    prompt: question.stem ? getPlainText(question.stem) : "",
    ...convertAnswers(question),
  };
}
