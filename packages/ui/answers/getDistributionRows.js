import { t } from "i18next";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";

function getChoiceRows({ question, distributions, ownResponse }) {
  return question.choices.map((choice, index) => ({
    key: index,
    label: choice,
    choiceIndex: index,
    counts: distributions.map(({ counts }) => counts[index]),
    isCorrect: question.correct?.includes(index),
    isOwn: ownResponse?.answer.choiceIndexes.includes(index),
  }));
}

function getRatingRows({ distributions, ownResponse }) {
  const ratings = distributions[0].counts.map((count, index) => index + 1);
  return ratings.reverse().map((rating) => ({
    key: rating,
    label: t("answers:rating", { rating }),
    counts: distributions.map(({ counts }) => counts[rating - 1]),
    isOwn: ownResponse?.answer.rating === rating,
  }));
}

function getTextRows({ distributions, ownResponse }) {
  const textAnswersNewestFirst = [...distributions]
    .reverse()
    .flatMap(({ textAnswers }) => textAnswers);
  const rows = uniqBy(textAnswersNewestFirst, "normalizedAnswer").map(
    ({ text, normalizedAnswer, isCorrect }) => ({
      key: `text:${normalizedAnswer}`,
      label: text,
      counts: distributions.map(
        ({ textAnswers }) =>
          textAnswers.find(
            (answer) => answer.normalizedAnswer === normalizedAnswer,
          )?.count ?? 0,
      ),
      isCorrect,
      isOwn: ownResponse?.normalizedAnswer === normalizedAnswer,
    }),
  );
  // The server sends only the most frequent answers.
  const otherCounts = distributions.map(
    ({ answeredCount, textAnswers }) =>
      answeredCount - sumBy(textAnswers, "count"),
  );
  if (otherCounts.every((count) => count === 0)) return rows;
  return [
    ...rows,
    { key: "other", label: t("answers:otherAnswers"), counts: otherCounts },
  ];
}

/** Returns one row per choice, rating or text answer, with one count per item of `distributions`. */
export function getDistributionRows(options) {
  if (options.question.type === "short_text") return getTextRows(options);
  if (options.question.type === "rating") return getRatingRows(options);
  return getChoiceRows(options);
}
