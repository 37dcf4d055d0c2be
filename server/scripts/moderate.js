import { loadDatabaseUrl } from "../src/config.js";
import { connectDatabase } from "../src/database/connect.js";
import { isUuid } from "../src/lib/formats.js";
import { runCommand } from "../src/lib/runCommand.js";
import {
  deleteContentReports,
  findReportedContent,
} from "../src/modules/moderation/repository.js";
import { removeContent } from "../src/modules/moderation/service.js";

const USAGE = "Usage: npm run moderate -- list | remove <id> | dismiss <id>";

function formatQuestion({ prompt, choices, acceptedAnswers, tags }) {
  return `  - ${[prompt, ...choices, ...(acceptedAnswers ?? []), ...tags].join(" | ")}`;
}

function formatContent(content) {
  const lines = [
    `${content.type} ${content.id} by ${content.authorEmail ?? "a deleted account"}`,
    `  reports: ${content.reportCount} (${content.reasons.join(", ")}) since ${content.firstReportedAt.toISOString()}`,
    `  text: ${content.text}`,
    ...(content.questions ?? []).map(formatQuestion),
  ];
  // Control characters in user text would reach the terminal as escape sequences.
  return lines.map((line) => line.replace(/\p{Cc}/gu, " ")).join("\n");
}

async function runAction(database, action, contentId) {
  if (action === "list") {
    const contents = await findReportedContent(database);
    return contents.map(formatContent).join("\n\n") || "No open reports.";
  }
  if (action === "remove" && isUuid(contentId)) {
    return `Removed ${await removeContent(database, contentId)} ${contentId}.`;
  }
  if (action === "dismiss" && isUuid(contentId)) {
    return `Reports dismissed: ${await deleteContentReports(database, contentId)}.`;
  }
  throw new Error(USAGE);
}

await runCommand(async () => {
  const [action, contentId] = process.argv.slice(2);
  const database = connectDatabase({ databaseUrl: loadDatabaseUrl() });
  try {
    console.log(await runAction(database, action, contentId));
  } finally {
    await database.close();
  }
});
