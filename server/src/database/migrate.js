import path from "node:path";
import { runner } from "node-pg-migrate";

const ignoreMessage = () => {};

/** Applies the pending migrations and resolves with their names. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, "../../migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: ignoreMessage,
  });
  return migrations.map((migration) => migration.name);
}
