import { createPairedDisplay } from "../../server/test/support/displayFactories.js";
import { createOwnedClass } from "../../server/test/support/factories.js";
import {
  createLinkedStudents,
  createLiveRun,
  insertCheckIn,
  QUESTIONS_BY_TYPE,
} from "../../server/test/support/runFactories.js";
import {
  createLiveSession,
  startSession,
} from "../../server/test/support/sessionFactories.js";
import { openDisplay, openPairedDisplay } from "../support/accountActions.js";
import { fillField, pressButton } from "../support/actions.js";
import { test } from "../support/fixtures.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";

const CLASS_NAMES_BY_MODE = {
  in_class: "Biology 101",
  hybrid: "Advanced Topics in Molecular and Developmental Cell Biology 2",
  online: "Genetics",
};

const ANSWERS_BY_TYPE = {
  single: [[1], [1], [0], [1], [2], [0], [3]].map((choiceIndexes) => ({
    choiceIndexes,
  })),
  multiple: [[0, 2], [0, 2], [0], [0, 1, 2], [2, 3]].map((choiceIndexes) => ({
    choiceIndexes,
  })),
  true_false: [[1], [1], [0]].map((choiceIndexes) => ({ choiceIndexes })),
  short_text: [
    "Mitochondria",
    "mitochondria",
    "Nucleus",
    "Mitochondria",
    "Ribosomes",
    "Lysosomes",
  ].map((text) => ({ text })),
  rating: [5, 4, 4, 3, 5, 4, 2].map((rating) => ({ rating })),
};

function submitAnswers({ client, students }, question, answers) {
  return Promise.all(
    students.map((student, index) =>
      client.submitAnswer(student, question, answers[index % answers.length]),
    ),
  );
}

async function openRunDisplay({ app, openPage }, options) {
  const fixture = await createLiveRun(app, { hasSession: true, ...options });
  const students = await createLinkedStudents(app, fixture.classRecord, 24);
  if (fixture.session) {
    await Promise.all(
      students.map((student) => insertCheckIn(app, fixture.session, student)),
    );
  }
  const page = await openPairedDisplay({ app, openPage }, fixture);
  return { page, client: fixture.client, students: students.slice(3) };
}

test.describe("projector page", () => {
  test("pairing and disconnected", async ({ openPage }) => {
    const { page } = await openDisplay(openPage);
    await captureWithText(page, "display-pairing", "Pair this display");
    await page.context().setOffline(true);
    await captureWithText(page, "display-disconnected", "Disconnected");
  });

  for (const [mode, name] of Object.entries(CLASS_NAMES_BY_MODE)) {
    test(`check-in in mode ${mode}`, async ({ app, openPage }) => {
      const { owner, classRecord } = await createOwnedClass(app, { name });
      const students = await createLinkedStudents(app, classRecord, 120);
      const session = await startSession(app, owner, classRecord, { mode });
      await Promise.all(
        students
          .slice(14)
          .map((student) => insertCheckIn(app, session, student)),
      );
      const page = await openPairedDisplay(
        { app, openPage },
        { owner, classRecord },
      );
      await captureWithText(page, `display-check-in-${mode}`, name);
    });
  }

  for (const [type, answers] of Object.entries(ANSWERS_BY_TYPE)) {
    test(`question of type ${type}`, async ({ app, openPage }) => {
      const display = await openRunDisplay(
        { app, openPage },
        { questions: [QUESTIONS_BY_TYPE[type]] },
      );
      await submitAnswers(
        display,
        await display.client.openQuestion(),
        answers,
      );
      await captureWithText(display.page, `display-${type}-open`, "21");
      await display.client.closeQuestion();
      await display.client.revealQuestion();
      await captureWithText(display.page, `display-${type}-revealed`, /%$/);
    });
  }

  for (const type of ["single", "short_text"]) {
    test(`two rounds of type ${type}`, async ({ app, openPage }) => {
      const display = await openRunDisplay(
        { app, openPage },
        { questions: [QUESTIONS_BY_TYPE[type]] },
      );
      const { page, client } = display;
      await submitAnswers(
        display,
        await client.openQuestion(),
        ANSWERS_BY_TYPE[type],
      );
      await client.closeQuestion();
      await submitAnswers(
        display,
        await client.createRound(),
        ANSWERS_BY_TYPE[type].slice(0, 4),
      );
      await client.closeQuestion();
      await client.revealQuestion();
      await captureWithText(page, `display-${type}-two-rounds`, "Round 1");
    });
  }

  test("anonymous poll of maximum length without a session", async ({
    app,
    openPage,
  }) => {
    const createText = (length) =>
      "".padEnd(length, "Proteins fold in the rough endoplasmic reticulum. ");
    const question = {
      type: "single",
      prompt: createText(500),
      choices: Array.from({ length: 8 }, (value, index) =>
        createText(199 - index),
      ),
    };
    const { page, client } = await openRunDisplay(
      { app, openPage },
      {
        hasSession: false,
        kind: "poll",
        anonymous: true,
        questions: [question],
      },
    );
    await captureWithText(page, "display-run-start", "Get ready");
    await client.openQuestion();
    await captureWithText(page, "display-long-question", /Choose one/);
    await client.closeQuestion();
    await client.revealQuestion();
    await captureWithText(page, "display-withheld", /Too few answers/);
  });
});

test("pairing screen", async ({ app, openApp }) => {
  const { owner, classRecord } = await createLiveSession(app);
  const page = await openApp("instructor", owner);
  async function openScreen() {
    await pressButton(page, "Return to the live session");
    await pressButton(page, "Projector display");
  }

  await openScreen();
  await captureWithText(page, "instructor-displays", "Pairing code");
  await createPairedDisplay(app, owner, classRecord);
  await fillField(page, "Pairing code", "K7M4QX");
  await pressButton(page, "Pair display");
  await captureWithText(
    page,
    "instructor-displays-paired-invalid",
    /^That code doesn't match/,
  );
  await captureLoadStates(page, "instructor-displays", {
    urlPattern: "**/api/v1/classes/*/displays",
    openScreen,
  });
});
