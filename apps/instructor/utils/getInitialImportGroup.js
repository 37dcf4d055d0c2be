const GROUPS_BY_PRIORITY = ["rejectedRows", "validRows", "duplicateRows"];

/** Returns the key of the row group that an import `preview` shows first. */
export function getInitialImportGroup(preview) {
  return GROUPS_BY_PRIORITY.find((group) => preview[group].length > 0);
}
