import {
  AppRoot,
  initializeTranslations,
  RootNavigator,
} from "@rostrum/account";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, stubServer } from "../../../../dev/jest/screenTest";
import DisplayButton from "../../components/display/DisplayButton";
import { locales } from "../../locales";
import DisplaysScreen from "../../screens/display/DisplaysScreen";

const CLASS_ID = "00000000-0000-4000-8000-0000000000c1";
const display = {
  id: "00000000-0000-4000-8000-0000000000d1",
  pairedAt: "2027-01-11T10:00:00.000Z",
};
const screens = {
  Home: () => <DisplayButton classId={CLASS_ID} />,
  Displays: DisplaysScreen,
};

initializeTranslations(locales);

function TestApp({ services }) {
  return (
    <AppRoot services={services}>
      <RootNavigator screens={screens} />
    </AppRoot>
  );
}

async function openDisplaysScreen(items) {
  stubServer.setResponse("listDisplays", { items });
  await renderApp(TestApp);
  await fireEvent.press(
    await screen.findByRole("button", { name: "Projector display" }),
  );
}

test("the screen names the display page of the configured server", async () => {
  await openDisplaysScreen([]);

  expect(
    await screen.findByText(`${stubServer.url}/display`),
  ).toBeOnTheScreen();
});

test("a wrong pairing code shows a field error and keeps the input", async () => {
  stubServer.setError("pairDisplay", 422, "wrong_pairing_code");
  await openDisplaysScreen([display]);

  await fireEvent.changeText(
    await screen.findByLabelText("Pairing code"),
    "K7M4QX",
  );
  await fireEvent.press(screen.getByRole("button", { name: "Pair display" }));

  await screen.findByText(/^That code doesn't match/);
  expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("K7M4QX");
});
