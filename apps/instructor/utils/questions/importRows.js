import { FileError } from "../FileError.js";

export const MAX_QUESTION_COUNT = 1000;

/**
 * A question of a file, in the form of an import request's row. A row with `reason` is unsupported.
 *
 * @typedef {{ lineNumber: number, prompt: string, type?: string, choices?: string[], correct?: number[], acceptedAnswers?: string[], tags?: string[], reason?: string }} ImportRow
 */

export function createTooManyQuestionsError() {
  return new FileError({
    code: "too_many_questions",
    message: `The file has more than ${MAX_QUESTION_COUNT} questions.`,
    details: { maxCount: MAX_QUESTION_COUNT },
  });
}

/** Returns "true_false" for the choices True and False, which is how Aiken and spreadsheets write that type. */
export function getSingleChoiceType(choices) {
  return choices.join("\n").toLowerCase() === "true\nfalse"
    ? "true_false"
    : "single";
}
