import { getSingleChoiceType } from "./importRows.js";

const CHOICE_PATTERN = /^([a-z])(?:\)\s*|\.\s+)(.*)$/i;
const ANSWER_PATTERN = /^answer\s*:(.*)$/i;
const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Groups lines into `{ lineNumber, promptLines, choices, answer }`. Blank lines between questions are optional. */
function groupLines(lines) {
  const groups = [];
  lines.forEach((line, index) => {
    if (line === "") return;
    const group = groups.at(-1);
    const isUnanswered = group !== undefined && group.answer === undefined;
    const answerMatch = line.match(ANSWER_PATTERN);
    const choiceMatch = line.match(CHOICE_PATTERN);

    if (isUnanswered && answerMatch) {
      group.answer = answerMatch[1];
    } else if (isUnanswered && choiceMatch) {
      group.choices.push({
        letter: choiceMatch[1].toUpperCase(),
        text: choiceMatch[2],
      });
    } else if (
      isUnanswered &&
      group.choices.length === 0 &&
      lines[index - 1] !== ""
    ) {
      group.promptLines.push(line);
    } else {
      groups.push({ lineNumber: index + 1, promptLines: [line], choices: [] });
    }
  });
  return groups;
}

function getAnswerFields({ choices, answer }) {
  if (choices.length === 0) return { reason: "not_a_question" };
  const letters = choices.map((choice) => choice.letter);
  if (!LETTERS.startsWith(letters.join(""))) {
    return { reason: "choices_out_of_order" };
  }

  const keyLetters = answer?.toUpperCase().match(/[^\s,;.)]+/g);
  if (!keyLetters) return { reason: "answer_line_missing" };
  const correct = [...new Set(keyLetters)].map((letter) =>
    letters.indexOf(letter),
  );
  if (correct.includes(-1)) return { reason: "key_out_of_range" };

  const texts = choices.map((choice) => choice.text);
  return {
    type: correct.length > 1 ? "multiple" : getSingleChoiceType(texts),
    choices: texts,
    correct,
  };
}

/** @returns {import("./importRows.js").ImportRow[]} */
export function parseAiken(text) {
  const lines = text.split("\n").map((line) => line.trim());
  return groupLines(lines).map((group) => ({
    lineNumber: group.lineNumber,
    prompt: group.promptLines.join("\n"),
    ...getAnswerFields(group),
  }));
}
