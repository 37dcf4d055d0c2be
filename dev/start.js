// Prepares the database, then runs the server and both apps. With --lan they accept connections from a phone.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { concurrently } from "concurrently";
import { EXPO_ENVIRONMENT } from "../scripts/expoCli.js";
import { LOGIN_PASSWORD, LOGINS } from "./server/seed/logins.js";

const SERVER_PORT = process.env.PORT ?? 3000;
const APP_PORTS = { instructor: 8081, student: 8082 };

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(
    ({ family, internal }) => family === "IPv4" && !internal,
  );
  return (
    lanAddress?.address ??
    exitWithMessage("--lan needs a network interface with an IPv4 address.")
  );
}

const { lan: isLan } = parseArgs({
  options: { lan: { type: "boolean" } },
}).values;
const hostname = isLan ? getLanAddress() : "localhost";
const serverUrl = `http://${hostname}:${SERVER_PORT}`;

if (!existsSync("server/node_modules")) {
  exitWithMessage("Run `npm ci --prefix server` first.");
}
const { status } = spawnSync(
  process.execPath,
  ["dev/server/prepareDatabase.js"],
  { stdio: "inherit" },
);
if (status !== 0) process.exit(1);

console.log(`
Rostrum          http://${hostname}:${APP_PORTS.instructor}
Rostrum Student  http://${hostname}:${APP_PORTS.student}
Projector        ${serverUrl}/display
API reference    ${serverUrl}/docs

Test logins (password: ${LOGIN_PASSWORD})
${Object.values(LOGINS)
  .map(({ email, description }) => `  ${email.padEnd(26)}${description}`)
  .join("\n")}
`);

const serverCommand = {
  name: "server",
  command: "node --watch --watch-preserve-output dev/server/index.js",
  env: { HOST: isLan ? "0.0.0.0" : "127.0.0.1", PORT: SERVER_PORT },
};
const appCommands = Object.entries(APP_PORTS).map(([name, port]) => ({
  name,
  command: `expo start dev/${name} --port ${port} ${isLan ? "--lan" : "--localhost"}`,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: serverUrl },
}));

concurrently([serverCommand, ...appCommands], {
  killOthersOn: ["failure", "success"],
}).result.catch(() => {
  process.exitCode = 1;
});
