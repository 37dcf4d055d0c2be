import { getReasons, parseText, readFixture } from "./parseText";

const parseCsv = (...lines) => parseText("questions.csv", lines.join("\n"));

test("the sample file yields all five question types", () => {
  expect(parseCsv(readFixture("questions.csv")).rows).toMatchObject([
    { type: "single", correct: [1], tags: ["cells"] },
    { type: "multiple", correct: [0, 2, 3], tags: ["cells", "plants"] },
    { type: "true_false", correct: [1] },
    { type: "short_text", acceptedAnswers: ["Darwin", "Charles Darwin"] },
    { type: "rating" },
    { type: "single", choices: ["22", "23", "46", "92"], correct: [1] },
  ]);
});

test.each([
  ["a lowercase letter", "Q,x,y,z,b", { type: "single", correct: [1] }],
  ["several letters", "Q,x,y,z,A;C", { type: "multiple", correct: [0, 2] }],
  ["a choice's text", 'Q,x,"y, z",w,"Y, Z"', { type: "single", correct: [1] }],
  [
    "text that differs from another choice only in case",
    "Q,AA,Aa,aa,Aa",
    { correct: [1] },
  ],
  ["a number under lettered columns", "Q,3,1,2,1", { correct: [1] }],
  ["a column title", "Q,C,Java,Go,Choice C", { correct: [2] }],
  [
    "a letter after an empty choice",
    "Q,x,,z,C",
    { choices: ["x", "z"], correct: [1] },
  ],
  ["TRUE without choices", "Q,,,,TRUE", { type: "true_false", correct: [0] }],
  [
    "F without choices",
    "Q,,,,F",
    { type: "short_text", acceptedAnswers: ["F"] },
  ],
  ["an empty cell", "Q,x,y,z,", { type: "single", correct: [] }],
])("the key can be %s", (description, line, expected) => {
  expect(parseCsv("Question,A,B,C,Correct", line).rows).toMatchObject([
    expected,
  ]);
});

test("a number selects a numbered choice column", () => {
  expect(
    parseCsv("Prompt,Option 1,Option 2,Answer", "Q,x,y,2").rows,
  ).toMatchObject([{ correct: [1] }]);
});

test.each([
  ["Q,,C,Java,Go,C", "key_ambiguous"],
  ["Q,,x,y,z,D", "key_out_of_range"],
  ["Q,true/false,,,,maybe", "key_out_of_range"],
  ["Q,essay,,,,", "unknown_type"],
  ["Total: 6,,,,,", "type_missing"],
  ["Q,multiple choice,,,,B", "too_few_choices"],
  ["Q,,x,1,000,z,B", "extra_cells"],
])("row %j is unsupported as %s", (line, reason) => {
  expect(getReasons(parseCsv("Question,Type,A,B,C,Correct", line))).toEqual([
    [2, reason],
  ]);
});

test("lineNumber counts title rows, blank lines and line breaks in cells", () => {
  const { rows } = parseCsv(
    "Questions",
    "",
    "Question;Correct",
    '"One\nmore";x',
    "",
    "Two;y",
  );

  expect(rows.map((row) => row.lineNumber)).toEqual([4, 7]);
});

test("choices are ordered by their column labels", () => {
  expect(parseCsv("Correct,B,A,Question", "A,y,x,Q").rows).toMatchObject([
    { choices: ["x", "y"], correct: [0] },
  ]);
});

test("unknown column titles are reported", () => {
  expect(parseCsv("Question,Points,Correct", "Q,2,x").ignoredColumns).toEqual([
    "Points",
  ]);
});

test.each([
  ["Name,Email\nAda,a@example.edu", "question_column_missing"],
  ["Question,Answer,Correct\nQ,x,y", "question_column_repeated"],
  ['Question,Correct\n"Q,x\nR,y', "unmatched_quote"],
  ["Question,Correct", "no_questions_found"],
  ["", "no_questions_found"],
])("file %j throws %s", (text, code) => {
  expect(() => parseCsv(text)).toThrow(expect.objectContaining({ code }));
});
