import DataLoader from "dataloader";

/**
 * Returns `enqueue(item)`, which resolves with the item's result after `processBatch` settles.
 * One batch is in flight at a time; items that arrive meanwhile form the next batch.
 * `processBatch(items)` returns one result or `Error` per item, in the same order.
 */
export function createBatchQueue(processBatch) {
  let batchInFlight = Promise.resolve();

  const loader = new DataLoader(
    (items) => {
      const results = processBatch(items);
      batchInFlight = Promise.allSettled([results]);
      return results;
    },
    {
      cache: false,
      // setImmediate lets every request read in this event loop iteration join the batch.
      batchScheduleFn: (dispatch) =>
        batchInFlight.then(() => setImmediate(dispatch)),
    },
  );

  return (item) => loader.load(item);
}
