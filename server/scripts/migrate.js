import { loadDatabaseUrl } from "../src/config.js";
import { migrateDatabase } from "../src/database/migrate.js";
import { runCommand } from "../src/lib/runCommand.js";

await runCommand(async () => {
  const migrationNames = await migrateDatabase(loadDatabaseUrl());
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(", ")}.`
      : "No migration is pending.",
  );
});
