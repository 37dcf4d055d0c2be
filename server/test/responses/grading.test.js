import assert from "node:assert/strict";
import { test } from "node:test";
import { normalizeText } from "../../src/modules/responses/grading.js";

for (const [answer, acceptedAnswer, isMatchExpected] of [
  [" Mitochondria. ", "mitochondria", true],
  ["golgi \t apparatus", "Golgi apparatus", true],
  ["cafe\u0301", "caf\u00e9", true],
  ["STRASSE", "Straße", true],
  ["Ohm’s law", "Ohm's law", true],
  ["-5", "5", false],
  ["C++", "C", false],
  ["3.14", "314", false],
  ["cafe", "caf\u00e9", false],
]) {
  test(`normalizeText ${isMatchExpected ? "equates" : "distinguishes"} "${answer}" and "${acceptedAnswer}"`, () => {
    assert.equal(
      normalizeText(answer) === normalizeText(acceptedAnswer),
      isMatchExpected,
    );
  });
}
