import { TAB_ROLE } from "@rostrum/ui";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import {
  bankQuestion,
  CREATED_AT,
  createId,
  questionContent,
} from "../library/libraryFixtures";

const author = {
  id: createId(10),
  displayName: "Mei Tanaka",
  institution: null,
};

const postSummary = {
  id: createId(11),
  activityId: createId(12),
  authorId: author.id,
  authorName: author.displayName,
  kind: "quiz",
  title: "Photosynthesis",
  category: "biology",
  questionCount: 2,
  likeCount: 48,
  commentCount: 0,
  isLiked: false,
  publishedAt: CREATED_AT,
};

const questions = [
  { ...questionContent, isImported: false },
  {
    ...questionContent,
    id: createId(13),
    prompt: "Where is chlorophyll?",
    isImported: false,
  },
];

async function openPost() {
  stubServer.setResponse("listPosts", { items: [postSummary] });
  stubServer.setResponse("getPost", {
    ...postSummary,
    authorInstitution: null,
    secondsPerQuestion: 30,
    questions,
  });
  await renderApp(App);
  await pressButton("Community", TAB_ROLE);
  await fireEvent.press(await screen.findByText(postSummary.title));
}

async function writeComment(body) {
  stubServer.setResponse("listComments", { items: [] });
  await openPost();
  await pressButton("Comments", "radio");
  await fireEvent.changeText(screen.getByLabelText("Write a comment"), body);
}

async function openOwnProfile() {
  stubServer.setResponse("listPosts", { items: [] });
  stubServer.setResponse("getProfile", {
    id: testAccount.id,
    displayName: testAccount.displayName,
    institution: "Riverside University",
    bio: null,
    isPublic: true,
    postCount: 0,
    followerCount: 1,
    followingCount: 0,
    isFollowed: false,
  });
  await renderApp(App);
  await pressButton("Open menu");
  await pressButton("Profile");
}

test("a like is shown before the server responds", async () => {
  stubServer.setResponse("likePost", () => new Promise(() => {}));
  await openPost();

  await pressButton(/^Like/, "checkbox");

  expect(
    await screen.findByRole("checkbox", { name: "Like, 49 likes" }),
  ).toBeChecked();
});

test("a failed like is rolled back", async () => {
  stubServer.setNetworkError("likePost");
  await openPost();

  await pressButton(/^Like/, "checkbox");

  await screen.findByText("Can't reach server");
  expect(
    await screen.findByRole("checkbox", { name: "Like, 48 likes" }),
  ).not.toBeChecked();
});

test("an import sends only the selected questions", async () => {
  stubServer.setResponse("importPost", { items: [bankQuestion] });
  await openPost();

  await pressButton(/Which organelle/, "checkbox");
  await pressButton("Import to my bank");

  await screen.findByText("1 question added to your bank");
  expect(stubServer.getRequests("importPost")[0].body).toEqual({
    questionIds: [questions[1].id],
  });
});

test("a failed comment keeps its text", async () => {
  stubServer.setNetworkError("createComment");
  await writeComment("Thanks!");

  await pressButton("Post comment");

  await screen.findByText("Can't reach server");
  expect(screen.getByLabelText("Write a comment")).toHaveDisplayValue(
    "Thanks!",
  );
});

test("leaving a post with an unsent comment asks for confirmation", async () => {
  await writeComment("Thanks!");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("the profile editor starts from the stored profile", async () => {
  await openOwnProfile();

  await pressButton("Edit profile");

  expect(
    await screen.findByLabelText("Institution (optional)"),
  ).toHaveDisplayValue("Riverside University");
});

test("the follower count opens the follower list", async () => {
  stubServer.setResponse("listFollowers", { items: [author] });
  await openOwnProfile();

  await pressButton(/Follower$/);

  expect(await screen.findByText(author.displayName)).toBeOnTheScreen();
});

test("the own profile's menu opens the blocked profiles", async () => {
  stubServer.setResponse("listBlockedProfiles", { items: [author] });
  await openOwnProfile();

  await pressButton("More actions");
  await pressButton("Blocked people");

  expect(
    await screen.findByRole("button", { name: "Unblock Mei Tanaka" }),
  ).toBeOnTheScreen();
});
