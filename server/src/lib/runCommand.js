import { isTransientError } from "../database/errors.js";

// SQLSTATE classes: invalid authorization, invalid catalog name.
const CONNECTION_SQLSTATE_PATTERN = /^(28|3D)/;

function describeError(error) {
  if (isTransientError(error) || CONNECTION_SQLSTATE_PATTERN.test(error.code)) {
    return `Cannot connect to PostgreSQL; check DATABASE_URL (${error.message || error.code}).`;
  }
  return error.message;
}

/** Runs the `main` function of an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
