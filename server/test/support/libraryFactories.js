import { requestJson } from "./requests.js";

export const QUESTION_BODY = {
  type: "single",
  prompt: "Which organelle makes most of a cell's ATP?",
  choices: ["Ribosome", "Mitochondrion", "Golgi apparatus", "Lysosome"],
  correct: [1],
};

export function createQuestion(app, owner, overrides) {
  const body = overrides?.type ? overrides : { ...QUESTION_BODY, ...overrides };
  return requestJson(app, owner, "POST /questions", body);
}

/** Creates a draft quiz. Without `questionIds` it gets one new question. */
export async function createActivity(app, owner, overrides) {
  return requestJson(app, owner, "POST /activities", {
    kind: "quiz",
    title: "Cell structure check",
    questionIds: overrides?.questionIds ?? [
      (await createQuestion(app, owner)).id,
    ],
    ...overrides,
  });
}

export async function createPublishedActivity(app, owner, overrides) {
  const { id } = await createActivity(app, owner, overrides);
  return requestJson(app, owner, `POST /activities/${id}/publish`);
}
