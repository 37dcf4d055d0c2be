import { SEGMENT_RULES, SEGMENTS } from "../../analytics/segments.js";
import { drawAttendanceChart } from "./attendanceChart.js";
import {
  formatCount,
  formatDate,
  formatPercent,
  formatRunKind,
  formatScore,
  joinDetails,
  MISSING_VALUE,
} from "./format.js";
import { drawQuestionCharts } from "./questionCharts.js";
import { drawBreakdown } from "./summary.js";
import { drawStudentTable, drawTable } from "./table.js";
import { tones } from "./theme.js";

const SEGMENT_BADGES = {
  engaged: { text: "Engaged", tone: tones.success },
  steady: { text: "Steady", tone: tones.info },
  quiet_attendee: { text: "Quiet attendee", tone: tones.warning },
  at_risk: { text: "At risk", tone: tones.danger },
};
const METRIC_NAMES = {
  attendanceRate: "Attendance",
  participationRate: "participation",
};
const COMPARISON_SIGNS = { at_least: "≥", below: "<" };

const PARTICIPATION_COLUMN = {
  title: "Participation",
  width: 62,
  align: "right",
  getCell: ({ participationRate }) => ({
    text: formatPercent(participationRate),
  }),
};
const SCORE_COLUMN = {
  title: "Avg. score",
  width: 56,
  align: "right",
  getCell: ({ averageScore }) => ({ text: formatScore(averageScore) }),
};

function describeSegment(segment) {
  const rule = SEGMENT_RULES.find((candidate) => candidate.segment === segment);
  if (!rule) return ["Everyone else"];
  const [firstText, secondText] = rule.conditions.map(
    ({ metric, comparison, threshold }) =>
      `${METRIC_NAMES[metric]} ${COMPARISON_SIGNS[comparison]} ${threshold}%`,
  );
  return [`${firstText} ${rule.minMetCount === 1 ? "or" : "and"}`, secondText];
}

function describeMissedQuestion(question, timeZone) {
  return {
    prompt: question.prompt,
    details: joinDetails(
      formatDate(question.startedAt, "date", timeZone),
      formatCount(question.responseCount, "answer"),
      question.runTitle,
    ),
    answeredCount: question.responseCount,
    answers: [
      {
        text: question.correctAnswer.join(", "),
        count: question.correctCount,
        isCorrect: true,
      },
      {
        text: question.wrongAnswer.join(", "),
        count: question.wrongAnswerCount,
        isCorrect: false,
      },
    ],
  };
}

function describeReport({ range, students, sessions }) {
  return {
    reportName: "Class report",
    period: `${formatDate(range.from, "fullDate")} – ${formatDate(range.to, "fullDate")}`,
    facts: [
      formatCount(students.length, "student"),
      formatCount(sessions.length, "session"),
    ],
  };
}

function drawSections(document, report) {
  const { timeZone } = report.classRecord;
  drawAttendanceChart(document, report.sessions, timeZone);
  drawBreakdown(
    document,
    "Segments",
    SEGMENTS.map((segment) => ({
      ...SEGMENT_BADGES[segment],
      count: report.segmentCounts[segment],
      captionLines: describeSegment(segment),
    })),
  );
  drawQuestionCharts(
    document,
    "Most missed questions",
    report.missedQuestions.map((question) =>
      describeMissedQuestion(question, timeZone),
    ),
  );
  drawTable(document, {
    title: "Quizzes and polls",
    items: report.runs,
    columns: [
      {
        title: "Date",
        width: 72,
        getCell: ({ startedAt }) => ({
          text: formatDate(startedAt, "fullDate", timeZone),
        }),
      },
      { title: "Title", getCell: ({ title }) => ({ text: title }) },
      {
        title: "Type",
        width: 82,
        getCell: (run) => ({ text: formatRunKind(run) }),
      },
      PARTICIPATION_COLUMN,
      SCORE_COLUMN,
    ],
  });
  drawStudentTable(document, report.students, [
    {
      title: "Attendance",
      width: 58,
      align: "right",
      getCell: ({ attendanceRate }) => ({
        text: formatPercent(attendanceRate),
      }),
    },
    PARTICIPATION_COLUMN,
    SCORE_COLUMN,
    {
      title: "Segment",
      width: 80,
      getCell: ({ segment }) =>
        SEGMENT_BADGES[segment] ?? { text: MISSING_VALUE },
    },
  ]);
}

export const classReport = { describeReport, drawSections };
