import { randomUUID } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { CLASS_ID } from "../../../../dev/jest/runFixtures";
import {
  emitEvent,
  pressButton,
  renderApp,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { buildEnrollment } from "../buildEnrollment";

async function renderEnrollment(overrides, attendanceRecords = []) {
  stubServer.setResponse("listEnrollments", {
    items: [buildEnrollment(overrides)],
  });
  stubServer.setResponse("listOwnAttendance", { items: attendanceRecords });
  await renderApp(App);
  await screen.findByText("Biology 101");
}

test("a class code of 5 characters is refused without a request", async () => {
  await renderEnrollment();
  await pressButton("Join a class");
  await fireEvent.changeText(
    await screen.findByLabelText("Class code"),
    "K7M4Q",
  );

  await pressButton("Join class");

  await screen.findByText("Enter the 6-character class code");
  expect(stubServer.getRequests("joinClass")).toEqual([]);
});

test("the live card warns of a late status after lateAt", async () => {
  const lateAt = new Date(Date.now() - 1000).toISOString();

  await renderEnrollment({
    liveSession: {
      id: randomUUID(),
      mode: "hybrid",
      lateAt,
      status: null,
      hasPendingCheckIn: false,
    },
  });

  expect(screen.getByText(/You'll be marked late/)).toBeOnTheScreen();
});

test("the class screen lists the student's attendance records", async () => {
  await renderEnrollment({}, [
    {
      sessionId: randomUUID(),
      startedAt: "2027-01-04T09:00:00.000Z",
      status: "excused",
      method: "manual",
      checkedInAt: null,
    },
  ]);

  await pressButton(/^Biology 101/);

  expect(await screen.findByText("Excused")).toBeOnTheScreen();
});

test("undoing a link opens the join form", async () => {
  stubServer.setResponse("undoEnrollmentLink");
  await renderEnrollment();
  await pressButton(/^Biology 101/);

  await pressButton("Not you?");
  await pressButton("Leave class");

  expect(await screen.findByLabelText("Class code")).toBeOnTheScreen();
});

test("a pending student can withdraw the request", async () => {
  stubServer.setResponse("withdrawEnrollmentRequest");
  await renderEnrollment({
    status: "pending",
    initials: null,
    canUndoLink: false,
  });
  await pressButton(/^Biology 101/);

  await pressButton("Withdraw request");
  await pressButton("Withdraw");

  expect(await screen.findByText("Request withdrawn")).toBeOnTheScreen();
});

test("a removal is reported after enrollment:update", async () => {
  await renderEnrollment();

  stubServer.setResponse("listEnrollments", { items: [] });
  await emitEvent(CLASS_ID, "enrollment:update", { classId: CLASS_ID });

  expect(
    await screen.findByText("You're no longer in Biology 101"),
  ).toBeOnTheScreen();
});

test("a removal is reported after a failed attempt to leave", async () => {
  stubServer.setError("undoEnrollmentLink", 409, "link_in_use");
  await renderEnrollment();
  await pressButton(/^Biology 101/);
  await pressButton("Not you?");
  await pressButton("Leave class");
  await screen.findByText(/^You've already checked in/);
  stubServer.setResponse("listEnrollments", { items: [] });

  await emitEvent(CLASS_ID, "enrollment:update", { classId: CLASS_ID });

  expect(
    await screen.findByText("You're no longer in Biology 101"),
  ).toBeOnTheScreen();
});
