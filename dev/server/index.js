import { runCommand } from "../../server/src/lib/runCommand.js";
import { startServer } from "../../server/src/startServer.js";
import { DEVELOPMENT_DATABASE_URL } from "../../server/test/support/databases.js";
import { buildDevApp } from "./buildDevApp.js";

await runCommand(async () => {
  await startServer(
    await buildDevApp({
      ...process.env,
      DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    }),
  );
});
