import { TAB_ROLE } from "@rostrum/ui";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { AppState, Linking, Platform } from "react-native";
import {
  pressButton,
  renderApp,
  stubServer,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { scanner } from "../../services/scanner";

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    Camera: {
      getCameraPermissionsAsync: jest.fn(),
      requestCameraPermissionsAsync: jest.fn(),
    },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED, canAskAgain: false };

const confirmation = {
  status: "present",
  checkedInAt: "2027-01-11T10:04:00.000Z",
  sessionId: "00000000-0000-4000-8000-0000000000e1",
  classId: "00000000-0000-4000-8000-0000000000c1",
  className: "Biology 101",
};

const createPayload = (windowIndex) =>
  `${confirmation.sessionId}.${windowIndex}.signature`;

async function openScanner(permission = GRANTED) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  const services = await renderApp(App, { services: { scanner } });
  await pressButton("Scan");
  return services;
}

/** Delivers every callback before the next render, as the camera can. */
async function scanCodes(...texts) {
  const { onBarcodeScanned } = (await screen.findByTestId("camera")).props;
  await act(async () =>
    texts.forEach((data) => onBarcodeScanned({ type: "qr", data })),
  );
}

beforeEach(() => stubServer.setResponse("createCheckIn", confirmation));

test("repeated camera callbacks send one request", async () => {
  await openScanner();

  await scanCodes(createPayload(1), createPayload(1), createPayload(2));

  await screen.findByText("Checked in");
  expect(stubServer.getRequests("createCheckIn")).toHaveLength(1);
});

test("a check-in plays the success haptic", async () => {
  const { haptics } = await openScanner();

  await scanCodes(createPayload(1));

  await screen.findByText("Biology 101");
  expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test("after qr_expired only a new payload is sent", async () => {
  stubServer.setError("createCheckIn", 410, "qr_expired");
  await openScanner();
  await scanCodes(createPayload(1));
  await screen.findByText(/That code has expired/);
  stubServer.setResponse("createCheckIn", confirmation);

  await scanCodes(createPayload(1), createPayload(2));

  await screen.findByText("Checked in");
  const sentPayloads = stubServer
    .getRequests("createCheckIn")
    .map(({ body }) => body.qrPayload);
  expect(sentPayloads).toEqual([createPayload(1), createPayload(2)]);
});

test("the text of a foreign QR code is not sent", async () => {
  await openScanner();

  await scanCodes("WIFI:S:Home;T:WPA;P:secret;;");

  await screen.findByText(/not a Rostrum code/);
  expect(stubServer.getRequests("createCheckIn")).toEqual([]);
});

test("leaving the tab unmounts the camera", async () => {
  await openScanner();
  await screen.findByTestId("camera");

  await pressButton("Classes", TAB_ROLE);

  expect(
    screen.queryByTestId("camera", { includeHiddenElements: true }),
  ).toBeNull();
});

test("Zoom in scales the camera's zoom for the platform", async () => {
  await openScanner();

  await pressButton("Zoom in");

  expect(screen.getByTestId("camera")).toHaveProp(
    "zoom",
    Platform.OS === "ios" ? 0.125 : 0.25,
  );
});

test("a denied permission can be requested again", async () => {
  await openScanner(DENIED);
  await screen.findByLabelText("6-digit code");
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);

  await pressButton("Allow the camera");

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("a permission granted in Settings starts the camera on return", async () => {
  AppState.addEventListener.mockClear();
  Camera.getCameraPermissionsAsync.mockResolvedValue(BLOCKED);
  Linking.openSettings.mockImplementation(async () =>
    Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED),
  );
  await openScanner(BLOCKED);
  await pressButton("Turn on the camera in Settings");

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener("active"),
    ),
  );

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("the sixth digit of a pasted code submits it", async () => {
  await openScanner();
  await pressButton("Type the 6-digit code");

  await fireEvent.changeText(
    await screen.findByLabelText("6-digit code"),
    "482 916",
  );

  await screen.findByText("Checked in");
  expect(stubServer.getRequests("createCheckIn")).toMatchObject([
    { body: { fallbackCode: "482916" } },
  ]);
});
