/** Returns a function that lists the `rows` whose `getKey(row)` equals its argument. Rows without a key are omitted. */
export function createLookup(rows, getKey) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!key) continue;
    if (!rowsByKey.has(key)) rowsByKey.set(key, []);
    rowsByKey.get(key).push(row);
  }
  return (key) => rowsByKey.get(key) ?? [];
}
