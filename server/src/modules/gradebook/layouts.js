import { DateTime } from "luxon";
import { isEmail } from "../../lib/formats.js";
import { buildGradeColumns, formatGrade } from "./gradeColumns.js";

// Canvas drops a column whose title contains one of these phrases.
const CANVAS_RESERVED_PATTERN = /(final|current) (score)/gi;
const POINTS_POSSIBLE = 100;

function defineColumn(title, getCell = () => "") {
  return { title, getCell };
}

function getIdType({ externalId, hasCanvasId }) {
  if (hasCanvasId) return "canvas";
  return isEmail(externalId) ? "email" : "institution";
}

function getIdOfType(student, expectedType) {
  return getIdType(student) === expectedType ? student.externalId : null;
}

function getEmail(student) {
  return student.email ?? getIdOfType(student, "email");
}

function countStatus(student, sessions, status) {
  return sessions.filter(({ id }) => student.statusesBySessionId[id] === status)
    .length;
}

function buildSpreadsheetTable(gradebook) {
  const sessionColumns = gradebook.sessions.map(({ id, startedAt }) =>
    defineColumn(
      DateTime.fromJSDate(startedAt, { zone: gradebook.timeZone }).toFormat(
        "yyyy-MM-dd'T'HH:mm:ssZZ",
      ),
      (student) => student.statusesBySessionId[id],
    ),
  );
  const [attendanceColumn, ...quizColumns] = buildGradeColumns(gradebook);
  const columns = [
    defineColumn("Student ID", (student) => student.externalId),
    defineColumn("Name", (student) => student.name),
    defineColumn("Email", getEmail),
    attendanceColumn,
    defineColumn("Participation", (student) =>
      formatGrade(student.participationRate),
    ),
    defineColumn("Average score", (student) =>
      formatGrade(student.averageScore),
    ),
    ...quizColumns,
    ...["Present", "Late", "Absent", "Excused"].map((title) =>
      defineColumn(title, (student) =>
        countStatus(student, gradebook.sessions, title.toLowerCase()),
      ),
    ),
    ...sessionColumns,
  ];
  return { columns, hasByteOrderMark: true };
}

function buildCanvasTable(gradebook) {
  const gradeColumns = buildGradeColumns(gradebook, (title) =>
    title.replace(CANVAS_RESERVED_PATTERN, "$1-$2"),
  );
  const columns = [
    defineColumn("Student", (student) => student.name),
    // Any other kind of ID in this column could match a different Canvas user.
    defineColumn("ID", (student) => getIdOfType(student, "canvas")),
    defineColumn("SIS User ID", (student) =>
      getIdOfType(student, "institution"),
    ),
    defineColumn("SIS Login ID", (student) => student.username),
    defineColumn("Section"),
    ...gradeColumns,
  ];
  const pointsRow = [
    "Points Possible",
    "",
    "",
    "",
    "",
    ...gradeColumns.map(() => POINTS_POSSIBLE),
  ];
  return { columns, extraHeaderRows: [pointsRow] };
}

function buildMoodleTable(gradebook) {
  const columns = [
    defineColumn("ID number", (student) => getIdOfType(student, "institution")),
    defineColumn("Email address", getEmail),
    ...buildGradeColumns(gradebook),
  ];
  return { columns };
}

function buildBlackboardTable(gradebook) {
  const columns = [
    defineColumn("Last Name", (student) => student.name),
    defineColumn("First Name"),
    defineColumn("Username", (student) => student.username),
    ...buildGradeColumns(gradebook),
  ];
  return { columns, isQuoted: true };
}

function buildBrightspaceTable(gradebook) {
  const columns = [
    defineColumn("OrgDefinedId", (student) => `#${student.externalId}`),
    ...buildGradeColumns(gradebook).map(({ title, getCell }) =>
      defineColumn(`${title} Points Grade`, getCell),
    ),
    defineColumn("End-of-Line Indicator", () => "#"),
  ];
  return { columns };
}

/** Each builder returns the `table` argument of `formatCsv`. */
export const TABLE_BUILDERS_BY_LAYOUT = {
  spreadsheet: buildSpreadsheetTable,
  canvas: buildCanvasTable,
  moodle: buildMoodleTable,
  blackboard: buildBlackboardTable,
  brightspace: buildBrightspaceTable,
};
