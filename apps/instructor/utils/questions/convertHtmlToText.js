import { parseDocument } from "htmlparser2";

const BLOCK_TAGS = [
  "p",
  "div",
  "br",
  "li",
  "pre",
  "h1",
  "h2",
  "h3",
  "h4",
  "h5",
  "h6",
];

function getNodeText(node) {
  if (node.type === "text") return node.data.replace(/\s+/g, " ");
  if (node.type !== "tag") return "";
  const text = node.children.map(getNodeText).join("");
  // Without a marker, 10<sup>3</sup> would read as 103.
  if (node.name === "sup") {
    return /^-?\w+$/.test(text) ? `^${text}` : `^(${text})`;
  }
  return BLOCK_TAGS.includes(node.name) ? `\n${text}\n` : text;
}

export function convertHtmlToText(html) {
  return parseDocument(html)
    .children.map(getNodeText)
    .join("")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
}
