import groupBy from "lodash-es/groupBy.js";
import pick from "lodash-es/pick.js";
import { getNormalizedKey } from "../responses/grading.js";
import { getDistributions } from "./distributions.js";
import { findRounds } from "./questionRepository.js";
import { findRun } from "./repository.js";
import { questionProperties, runProperties } from "./stateSchemas.js";

// Everything that students and projectors receive about a run is built here.

function toPublicQuestion(rounds, distributions) {
  const question = rounds.at(-1);
  const publicFields = pick(question, Object.keys(questionProperties));
  if (question.revealedAt === null) return publicFields;
  return {
    ...publicFields,
    correct: question.correct,
    acceptedAnswers: question.acceptedAnswers,
    normalizedKey: getNormalizedKey(question),
    distribution: distributions.get(question.id),
    ...(rounds.length > 1 && {
      previousDistribution: distributions.get(rounds.at(-2).id),
    }),
  };
}

/** Resolves with the latest round of each opened question, or only of `questionIndex`. */
export async function getPublicQuestions(database, { runId, questionIndex }) {
  const rounds = await findRounds(database, { runId, questionIndex });
  const openedRounds = rounds.filter((round) => round.openedAt !== null);
  const distributions = await getDistributions(
    database,
    openedRounds.filter((round) => round.revealedAt !== null),
  );
  return Object.values(groupBy(openedRounds, "questionIndex")).map(
    (questionRounds) => toPublicQuestion(questionRounds, distributions),
  );
}

/** Resolves with the run and the current question of a live run, or `undefined` for an unknown `runId`. */
export async function getPublicRunState(database, runId) {
  const run = await findRun(database, runId);
  if (!run) return undefined;
  const questionIndex = run.currentQuestionIndex;
  const [question = null] =
    questionIndex === null
      ? []
      : await getPublicQuestions(database, { runId, questionIndex });
  return { run: pick(run, Object.keys(runProperties)), question };
}
