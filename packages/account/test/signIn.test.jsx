import App from "@rostrum/instructor/App";
import { TAB_ROLE } from "@rostrum/ui";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  renderApp,
  stubServer,
  testAccount,
} from "../../../dev/jest/screenTest";

async function submitSignIn() {
  await renderApp(App, { isSignedIn: false });
  await fireEvent.changeText(
    await screen.findByLabelText("Email"),
    testAccount.email,
  );
  await fireEvent.changeText(
    screen.getByLabelText("Password"),
    "correct-horse",
  );
  await fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

test("valid credentials open the Classes tab", async () => {
  stubServer.setResponse("signIn", {
    authToken: "token",
    account: testAccount,
  });

  await submitSignIn();

  expect(await screen.findByRole(TAB_ROLE, { name: "Classes" })).toBeSelected();
});

test("invalid credentials show an inline error", async () => {
  stubServer.setError("signIn", 401, "invalid_credentials");

  await submitSignIn();

  expect(await screen.findByText("Wrong email or password")).toBeOnTheScreen();
});

test("a network error keeps the typed email", async () => {
  stubServer.setNetworkError("signIn");

  await submitSignIn();

  await screen.findByText("Can't reach server");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(testAccount.email);
});
