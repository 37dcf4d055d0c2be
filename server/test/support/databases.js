import { randomBytes } from "node:crypto";
import pg from "pg";
import { migrateDatabase } from "../../src/database/migrate.js";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  "postgres://postgres:postgres@localhost:5432/rostrum_dev";

function getDatabaseUrl(databaseName) {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database of the development cluster. */
export async function queryCluster(statement, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function prepareDatabase(databaseName) {
  const { rowCount } = await queryCluster(
    "SELECT FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (rowCount === 0) {
    await queryCluster(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await migrateDatabase(getDatabaseUrl(databaseName));
}

/** Creates the database of `DEVELOPMENT_DATABASE_URL` if it is missing, and migrates it. */
export function prepareDevelopmentDatabase() {
  return prepareDatabase(
    decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1)),
  );
}

/** Creates a migrated database with a random name. The caller must call `dropDatabase`. */
export async function createTemporaryDatabase() {
  const databaseName = `rostrum_test_${randomBytes(6).toString("hex")}`;
  await prepareDatabase(databaseName);
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      queryCluster(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

/** Deletes all application data; the other tables cascade from these. */
export async function clearDatabase(database) {
  await database.execute("DELETE FROM classes");
  await database.execute("DELETE FROM accounts");
  await database.execute("DELETE FROM attempt_counters");
  await database.execute("DELETE FROM displays");
}
