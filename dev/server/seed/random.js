import { hash } from "node:crypto";

/** Returns a number in [0, 1) that depends only on `keys`, so every seeded database has the same figures. */
export function getRandomFraction(...keys) {
  return hash("sha256", keys.join(), "buffer").readUInt32BE() / 2 ** 32;
}

export function pickRandomItem(items, ...keys) {
  return items[Math.floor(getRandomFraction(...keys) * items.length)];
}
