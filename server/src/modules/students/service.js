import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { emitRosterUpdate } from "../classes/events.js";
import { runClassTransaction } from "../classes/locks.js";
import { resolveLinkedRequests } from "../enrollments/linking.js";
import { assertPlanAllows, getEffectivePlan } from "../plans/plans.js";
import * as repository from "./repository.js";
import { normalizeStudentFields } from "./studentFields.js";

export function createExternalIdTakenError({ externalId, name }) {
  return new ApiError(
    409,
    "external_id_taken",
    `externalId "${externalId}" belongs to another student of the class.`,
    { name },
  );
}

export async function requireStudent(database, { classId, studentId }) {
  const student = await repository.findStudent(database, {
    classId,
    studentId,
  });
  if (!student) throw createNotFoundError();
  return student;
}

/**
 * Inserts or restores `students`, none of whom is enrolled, within the owner's plan limit.
 * The caller holds the class lock. Resolves with each row's `id` and `accountId`.
 */
export async function enrollStudents(
  transaction,
  { classRecord, students, hasCanvasIds, now },
) {
  if (students.length === 0) return [];
  const classId = classRecord.id;
  const enrolledCount = await repository.countEnrolledStudents(
    transaction,
    classId,
  );
  assertPlanAllows({
    plan: getEffectivePlan(classRecord, now),
    limit: "students",
    requestedCount: enrolledCount + students.length,
    isOwner: classRecord.role === "owner",
  });
  const rows = await repository.upsertStudents(transaction, {
    classId,
    students,
    hasCanvasIds,
    now,
  });
  // A removed student keeps the link to their row, and may have asked to rejoin.
  await resolveLinkedRequests(transaction, {
    classId,
    accountIds: rows.map((row) => row.accountId),
    now,
  });
  return rows;
}

export async function listStudents(
  { database },
  { accountId, classId, status },
) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  return {
    items: await repository.listStudentsWithRates(database, {
      classId,
      status,
    }),
  };
}

export async function getStudent(
  { database },
  { accountId, classId, studentId },
) {
  await authorizeClass(database, { accountId, classId, permission: "read" });
  return requireStudent(database, { classId, studentId });
}

export async function addStudent(context, { accountId, classId, ...fields }) {
  const newStudent = normalizeStudentFields(fields);
  const student = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction, classRecord) => {
      const createdStudent = await repository.findStudent(transaction, {
        classId,
        studentId: newStudent.id,
      });
      if (createdStudent) return createdStudent;

      const existingStudent = await repository.findStudentByExternalId(
        transaction,
        { classId, externalId: newStudent.externalId },
      );
      if (existingStudent?.status === "enrolled") {
        throw createExternalIdTakenError(existingStudent);
      }
      const [row] = await enrollStudents(transaction, {
        classRecord,
        students: [newStudent],
        // The form asks for the kind of ID that the class uses.
        hasCanvasIds: classRecord.externalIdType === "canvas",
        now: context.clock.now(),
      });
      return requireStudent(transaction, { classId, studentId: row.id });
    },
  );
  emitRosterUpdate(context, { classId, accountIds: [student.accountId] });
  return student;
}

export async function updateStudent(
  context,
  { accountId, classId, studentId, changes },
) {
  const student = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction) => {
      const storedStudent = await requireStudent(transaction, {
        classId,
        studentId,
      });
      const updatedStudent = normalizeStudentFields({
        ...storedStudent,
        ...changes,
      });
      const existingStudent = await repository.findStudentByExternalId(
        transaction,
        updatedStudent,
      );
      if (existingStudent && existingStudent.id !== studentId) {
        throw createExternalIdTakenError(existingStudent);
      }
      await repository.updateStudent(transaction, updatedStudent);
      return updatedStudent;
    },
  );
  emitRosterUpdate(context, { classId, accountIds: [student.accountId] });
  return student;
}

/** The student's records and account link stay, for a later restore. */
export async function removeStudent(
  context,
  { accountId, classId, studentId },
) {
  const student = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction) => {
      const storedStudent = await requireStudent(transaction, {
        classId,
        studentId,
      });
      await repository.markStudentsRemoved(
        transaction,
        [studentId],
        context.clock.now(),
      );
      return storedStudent;
    },
  );
  emitRosterUpdate(context, {
    classId,
    revokedAccountIds: [student.accountId],
  });
}

export async function restoreStudent(
  context,
  { accountId, classId, studentId },
) {
  const student = await runClassTransaction(
    context.database,
    { accountId, classId, permission: "edit" },
    async (transaction, classRecord) => {
      const storedStudent = await requireStudent(transaction, {
        classId,
        studentId,
      });
      if (storedStudent.status === "removed") {
        await enrollStudents(transaction, {
          classRecord,
          students: [storedStudent],
          now: context.clock.now(),
        });
      }
      return { ...storedStudent, status: "enrolled" };
    },
  );
  emitRosterUpdate(context, { classId, accountIds: [student.accountId] });
  return student;
}
