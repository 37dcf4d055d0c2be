import { TAB_ROLE } from "@rostrum/ui";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import {
  activitySummary,
  bankQuestion,
  questionContent,
} from "./libraryFixtures";

const questionDetail = { ...bankQuestion, activities: [], sourcePost: null };

async function openLibrary(services) {
  stubServer.setResponse("listQuestions", {
    items: [bankQuestion],
    totalCount: 1,
  });
  stubServer.setResponse("getQuestion", questionDetail);
  await renderApp(App, { services });
  await pressButton("Library", TAB_ROLE);
}

async function openActivity(overrides, services) {
  const activity = {
    ...activitySummary,
    role: "owner",
    isPostOutdated: false,
    questions: [questionContent],
    ...overrides,
  };
  stubServer.setResponse("listActivities", { items: [activitySummary] });
  stubServer.setResponse("getActivity", activity);
  await openLibrary(services);
  await pressButton("Activities", "radio");
  await fireEvent.press(await screen.findByText(activity.title));
  await screen.findByText(/seconds per question/);
  return activity;
}

test("a bank card shows the question's tags and usage", async () => {
  await openLibrary();

  expect(
    await screen.findByText("#cells · used 3 times · 68% correct"),
  ).toBeOnTheScreen();
});

test("removing an earlier choice keeps the key on the same text", async () => {
  stubServer.setResponse("updateQuestion", questionDetail);
  await openLibrary();
  await fireEvent.press(await screen.findByText(bankQuestion.prompt));

  await pressButton("Remove choice A");
  await pressButton("Save question");

  await screen.findByText("Question saved");
  expect(stubServer.getRequests("updateQuestion")[0].body).toMatchObject({
    choices: ["Mitochondrion", "Lysosome"],
    correct: [0],
  });
});

test("a save that is retried after a network error sends the same question", async () => {
  stubServer.setNetworkError("createQuestion");
  await openLibrary();
  await pressButton("Add a question");
  await pressButton("Rating", "radio");
  await fireEvent.changeText(
    screen.getByLabelText("Question"),
    "How clear was it?",
  );
  await pressButton("Save question");
  await screen.findByText("Can't reach server");

  stubServer.setResponse("createQuestion", questionDetail);
  stubServer.setResponse("updateQuestion", questionDetail);
  await pressButton("Save question");

  await screen.findByText("Question saved");
  const [firstRequest, secondRequest] =
    stubServer.getRequests("createQuestion");
  expect(secondRequest.body).toMatchObject({
    id: firstRequest.body.id,
    prompt: "How clear was it?",
  });
});

test("the picker adds a bank question to a new activity", async () => {
  stubServer.setResponse("listActivities", { items: [] });
  await openLibrary();
  await pressButton("Activities", "radio");
  await pressButton("New activity");

  await pressButton("From bank");
  await pressButton(/Which organelle/, "checkbox");
  await pressButton("Add 1 question");

  expect(
    await screen.findByText(`1. ${bankQuestion.prompt}`),
  ).toBeOnTheScreen();
});

test("editing only a question leaves the activity editor with nothing to discard", async () => {
  const prompt = "Which organelle makes ATP?";
  const activity = await openActivity();
  await pressButton("Edit activity");
  await pressButton("Edit question 1");
  await fireEvent.changeText(await screen.findByLabelText("Question"), prompt);
  stubServer.setResponse("updateQuestion", { ...questionDetail, prompt });
  stubServer.setResponse("getActivity", {
    ...activity,
    questions: [{ ...questionContent, prompt }],
  });
  await pressButton("Save question");
  await screen.findByText(`1. ${prompt}`);
  await screen.findByText(prompt, { includeHiddenElements: true });

  await pressButton("Back");

  expect(await screen.findByText(prompt)).toBeOnTheScreen();
});

test("a public draft is not published before the answer key warning is confirmed", async () => {
  await openActivity({
    classId: null,
    className: null,
    visibility: "public",
    category: "biology",
  });

  await pressButton("Publish");

  await screen.findByText("Publish with answer keys?");
  expect(stubServer.getRequests("publishActivity")).toEqual([]);
});

test("making a published activity public creates its post", async () => {
  const activity = await openActivity({
    state: "published",
    category: "biology",
  });
  stubServer.setResponse("updateActivity", {
    ...activity,
    visibility: "public",
  });
  stubServer.setResponse("createPost", () => new Promise(() => {}));
  await pressButton("Edit activity");
  await pressButton(/^Public to the community/, "switch");

  await pressButton("Save");
  await pressButton("Make public");

  await waitFor(() =>
    expect(stubServer.getRequests("createPost")).toMatchObject([
      { body: { activityId: activity.id, category: "biology" } },
    ]),
  );
});

test("the shared link opens the activity in the student app", async () => {
  const sharing = { shareText: jest.fn().mockResolvedValue() };
  const activity = await openActivity({ state: "published" }, { sharing });

  await pressButton(/Share link with students/);

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${stubServer.url}/activities/${activity.id}`),
  );
});

test("an assistant gets no editing or community controls", async () => {
  await openActivity({ state: "published", role: "assistant" });

  expect(
    screen.queryAllByRole("button", {
      name: /Edit activity|More actions|community/,
    }),
  ).toEqual([]);
});

test("a question file over 10 MB is refused with the 2 MB limit of question files", async () => {
  const file = { name: "bank.txt", size: 11 * 1024 * 1024 };
  await openLibrary({ files: { pickFile: async () => file } });

  await pressButton("Import questions");
  await pressButton("Choose file");

  expect(await screen.findByText(/^This file is over/)).toHaveTextContent(
    /over 2 MB/,
  );
});

test("the import preview merges the parser's and the server's rejections in line order", async () => {
  const bytes = Uint8Array.from(Buffer.from("Twice {=a ~a}\n\nExplain. {}"));
  stubServer.setResponse("previewQuestionImport", {
    validRows: [],
    duplicateRows: [],
    rejectedRows: [
      { lineNumber: 1, prompt: "Twice", reason: "choice_repeated" },
    ],
  });
  await openLibrary({
    files: {
      pickFile: async () => ({
        name: "week3.txt",
        size: bytes.length,
        readBytes: async () => bytes,
      }),
    },
  });

  await pressButton("Import questions");
  await pressButton("Choose file");

  const reasons = await screen.findAllByText(/are the same|aren't supported/);
  expect(reasons.map((reason) => reason.props.children)).toEqual([
    "Two choices are the same",
    "Essay questions aren't supported",
  ]);
});
