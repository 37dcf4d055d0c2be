import { buildApp } from "./app.js";
import { loadConfig } from "./config.js";
import { runCommand } from "./lib/runCommand.js";
import { systemClock } from "./lib/time.js";
import { checkDatabase } from "./modules/health/repository.js";
import { startServer } from "./startServer.js";

await runCommand(async () => {
  const app = await buildApp({ config: loadConfig(), clock: systemClock });
  await checkDatabase(app.context.database);
  await startServer(app);
});
