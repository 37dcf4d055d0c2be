// Runs every test file in this process: `node --test` would build an app and a database for each.
import { readdirSync } from "node:fs";
import { describe } from "node:test";
// Registers its `after` hook on the root test, before the suite imports it.
import "./support/testApp.js";

const testPaths = readdirSync(import.meta.dirname, { recursive: true })
  .filter((filePath) => filePath.endsWith(".test.js"))
  .sort();

describe("server", async () => {
  for (const testPath of testPaths) await import(`./${testPath}`);
});
