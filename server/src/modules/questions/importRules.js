import { findQuestionViolation } from "./questionRules.js";

function getDuplicateKey({ type, prompt, choices }) {
  return JSON.stringify([type, prompt, choices]);
}

/** Splits normalized `rows` by outcome. A duplicate repeats the type, prompt and choices of another question. */
export function classifyImportRows(rows, bankQuestions) {
  const duplicateReasons = new Map(
    bankQuestions.map((question) => [
      getDuplicateKey(question),
      "duplicate_in_bank",
    ]),
  );
  const result = { validRows: [], duplicateRows: [], rejectedRows: [] };

  for (const row of rows) {
    const violation = findQuestionViolation(row);
    const key = getDuplicateKey(row);
    if (violation) {
      result.rejectedRows.push({ ...row, reason: violation });
    } else if (duplicateReasons.has(key)) {
      result.duplicateRows.push({ ...row, reason: duplicateReasons.get(key) });
    } else {
      duplicateReasons.set(key, "duplicate_in_file");
      result.validRows.push(row);
    }
  }
  return result;
}
