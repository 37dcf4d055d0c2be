import { getReasons, parseText, readFixture } from "./parseText";

const parseTextFile = (text) => parseText("questions.txt", text);

describe("Aiken", () => {
  const VALID_QUESTION = "Last?\nA. x\nB. y\nANSWER: A";

  test("the sample file yields a single and a true_false question", () => {
    expect(parseTextFile(readFixture("aiken.txt")).rows).toMatchObject([
      {
        lineNumber: 1,
        type: "single",
        choices: ["Ribosome", "Mitochondrion", "Golgi apparatus"],
        correct: [1],
      },
      {
        lineNumber: 7,
        type: "true_false",
        prompt: "Viruses are cells.",
        correct: [1],
      },
    ]);
  });

  test.each([
    [
      "a prompt that starts like a choice",
      "E. coli is a:\nA. x\nB. y\nANSWER: A",
      { prompt: "E. coli is a:" },
    ],
    [
      "a prompt of two lines",
      "One\nTwo\nA. x\nB. y\nANSWER: A",
      { prompt: "One\nTwo" },
    ],
    ["lowercase letters", "Q\na) x\nb) y\nAnswer:b", { correct: [1] }],
    [
      "a blank line after every line",
      "Q\n\nA. x\n\nB. y\n\nANSWER: B",
      { choices: ["x", "y"] },
    ],
    [
      "several answers",
      "Q\nA. x\nB. y\nC. z\nANSWER: A, C",
      { type: "multiple", correct: [0, 2] },
    ],
  ])("%s is accepted", (description, text, expected) => {
    expect(parseTextFile(text).rows).toMatchObject([expected]);
  });

  test.each([
    ["Q\nA. x\nB. y", "answer_line_missing"],
    ["Q\nA. x\nC. y\nANSWER: A", "choices_out_of_order"],
    ["Q\nA. x\nB. y\nANSWER: C", "key_out_of_range"],
    ["Week 3 quiz\n", "not_a_question"],
  ])(
    "%j is unsupported as %s, without affecting the next question",
    (text, reason) => {
      const result = parseTextFile(`${text}\n${VALID_QUESTION}`);

      expect(getReasons(result)).toEqual([[1, reason]]);
      expect(result.rows).toMatchObject([{ prompt: "Last?" }]);
    },
  );
});

describe("GIFT", () => {
  test("the sample export yields its supported questions", () => {
    expect(parseTextFile(readFixture("gift.txt")).rows).toMatchObject([
      {
        type: "single",
        prompt: "Which organelle makes most of a cell's ATP?",
        choices: ["Ribosome", "Mitochondrion", "Lysosome"],
        correct: [1],
        tags: ["Cells", "midterm"],
      },
      {
        type: "multiple",
        prompt: "Select what plant cells have:",
        correct: [0, 2],
      },
      { type: "true_false", correct: [1] },
      { type: "short_text", acceptedAnswers: ["Darwin", "Charles Darwin"] },
    ]);
  });

  test.each([
    [
      "a missing word",
      "Water is {=wet ~dry} today.",
      { prompt: "Water is _____ today." },
    ],
    [
      "escaped characters",
      "Is \\{1\\} a set? {=a \\= b ~no}",
      { prompt: "Is {1} a set?", choices: ["a = b", "no"] },
    ],
    [
      "unescaped characters that Moodle accepts",
      "::T:1::Solve: x = 2 {=1:2 ~2:1}",
      { prompt: "Solve: x = 2", choices: ["1:2", "2:1"] },
    ],
    [
      "an exact number",
      "2 + 2? {#4}",
      { type: "short_text", acceptedAnswers: ["4"] },
    ],
    [
      "a number with a zero margin",
      "2 + 2? {#\n=%100%4:0#\n}",
      { acceptedAnswers: ["4"] },
    ],
    [
      "a superscript",
      "[html]10<sup>3</sup> mL of H<sub>2</sub>O &lt; 1 L{F}",
      { prompt: "10^3 mL of H2O < 1 L" },
    ],
    [
      "markup in plain text",
      "[plain]Is <img> a tag?{T}",
      { prompt: "Is <img> a tag?" },
    ],
    [
      "a comment between answers",
      "Q {\n=a\n// ~b\n~c\n}",
      { choices: ["a", "c"] },
    ],
  ])("%s is accepted", (description, text, expected) => {
    expect(parseTextFile(text).rows).toMatchObject([expected]);
  });

  test.each([
    ["Explain. {}", "essay"],
    ["Match. {=a -> 1 =b -> 2}", "matching"],
    ["Pi? {#3.14:0.01}", "numeric_range"],
    ["Name it. {=mito*}", "wildcard"],
    ["Name it. {=%50%half}", "partial_credit"],
    ['[html]<img src\\="a.png">Name it. {=a}', "media"],
    ["Read chapter 3.", "not_a_question"],
    ["Unclosed {=a ~b", "gift_syntax"],
    ["One {T}\nTwo {F}", "gift_syntax"],
  ])(
    "%j is unsupported as %s, without affecting the other questions",
    (text, reason) => {
      const result = parseTextFile(`First {T}\n\n${text}\n\nLast {F}`);

      expect(getReasons(result)).toEqual([[3, reason]]);
      expect(result.rows).toMatchObject([
        { prompt: "First" },
        { prompt: "Last" },
      ]);
    },
  );
});
