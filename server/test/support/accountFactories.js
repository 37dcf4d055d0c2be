import { createPairedDisplay } from "./displayFactories.js";
import { insertRow, TEST_PASSWORD } from "./factories.js";
import { sendRequest } from "./requests.js";
import { createLiveRun, insertCheckIn } from "./runFactories.js";

export const NEW_PASSWORD = "staple-lantern-orbit";

export function postSignIn(app, { email }, password = TEST_PASSWORD) {
  return sendRequest(app, null, "POST /auth/sign-in", { email, password });
}

export function parseResetCode(mailText) {
  return mailText.match(/^\d{6}$/m)[0];
}

export function getWrongResetCode(code) {
  return code === "000000" ? "000001" : "000000";
}

/** Resolves with the names of the tables in which any column contains one of `values`. */
export async function findTablesContaining(database, values) {
  const tables = await database.queryRows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const match = await database.queryRow(
      `SELECT 1 FROM ${name} record WHERE record::text LIKE ANY ($1)`,
      [patterns],
    );
    if (match) tableNames.push(name);
  }
  return tableNames;
}

/** Creates an owner whose class has a live session, a check-in, a run, a response, a report and a display. */
export async function createTaughtClass(app) {
  const fixture = await createLiveRun(app, { hasSession: true });
  const { owner, classRecord, session, student, client } = fixture;
  await insertCheckIn(app, session, student);
  await client.submitAnswer(student, await client.openQuestion());
  await createPairedDisplay(app, owner, classRecord);
  await insertRow(app, "reports", {
    ownerId: owner.id,
    classId: classRecord.id,
    content: Buffer.from("%PDF-"),
    createdAt: app.context.clock.now(),
  });
  return fixture;
}
