import { createLinkedStudent } from "../../server/test/support/factories.js";
import {
  QUESTIONS_BY_TYPE,
  createRunnableActivity,
  insertCheckIn,
  publishQuestions,
} from "../../server/test/support/runFactories.js";

const CLASSMATE_NAMES = [
  "Alexandria Montgomery-Featherstonehaugh de la Cruz Fernández",
  "Ben Carter",
  "Chen Wei",
  "Daniela Rossi",
  "Emeka Obi",
  "Fatima Al-Sayed",
  "Grace Kim",
  "Hugo Lefèvre",
  "Ingrid Larsen",
  "Javier Morales",
  "Keiko Sato",
];

// Classmates take these answers in turn.
const ANSWERS_BY_TYPE = {
  single: [1, 1, 0, 1, 2, 1, 1, 3].map((index) => ({ choiceIndexes: [index] })),
  multiple: [[0, 2], [0], [0, 2], [0, 1, 2]].map((choiceIndexes) => ({
    choiceIndexes,
  })),
  true_false: [1, 1, 0].map((index) => ({ choiceIndexes: [index] })),
  short_text: [
    "Mitochondria",
    "mitochondrion",
    "Mitochondria",
    "nucleus",
    "The powerhouse of the cell, I forget what it is really called",
  ].map((text) => ({ text })),
  rating: [4, 5, 3, 4, 2, 5].map((rating) => ({ rating })),
};

/** A class of 12 with a quiz of all five types and a poll. With a session, every classmate is checked in. */
export async function createLectureScenario(app, options) {
  const fixture = await createRunnableActivity(app, {
    questions: Object.values(QUESTIONS_BY_TYPE),
    secondsPerQuestion: 90,
    ...options,
  });
  const poll = await publishQuestions(
    app,
    fixture,
    [QUESTIONS_BY_TYPE.rating],
    {
      kind: "poll",
      title: "Two-minute exit ticket on membranes, transport and signaling",
    },
  );
  const classmates = [];
  for (const [index, name] of CLASSMATE_NAMES.entries()) {
    const classmate = await createLinkedStudent(app, fixture.classRecord, {
      name,
      externalId: `S20270${10 + index}`,
      timeMultiplier: index === 0 ? 1.5 : 1,
    });
    if (fixture.session) await insertCheckIn(app, fixture.session, classmate);
    classmates.push(classmate);
  }

  /** The first classmate, who has extra time, does not answer. */
  function answerAsClass(
    client,
    question,
    answers = ANSWERS_BY_TYPE[question.type],
  ) {
    return Promise.all(
      classmates
        .slice(1)
        .map((classmate, index) =>
          client.submitAnswer(
            classmate,
            question,
            answers[index % answers.length],
          ),
        ),
    );
  }

  return { ...fixture, poll, classmates, answerAsClass };
}
