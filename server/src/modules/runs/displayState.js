import { getPublicRunState } from "./publicState.js";
import { findRounds } from "./questionRepository.js";
import { addQuestionResults } from "./questionResults.js";

/** Resolves with what a projector may show of the run, or `null` for an unknown `runId`. */
export async function getRunDisplayState({ database }, runId) {
  const state = await getPublicRunState(database, runId);
  if (!state) return null;
  const { run, question } = state;
  const rounds = await findRounds(database, {
    runId,
    questionIndex: question?.questionIndex ?? 0,
  });
  const [result] = await addQuestionResults(database, rounds.slice(-1));
  return {
    ...run,
    question,
    answeredCount: result?.distribution.answeredCount ?? 0,
    eligibleCount: result?.eligibleCount ?? 0,
  };
}
