import { createElement } from "./dom.js";
import { formatPercent, joinDetails } from "./format.js";

const CHOICE_LETTERS = "ABCDEFGH";
const RATING_LABELS = ["Lowest", "", "", "", "Highest"];
const MAX_TEXT_ANSWER_COUNT = 6;

const INSTRUCTIONS_BY_TYPE = {
  single: "Choose one",
  multiple: "Choose all that apply",
  true_false: "True or false?",
  short_text: "Type your answer in Rostrum Student",
  rating: "Rate from 1 to 5",
};

/** A row is `{ tile?, text, isCorrect?, shares }`, with one percentage per round in `shares`. */
function getChoiceRows(question, rounds) {
  const rows =
    question.type === "rating"
      ? RATING_LABELS.map((text, index) => ({ tile: String(index + 1), text }))
      : question.choices.map((text, index) => ({
          tile: CHOICE_LETTERS[index],
          text,
          isCorrect: question.correct?.includes(index),
        }));
  return rows.map((row, index) => ({
    ...row,
    shares: rounds.map(({ counts, answeredCount }) =>
      formatPercent(counts[index], answeredCount),
    ),
  }));
}

function getTextRows({ textAnswers, answeredCount }) {
  return textAnswers
    .slice(0, MAX_TEXT_ANSWER_COUNT)
    .map(({ text, isCorrect, count }) => ({
      text,
      isCorrect,
      shares: [formatPercent(count, answeredCount)],
    }));
}

function createShare(percent) {
  const bar = createElement("div", { className: "bar" });
  bar.style.width = percent;
  return createElement(
    "div",
    { className: "share" },
    createElement("div", { className: "track" }, bar),
    percent,
  );
}

function createRow({ tile, text, isCorrect, shares }) {
  return createElement(
    "li",
    { className: isCorrect ? "answer is-correct" : "answer" },
    tile && createElement("span", { className: "answer-tile" }, tile),
    createElement(
      "div",
      { className: "answer-text" },
      createElement("span", { dir: "auto" }, text),
      isCorrect &&
        createElement("span", { className: "correct-label" }, "✓ Correct"),
    ),
    ...shares.map(createShare),
  );
}

function createAnswerList(rows, rounds) {
  const labels = rounds
    .filter((round) => round.label)
    .map((round) =>
      createElement(
        "span",
        { className: "round-label display-font" },
        round.label,
      ),
    );
  const list = createElement(
    "ul",
    { className: "answers" },
    labels.length > 0 &&
      createElement("li", { className: "round-labels" }, ...labels),
    ...rows.map(createRow),
  );
  list.style.setProperty("--round-count", rounds.length);
  return list;
}

/** Text answers differ between rounds, so each round has its own list. */
function createAnswerLists(question, rounds) {
  const lists =
    question.type === "short_text"
      ? rounds.map((round) => createAnswerList(getTextRows(round), [round]))
      : [createAnswerList(getChoiceRows(question, rounds), rounds)];
  return createElement("div", { className: "answer-lists" }, ...lists);
}

/** Returns the revealed distributions in order, with a `label` when the question was asked again. */
function getRounds({ distribution, previousDistribution, roundNumber }) {
  const rounds = previousDistribution
    ? [
        { ...previousDistribution, label: `Round ${roundNumber - 1}` },
        { ...distribution, label: `Round ${roundNumber}` },
      ]
    : [distribution];
  return rounds.filter((round) => round && !round.isWithheld);
}

function describeResults({ distribution, voided }) {
  if (distribution.isWithheld) {
    return "Too few answers to show without identifying someone";
  }
  if (distribution.answeredCount === 0) return "Nobody answered";
  return joinDetails(
    distribution.mean === null
      ? "Results"
      : `Average ${distribution.mean.toFixed(1)} out of 5`,
    voided && "This question doesn't count",
  );
}

function describeStatus(question) {
  if (question.revealedAt) return describeResults(question);
  return question.closedAt
    ? "Answers are closed"
    : INSTRUCTIONS_BY_TYPE[question.type];
}

export function createQuestionContent({ question, anonymous }) {
  const { prompt, acceptedAnswers } = question;
  return [
    createElement("h1", { dir: "auto" }, prompt),
    createElement(
      "p",
      { className: "muted" },
      joinDetails(anonymous && "Anonymous poll", describeStatus(question)),
    ),
    createElement(
      "p",
      { className: "answer-key" },
      acceptedAnswers && `Accepted: ${joinDetails(...acceptedAnswers)}`,
    ),
    createAnswerLists(question, getRounds(question)),
  ];
}
