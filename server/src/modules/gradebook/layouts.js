import { DateTime } from "luxon";
import Papa from "papaparse";
import { buildGradeColumns, formatGrade } from "./gradeColumns.js";

// papaparse's default pattern does not match a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
// Canvas drops a column whose title contains one of these phrases.
const CANVAS_RESERVED_PATTERN = /(final|current) (score)/gi;
const POINTS_POSSIBLE = 100;

function defineColumn(title, getCell = () => "") {
  return { title, getCell };
}

/** Returns the student's ID when the class's IDs have type `expectedType`, otherwise `null`. */
function getIdOfType(student, expectedType) {
  return student.externalIdType === expectedType ? student.externalId : null;
}

function getEmail(student) {
  return student.email ?? getIdOfType(student, "email");
}

function countStatus(student, sessions, status) {
  return sessions.filter(({ id }) => student.statusesBySessionId[id] === status)
    .length;
}

function buildRows(columns, students) {
  return [
    columns.map((column) => column.title),
    ...students.map((student) =>
      columns.map((column) => column.getCell(student) ?? ""),
    ),
  ];
}

function formatCsv(rows, options) {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, ...options });
}

function formatSpreadsheet(gradebook) {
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
  return (
    Papa.BYTE_ORDER_MARK + formatCsv(buildRows(columns, gradebook.students))
  );
}

function formatCanvas(gradebook) {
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
  const [header, ...rows] = buildRows(columns, gradebook.students);
  const pointsRow = [
    "Points Possible",
    "",
    "",
    "",
    "",
    ...gradeColumns.map(() => POINTS_POSSIBLE),
  ];
  return formatCsv([header, pointsRow, ...rows]);
}

function formatMoodle(gradebook) {
  const columns = [
    defineColumn("ID number", (student) =>
      student.externalIdType === "email" ? null : student.externalId,
    ),
    defineColumn("Email address", getEmail),
    ...buildGradeColumns(gradebook),
  ];
  return formatCsv(buildRows(columns, gradebook.students));
}

function formatBlackboard(gradebook) {
  const columns = [
    defineColumn("Last Name", (student) => student.name),
    defineColumn("First Name"),
    defineColumn("Username", (student) => student.username),
    ...buildGradeColumns(gradebook),
  ];
  return formatCsv(buildRows(columns, gradebook.students), { quotes: true });
}

function formatBrightspace(gradebook) {
  const columns = [
    defineColumn("OrgDefinedId", (student) => `#${student.externalId}`),
    ...buildGradeColumns(gradebook).map(({ title, getCell }) =>
      defineColumn(`${title} Points Grade`, getCell),
    ),
    defineColumn("End-of-Line Indicator", () => "#"),
  ];
  return formatCsv(buildRows(columns, gradebook.students));
}

export const FORMATTERS_BY_LAYOUT = {
  spreadsheet: formatSpreadsheet,
  canvas: formatCanvas,
  moodle: formatMoodle,
  blackboard: formatBlackboard,
  brightspace: formatBrightspace,
};
