import { readFileSync } from "node:fs";
import path from "node:path";
import { parseQuestionFile } from "../../utils/questions/parseQuestionFile";

export function parseText(name, text) {
  return parseQuestionFile({ name, bytes: Uint8Array.from(Buffer.from(text)) });
}

export function readFixture(name) {
  return readFileSync(path.join(__dirname, "fixtures", name), "utf8");
}

/** Returns `[lineNumber, reason]` for each unsupported row. */
export function getReasons({ unsupportedRows }) {
  return unsupportedRows.map(({ lineNumber, reason }) => [lineNumber, reason]);
}
