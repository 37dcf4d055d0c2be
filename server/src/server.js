import { createTransport } from "nodemailer";
import { buildApp } from "./app.js";
import { loadConfig } from "./config.js";
import { runCommand } from "./lib/runCommand.js";
import { systemClock } from "./lib/time.js";
import { checkDatabase } from "./modules/health/repository.js";
import { startServer } from "./startServer.js";

await runCommand(async () => {
  const config = loadConfig();
  // No store adapter exists, so there is no `receiptVerifier` and every receipt is refused.
  const app = await buildApp({
    config,
    clock: systemClock,
    mailer: config.SMTP_URL && createTransport(config.SMTP_URL),
  });
  await checkDatabase(app.context.database);
  await startServer(app);
});
