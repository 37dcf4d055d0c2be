import { createAssistant } from "../../server/test/support/factories.js";
import { QUESTION_BODY } from "../../server/test/support/libraryFactories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  CORRECT_ANSWER,
  INCORRECT_ANSWER,
  createLinkedStudents,
  createRunClient,
  createRunnableActivity,
} from "../../server/test/support/runFactories.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";
import {
  endRun,
  launchFromLiveSession,
  submitAnswer,
} from "../support/runActions.js";

/** Answers the open question through the API, as the phones of `students` would. */
async function answerOpenQuestion(app, students, answer) {
  const { items } = await requestJson(app, students[0], "GET /open-runs");
  const client = createRunClient(app, null, items[0]);
  for (const student of students) {
    const { question } = await client.getCurrentQuestion(student);
    await client.submitAnswer(student, question, answer);
  }
}

test("an owner, an assistant, a display and students complete a session with two rounds and an anonymous poll", async ({
  app,
  openApp,
  openPage,
}) => {
  const { owner, student, classRecord } = await createRunnableActivity(app, {
    checkedInOnly: true,
    secondsPerQuestion: 120,
  });
  const classmates = await createLinkedStudents(app, classRecord, 4);
  const ownerPage = await openApp("instructor", owner);
  const assistantPage = await openApp(
    "instructor",
    await createAssistant(app, classRecord),
  );
  const studentPage = await openApp("student", student);
  const displayPage = await openPage("/display", {
    viewport: { width: 1280, height: 720 },
  });

  await test.step("the owner starts a session and pairs the display", async () => {
    await pressButton(ownerPage, "Start a session");
    await pressButton(ownerPage, "Start session");
    await pressButton(ownerPage, "Projector display");
    await fillField(
      ownerPage,
      "Pairing code",
      await displayPage.locator("#message-code").innerText(),
    );
    await pressButton(ownerPage, "Pair display");
    await expect(getVisibleText(ownerPage, "Display paired")).toBeVisible();
  });

  await test.step("the students check in with the display's QR", async () => {
    await pressButton(studentPage, "Scan");
    const capture = await captureQr(displayPage);
    for (const classmate of classmates) {
      await requestJson(app, classmate, "POST /check-ins", {
        qrPayload: capture.qrPayload,
      });
    }
    await scanQr(studentPage, capture);
    await expect(
      studentPage.getByRole("heading", { name: "Checked in" }),
    ).toBeVisible();
  });

  await test.step("the assistant runs the first round", async () => {
    await pressButton(assistantPage, "Return to the live session");
    await launchFromLiveSession(assistantPage, "Cell structure check");
    await pressButton(assistantPage, "Open first question");
    await expect(
      getVisibleText(displayPage, QUESTION_BODY.prompt),
    ).toBeVisible();
    await submitAnswer(studentPage, { choice: "Ribosome" });
    await answerOpenQuestion(app, classmates, INCORRECT_ANSWER);
    await expect(assistantPage.getByLabel("5 / 5 answered")).toBeVisible();
    await pressButton(assistantPage, "Close question");
  });

  await test.step("the owner asks again and reveals both rounds", async () => {
    await pressButton(ownerPage, "Back to quiz");
    await pressButton(ownerPage, "Ask again");
    await submitAnswer(studentPage, { choice: "Mitochondrion" });
    await answerOpenQuestion(app, classmates, CORRECT_ANSWER);
    await pressButton(ownerPage, "Close question");
    await pressButton(ownerPage, "Reveal");
    await expect(
      assistantPage.getByLabel("Mitochondrion, Correct, 0 · 0%, 5 · 100%"),
    ).toBeVisible();
    await expect(getVisibleText(displayPage, "Round 1")).toBeVisible();
    await expect(getVisibleText(studentPage, "That's correct")).toBeVisible();
    await endRun(ownerPage, { choice: "End now" });
    await expect(assistantPage.getByLabel("Avg. score: 100")).toBeVisible();
    await pressButton(ownerPage, "Back");
  });

  await test.step("the owner runs an anonymous poll", async () => {
    await pressButton(ownerPage, "Launch activity");
    await pressButton(ownerPage, /^Anonymous poll/, "switch");
    await pressButton(ownerPage, "Rating");
    await expect(getVisibleText(studentPage, /^Anonymous poll/)).toBeVisible();
    await submitAnswer(studentPage, { choice: "1 out of 5" });
    await answerOpenQuestion(app, classmates, { rating: 4 });
    await expect(ownerPage.getByLabel("5 / 5 answered")).toBeVisible();
    await expect(
      getVisibleText(ownerPage, /^Anonymous results appear only/),
    ).toBeVisible();
    await pressButton(ownerPage, "Close question");
    await pressButton(ownerPage, "Reveal");
    await expect(
      getVisibleText(displayPage, /Average 3.4 out of 5/),
    ).toBeVisible();
    await endRun(ownerPage, { kind: "poll", choice: "End now" });
    await pressButton(ownerPage, "Back");
  });

  await test.step("ending the session unpairs the display and lists both runs", async () => {
    await pressButton(ownerPage, "End session");
    await ownerPage
      .getByRole("alertdialog")
      .getByRole("button", { name: "End session" })
      .click();
    await expect(
      getVisibleText(displayPage, "That's all for now"),
    ).toBeVisible();
    await expect(
      ownerPage.getByRole("button", {
        name: /^(Quick poll|Cell structure check)/,
      }),
    ).toHaveCount(2);
  });
});
