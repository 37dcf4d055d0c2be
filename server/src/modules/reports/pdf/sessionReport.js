import countBy from "lodash-es/countBy.js";
import {
  formatCount,
  formatDate,
  formatNumber,
  formatRunKind,
  formatScore,
  joinDetails,
  MISSING_VALUE,
} from "./format.js";
import { drawQuestionCharts } from "./questionCharts.js";
import { drawBreakdown } from "./summary.js";
import { drawStudentTable } from "./table.js";
import { tones } from "./theme.js";

const STATUS_BADGES = {
  present: { text: "Present", tone: tones.success },
  late: { text: "Late", tone: tones.warning },
  absent: { text: "Absent", tone: tones.danger },
  excused: { text: "Excused", tone: tones.excused },
};
const MODE_NAMES = { in_class: "In class", online: "Online", hybrid: "Hybrid" };
const METHOD_NAMES = { qr: "QR", code: "Code", manual: "Manual" };

function listAnswers({ type, choices, correct, distribution }) {
  if (type === "short_text") return distribution.textAnswers;
  return distribution.counts.map((count, index) => ({
    text:
      type === "rating"
        ? `${index + 1} of ${distribution.counts.length}`
        : choices[index],
    count,
    isCorrect: correct?.includes(index),
  }));
}

function describeQuestion(run, question) {
  const { questionIndex, roundNumber, distribution } = question;
  const hasRounds = run.questions.some(
    (other) => other.questionIndex === questionIndex && other.roundNumber > 1,
  );
  return {
    prompt: question.prompt,
    details: joinDetails(
      `Question ${questionIndex + 1}`,
      hasRounds && `Round ${roundNumber}`,
      question.voided && "Voided",
      formatCount(distribution.answeredCount, "answer"),
      distribution.mean !== null && `Mean ${formatNumber(distribution.mean)}`,
      distribution.isWithheld && "Too few to show anonymously",
      `${formatRunKind(run)}: ${run.title}`,
    ),
    answeredCount: distribution.answeredCount,
    answers: listAnswers(question),
  };
}

function describeReport({ session, classRecord, students }) {
  return {
    reportName: "Session report",
    period: formatDate(session.startedAt, "dateTime", classRecord.timeZone),
    facts: [MODE_NAMES[session.mode], formatCount(students.length, "student")],
  };
}

function drawSections(document, { classRecord, students, runs }) {
  const countsByStatus = countBy(students, "status");
  drawBreakdown(
    document,
    "Attendance",
    Object.entries(STATUS_BADGES).map(([status, badge]) => ({
      ...badge,
      count: countsByStatus[status] ?? 0,
      captionLines: [],
    })),
  );
  drawQuestionCharts(
    document,
    "Question results",
    runs.flatMap((run) =>
      run.questions.map((question) => describeQuestion(run, question)),
    ),
  );
  drawStudentTable(document, students, [
    {
      title: "Status",
      width: 60,
      getCell: ({ status }) => STATUS_BADGES[status],
    },
    {
      title: "Checked in",
      width: 60,
      getCell: ({ checkedInAt }) => ({
        text: checkedInAt
          ? formatDate(checkedInAt, "time", classRecord.timeZone)
          : MISSING_VALUE,
      }),
    },
    {
      title: "Method",
      width: 48,
      getCell: ({ method }) => ({
        text: METHOD_NAMES[method] ?? MISSING_VALUE,
      }),
    },
    {
      title: "Score",
      width: 40,
      align: "right",
      getCell: ({ averageScore }) => ({ text: formatScore(averageScore) }),
    },
  ]);
}

export const sessionReport = { describeReport, drawSections };
