import { initializeTranslations } from "@rostrum/account/utils/initializeTranslations";
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from "@testing-library/react-native";
import {
  ErrorBoundary,
  Notice,
  Screen,
  Text,
  theme,
  useForm,
  useSearch,
} from "..";

initializeTranslations({});

function renderForm(onSubmit = jest.fn()) {
  return renderHook(
    ({ name }) => useForm({ initialValues: { name }, onSubmit }),
    { initialProps: { name: "cached" } },
  );
}

test("useForm ignores a submit during another submit", async () => {
  const handleSubmit = jest.fn(() => new Promise(setImmediate));
  const { result } = await renderForm(handleSubmit);

  await act(() =>
    Promise.all([result.current.submitForm(), result.current.submitForm()]),
  );

  expect(handleSubmit).toHaveBeenCalledTimes(1);
});

test("useForm adopts new initial values while the form is unchanged", async () => {
  const { result, rerender } = await renderForm();

  await rerender({ name: "refetched" });

  expect(result.current.values.name).toBe("refetched");
});

test("useForm keeps typed values when the initial values change", async () => {
  const { result, rerender } = await renderForm();
  await act(() => result.current.setFieldValue("name", "typed"));

  await rerender({ name: "refetched" });

  expect(result.current.values.name).toBe("typed");
});

test("useSearch ignores case, diacritics and word order", async () => {
  const names = ["Bao Nguyễn", "Bao Martin"];
  const { result } = await renderHook(() => useSearch(names, String));

  await act(() => result.current.setSearchText("nguyen BAO"));

  expect(result.current.results).toEqual(["Bao Nguyễn"]);
});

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
