import { QUESTION_BODY } from "../../server/test/support/libraryFactories.js";
import {
  QUESTIONS_BY_TYPE,
  countResponses,
  createLiveRun,
  createRunnableActivity,
  insertCheckIn,
} from "../../server/test/support/runFactories.js";
import { getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import {
  endRun,
  enterAnswer,
  launchFromLiveSession,
  openClassActivities,
  submitAnswer,
} from "../support/runActions.js";

async function playQuiz({ instructorPage, studentPage }, answers) {
  for (const [index, answer] of answers.entries()) {
    await pressButton(
      instructorPage,
      index === 0 ? "Open first question" : "Next",
    );
    await submitAnswer(studentPage, answer);
  }
  await endRun(instructorPage);
}

async function openBothApps(openApp, { owner, student }) {
  return {
    instructorPage: await openApp("instructor", owner),
    studentPage: await openApp("student", student),
  };
}

test("acceptance 8: a checked-in-only quiz refuses an absent student with the reason", async ({
  app,
  openApp,
}) => {
  const fixture = await createRunnableActivity(app, {
    hasSession: true,
    checkedInOnly: true,
  });
  const { instructorPage, studentPage } = await openBothApps(openApp, fixture);
  await pressButton(instructorPage, "Return to the live session");
  await launchFromLiveSession(instructorPage, "Cell structure check");
  await pressButton(instructorPage, "Open first question");

  await enterAnswer(studentPage, { choice: "Mitochondrion" });
  await pressButton(studentPage, "Submit answer");

  await expect(studentPage.getByRole("alert")).toHaveText(
    "You aren't checked in to this session, so you can't answer.",
  );
  expect(await countResponses(app)).toBe(0);
});

test("acceptance 9: 3 correct answers of 4 give a score of 75", async ({
  app,
  openApp,
}) => {
  const fixture = await createRunnableActivity(app, {
    hasSession: true,
    questions: Array(4).fill(QUESTION_BODY),
  });
  await insertCheckIn(app, fixture.session, fixture.student);
  const pages = await openBothApps(openApp, fixture);
  await pressButton(pages.instructorPage, "Return to the live session");
  await launchFromLiveSession(pages.instructorPage, "Cell structure check");

  await playQuiz(
    pages,
    ["Mitochondrion", "Mitochondrion", "Ribosome", "Mitochondrion"].map(
      (choice) => ({ choice }),
    ),
  );

  await expect(
    pages.instructorPage.getByRole("button", { name: /Amara Diallo/ }),
  ).toHaveText(/3 of 4 correct75$/);
  await expect(getVisibleText(pages.studentPage, "75")).toBeVisible();
});

test("a quiz with all five question types runs twice with separate results", async ({
  app,
  openApp,
}) => {
  const fixture = await createRunnableActivity(app, {
    questions: Object.values(QUESTIONS_BY_TYPE),
  });
  const pages = await openBothApps(openApp, fixture);
  const { instructorPage } = pages;
  const answersByRun = [
    [
      { choice: "Ribosome" },
      { choices: ["Nucleus"] },
      { choice: "False" },
      { text: "nuclei" },
      { choice: "2 out of 5" },
    ],
    [
      { choice: "Mitochondrion" },
      { choices: ["Nucleus", "Cell membrane"] },
      { choice: "False" },
      { text: " Mitochondria. " },
      { choice: "5 out of 5" },
    ],
  ];
  await openClassActivities(instructorPage);
  await pressButton(instructorPage, /Cell structure check/);

  for (const answers of answersByRun) {
    await pressButton(instructorPage, "Run live");
    await pressButton(instructorPage, "Start live");
    await playQuiz(pages, answers);
    await pressButton(instructorPage, "Back");
  }

  await expect(
    instructorPage.getByRole("button", { name: /average$/ }),
  ).toHaveText([/100average$/, /25average$/]);
});

test("a quick poll reaches a student in 2 taps from the live session", async ({
  app,
  openApp,
}) => {
  const fixture = await createRunnableActivity(app, { hasSession: true });
  const { instructorPage, studentPage } = await openBothApps(openApp, fixture);
  await pressButton(instructorPage, "Return to the live session");

  await pressButton(instructorPage, "Launch activity");
  await pressButton(instructorPage, "A to D");

  await expect(
    studentPage.getByRole("radio", { name: /Choice [A-D]$/ }),
  ).toHaveCount(4);
});

test("a double tap on Next advances one question", async ({ app, openApp }) => {
  const { owner, client } = await createLiveRun(app, {
    hasSession: true,
    questions: Array(3).fill(QUESTION_BODY),
  });
  await client.openQuestion(0);
  const page = await openApp("instructor", owner);
  await pressButton(page, "Return to the live session");
  await pressButton(page, "Back to quiz");
  const nextButton = page.getByRole("button", { name: "Next" });

  await nextButton.dblclick({ delay: 100 });

  await expect(getVisibleText(page, "Question 2 of 3")).toBeVisible();
  await expect(nextButton).toBeEnabled();
  expect((await client.getRun()).currentQuestionIndex).toBe(1);
});

test("a student completes a self-paced quiz and sees the score when it ends", async ({
  app,
  openApp,
}) => {
  const fixture = await createRunnableActivity(app, {
    questions: [QUESTION_BODY, QUESTIONS_BY_TYPE.true_false],
  });
  const { instructorPage, studentPage } = await openBothApps(openApp, fixture);
  await openClassActivities(instructorPage);
  await pressButton(instructorPage, /Cell structure check/);
  await pressButton(instructorPage, "Self-paced");
  await pressButton(instructorPage, "Open now");

  await expect(getVisibleText(studentPage, "1 quiz to answer")).toBeVisible();
  await openClassActivities(studentPage);
  await pressButton(studentPage, /Cell structure check/);
  await pressButton(studentPage, "Start quiz");
  await submitAnswer(studentPage, { choice: "Mitochondrion" });
  await pressButton(studentPage, "Next question");
  await submitAnswer(studentPage, { choice: "True" });
  await expect(instructorPage.getByLabel("1 / 1 finished")).toBeVisible();
  await endRun(instructorPage);

  await expect(getVisibleText(studentPage, "1 of 2 correct")).toBeVisible();
});
