/** Returns the text that a "Search name or ID" field matches for a student's row. */
export function getStudentSearchText({ name, externalId }) {
  return `${name} ${externalId}`;
}
