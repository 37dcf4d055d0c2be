import mean from "lodash-es/mean.js";
import { CORRECT_CHOICE } from "../support/analyticsFactories.js";

// An independent calculation of the figures, one student and one question at a time.

function getRate(outcomes) {
  return outcomes.length === 0
    ? null
    : (100 * outcomes.filter(Boolean).length) / outcomes.length;
}

function isAttended(record) {
  return record?.status === "present" || record?.status === "late";
}

function getRunOutcomes(run, record, studentIndex) {
  if (run.excusals[studentIndex]) return { participation: [], scores: [] };
  const questions = run.questions
    .filter((question) => question.isOpened)
    .map(({ hasKey, voided, rounds }) => {
      const choices = rounds
        .map((round) => round.choices[studentIndex])
        .filter((choice) => choice !== null);
      return {
        isScored: hasKey && !voided,
        isOffered:
          isAttended(record) &&
          rounds.some(
            ({ closeMinute }) => (record.checkInMinute ?? 0) <= closeMinute,
          ),
        isAnswered: choices.length > 0,
        isCorrect: choices.at(-1) === CORRECT_CHOICE,
      };
    });
  const hasScore = questions.some(
    ({ isOffered, isAnswered }) => isOffered || isAnswered,
  );
  const score = getRate(
    questions
      .filter(({ isScored }) => isScored)
      .map(({ isCorrect }) => isCorrect),
  );
  return {
    participation: questions
      .filter(({ isOffered }) => isOffered)
      .map(({ isAnswered }) => isAnswered),
    scores: hasScore && score !== null ? [score] : [],
  };
}

function calculateRates({ sessions, standaloneRuns }, studentIndexes) {
  const attendance = [];
  const runOutcomes = [];
  for (const studentIndex of studentIndexes) {
    for (const { records, runs } of sessions) {
      const record = records[studentIndex];
      if (record && record.status !== "excused") {
        attendance.push(isAttended(record));
      }
      runOutcomes.push(
        ...runs.map((run) => getRunOutcomes(run, record, studentIndex)),
      );
    }
    runOutcomes.push(
      ...standaloneRuns.map((run) => getRunOutcomes(run, null, studentIndex)),
    );
  }
  const scores = runOutcomes.flatMap((outcome) => outcome.scores);
  return {
    attendanceRate: getRate(attendance),
    participationRate: getRate(
      runOutcomes.flatMap((outcome) => outcome.participation),
    ),
    averageScore: scores.length === 0 ? null : mean(scores),
  };
}

function getSegment({ attendanceRate, participationRate }) {
  if (attendanceRate === null) return null;
  // Every comparison with NaN is false, so a missing rate meets no condition.
  const participation = participationRate ?? NaN;
  if (attendanceRate >= 85 && participation >= 80) return "engaged";
  if (attendanceRate < 60 || participation < 40) return "at_risk";
  if (attendanceRate >= 85 && participation < 50) return "quiet_attendee";
  return "steady";
}

export function calculateFigures(classModel) {
  const enrolledIndexes = classModel.statuses.flatMap((status, index) =>
    status === "enrolled" ? [index] : [],
  );
  return {
    ...calculateRates(classModel, enrolledIndexes),
    students: enrolledIndexes.map((index) => {
      const rates = calculateRates(classModel, [index]);
      return { ...rates, segment: getSegment(rates) };
    }),
  };
}
