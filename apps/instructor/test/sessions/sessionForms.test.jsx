import { fireEvent, screen } from "@testing-library/react-native";
import {
  pressButton,
  renderApp,
  setOnline,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { openLiveSession, session, stubSession } from "./sessionFixtures";

async function openSessionStart() {
  stubSession({ isLive: false });
  await renderApp(App);
  await pressButton("Start a session");
  await screen.findByText("Mode");
}

/** Resolves with the `DatePicker` mock. */
async function openPastSession({ timeZone } = {}) {
  const DatePicker = jest.fn(() => null);
  stubSession({ isLive: false, timeZone });
  stubServer.setResponse("listSessions", { items: [] });
  await renderApp(App, { services: { DatePicker } });
  await pressButton(/^Biology 101/);
  await pressButton("Sessions", "radio");
  await pressButton("Record a past session");
  await screen.findByText("When was it?");
  return DatePicker;
}

test("the start form submits the class's default mode and a threshold of 10", async () => {
  stubServer.setResponse("startSession", session);
  await openSessionStart();

  await pressButton("Start session");

  await screen.findByLabelText("Check-in QR code");
  expect(stubServer.getRequests("startSession")).toMatchObject([
    { body: { mode: "hybrid", lateAfterMin: 10 } },
  ]);
});

test("session_already_live opens that session", async () => {
  stubServer.setError("startSession", 409, "session_already_live", {
    sessionId: session.id,
  });
  await openSessionStart();

  await pressButton("Start session");

  expect(await screen.findByLabelText("Check-in QR code")).toBeOnTheScreen();
});

test("Start session is disabled offline", async () => {
  await openSessionStart();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Start session" })).toBeDisabled();
});

test("the settings form rejects a fractional threshold", async () => {
  stubSession({ isLive: true });
  await openLiveSession();
  await pressButton("Session settings");

  await fireEvent.changeText(
    await screen.findByLabelText("Late after (minutes)"),
    "2.5",
  );
  await pressButton("Save");

  expect(
    await screen.findByText("Enter a whole number from 0 to 720"),
  ).toBeOnTheScreen();
});

test("the past session pickers use the class's time zone", async () => {
  const DatePicker = await openPastSession({ timeZone: "Asia/Tokyo" });

  expect(DatePicker.mock.calls.slice(-2).map(([props]) => props)).toMatchObject(
    [
      { mode: "date", timeZone: "Asia/Tokyo" },
      { mode: "time", timeZone: "Asia/Tokyo" },
    ],
  );
});

test("the past session form shows start_in_future", async () => {
  stubServer.setError("recordPastSession", 400, "start_in_future");
  await openPastSession();

  await pressButton("Record session");

  expect(
    await screen.findByText("Choose a time that has already passed"),
  ).toBeOnTheScreen();
});
