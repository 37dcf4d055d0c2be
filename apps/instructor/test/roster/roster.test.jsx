import { randomUUID } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  pressButton,
  setOnline,
  stubServer,
} from "../../../../dev/jest/screenTest";
import {
  classRecord,
  linkedStudent,
  openClass,
  studentWithAccount,
  unlinkedStudent,
} from "../classes/classFixtures";

async function openStudent() {
  stubServer.setResponse("getStudent", studentWithAccount);
  await openClass();
  await pressButton(/Amara Diallo/);
  await screen.findByText("Unlink account");
}

test("the roster search ignores diacritics", async () => {
  await openClass();

  await fireEvent.changeText(
    screen.getByLabelText("Search name or ID"),
    "nguyen",
  );

  expect(screen.getByText(/Nguyễn|Diallo/)).toHaveTextContent("Bao Nguyễn");
});

test("offline, a student's screen shows the cached roster row", async () => {
  await openClass();
  stubServer.setNetworkError("getStudent");
  await setOnline(false);

  await pressButton(/Amara Diallo/);

  expect(await screen.findByText("ID 0041872")).toBeOnTheScreen();
});

test("the student editor sends the chosen timeMultiplier", async () => {
  stubServer.setResponse("updateStudent", studentWithAccount);
  await openStudent();
  await pressButton("Edit student");

  await pressButton("1.5×", "radio");
  await pressButton("Save");

  await screen.findByText("Student saved");
  expect(stubServer.getRequests("updateStudent")[0].body.timeMultiplier).toBe(
    1.5,
  );
});

test("moving an account sends the chosen student as the target", async () => {
  stubServer.setResponse("moveStudentAccount", studentWithAccount);
  await openStudent();
  await pressButton("Move to another student");

  await pressButton(/Bao Nguyễn/);
  await pressButton("Move");

  await screen.findByText("Account moved");
  expect(stubServer.getRequests("moveStudentAccount")[0].body).toEqual({
    targetStudentId: unlinkedStudent.id,
  });
});

test("Removed students shows its empty state", async () => {
  await openClass();

  await pressButton("More actions");
  await pressButton("Removed students");

  expect(await screen.findByText("Nobody removed")).toBeOnTheScreen();
});

test("approving onto a linked row sends replaceLink after a confirmation", async () => {
  const { id, externalId, name, status, accountId } = linkedStudent;
  const request = {
    id: randomUUID(),
    accountId: randomUUID(),
    name: "Ama Diallo",
    email: "ama@example.com",
    externalId,
    reason: "row_linked",
    matches: [{ id, externalId, name, status, accountId }],
    checkInCount: 0,
    createdAt: classRecord.createdAt,
  };
  stubServer.setResponse("listEnrollmentRequests", { items: [request] });
  stubServer.setResponse("approveEnrollmentRequest", studentWithAccount);
  await openClass({ pendingCount: 1 });
  await pressButton("Review");
  await pressButton("Review Ama Diallo");

  await pressButton(/Amara Diallo/, "radio");
  await pressButton("Approve");
  await pressButton("Replace");

  await screen.findByText("Amara Diallo is in the class");
  expect(stubServer.getRequests("approveEnrollmentRequest")[0].body).toEqual({
    studentId: id,
    replaceLink: true,
  });
});
