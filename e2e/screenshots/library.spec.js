import {
  createAccount,
  createClass,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createActivity,
  createPublishedActivity,
  insertActivityRun,
  QUESTION_BODY,
} from "../../server/test/support/libraryFactories.js";
import {
  fillField,
  getVisibleText,
  pickFile,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { test } from "../support/fixtures.js";
import {
  captureScrolledToText,
  createSampleQuestions,
  GIFT_PATH,
  LONG_TITLE,
} from "../support/libraryData.js";
import { captureLoadStates } from "../support/screenshots.js";

async function openLibrary(app, openApp) {
  const { owner, classRecord } = await createOwnedClass(app, {
    term: "Spring 2027",
  });
  await createClass(app, owner, { name: "Genetics", term: "Spring 2027" });
  const questionIds = await createSampleQuestions(app, owner);
  const fields = { classId: classRecord.id, questionIds };
  const poll = await createPublishedActivity(app, owner, {
    ...fields,
    kind: "poll",
    title: "Exit ticket",
    visibility: "public",
    category: "teaching",
  });
  await insertActivityRun(app, poll, { endedAt: app.context.clock.now() });
  await createActivity(app, owner, {
    ...fields,
    questionIds: questionIds.slice(0, 2),
    title: LONG_TITLE,
    checkedInOnly: true,
  });

  const page = await openApp("instructor", owner);
  await pressButton(page, "Library", "tab");
  return page;
}

test("question bank", async ({ app, openApp }) => {
  const page = await openLibrary(app, openApp);
  await captureScrolledToText(page, "questions", QUESTION_BODY.prompt);

  await pressButton(page, `Actions for ${QUESTION_BODY.prompt}`);
  await captureScrolledToText(page, "question-menu", "Delete");
  await pressButton(page, "Delete");
  await captureScrolledToText(page, "question-delete", "Delete this question?");
  await pressButton(page, "Cancel");

  await pressButton(page, "Filter questions");
  await pressButton(page, "Rating", "radio");
  await pressButton(page, "#cells", "radio");
  await captureScrolledToText(page, "question-filters", "Done");
  await pressButton(page, "Done");
  await pressButton(page, "Search questions", "searchbox");
  await captureScrolledToText(page, "questions-no-results", "No matches");
  await pressButton(page, "Remove filter Rating");
  await pressButton(page, "Remove filter #cells");

  await setAirplaneMode(page, true);
  await captureScrolledToText(
    page,
    "questions-offline",
    "You're offline. Saved data only.",
  );
});

test("question editor", async ({ app, openApp }) => {
  const page = await openLibrary(app, openApp);
  await pressButton(page, /^Multiple choice/);
  await captureScrolledToText(page, "question-editor", "Choices");
  await pressButton(page, "Back");

  await pressButton(page, "Add a question");
  await captureScrolledToText(page, "question-editor-new", "Choices");
  await pressButton(page, "True or false", "radio");
  await captureScrolledToText(
    page,
    "question-editor-true-false",
    "Correct answer",
  );
  await pressButton(page, "Short answer", "radio");
  await captureScrolledToText(
    page,
    "question-editor-short-text",
    "Accepted answers",
  );
  await pressButton(page, "Rating", "radio");
  await captureScrolledToText(
    page,
    "question-editor-rating",
    /^Students pick a rating/,
  );
  await pressButton(page, "Single choice", "radio");
  await pressButton(page, "Save question");
  await captureScrolledToText(
    page,
    "question-editor-errors",
    "It needs at least 2 choices",
  );
});

test("empty library and question import", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await pressButton(page, "Library", "tab");
  await pressButton(page, "Activities", "radio");
  await captureScrolledToText(
    page,
    "activities-empty",
    "No quizzes or polls yet",
  );
  await pressButton(page, "Questions", "radio");
  await captureScrolledToText(
    page,
    "questions-empty",
    "Write your first question",
  );

  await pressButton(page, "Import from a file");
  await captureScrolledToText(page, "question-import", "CSV");
  await pickFile(page, "Choose file", {
    name: "roster.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("Name,Email\n"),
  });
  await captureScrolledToText(
    page,
    "question-import-error",
    /^This file has no column/,
  );
  await pickFile(page, "Choose file", GIFT_PATH);
  await captureScrolledToText(page, "question-import-rejected", "Line 22");
  await getVisibleText(page, "Ready").click();
  await captureScrolledToText(page, "question-import-ready", "Line 6");
});

test("draft activity", async ({ app, openApp }) => {
  const page = await openLibrary(app, openApp);
  await pressButton(page, "Activities", "radio");
  await captureScrolledToText(page, "activities", LONG_TITLE);
  await getVisibleText(page, LONG_TITLE).click();
  await captureScrolledToText(page, "activity-draft", "Sharing");

  await pressButton(page, "Publish");
  await captureScrolledToText(page, "activity-publish", "Run live later");
  await pressButton(page, /^Run live later/);
  await captureScrolledToText(page, "activity-published", "Published");
  await pressButton(page, "More actions");
  await captureScrolledToText(page, "activity-menu", "Delete activity");
  await pressButton(page, "Duplicate to a class");
  await captureScrolledToText(page, "activity-duplicate", "No class");
});

test("public activity", async ({ app, openApp }) => {
  const page = await openLibrary(app, openApp);
  await pressButton(page, "Classes", "tab");
  await getVisibleText(page, "Biology 101").click();
  await pressButton(page, "Activities", "radio");
  await captureScrolledToText(page, "class-activities", "Exit ticket");
  await getVisibleText(page, "Exit ticket").click();
  await captureScrolledToText(page, "activity-public", "View in the community");
  await pressButton(page, "Withdraw from the community");
  await captureScrolledToText(page, "activity-withdraw", "Withdraw this post?");
});

test("activity editor", async ({ app, openApp }) => {
  const page = await openLibrary(app, openApp);
  await pressButton(page, "Activities", "radio");
  await pressButton(page, "Add an activity");
  await captureScrolledToText(page, "activity-editor-new", "Title");

  await pressButton(page, "From bank");
  await pressButton(page, /^Single choice/, "checkbox");
  await pressButton(page, /^Multiple choice/, "checkbox");
  await captureScrolledToText(page, "question-picker", "Add 2 questions");
  await pressButton(page, "Add 2 questions");
  await fillField(page, "Title", "Cell structure check");
  await captureScrolledToText(page, "activity-editor", /^2\. Which of these/);

  await pressButton(page, /^Public to the community/, "switch");
  await fillField(page, "Seconds per question", "5");
  await pressButton(page, "Save draft");
  await captureScrolledToText(
    page,
    "activity-editor-errors",
    "Choose a category for the community",
  );
  await pressButton(page, /^Category/);
  await captureScrolledToText(page, "activity-category", "Other");
});

async function openActivityList(page) {
  await pressButton(page, "Library", "tab");
  await pressButton(page, "Activities", "radio");
}

async function openActivity(page) {
  await openActivityList(page);
  await getVisibleText(page, LONG_TITLE).click();
}

for (const [name, urlPattern, openScreen] of [
  [
    "questions",
    /\/api\/v1\/questions\?/,
    (page) => pressButton(page, "Library", "tab"),
  ],
  ["activities", "**/api/v1/activities", openActivityList],
  ["activity", "**/api/v1/activities/*", openActivity],
]) {
  test(`${name} load states`, async ({ app, openApp }) => {
    const page = await openLibrary(app, openApp);
    await captureLoadStates(page, `instructor-${name}`, {
      urlPattern,
      openScreen: () => openScreen(page),
    });
  });
}
