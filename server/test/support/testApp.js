import { after } from "node:test";
import { buildApp } from "../../src/app.js";
import { loadConfig } from "../../src/config.js";
import { generateToken } from "../../src/lib/secrets.js";
import { clearDatabase, createTemporaryDatabase } from "./databases.js";
import { createTestClock } from "./testClock.js";

// Every test of the process shares this database and app.
const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const config = loadConfig({
  DATABASE_URL: databaseUrl,
  SIGNING_SECRET: generateToken(),
  LOG_LEVEL: "error",
});
const clock = createTestClock();

async function startApp(overrides) {
  const app = await buildApp({
    clock,
    ...overrides,
    config: { ...config, ...overrides?.config },
  });
  await app.listen({ host: "127.0.0.1", port: 0 });
  return app;
}

const sharedApp = await startApp();

after(async () => {
  await sharedApp.close();
  await dropDatabase();
});

/**
 * Returns a listening app on the shared database, which is emptied after test `t`.
 * With `overrides` (arguments of `buildApp`, or `{}`) the app is a new instance on the same database.
 * Periodic jobs run only through `app.context.scheduler.runJob(name)`.
 */
export async function createTestApp(t, overrides) {
  const app = overrides ? await startApp(overrides) : sharedApp;
  t.after(async () => {
    await clearDatabase(sharedApp.context.database);
    clock.reset();
    if (app !== sharedApp) await app.close();
  });
  return { app, clock, database: app.context.database };
}
