import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { importRoster } from "../../server/test/support/classFactories.js";
import { createOwnedClass } from "../../server/test/support/factories.js";
import { getRosterPath } from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";

// Playwright compiles the app's modules to CommonJS.
const require = createRequire(import.meta.url);
const {
  parseRosterFile,
} = require("../../apps/instructor/utils/roster/parseRosterFile.js");

const expectedByFileName = JSON.parse(
  readFileSync(getRosterPath("expected.json")),
);

/** Parses and commits a file, and resolves with the outcome in the shape of expected.json. */
async function importFile(app, fileName) {
  const { rows, columnMapping } = parseRosterFile(
    readFileSync(getRosterPath(fileName)),
  );
  if (columnMapping === null) return { needsColumnMapping: true };

  const { owner, classRecord } = await createOwnedClass(app);
  const { validRows, duplicateRows, rejectedRows } = await importRoster(
    app,
    owner,
    classRecord,
    rows,
  );
  return {
    validRows: validRows.map(({ externalId, name, email }) => ({
      externalId,
      name,
      email,
    })),
    duplicateCount: duplicateRows.length,
    rejectedCount: rejectedRows.length,
  };
}

for (const [fileName, expected] of Object.entries(expectedByFileName)) {
  test(`${fileName} gives its expected result through the parser and the server`, async ({
    app,
  }) => {
    const result = await importFile(app, fileName).catch((error) => ({
      error: error.code ?? error.message,
    }));

    expect(result).toEqual(expected);
  });
}
