import groupBy from "lodash-es/groupBy.js";
import pick from "lodash-es/pick.js";
import range from "lodash-es/range.js";
import sumBy from "lodash-es/sumBy.js";
import { MAX_RATING } from "../responses/grading.js";
import { findAnswerGroups } from "./countRepository.js";

const MIN_ANONYMOUS_ANSWER_COUNT = 5;
const DEFAULT_MAX_TEXT_ANSWERS = 20;
const NO_ANSWERS = { correctCount: 0, counts: [], textAnswers: [], mean: null };

function countAnswers(groups) {
  return sumBy(groups, "count");
}

function countSelections(groups, value) {
  return countAnswers(
    groups.filter((group) =>
      group.normalizedAnswer.split(",").includes(String(value)),
    ),
  );
}

function summarizeGroups(question, groups, maxTextAnswers) {
  if (question.type === "short_text") {
    return {
      textAnswers: groups
        .slice(0, maxTextAnswers)
        .map((group) =>
          pick(group, ["text", "normalizedAnswer", "count", "isCorrect"]),
        ),
    };
  }
  if (question.type === "rating") {
    const ratingSum = sumBy(
      groups,
      (group) => Number(group.normalizedAnswer) * group.count,
    );
    return {
      counts: range(1, MAX_RATING + 1).map((rating) =>
        countSelections(groups, rating),
      ),
      mean: groups.length > 0 ? ratingSum / countAnswers(groups) : null,
    };
  }
  return {
    counts: question.choices.map((choice, index) =>
      countSelections(groups, index),
    ),
  };
}

function buildDistribution(question, groups, maxTextAnswers) {
  const answeredCount = countAnswers(groups);
  const isWithheld =
    question.anonymous &&
    (question.closedAt === null || answeredCount < MIN_ANONYMOUS_ANSWER_COUNT);
  if (isWithheld) return { ...NO_ANSWERS, answeredCount, isWithheld };
  return {
    ...NO_ANSWERS,
    ...summarizeGroups(question, groups, maxTextAnswers),
    answeredCount,
    correctCount: countAnswers(groups.filter((group) => group.isCorrect)),
    isWithheld,
  };
}

/**
 * Resolves with a map from run question ID to its distribution. Each of `runQuestions` carries its
 * run's `anonymous`. Removed and excused students stay counted: otherwise the difference would
 * identify their answers in an anonymous poll.
 */
export async function getDistributions(
  database,
  runQuestions,
  { maxTextAnswers = DEFAULT_MAX_TEXT_ANSWERS } = {},
) {
  if (runQuestions.length === 0) return new Map();
  const groups = await findAnswerGroups(
    database,
    runQuestions.map((question) => question.id),
  );
  const groupsByQuestionId = groupBy(groups, "runQuestionId");
  return new Map(
    runQuestions.map((question) => [
      question.id,
      buildDistribution(
        question,
        groupsByQuestionId[question.id] ?? [],
        maxTextAnswers,
      ),
    ]),
  );
}
