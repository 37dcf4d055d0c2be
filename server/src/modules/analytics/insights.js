import { loadFigureLookup, loadRangeScope } from "./figures.js";
import * as repository from "./insightRepository.js";
import { getComparedRanges, getHistoryStart, getLocalDate } from "./ranges.js";

const ABSENCE_STREAK_LENGTH = 3;
const MAX_MISSED_QUESTIONS = 5;

/** Resolves with the enrolled students who were absent from each of the last 3 sessions of `scope`. */
export function loadAbsentStudents(database, { sessionIds }) {
  return repository.findAbsentStudents(database, {
    sessionIds,
    recentSessionIds: sessionIds.slice(-ABSENCE_STREAK_LENGTH),
    absenceCount: ABSENCE_STREAK_LENGTH,
  });
}

/** Resolves with `null` when the previous period is empty or starts before the plan's history. */
export async function loadComparison(
  database,
  { classRecord, requestedRange, now },
) {
  const ranges = getComparedRanges(
    requestedRange,
    getLocalDate(now, classRecord.timeZone),
  );
  const historyStart = getHistoryStart(classRecord, now);
  if (historyStart && ranges.previous.from < historyStart) return null;

  const previousScope = await loadRangeScope(
    database,
    classRecord,
    ranges.previous,
  );
  if (previousScope.sessions.length + previousScope.runs.length === 0) {
    return null;
  }

  const currentScope = await loadRangeScope(
    database,
    classRecord,
    ranges.current,
  );
  const getCurrentFigures = await loadFigureLookup(database, currentScope);
  const getPreviousFigures = await loadFigureLookup(database, previousScope);
  return {
    current: { ...ranges.current, ...getCurrentFigures(classRecord.id) },
    previous: { ...ranges.previous, ...getPreviousFigures(classRecord.id) },
  };
}

function getAnswerTexts(choices, { choiceIndexes, text }) {
  return choiceIndexes?.map((index) => choices[index]) ?? [text.trim()];
}

/** Resolves with the scored questions of `scope` that have the lowest rate of correct answers. */
export async function loadMissedQuestions(database, { runIds }) {
  const questions = await repository.findMissedQuestions(database, {
    runIds,
    limit: MAX_MISSED_QUESTIONS,
  });
  return questions.map(
    ({ choices, correct, acceptedAnswers, wrongAnswer, ...question }) => ({
      ...question,
      correctAnswer: getAnswerTexts(choices, {
        choiceIndexes: correct,
        text: acceptedAnswers?.[0],
      }),
      wrongAnswer: getAnswerTexts(choices, wrongAnswer),
    }),
  );
}
