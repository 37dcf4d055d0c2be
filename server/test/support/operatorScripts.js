import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

const SCRIPT_DIRECTORY = path.join(import.meta.dirname, "../../scripts");

/** Runs `scriptName` on the database of `app` and resolves with its trimmed standard output. */
export async function runScript(app, scriptName, ...scriptArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(SCRIPT_DIRECTORY, scriptName), ...scriptArguments],
    { env: { DATABASE_URL: app.context.config.DATABASE_URL } },
  );
  return stdout.trim();
}
