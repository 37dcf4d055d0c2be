import { randomUUID } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  emitEvent,
  pressButton,
  renderApp,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { classRecord, openClass, stubClass } from "./classFixtures";

test("class:update refetches the class list", async () => {
  stubClass();
  await renderApp(App);
  await screen.findByText("Biology 101");

  stubClass({
    liveSession: {
      id: randomUUID(),
      startedAt: classRecord.createdAt,
      checkedInCount: 1,
    },
  });
  await emitEvent(classRecord.id, "class:update", { classId: classRecord.id });

  expect(await screen.findByText("1 / 2")).toBeOnTheScreen();
});

test("a retried class creation sends the same id", async () => {
  stubClass();
  stubServer.setNetworkError("createClass");
  await renderApp(App);
  await pressButton("New class");
  await fireEvent.changeText(
    await screen.findByLabelText("Class name"),
    "Genetics",
  );
  await pressButton("Create class");
  await screen.findByText("Can't reach server");

  stubServer.setResponse("createClass", classRecord);
  stubServer.setResponse("updateClass", classRecord);
  await pressButton("Create class");

  await screen.findByText("Class code");
  const [firstRequest, secondRequest] = stubServer.getRequests("createClass");
  expect(secondRequest.body.id).toEqual(expect.any(String));
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("sharing the class code passes it to the share sheet", async () => {
  const sharing = { shareText: jest.fn().mockResolvedValue() };
  await openClass({}, { sharing });

  await pressButton("Share class code");

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(classRecord.joinCode),
  );
});

test("deleting a class with sessions requires its name", async () => {
  await openClass({ sessionCount: 3 });
  await pressButton("Edit class");

  await pressButton("Delete class");

  expect(await screen.findByRole("button", { name: "Delete" })).toBeDisabled();
});

test("the delete dialog says that deletion is permanent without cloud backup", async () => {
  await openClass({ hasCloudBackup: false });
  await pressButton("Edit class");

  await pressButton("Delete class");

  expect(await screen.findByText(/can't be undone/)).toBeOnTheScreen();
});

test("an assistant sees no control that edits the class or roster", async () => {
  await openClass({ role: "assistant" });

  expect(
    screen.queryAllByRole("button", {
      name: /Edit class|Import roster|Add student/,
    }),
  ).toEqual([]);
});

test("Recently deleted lists a restorable class", async () => {
  const { id, term, createdAt } = classRecord;
  stubServer.setResponse("listClasses", { items: [] });
  stubServer.setResponse("listDeletedClasses", {
    items: [
      {
        id,
        name: "Genetics",
        term,
        studentCount: 30,
        sessionCount: 4,
        deletedAt: createdAt,
        restorableUntil: createdAt,
      },
    ],
  });
  await renderApp(App);

  await pressButton("Open menu");
  await pressButton("Archived classes");
  await pressButton("Recently deleted");

  expect(
    await screen.findByRole("button", { name: "Restore Genetics" }),
  ).toBeOnTheScreen();
});

test("Assistants shows an open invite's code", async () => {
  stubServer.setResponse("listAssistants", {
    items: [],
    invites: [
      { id: randomUUID(), code: "WM4QK7MW", expiresAt: classRecord.createdAt },
    ],
  });
  await openClass();

  await pressButton("More actions");
  await pressButton("Assistants");

  expect(await screen.findByText("WM4QK7MW")).toBeOnTheScreen();
});

test("a refused invite code shows an inline error", async () => {
  stubClass();
  stubServer.setError("redeemAssistantInvite", 404, "invite_not_found");
  await renderApp(App);
  await pressButton("Join as an assistant");
  await fireEvent.changeText(
    await screen.findByLabelText("Invite code"),
    "WM4Q K7MW",
  );

  await pressButton("Join class");

  expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
});
