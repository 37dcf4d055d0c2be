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

function parseBlock({ lines, comments, categoryTags }) {
  const source = lines.join("\n");
  const [, stem, answers = "", tail] = source
    .slice(0, MAX_BLOCK_LENGTH)
    .match(PARTS_PATTERN);
  const prompt = stem.trim() || source;
  const mediaReason =
    MEDIA_PATTERN.test(source) && !prompt.startsWith("[plain]") && "media";
  if (source.length > MAX_BLOCK_LENGTH)
    return { prompt, reason: mediaReason || "prompt_too_long" };

  // Moodle accepts these characters unescaped where they have no meaning; gift-pegjs does not.
  const isNumerical = /^\{\s*#/.test(answers);
  const strictSource =
    escapeCharacters(stem, ":=#~") +
    escapeCharacters(answers, isNumerical ? "" : ":") +
    escapeCharacters(tail, ":=#~");
  const tagComment = comments.join(" ").slice(0, MAX_BLOCK_LENGTH);
  try {
    const [question] = gift.parse(`${tagComment}\n${strictSource}`);
    return {
      ...convertGiftQuestion(question),
      tags: [...categoryTags, ...(question.tags ?? [])],
      ...(mediaReason && { reason: mediaReason }),
    };
  } catch (error) {
    if (!(error instanceof gift.SyntaxError)) throw error;
    return { prompt, reason: "gift_syntax" };
  }
}

/** @returns {import("./importRows.js").ImportRow[]} */
export function parseGift(text) {
  const blocks = splitBlocks(text);
  if (blocks.length > MAX_QUESTION_COUNT) throw createTooManyQuestionsError();
  return blocks.map((block) => ({
    lineNumber: block.lineNumber,
    ...parseBlock(block),
  }));
}
