import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createBatchQueue } from "../../src/lib/batchQueue.js";

test("items enqueued while a batch is in flight form one batch", async () => {
  const events = new EventEmitter();
  const released = once(events, "release");
  const batches = [];
  const enqueue = createBatchQueue(async (items) => {
    batches.push(items);
    events.emit("start");
    await released;
    return items;
  });

  const results = [enqueue(1)];
  await once(events, "start");
  results.push(enqueue(2));
  await setImmediate();
  results.push(enqueue(3));
  events.emit("release");
  await Promise.all(results);

  assert.deepEqual(batches, [[1], [2, 3]]);
});

test("an Error result rejects only its own item", async () => {
  const enqueue = createBatchQueue(async (items) =>
    items.map((item) => (item < 0 ? new RangeError() : item)),
  );

  const results = await Promise.allSettled([enqueue(-1), enqueue(1)]);

  assert.deepEqual(
    results.map((result) => result.status),
    ["rejected", "fulfilled"],
  );
});

test("a rejected batch does not block the next batch", async () => {
  const enqueue = createBatchQueue(async (items) => {
    if (items.includes(-1)) throw new RangeError();
    return items;
  });
  await assert.rejects(enqueue(-1), RangeError);

  assert.equal(await enqueue(1), 1);
});
