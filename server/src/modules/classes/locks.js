import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import * as repository from "./repository.js";

/** Throws unless `classId` accepts new students and assistants. */
export async function lockJoinableClass(
  transaction,
  { classId, isExclusive = false },
) {
  const classRecord = await repository.lockClassForJoining(transaction, {
    classId,
    isExclusive,
  });
  if (!classRecord) throw createNotFoundError();
  if (classRecord.archived) {
    throw new ApiError(
      409,
      "class_not_joinable",
      `Class ${classId} is archived and accepts no members.`,
    );
  }
  return classRecord;
}

/** Runs `callback(transaction, classRecord)` while no other request can change the class or its roster. */
export function runClassTransaction(
  database,
  { accountId, classId, permission, lock = "update" },
  callback,
) {
  return database.runTransaction(async (transaction) => {
    const classRecord = await authorizeClass(transaction, {
      accountId,
      classId,
      permission,
      lock,
    });
    return callback(transaction, classRecord);
  });
}
