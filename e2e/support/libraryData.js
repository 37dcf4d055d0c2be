import path from "node:path";
import {
  createQuestion,
  QUESTION_BODY,
} from "../../server/test/support/libraryFactories.js";
import { getVisibleText } from "./actions.js";
import { expect } from "./fixtures.js";
import { captureScreen } from "./screenshots.js";

export const GIFT_PATH = path.join(
  import.meta.dirname,
  "../../apps/instructor/test/questions/fixtures/gift.txt",
);

export const LONG_TITLE =
  "Membrane transport, osmosis and cell signaling: week 4 review";

const SAMPLE_QUESTIONS = [
  { ...QUESTION_BODY, tags: ["cells"] },
  {
    type: "multiple",
    prompt: "Which of these are found in both plant and animal cells?",
    choices: [
      "A nucleus",
      "A cell wall",
      "Mitochondria",
      "Rough endoplasmic reticulum with ribosomes on its outer surface",
    ],
    correct: [0, 2, 3],
    tags: ["cells", "midterm"],
  },
  { type: "rating", prompt: "How clear was today's lecture?" },
  {
    type: "true_false",
    prompt: "Viruses can reproduce without a host cell.",
    correct: [1],
    tags: ["viruses"],
  },
  {
    type: "short_text",
    prompt: "Name the process that splits glucose.",
    acceptedAnswers: ["glycolysis", "the glycolytic pathway"],
    tags: ["metabolism"],
  },
];

/** Creates one question of each type, which the bank lists in this order, and resolves with their IDs. */
export async function createSampleQuestions(app, owner) {
  const questionIds = [];
  for (const body of SAMPLE_QUESTIONS.toReversed()) {
    questionIds.unshift((await createQuestion(app, owner, body)).id);
  }
  return questionIds;
}

/** Captures the instructor screen `name` once `text` is in view. */
export async function captureScrolledToText(page, name, text, options) {
  const locator = getVisibleText(page, text).last();
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeInViewport();
  await captureScreen(page, `instructor-${name}`, options);
}
