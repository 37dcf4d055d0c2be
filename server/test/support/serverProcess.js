import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { generateToken } from "../../src/lib/secrets.js";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");
const { scripts } = JSON.parse(
  readFileSync(path.join(SERVER_DIRECTORY, "package.json")),
);
// The arguments of `npm start`, without the npm process, which would intercept signals.
const NODE_ARGUMENTS = scripts.start.split(" ").slice(1);
export const SIGNING_SECRET = generateToken();

/** Starts the production entry point on a free loopback port; `settings` are its environment variables. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: { SIGNING_SECRET, PORT: "0", ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closing = once(child, "close");
  const logLines = [];

  const origin = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      logLines.push(line);
      const match = line.match(/Server listening at ([^"]+)/);
      if (match) resolve(match[1]);
    });
    child.once("exit", (exitCode) =>
      reject(
        new Error(
          `The server exited with status ${exitCode} before listening.`,
        ),
      ),
    );
  });

  return {
    origin,
    processId: child.pid,
    logLines,
    /** Sends `signal` and resolves with the exit status. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await closing;
      return exitCode;
    },
  };
}
