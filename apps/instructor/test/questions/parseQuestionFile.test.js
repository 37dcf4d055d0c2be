import fc from "fast-check";
import Papa from "papaparse";
import locale from "../../locales/en/questions.json";
import { FileError } from "../../utils/FileError";
import { parseQuestionFile } from "../../utils/questions/parseQuestionFile";
import { QUESTION_TYPES } from "../../utils/questions/questionTypes";
import { parseText, readFixture } from "./parseText";

const FIXTURE_NAMES = ["questions.csv", "aiken.txt", "gift.txt"];
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

test.each(FIXTURE_NAMES)(
  "%s parses the same with a byte order mark and CRLF",
  (name) => {
    const text = readFixture(name);

    expect(parseText(name, `\uFEFF${text.replaceAll("\n", "\r\n")}`)).toEqual(
      parseText(name, text),
    );
  },
);

test.each(["latin1", "utf16le"])(
  "a file encoded as %s throws invalid_utf8",
  (encoding) => {
    const bytes = Uint8Array.from(Buffer.from("Café? {T}", encoding));

    expect(() => parseQuestionFile({ name: "a.txt", bytes })).toThrow(
      expect.objectContaining({ code: "invalid_utf8" }),
    );
  },
);

test("a file over 2 MB throws file_too_large", () => {
  const bytes = new Uint8Array(2 * 1024 * 1024 + 1);

  expect(() => parseQuestionFile({ name: "a.gift", bytes })).toThrow(
    expect.objectContaining({ code: "file_too_large" }),
  );
});

test("a NUL byte throws question_file_not_text", () => {
  expect(() => parseText("a.txt", "Q\0 {T}")).toThrow(
    expect.objectContaining({ code: "question_file_not_text" }),
  );
});

test.each([
  ["a.csv", `Question,Correct\n${"Q,x\n".repeat(1001)}`],
  ["a.txt", "Q\nA. x\nB. y\nANSWER: A\n".repeat(1001)],
  ["a.gift", "Q {T}\n\n".repeat(1001)],
])("%s with 1,001 questions throws too_many_questions", (name, text) => {
  expect(() => parseText(name, text)).toThrow(
    expect.objectContaining({ code: "too_many_questions" }),
  );
});

const SYNTAX_TOKENS = [
  "{",
  "}",
  "=",
  "~",
  "#",
  "%",
  "::",
  "\\",
  "//",
  "->",
  "[html]",
  "<",
  '"',
  ",",
  "\n",
  "\n\n",
  "ANSWER:",
  "A. ",
];

const editsArbitrary = fc.array(
  fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(20),
    insertion: fc.oneof(
      fc.constantFrom(...SYNTAX_TOKENS),
      fc.string({ unit: "binary" }),
    ),
  }),
);

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

function parseRowsOrNone(name, text) {
  try {
    const { rows, unsupportedRows } = parseText(name, text);
    return [...rows, ...unsupportedRows];
  } catch (error) {
    if (error instanceof FileError) return [];
    throw error;
  }
}

function isWellFormedRow({ lineNumber, prompt, type, reason }) {
  return (
    lineNumber >= 1 &&
    typeof prompt === "string" &&
    (reason ? reason in locale.reasons : QUESTION_TYPES.includes(type))
  );
}

test.each(FIXTURE_NAMES)(
  "any corruption of %s yields well-formed rows or a FileError",
  (name) => {
    const fixture = readFixture(name);

    fc.assert(
      fc.property(editsArbitrary, (edits) => {
        const rows = parseRowsOrNone(name, edits.reduce(applyEdit, fixture));
        expect(rows.filter((row) => !isWellFormedRow(row))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

const textArbitrary = fc
  .string({ unit: fc.constantFrom(..."ab1é漢😀,;\"'{}=~#:\\<>&%/") })
  .map((text) => `x${text}x`);

const questionArbitrary = fc.record({
  prompt: textArbitrary,
  choices: fc.uniqueArray(textArbitrary, { minLength: 3, maxLength: 3 }),
  correct: fc.tuple(fc.nat(2)),
});

const escapeGift = (text) => text.replace(/[\\{}=~#:]/g, "\\$&");

test.each([
  [
    "a.csv",
    ({ prompt, choices, correct }) =>
      Papa.unparse([
        ["Question", "A", "B", "C", "Correct"],
        [prompt, ...choices, "ABC"[correct[0]]],
      ]),
  ],
  [
    "a.txt",
    ({ prompt, choices, correct }) =>
      [
        prompt,
        ...choices.map((choice, index) => `${"ABC"[index]}. ${choice}`),
        `ANSWER: ${"ABC"[correct[0]]}`,
      ].join("\n"),
  ],
  [
    "a.gift",
    ({ prompt, choices, correct }) =>
      `${escapeGift(prompt)} {${choices.map((choice, index) => (index === correct[0] ? "=" : "~") + escapeGift(choice)).join(" ")}}`,
  ],
])(
  "any question survives a round trip through %s",
  (name, serializeQuestion) => {
    fc.assert(
      fc.property(questionArbitrary, (question) => {
        expect(parseText(name, serializeQuestion(question)).rows).toMatchObject(
          [question],
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);
