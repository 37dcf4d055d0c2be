import {
  createAccount,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createActivity,
  createPost,
  QUESTION_BODY,
} from "../../server/test/support/libraryFactories.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";

const TITLE = "Cell structure check";

function createAuthor(app) {
  return createAccount(app, { displayName: "Mei Tanaka" });
}

async function openPost(openApp, account) {
  const page = await openApp("instructor", account);
  await pressButton(page, "Community", "tab");
  await getVisibleText(page, TITLE).click();
  return page;
}

test("acceptance 11: an imported question links to its source and ignores the author's later edit", async ({
  app,
  openApp,
}) => {
  const author = await createAuthor(app);
  await createActivity(app, author, { title: TITLE });
  const authorPage = await openApp("instructor", author);
  await pressButton(authorPage, "Library", "tab");
  await pressButton(authorPage, "Activities", "radio");
  await getVisibleText(authorPage, TITLE).click();
  await pressButton(authorPage, /^Publish to the community/);
  await pressButton(authorPage, "Biology", "radio");
  await pressButton(authorPage, "Make public");
  await expect(
    getVisibleText(authorPage, "View in the community"),
  ).toBeVisible();

  const page = await openPost(openApp, await createAccount(app));
  await pressButton(page, "Import to my bank");
  await expect(
    getVisibleText(page, "1 question added to your bank"),
  ).toBeVisible();

  await pressButton(authorPage, "Edit activity");
  await pressButton(authorPage, "Edit question 1");
  await fillField(authorPage, "Question", "A rewritten question");
  await pressButton(authorPage, "Save question");
  await pressButton(authorPage, "Save");
  await pressButton(authorPage, "Update post");
  await pressButton(authorPage, "Make public");
  await expect(
    getVisibleText(authorPage, "The community has an older version."),
  ).toBeHidden();

  await pressButton(page, "Back");
  await pressButton(page, "Library", "tab");
  await getVisibleText(page, QUESTION_BODY.prompt).click();
  await expect(page.getByLabel("Question", { exact: true })).toHaveValue(
    QUESTION_BODY.prompt,
  );
  await getVisibleText(page, `“${TITLE}” by Mei Tanaka`).click();
  await expect(getVisibleText(page, "A rewritten question")).toBeVisible();
});

test("a like and a comment raise the counts on the feed card", async ({
  app,
  openApp,
}) => {
  await createPost(app, await createAuthor(app), { title: TITLE });
  const page = await openPost(openApp, await createAccount(app));

  await pressButton(page, /^Like/, "checkbox");
  await pressButton(page, "Comments", "radio");
  await fillField(page, "Write a comment", "My class loved this.");
  await pressButton(page, "Post comment");
  await expect(page.getByRole("radio", { name: "1 comment" })).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: TITLE })).toHaveAccessibleName(
    /1 like 1 comment/,
  );
});

test("following an author adds their posts to the Following filter", async ({
  app,
  openApp,
}) => {
  await createPost(app, await createAuthor(app), { title: TITLE });
  await createPost(app, await createAccount(app), { title: "Unfollowed post" });
  const page = await openPost(openApp, await createAccount(app));

  await pressButton(page, "Mei Tanaka");
  await pressButton(page, "Follow");
  await expect(page.getByRole("button", { name: "1 Follower" })).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await pressButton(page, "Following", "radio");

  await expect(getVisibleText(page, "Unfollowed post")).toBeHidden();
  await expect(getVisibleText(page, TITLE)).toBeVisible();
});

test("Use in a class opens a draft of the post in that class", async ({
  app,
  openApp,
}) => {
  await createPost(app, await createAuthor(app), { title: TITLE });
  const { owner, classRecord } = await createOwnedClass(app);
  const page = await openPost(openApp, owner);

  await pressButton(page, "Use in a class");
  await pressButton(page, classRecord.name);

  await expect(getVisibleText(page, "Draft")).toBeVisible();
  await expect(getVisibleText(page, classRecord.name)).toBeVisible();
  await expect(getVisibleText(page, QUESTION_BODY.prompt)).toBeVisible();
});
