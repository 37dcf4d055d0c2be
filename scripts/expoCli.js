import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps the Expo CLI from contacting Expo's hosted services. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a non-interactive Expo command in `projectDirectory` and resolves with its standard output. */
export async function runExpo(projectDirectory, commandArguments, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: "1",
        ...environment,
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
