import gift from "gift-pegjs";
import { convertGiftQuestion } from "./convertGiftQuestion.js";
import {
  createTooManyQuestionsError,
  MAX_QUESTION_COUNT,
} from "./importRows.js";

// Far above a question within the limits, with its feedback. It bounds the parser's time.
const MAX_BLOCK_LENGTH = 10_000;
const MAX_TAG_LENGTH = 50;
const CATEGORY_PREFIX = "$CATEGORY:";
const MEDIA_PATTERN =
  /<(img|audio|video|table|iframe|object)\b|@@PLUGINFILE@@/i;
// Captures the text before, inside and after the answer braces, and drops the ::title::.
const PARTS_PATTERN =
  /^(?:::(?:\\.|[^\\])*?::)?((?:\\.|[^\\{])*)(\{(?:\\.|[^\\}])*\})?(.*)$/s;

/** Returns the last name of a Moodle category path as tags, without Moodle's generated names. */
function getCategoryTags(line) {
  const name = line.slice(CATEGORY_PREFIX.length).split("/").at(-1).trim();
  const isGenerated = /^(top$|Default for |\$\w+\$$)/.test(name);
  return isGenerated || name.length > MAX_TAG_LENGTH ? [] : [name];
}

/** Splits at blank lines, so that a syntax error rejects one question instead of the file. */
function splitBlocks(text) {
  const blocks = [];
  let categoryTags = [];
  let block = null;
  let comments = [];

  text.split("\n").forEach((rawLine, index) => {
    const line = rawLine.trim();
    if (line === "") {
      block = null;
      comments = [];
    } else if (line.startsWith(CATEGORY_PREFIX)) {
      categoryTags = getCategoryTags(line);
    } else if (line.startsWith("//")) {
      comments.push(line);
    } else if (block) {
      block.lines.push(line);
    } else {
      block = { lineNumber: index + 1, lines: [line], comments, categoryTags };
      blocks.push(block);
    }
  });
  return blocks;
}

function escapeCharacters(text, characters) {
  return text.replace(/\\.|[:=#~]/gs, (match) =>
    characters.includes(match) ? `\\${match}` : match,
  );
}

/** Moodle accepts control characters unescaped where they have no meaning; gift-pegjs does not. */
function escapeStrayCharacters(source) {
  const [, stem, answers = "", tail] = source.match(PARTS_PATTERN);
  const isNumerical = /^\{\s*#/.test(answers);
  return [
    escapeCharacters(stem, ":=#~"),
    isNumerical ? answers : escapeCharacters(answers, ":"),
    escapeCharacters(tail, ":=#~"),
  ].join("");
}

function parseSource(source, { comments, categoryTags }) {
  if (source.length > MAX_BLOCK_LENGTH) {
    return { prompt: source, reason: "prompt_too_long" };
  }
  try {
    // Moodle exports a question's tags in the comments above it.
    const [question] = gift.parse(
      `${comments.join(" ")}\n${escapeStrayCharacters(source)}`,
    );
    return {
      ...convertGiftQuestion(question),
      tags: [...categoryTags, ...(question.tags ?? [])],
    };
  } catch (error) {
    if (!(error instanceof gift.SyntaxError)) throw error;
    return { prompt: source, reason: "gift_syntax" };
  }
}

function parseBlock(block) {
  const source = block.lines.join("\n");
  const hasMedia = MEDIA_PATTERN.test(source) && !source.includes("[plain]");
  return {
    lineNumber: block.lineNumber,
    ...parseSource(source, block),
    ...(hasMedia && { reason: "media" }),
  };
}

/** @returns {import("./importRows.js").ImportRow[]} */
export function parseGift(text) {
  const blocks = splitBlocks(text);
  if (blocks.length > MAX_QUESTION_COUNT) throw createTooManyQuestionsError();
  return blocks.map(parseBlock);
}
