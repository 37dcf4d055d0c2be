import { renderHook } from "@testing-library/react-native";
import times from "lodash/times";
import { useBatchedCallback } from "../hooks/useBatchedCallback";

const VALUE_COUNT = 100;

jest.useFakeTimers();

/** Adds one value every 10 ms for one second, and resolves with the batches. */
async function collectBatches() {
  const batches = [];
  const processBatch = (values) => batches.push(values);
  const { result } = await renderHook(() =>
    useBatchedCallback(processBatch, 250),
  );
  for (const value of times(VALUE_COUNT)) {
    result.current(value);
    jest.advanceTimersByTime(10);
  }
  jest.runOnlyPendingTimers();
  return batches;
}

test("useBatchedCallback processes the first value at once and then one batch per interval", async () => {
  expect(await collectBatches()).toHaveLength(5);
});

test("useBatchedCallback delivers every value in order", async () => {
  expect((await collectBatches()).flat()).toEqual(times(VALUE_COUNT));
});
