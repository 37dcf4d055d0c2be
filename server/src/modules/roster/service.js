import { ApiError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { emitRosterUpdate } from "../classes/events.js";
import { updateClass } from "../classes/repository.js";
import { runClassTransaction } from "../classes/locks.js";
import {
  countEnrolledStudents,
  listRosterRows,
  markStudentsRemoved,
  updateContactFields,
} from "../students/repository.js";
import { enrollStudents } from "../students/service.js";
import { getExternalIdType, planImport } from "./importPlan.js";

/** Only an import into an empty roster sets the type, so a few later rows cannot change what the other IDs mean. */
async function recordExternalIdType(
  transaction,
  { classRecord, validRows, hasCanvasIds },
) {
  const enrolledCount = await countEnrolledStudents(
    transaction,
    classRecord.id,
  );
  if (enrolledCount > 0 || validRows.length === 0) return;
  await updateClass(transaction, {
    ...classRecord,
    externalIdType: getExternalIdType({ validRows, hasCanvasIds }),
  });
}

export async function previewRoster(
  { database },
  { accountId, classId, rows },
) {
  await authorizeClass(database, { accountId, classId, permission: "edit" });
  return planImport(rows, await listRosterRows(database, classId));
}

/** Applies the whole import or none of it. */
export async function commitRoster(
  context,
  { accountId, classId, rows, removeMissing, hasCanvasIds },
) {
  const { importPlan, addedStudents, removedStudents } =
    await runClassTransaction(
      context.database,
      { accountId, classId, permission: "edit" },
      async (transaction, classRecord) => {
        const importPlan = planImport(
          rows,
          await listRosterRows(transaction, classId),
        );
        const { validRows, rejectedRows, contactUpdates, missingStudents } =
          importPlan;
        if (removeMissing && rejectedRows.length > 0) {
          throw new ApiError(
            409,
            "roster_has_rejected_rows",
            `removeMissing requires 0 rejected rows; got ${rejectedRows.length}.`,
          );
        }

        const removedStudents = removeMissing ? missingStudents : [];
        await markStudentsRemoved(
          transaction,
          removedStudents.map((student) => student.id),
          context.clock.now(),
        );
        await updateContactFields(transaction, contactUpdates);
        await recordExternalIdType(transaction, {
          classRecord,
          validRows,
          hasCanvasIds,
        });
        const addedStudents = await enrollStudents(transaction, {
          classRecord,
          students: validRows,
          hasCanvasIds,
          now: context.clock.now(),
        });
        return { importPlan, addedStudents, removedStudents };
      },
    );
  emitRosterUpdate(context, {
    classId,
    accountIds: addedStudents.map((student) => student.accountId),
    revokedAccountIds: removedStudents.map((student) => student.accountId),
  });
  return importPlan;
}
