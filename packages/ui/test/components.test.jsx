import { initializeTranslations } from "@rostrum/account/utils/initializeTranslations";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { ErrorBoundary, Notice, Screen, StatRow, Text, theme } from "..";

initializeTranslations({});

test("a danger Notice keeps its text color on a brand background", async () => {
  await render(
    <Screen background="brand">
      <Notice tone="danger" message="Wrong code" />
    </Screen>,
  );

  expect(screen.getByText("Wrong code")).toHaveStyle({
    color: theme.colors.danger,
  });
});

test("ErrorBoundary mounts its children again after a restart", async () => {
  console.error.mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error("Render failed.");
  });
  await render(
    <ErrorBoundary
      onReset={() => Child.mockReturnValue(<Text>Recovered</Text>)}
    >
      <Child />
    </ErrorBoundary>,
  );

  await fireEvent.press(screen.getByRole("button", { name: "Start again" }));

  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
});

async function renderStat({ width, fontScale }) {
  await act(() =>
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } }),
  );
  await render(<StatRow stats={[{ label: "Attendance", value: "92%" }]} />);
  return screen.getByLabelText("Attendance: 92%");
}

test("StatRow gives each figure a line at 200% text size", async () => {
  expect(await renderStat({ width: 430, fontScale: 2 })).toHaveStyle({
    width: "100%",
  });
});

test("StatRow keeps its columns at 320 points", async () => {
  expect(await renderStat({ width: 320, fontScale: 1 })).toHaveStyle({
    flexGrow: 1,
  });
});
