// Creates and migrates the development database, and seeds it when it has no accounts.
import { runCommand } from "../../server/src/lib/runCommand.js";
import {
  DEVELOPMENT_DATABASE_URL,
  prepareDevelopmentDatabase,
} from "../../server/test/support/databases.js";
import { buildDevApp } from "./buildDevApp.js";
import { seedDatabase } from "./seed/seedDatabase.js";

await runCommand(async () => {
  await prepareDevelopmentDatabase();
  const app = await buildDevApp({ DATABASE_URL: DEVELOPMENT_DATABASE_URL });
  const hasAccounts = await app.context.database.queryRow(
    "SELECT FROM accounts LIMIT 1",
  );
  if (!hasAccounts) await seedDatabase(app);
  await app.close();
});
