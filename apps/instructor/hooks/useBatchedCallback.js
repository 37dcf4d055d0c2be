import throttle from "lodash/throttle";
import { useEffect, useMemo } from "react";

function createBatcher(processBatch, intervalMs) {
  const values = [];
  const flushValues = throttle(
    () => processBatch(values.splice(0)),
    intervalMs,
  );
  return {
    addValue(value) {
      values.push(value);
      flushValues();
    },
    cancel: flushValues.cancel,
  };
}

/** Returns a function that collects values for `processBatch`, a stable function that runs at most once per `intervalMs`. */
export function useBatchedCallback(processBatch, intervalMs) {
  const batcher = useMemo(
    () => createBatcher(processBatch, intervalMs),
    [processBatch, intervalMs],
  );
  useEffect(() => batcher.cancel, [batcher]);
  return batcher.addValue;
}
