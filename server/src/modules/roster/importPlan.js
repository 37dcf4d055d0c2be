import { createLookup } from "../../lib/lookup.js";
import {
  getExternalIdKey,
  normalizeStudentFields,
} from "../students/studentFields.js";
import { getRejectionReason } from "./rowValidation.js";

export const DUPLICATE_REASONS = [
  "id_in_file",
  "id_in_class",
  "email_in_class",
];

function classifyRows(rows, enrolledStudents) {
  const findByExternalId = createLookup(enrolledStudents, getExternalIdKey);
  const findByEmail = createLookup(
    enrolledStudents,
    (student) => student.email,
  );
  const seenIdKeys = new Set();
  const validRows = [];
  const duplicateRows = [];
  const rejectedRows = [];

  for (const row of rows.map(normalizeStudentFields)) {
    const rejectionReason = getRejectionReason(row);
    if (rejectionReason) {
      rejectedRows.push({ ...row, reason: rejectionReason });
      continue;
    }

    const idKey = getExternalIdKey(row);
    const [idMatch] = findByExternalId(idKey);
    const [emailMatch] = findByEmail(row.email);
    if (idMatch) {
      duplicateRows.push({ ...row, reason: "id_in_class", student: idMatch });
    } else if (seenIdKeys.has(idKey)) {
      duplicateRows.push({ ...row, reason: "id_in_file" });
    } else if (emailMatch) {
      duplicateRows.push({
        ...row,
        reason: "email_in_class",
        student: emailMatch,
      });
    } else {
      validRows.push(row);
    }
    seenIdKeys.add(idKey);
  }
  return { validRows, duplicateRows, rejectedRows };
}

/** Returns the students whose empty email or username one of `matchedRows` fills. */
function getContactUpdates(matchedRows) {
  const updatesByStudentId = new Map();
  for (const row of matchedRows) {
    const student = updatesByStudentId.get(row.student.id) ?? row.student;
    const email = student.email ?? row.email;
    const username = student.username ?? row.username;
    if (email !== student.email || username !== student.username) {
      updatesByStudentId.set(student.id, { id: student.id, email, username });
    }
  }
  return [...updatesByStudentId.values()];
}

/** Decides what importing `rows` does to a class that has `rosterRows`. The ID of a removed student is valid. */
export function planImport(rows, rosterRows) {
  const enrolledStudents = rosterRows.filter(
    (student) => student.status === "enrolled",
  );
  const classifiedRows = classifyRows(rows, enrolledStudents);
  const matchedRows = classifiedRows.duplicateRows.filter((row) => row.student);
  const matchedStudents = new Set(matchedRows.map((row) => row.student));

  return {
    ...classifiedRows,
    contactUpdates: getContactUpdates(matchedRows),
    // A rejected row may be an enrolled student, who would wrongly count as missing.
    missingStudents:
      classifiedRows.rejectedRows.length > 0
        ? []
        : enrolledStudents.filter((student) => !matchedStudents.has(student)),
  };
}

export function getExternalIdType({ validRows, hasCanvasIds }) {
  if (hasCanvasIds) return "canvas";
  return validRows.every((row) => getExternalIdKey(row) === row.email)
    ? "email"
    : "institution";
}
