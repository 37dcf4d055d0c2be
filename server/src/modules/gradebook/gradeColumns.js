import { getLocalDate } from "../analytics/ranges.js";
import { wasEnrolledAt } from "../students/enrollmentPeriod.js";

/** Returns a number with at most two decimals, or a blank cell for `null`. */
export function formatGrade(percent) {
  return percent === null ? "" : Math.round(percent * 100) / 100;
}

function getQuizScore(student, run, missedQuiz) {
  if (run.id in student.scoresByRunId) return student.scoresByRunId[run.id];
  const status = student.statusesBySessionId[run.sessionId];
  const isExcused =
    status === "excused" || student.excusedRunIds.includes(run.id);
  const wasEnrolled =
    status !== undefined || wasEnrolledAt(student, run.endedAt);
  return missedQuiz === "zero" && wasEnrolled && !isExcused ? 0 : null;
}

/** Numbers repeated titles, because an import matches its columns by title. */
function numberDuplicates(titles) {
  const countsByTitle = new Map();
  return titles.map((title) => {
    const count = (countsByTitle.get(title.toLowerCase()) ?? 0) + 1;
    countsByTitle.set(title.toLowerCase(), count);
    return count === 1 ? title : `${title} (${count})`;
  });
}

/** Returns the attendance column and one column per quiz run, each out of 100. */
export function buildGradeColumns(
  { quizRuns, timeZone, missedQuiz },
  formatTitle = (title) => title,
) {
  const titles = numberDuplicates(
    quizRuns.map((run) =>
      formatTitle(`${run.title} ${getLocalDate(run.startedAt, timeZone)}`),
    ),
  );
  return [
    {
      title: "Attendance",
      getCell: (student) => formatGrade(student.attendanceRate),
    },
    ...quizRuns.map((run, index) => ({
      title: titles[index],
      getCell: (student) => formatGrade(getQuizScore(student, run, missedQuiz)),
    })),
  ];
}
