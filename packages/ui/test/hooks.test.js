import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, TextInput } from "react-native";
import { useForm } from "../hooks/useForm";
import { useScrollToFocusedInput } from "../hooks/useScrollToFocusedInput";
import { useSearch } from "../hooks/useSearch";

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

describe("useScrollToFocusedInput", () => {
  const INPUT_TOP = 500;
  const INPUT_HEIGHT = 68;
  const scrollTo = jest.fn();
  let scrollProps;

  function setViewportHeight(height) {
    scrollProps.onLayout({ nativeEvent: { layout: { height } } });
  }

  function showKeyboard() {
    DeviceEventEmitter.emit("keyboardDidShow", {});
  }

  beforeEach(async () => {
    DeviceEventEmitter.emit("keyboardDidHide", {});
    scrollTo.mockClear();
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
      measureLayout: (ancestor, onSuccess) =>
        onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
    });
    const { result } = await renderHook(useScrollToFocusedInput);
    scrollProps = result.current;
    scrollProps.ref.current = { scrollTo, getInnerViewRef: jest.fn() };
    setViewportHeight(700);
  });

  test("scrolls when the viewport shrinks before keyboardDidShow, as on iOS", () => {
    setViewportHeight(400);
    showKeyboard();

    expect(scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
  });

  test("scrolls when the viewport shrinks after keyboardDidShow, as on Android", () => {
    showKeyboard();
    setViewportHeight(400);

    expect(scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
  });

  test("does not scroll to an input that is already visible", () => {
    scrollProps.onScroll({ nativeEvent: { contentOffset: { y: 250 } } });

    setViewportHeight(400);
    showKeyboard();

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
