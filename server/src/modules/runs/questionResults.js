import uniq from "lodash-es/uniq.js";
import { findAudienceCounts } from "./countRepository.js";
import { getDistributions } from "./distributions.js";

/** Resolves with `runQuestions`, each with its `distribution` and `eligibleCount`. */
export async function addQuestionResults(database, runQuestions, options) {
  const distributions = await getDistributions(database, runQuestions, options);
  const audienceCounts = await findAudienceCounts(
    database,
    uniq(runQuestions.map((question) => question.runId)),
  );
  return runQuestions.map((question) => {
    const distribution = distributions.get(question.id);
    const audienceCount = audienceCounts.get(question.runId) ?? 0;
    return {
      ...question,
      distribution,
      eligibleCount: Math.max(audienceCount, distribution.answeredCount),
    };
  });
}
