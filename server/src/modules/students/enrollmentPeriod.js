/** False before the student was added and during their latest removal. */
export function wasEnrolledAt({ enrolledAt, removedAt, restoredAt }, time) {
  const wasRemoved =
    removedAt !== null &&
    removedAt <= time &&
    (restoredAt === null || time < restoredAt);
  return enrolledAt <= time && !wasRemoved;
}
