// Generates server/openapi.json and packages/api/schema.d.ts; with --check, fails when either is stale.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import openapiTypeScript, { astToString } from "openapi-typescript";

const openApiJson = execFileSync(
  process.execPath,
  ["server/scripts/printOpenApi.js"],
  { encoding: "utf8", maxBuffer: Infinity },
);
const declarations = astToString(
  await openapiTypeScript(openApiJson, { defaultNonNullable: false }),
);

const contentsByPath = {
  "server/openapi.json": openApiJson,
  "packages/api/schema.d.ts": `// Generated from server/openapi.json by \`npm run contract\`.\n\n${declarations}`,
};

for (const [filePath, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes("--check")) {
    writeFileSync(filePath, contents);
  } else if (readFileSync(filePath, "utf8") !== contents) {
    console.error(`${filePath} is stale; run \`npm run contract\`.`);
    process.exitCode = 1;
  }
}
