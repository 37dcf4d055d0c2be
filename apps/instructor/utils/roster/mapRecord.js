// The request schema's limit. A cell cut to this length is still rejected as too long.
const MAX_CELL_LENGTH = 1000;
// "2,604,117", "2604117.0", or groups separated by the no-break spaces of a French spreadsheet.
// Groups separated by periods or plain spaces are kept, because some institutions write IDs that way.
const FORMATTED_INTEGER_PATTERN =
  /^(\d+|\d{1,3}([,\u00a0\u202f]\d{3})+)(\.00?)?$/;

/** Removes Brightspace's leading `#`, the `="0041"` wrapper that protects leading zeros, and number formatting. */
function unwrapIdentifier(cell = "") {
  const identifier = cell.replace(/^="(.*)"$/, "$1").replace(/^#/, "");
  return FORMATTED_INTEGER_PATTERN.test(identifier)
    ? identifier.replace(/[,\s]|\..*/g, "")
    : identifier;
}

function toRequestValue(text) {
  return text?.slice(0, MAX_CELL_LENGTH) || null;
}

/** Maps a CSV record to a row of the preview request. */
export function mapRecord({ lineNumber, cells }, columnMapping) {
  const email = cells[columnMapping.email]?.toLowerCase();
  const externalId =
    columnMapping.externalId === columnMapping.email
      ? email
      : unwrapIdentifier(cells[columnMapping.externalId]);
  const name = [cells[columnMapping.name], cells[columnMapping.lastName]]
    .filter(Boolean)
    .join(" ");
  return {
    lineNumber,
    externalId: toRequestValue(externalId),
    name: toRequestValue(name),
    email: toRequestValue(email),
    username: toRequestValue(unwrapIdentifier(cells[columnMapping.username])),
  };
}
