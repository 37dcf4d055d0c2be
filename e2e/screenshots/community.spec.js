import {
  createAccount,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createComment,
  createPost,
} from "../../server/test/support/libraryFactories.js";
import { requestJson } from "../../server/test/support/requests.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { test } from "../support/fixtures.js";
import {
  captureScrolledToText,
  createSampleQuestions,
  LONG_TITLE,
} from "../support/libraryData.js";
import { captureLoadStates } from "../support/screenshots.js";

const TITLE = "Cells: five common misconceptions";
const LONG_NAME =
  "María de los Ángeles Fernández-Villaverde y García del Rivero";

async function createSampleFeed(app) {
  const author = await createAccount(app, {
    displayName: "Mei Tanaka",
    institution: "Lakeshore University",
    bio: "I teach first-year cell biology to 400 students, with peer instruction in every lecture.",
  });
  const colleague = await createAccount(app, {
    displayName: LONG_NAME,
    institution: "Northfield College",
  });
  const formerColleague = await createAccount(app);
  await createPost(app, colleague, {
    title: LONG_TITLE,
    category: "chemistry",
  });
  await createPost(app, author, {
    kind: "poll",
    title: "Two-minute exit ticket",
    category: "teaching",
  });
  const post = await createPost(app, author, {
    title: TITLE,
    questionIds: await createSampleQuestions(app, author),
  });

  await requestJson(app, colleague, `PUT /community/posts/${post.id}/like`);
  await requestJson(app, colleague, `PUT /community/follows/${author.id}`);
  await createComment(
    app,
    formerColleague,
    post,
    "Thank you for sharing these.",
  );
  await createComment(
    app,
    colleague,
    post,
    "Question 2 split my class in half. The second vote was much better.",
  );
  await app.context.database.execute("DELETE FROM accounts WHERE id = $1", [
    formerColleague.id,
  ]);
}

async function openAppWithFeed(app, openApp) {
  await createSampleFeed(app);
  const { owner } = await createOwnedClass(app);
  return openApp("instructor", owner);
}

function openFeed(page) {
  return pressButton(page, "Community", "tab");
}

async function openPost(page) {
  await openFeed(page);
  await getVisibleText(page, TITLE).click();
}

async function openOwnProfile(page) {
  await pressButton(page, "Open menu");
  await pressButton(page, "Profile");
}

test("feed", async ({ app, openApp }) => {
  const page = await openAppWithFeed(app, openApp);
  await openFeed(page);
  await captureScrolledToText(page, "community", TITLE);
  await pressButton(page, "Sort posts");
  await captureScrolledToText(page, "community-sort", "Most liked");
  await pressButton(page, "Newest", "radio");

  await pressButton(page, "Following", "radio");
  await captureScrolledToText(
    page,
    "community-following-empty",
    "Follow other instructors",
  );
  await pressButton(page, "Browse all posts");
  await pressButton(page, "Mathematics", "radio");
  await captureScrolledToText(page, "community-empty", "Be the first to share");
  await pressButton(page, "All", "radio");
  await fillField(page, "Search quizzes and polls", "volcano");
  await captureScrolledToText(page, "community-no-results", "No matches");

  await setAirplaneMode(page, true);
  await pressButton(page, "Clear search");
  await captureScrolledToText(page, "community-offline", TITLE);
});

test("post", async ({ app, openApp }) => {
  const page = await openAppWithFeed(app, openApp);
  await openPost(page);
  await pressButton(page, /^Like/, "checkbox");
  await captureScrolledToText(page, "post", "2 likes");
  await pressButton(page, "Clear");
  await pressButton(page, /^Single choice/, "checkbox");
  await pressButton(page, "Import to my bank");
  await pressButton(page, "Select all");
  await captureScrolledToText(
    page,
    "post-partly-imported",
    "4 of 4 selected to import",
  );

  await pressButton(page, "2 comments", "radio");
  await captureScrolledToText(
    page,
    "post-comments",
    "Thank you for sharing these.",
  );
  await pressButton(page, `Actions for the comment by ${LONG_NAME}`);
  await captureScrolledToText(page, "comment-menu", "Block author");
  await pressButton(page, "Report comment");
  await captureScrolledToText(page, "content-report", "Something else");
  await pressButton(page, "Spam or advertising");
  await captureScrolledToText(
    page,
    "content-report-sent",
    "Report sent. Thank you.",
    { hasToast: true },
  );
});

test("another instructor's profile", async ({ app, openApp }) => {
  const page = await openAppWithFeed(app, openApp);
  await openPost(page);
  await pressButton(page, /^Mei Tanaka/);
  await captureScrolledToText(page, "profile", "Follow");
  await pressButton(page, "1 Follower");
  await captureScrolledToText(page, "followers", "Northfield College");
  await getVisibleText(page, "Northfield College").click();
  await pressButton(page, "Follow");
  await captureScrolledToText(page, "profile-followed", "Unfollow");

  await pressButton(page, "More actions");
  await pressButton(page, "Block this person");
  await captureScrolledToText(page, "profile-block", "Block this person?");
  await pressButton(page, "Block");
  await openOwnProfile(page);
  await pressButton(page, "More actions");
  await pressButton(page, "Blocked people");
  await captureScrolledToText(page, "blocked", "Unblock");
  await pressButton(page, `Unblock ${LONG_NAME}`);
  await captureScrolledToText(page, "blocked-empty", "No one is blocked");
});

test("own profile", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await openOwnProfile(page);
  await pressButton(page, "0 Following");
  await captureScrolledToText(page, "following-empty", "No one to show yet");
  await pressButton(page, "Back");

  await pressButton(page, "Edit profile");
  await fillField(page, "Institution (optional)", "Riverside University");
  await captureScrolledToText(page, "profile-editor", "Display name");
  await pressButton(page, "Save");
  await captureScrolledToText(page, "profile-own", "Riverside University");
});

for (const [name, urlPattern, openScreen] of [
  ["community", "**/api/v1/community/posts", openFeed],
  ["post", "**/api/v1/community/posts/*", openPost],
  ["profile", "**/api/v1/community/profiles/*", openOwnProfile],
]) {
  test(`${name} load states`, async ({ app, openApp }) => {
    const page = await openAppWithFeed(app, openApp);
    await captureLoadStates(page, `instructor-${name}`, {
      urlPattern,
      openScreen: () => openScreen(page),
    });
  });
}
