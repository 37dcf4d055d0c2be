import { t } from "i18next";

function formatChoices(question, choiceIndexes) {
  return choiceIndexes.map((index) => question.choices[index]).join(", ");
}

export function formatAnswer(question, { choiceIndexes, text, rating }) {
  if (choiceIndexes) return formatChoices(question, choiceIndexes);
  return text ?? t("answers:rating", { rating });
}

/** Returns `undefined` when the question has no key, or the key is not revealed. */
export function formatKey(question) {
  if (question.correct) return formatChoices(question, question.correct);
  return question.acceptedAnswers?.join(" / ");
}
