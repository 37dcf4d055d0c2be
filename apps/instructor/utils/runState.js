import { formatPercent, joinDetails } from "@rostrum/ui";
import { t } from "i18next";
import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

/** Returns the latest round of each question, with the distribution of the round before it. */
export function getLatestRounds(rounds) {
  return Object.values(groupBy(rounds, "questionIndex")).map(
    (questionRounds) => ({
      ...questionRounds.at(-1),
      previousDistribution: questionRounds.at(-2)?.distribution,
    }),
  );
}

export function findNextQuestion(run) {
  const currentIndex = run.currentQuestionIndex ?? -1;
  return run.questions.find(
    (question) =>
      question.openedAt === null && question.questionIndex > currentIndex,
  );
}

/** @returns {"unopened" | "open" | "closed" | "revealed"} */
export function getQuestionStatus({ openedAt, closedAt, revealedAt }) {
  if (openedAt === null) return "unopened";
  if (closedAt === null) return "open";
  return revealedAt === null ? "closed" : "revealed";
}

export function hasUnrevealedQuestion(questions) {
  return questions.some(
    (question) => question.openedAt !== null && question.revealedAt === null,
  );
}

export function getPendingExtraTime(run, nowMs) {
  const groups = run.extraTime.filter(
    ({ deadline }) => Date.parse(deadline) > nowMs,
  );
  return {
    studentCount: sumBy(groups, "studentCount"),
    remainingMs: Math.max(
      0,
      ...groups.map(({ deadline }) => Date.parse(deadline) - nowMs),
    ),
  };
}

export function describeRun(run) {
  return joinDetails(
    t(`common:activityKind.${run.kind}`),
    run.anonymous && t("runs:details.anonymous"),
    run.pacing === "self_paced" && t("runs:details.selfPaced"),
    run.checkedInOnly && t("runs:details.checkedInOnly"),
  );
}

export function describeTiming({ questionCount, secondsPerQuestion }) {
  return joinDetails(
    t("common:questionCount", { count: questionCount }),
    t("runs:details.secondsEach", { seconds: secondsPerQuestion }),
  );
}

export function describeQuestionResult(question) {
  if (question.openedAt === null) return t("runs:status.unopened");
  const { answeredCount, correctCount } = question.distribution;
  const hasKey = question.correct !== null || question.acceptedAnswers !== null;
  return joinDetails(
    t("runs:results.answeredOf", {
      answered: answeredCount,
      total: question.eligibleCount,
    }),
    hasKey &&
      answeredCount > 0 &&
      t("runs:results.percentCorrect", {
        percent: formatPercent((100 * correctCount) / answeredCount),
      }),
  );
}

export function describeStudentResult({
  excused,
  responseCount,
  correctCount,
  scoredCount,
}) {
  if (excused) return t("common:status.excused");
  if (responseCount === null) return t("runs:results.notTaken");
  if (responseCount === 0) return t("answers:noAnswers");
  if (scoredCount === 0) {
    return t("answers:answerCount", { count: responseCount });
  }
  return t("runs:results.correctOf", {
    correct: correctCount,
    total: scoredCount,
  });
}
