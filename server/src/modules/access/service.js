import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { findClassMembership } from "./repository.js";

const PERMISSIONS = {
  // Archive, restore or delete the class.
  administer: { roles: ["owner"], allowsArchived: true },
  // Edit the class, its roster or its staff.
  edit: { roles: ["owner"], allowsArchived: false },
  // Run sessions and activities, mark attendance, approve requests.
  teach: { roles: ["owner", "assistant"], allowsArchived: false },
  // Read the roster and results.
  read: { roles: ["owner", "assistant"], allowsArchived: true },
  // Read one's own records as a student.
  attend: { roles: ["student"], allowsArchived: true },
  // Join a socket room.
  subscribe: { roles: ["owner", "assistant", "student"], allowsArchived: true },
};

export function createClassArchivedError(classId) {
  return new ApiError(
    409,
    "class_archived",
    `Class ${classId} is archived and read-only.`,
  );
}

/**
 * Decides every access to a class. Resolves with the class, the caller's `role` and `studentId`,
 * and the owner's `plan` and `planExpiresAt`. `lock` locks the class row in a transaction.
 * An undefined `classId` gives 404, so callers can pass `row?.classId`.
 *
 * @param {{ accountId: string, classId?: string, permission: keyof typeof PERMISSIONS, lock?: "share" | "update" | "delete" }} request
 */
export async function authorizeClass(
  database,
  { accountId, classId, permission, lock },
) {
  const { roles, allowsArchived } = PERMISSIONS[permission];
  const membership = await findClassMembership(database, {
    accountId,
    classId,
    lock,
  });
  if (!membership) throw createNotFoundError();

  const { staffRole, ...classRecord } = membership;
  const role = [staffRole, classRecord.studentId && "student"].find(
    (heldRole) => roles.includes(heldRole),
  );
  if (!role && staffRole === "assistant" && roles.includes("owner")) {
    throw new ApiError(
      403,
      "owner_only",
      `Permission "${permission}" requires role "owner".`,
    );
  }
  if (!role) throw createNotFoundError();
  if (classRecord.archived && !allowsArchived) {
    throw createClassArchivedError(classId);
  }
  return { ...classRecord, role };
}
