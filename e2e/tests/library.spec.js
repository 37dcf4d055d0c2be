import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createPublishedActivity,
  createQuestion,
  QUESTION_BODY,
} from "../../server/test/support/libraryFactories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  fillField,
  getVisibleText,
  pickFile,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { GIFT_PATH } from "../support/libraryData.js";

async function openLibrary(openApp, owner) {
  const page = await openApp("instructor", owner);
  await pressButton(page, "Library", "tab");
  return page;
}

async function fillChoices(page, textsByLetter, correctLetters) {
  for (const [letter, text] of Object.entries(textsByLetter)) {
    await fillField(page, `Choice ${letter}`, text);
  }
  for (const letter of correctLetters) {
    await pressButton(page, `Choice ${letter} is correct`, "checkbox");
  }
}

async function writeQuestion(page, typeLabel, fillAnswers) {
  await pressButton(page, "Write new");
  await pressButton(page, typeLabel, "radio");
  await fillField(page, "Question", `${typeLabel} prompt`);
  await fillAnswers?.();
  await pressButton(page, "Save question");
}

test("an activity written with all five question types is published in the chosen order", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const page = await openLibrary(openApp, owner);
  await pressButton(page, "Activities", "radio");
  await pressButton(page, "New activity");
  await fillField(page, "Title", "Cell check");
  await pressButton(page, /^Class/);
  await pressButton(page, classRecord.name, "radio");

  await writeQuestion(page, "Single choice", () =>
    fillChoices(page, { A: "Ribosome", C: "Nucleus" }, "C"),
  );
  await writeQuestion(page, "Multiple choice", () =>
    fillChoices(page, { A: "Wall", B: "Centriole", C: "Vacuole" }, "AC"),
  );
  await writeQuestion(page, "True or false", () =>
    pressButton(page, "False", "radio"),
  );
  await writeQuestion(page, "Rating");
  await writeQuestion(page, "Short answer", () =>
    fillField(page, "Accepted answers", "ATP\nenergy"),
  );
  await pressButton(page, "Move question 5 up");
  await pressButton(page, "Save draft");
  await pressButton(page, "Publish");
  await pressButton(page, /^Run live later/);

  await expect(getVisibleText(page, "Published")).toBeVisible();
  const { items } = await requestJson(
    app,
    owner,
    `GET /classes/${classRecord.id}/activities`,
  );
  const { questions } = await requestJson(
    app,
    owner,
    `GET /activities/${items[0].id}`,
  );
  expect(questions).toMatchObject([
    { type: "single", choices: ["Ribosome", "Nucleus"], correct: [1] },
    { type: "multiple", correct: [0, 2] },
    { type: "true_false", correct: [1] },
    { type: "short_text", acceptedAnswers: ["ATP", "energy"] },
    { type: "rating" },
  ]);
});

test("a GIFT file is previewed with reasons and then imported", async ({
  app,
  openApp,
}) => {
  const page = await openLibrary(openApp, await createAccount(app));
  await pressButton(page, "Import questions");

  await pickFile(page, "Choose file", GIFT_PATH);
  await expect(getVisibleText(page, "Line 22")).toBeVisible();
  await expect(
    getVisibleText(page, "Matching questions aren't supported"),
  ).toBeVisible();
  await pressButton(page, "Import 4 questions");

  await expect(
    page.getByRole("searchbox", { name: "Search 4 questions" }),
  ).toBeVisible();
});

test("deleting a question names the activity that uses it", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const activity = await createPublishedActivity(app, owner, {
    classId: classRecord.id,
  });
  const page = await openLibrary(openApp, owner);

  await pressButton(page, `Actions for ${QUESTION_BODY.prompt}`);
  await pressButton(page, "Delete");
  await expect(page.getByRole("alertdialog")).toContainText(activity.title);
  await pressButton(page, "Delete");

  await expect(getVisibleText(page, "Write your first question")).toBeVisible();
});

test("an activity is duplicated to another class as a draft", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  await createClass(app, owner, { name: "Genetics" });
  const activity = await createPublishedActivity(app, owner, {
    classId: classRecord.id,
  });
  const page = await openLibrary(openApp, owner);
  await pressButton(page, "Activities", "radio");
  await pressButton(page, new RegExp(activity.title));

  await pressButton(page, "More actions");
  await pressButton(page, "Duplicate to a class");
  await pressButton(page, "Genetics");

  await expect(getVisibleText(page, "Draft")).toBeVisible();
  await expect(getVisibleText(page, "Genetics")).toBeVisible();
});

test("a listed question opens after an offline cold start", async ({
  app,
  openApp,
}) => {
  const owner = await createAccount(app);
  const { prompt, choices } = await createQuestion(app, owner);
  const page = await openLibrary(openApp, owner);
  await page.waitForFunction(
    (text) => JSON.stringify(localStorage).includes(text),
    prompt,
  );

  await setAirplaneMode(page, true);
  await page.reload();
  await pressButton(page, "Library", "tab");
  await getVisibleText(page, prompt).click();

  await expect(page.getByLabel("Choice B", { exact: true })).toHaveValue(
    choices[1],
  );
});
