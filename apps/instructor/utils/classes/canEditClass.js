/** Mirrors the server's "edit" permission, to hide the controls that it would refuse. False while `classRecord` loads. */
export function canEditClass(classRecord) {
  return classRecord?.role === "owner" && !classRecord.archived;
}
