import { lockExistingAccount } from "../account/service.js";
import { classifyImportRows } from "./importRules.js";
import { normalizeQuestion } from "./questionRules.js";
import * as repository from "./repository.js";

async function classifyAgainstBank(database, { accountId, rows }) {
  const normalizedRows = rows.map((row) => ({
    lineNumber: row.lineNumber,
    ...normalizeQuestion(row),
  }));
  const bankQuestions = await repository.findQuestionsByPrompt(database, {
    ownerId: accountId,
    prompts: normalizedRows.map((row) => row.prompt),
  });
  return classifyImportRows(normalizedRows, bankQuestions);
}

export function previewQuestionImport({ database }, { accountId, rows }) {
  return classifyAgainstBank(database, { accountId, rows });
}

/** Safe to retry: the rows that a previous request stored are duplicates. */
export function commitQuestionImport({ database, clock }, { accountId, rows }) {
  return database.runTransaction(async (transaction) => {
    // Serializes concurrent imports into one bank.
    await lockExistingAccount(transaction, accountId);
    const result = await classifyAgainstBank(transaction, { accountId, rows });
    await repository.insertQuestions(transaction, {
      ownerId: accountId,
      questions: result.validRows,
      createdAt: clock.now(),
    });
    return result;
  });
}
