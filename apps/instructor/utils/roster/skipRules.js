import { normalizeTitle } from "../normalizeTitle.js";
import { findColumn, isHeaderRow } from "./headers.js";

const STUDENT_ROLES = ["student", "learner", "studentenrollment"];
const CANVAS_POINTS_PATTERN = /^points\spossible$/i;
const CANVAS_POSTING_POLICY_PATTERN = /^(manual\sposting|muted)$/i;
const CANVAS_TEST_STUDENT_NAMES = ["studenttest", "teststudent"];
const BLACKBOARD_PREVIEW_USER_PATTERN = /_previewuser$/i;

function hasMatchingCell(cells, pattern) {
  return cells.some((cell) => pattern.test(cell));
}

function hasStudentRole(rolesCell = "") {
  return rolesCell
    .split(",")
    .some((role) => STUDENT_ROLES.includes(normalizeTitle(role)));
}

/** Returns the index of the `ID` column of a Canvas gradebook, or `null` for any other file. */
export function findCanvasIdColumn(headerCells, records) {
  const isCanvasGradebook =
    findColumn(headerCells, ["sisloginid"]) !== null ||
    records.some(({ cells }) => hasMatchingCell(cells, CANVAS_POINTS_PATTERN));
  return isCanvasGradebook ? findColumn(headerCells, ["id"]) : null;
}

/** Returns a function from the cells of a row below the header to its skip reason, or `null` for a student. */
export function createSkipRule(headerCells, isCanvasGradebook) {
  const roleColumn = findColumn(headerCells, ["role", "roles", "courserole"]);
  const sisIdColumn = findColumn(headerCells, ["sisuserid"]);
  const nameColumns = ["student", "lastname", "firstname"].map((title) =>
    findColumn(headerCells, [title]),
  );

  function isCanvasTestStudent(cells) {
    const name = normalizeTitle(
      nameColumns.map((index) => cells[index]).join(""),
    );
    return (
      isCanvasGradebook &&
      !cells[sisIdColumn] &&
      CANVAS_TEST_STUDENT_NAMES.includes(name)
    );
  }

  function isHeading(cells) {
    const isRepeatedHeader = cells[0] === headerCells[0] && isHeaderRow(cells);
    return (
      isRepeatedHeader ||
      hasMatchingCell(cells, CANVAS_POINTS_PATTERN) ||
      (isCanvasGradebook &&
        hasMatchingCell(cells, CANVAS_POSTING_POLICY_PATTERN))
    );
  }

  return function getSkipReason(cells) {
    if (isHeading(cells)) return "heading";
    if (
      isCanvasTestStudent(cells) ||
      hasMatchingCell(cells, BLACKBOARD_PREVIEW_USER_PATTERN)
    ) {
      return "test_student";
    }
    if (roleColumn !== null && !hasStudentRole(cells[roleColumn])) {
      return "other_role";
    }
    return null;
  };
}
