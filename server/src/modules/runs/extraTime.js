import { findExtraTimeGroups } from "./countRepository.js";
import { getDeadline } from "./deadlines.js";

/** Resolves with `{ studentCount, deadline }` for each group of students whose extra time outlasts `now`. */
export async function getPendingExtraTime(database, { run, question, now }) {
  const groups = await findExtraTimeGroups(database, question.id);
  return groups
    .map(({ timeMultiplier, studentCount }) => ({
      studentCount,
      deadline: getDeadline({
        startedAt: question.openedAt,
        secondsPerQuestion: run.secondsPerQuestion,
        timeMultiplier,
      }),
    }))
    .filter(({ deadline }) => deadline >= now);
}
